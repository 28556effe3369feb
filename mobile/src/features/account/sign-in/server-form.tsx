import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { wordApiError } from '@/api/error-words';
import { chosenServer } from '@/api/server';
import { readServerAddress } from '@/api/server-address';
import { Button, Card, TextField, useSingleFlight } from '@/components';
import { fetchSignInMethods } from './sign-in-methods';

/** The address is kept only once a journal server has answered at it. */
export function ServerForm({ current, onDone }: { current: string | null; onDone: () => void }) {
  const { t } = useLingui();
  const [typed, setTyped] = useState(current ?? '');
  const [error, setError] = useState<string | null>(null);
  const problems = {
    notAnAddress: t`Enter an address, such as journal.example.com`,
    notEncrypted: t`Use https://. Plain http:// is only for a server on your own network.`,
  };

  const connect = useSingleFlight(async () => {
    const reading = readServerAddress(typed);
    if ('problem' in reading) return setError(problems[reading.problem]);
    await fetchSignInMethods(reading.url)
      .then(() => chosenServer.set(reading.url))
      .then(onDone, (failure) => setError(wordApiError(failure)));
  });

  return (
    <Card>
      <TextField
        label={t`Server address`}
        testID="server-address"
        value={typed}
        error={error}
        hint={t`Where your journal syncs and charts come from. Each server has its own accounts.`}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={connect.run}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button label={t`Connect`} busy={connect.pending} onPress={connect.run} />
      {current ? <Button variant="plain" size="small" label={t`Cancel`} onPress={onDone} /> : null}
    </Card>
  );
}
