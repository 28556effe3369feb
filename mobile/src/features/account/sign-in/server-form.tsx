import { useLingui } from '@lingui/react/macro';
import { wordApiError } from '@/api/error-words';
import { chosenServer } from '@/api/server';
import { readServerAddress } from '@/api/server-address';
import { Button } from '@/components';
import { OneFieldForm } from './one-field-form';
import { fetchSignInMethods } from './sign-in-methods';

/** The address is kept only once a journal server has answered at it. */
export function ServerForm({ current, onDone }: { current: string | null; onDone: () => void }) {
  const { t } = useLingui();
  const problems = {
    notAnAddress: t`Enter an address, such as journal.example.com`,
    notEncrypted: t`Use an https:// address. Plain http:// would send your journal unencrypted.`,
  };

  async function connect(typed: string) {
    // A release build's system blocks every http:// call, which would read as a server that is down.
    const reading = readServerAddress(typed, { allowsLocalHttp: __DEV__ });
    if ('problem' in reading) return problems[reading.problem];
    return fetchSignInMethods(reading.url)
      .then(() => chosenServer.set(reading.url))
      .then(onDone, wordApiError);
  }

  return (
    <OneFieldForm
      initial={current ?? ''}
      field={{
        label: t`Server address`,
        testID: 'server-address',
        hint: t`Where your journal syncs and charts come from. Each server has its own accounts.`,
        inputMode: 'url',
        enterKeyHint: 'go',
      }}
      button={{ label: t`Connect` }}
      onSubmit={connect}
    >
      {current ? <Button variant="plain" size="small" label={t`Cancel`} onPress={onDone} /> : null}
    </OneFieldForm>
  );
}
