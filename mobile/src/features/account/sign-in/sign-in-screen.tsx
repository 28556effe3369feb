import { type SignInMethods, sessionSchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { createClient } from '@/api/client';
import { accounts, useAccount } from '@/api/current-account';
import { isOnline } from '@/api/online';
import { canChooseServer, useServerUrl } from '@/api/server';
import { Banner, Button, EmptyState, Group, GroupRow, Logo, Screen, Text, goBack } from '@/components';
import { askForPasskey, wordPasskeyError } from '../passkey';
import { WithdrawalNotice } from '../withdrawal-notice';
import { EmailForm, type EmailProof } from './email-form';
import { finishSignIn } from './finish-sign-in';
import { ServerForm } from './server-form';
import { WithSignInMethods } from './with-sign-in-methods';

export function SignInScreen() {
  const { t } = useLingui();
  const account = useAccount();
  const leave = () => goBack('/settings');
  return (
    <Screen title={t`Sign in`} testID="sign-in-screen" onBack={leave}>
      {account && !account.expired ? (
        <EmptyState icon="success" title={t`You are signed in`} action={{ label: t`Done`, onPress: leave }} />
      ) : (
        <SignedOut isExpired={account !== null} knownEmail={account?.email ?? ''} />
      )}
    </Screen>
  );
}

function SignedOut({ isExpired, knownEmail }: { isExpired: boolean; knownEmail: string }) {
  const { t } = useLingui();
  const serverUrl = useServerUrl();
  const [isChangingServer, setChangingServer] = useState(false);
  return (
    <>
      <View className="items-center gap-1.5 px-4 pb-2 pt-4">
        <Logo size={56} />
        <Text variant="figure" className="pt-3 text-center">
          {isExpired ? t`Your session has ended` : t`Sync your journal`}
        </Text>
        <Text tone="muted" className="text-center">
          {isExpired
            ? t`Your trades are safe on this device. Sign in again to carry on syncing.`
            : t`Keep your trades on every device and follow other traders. Nothing is public unless you make it so.`}
        </Text>
      </View>
      <WithdrawalNotice />
      {!serverUrl || isChangingServer ? (
        <ServerForm current={serverUrl} onDone={() => setChangingServer(false)} />
      ) : (
        <>
          <WithSignInMethods key={serverUrl} serverUrl={serverUrl}>
            {(methods) => <Methods {...{ methods, serverUrl, knownEmail }} />}
          </WithSignInMethods>
          {canChooseServer && (
            <Group>
              <GroupRow
                icon="server"
                label={t`Server`}
                value={serverUrl.replace('https://', '')}
                onPress={() => setChangingServer(true)}
              />
            </Group>
          )}
        </>
      )}
      <Text variant="caption" tone="muted" className="px-4 text-center">
        {t`Synced trades and notes are stored on the server, where its operator can read them.`}
      </Text>
    </>
  );
}

interface MethodsProps {
  methods: SignInMethods;
  serverUrl: string;
  knownEmail: string;
}

function Methods({ methods, serverUrl, knownEmail }: MethodsProps) {
  const { t } = useLingui();
  const [passkeyError, setPasskeyError] = useState<string | null>(null);
  const whoMayJoin = {
    open: t`Your first sign-in makes your account.`,
    listed: t`Your first e-mail code makes your account, if this server’s operator has admitted your address.`,
    closed: t`This server takes no new accounts. Sign in if you have one.`,
  };

  async function signIn(path: '/auth/verify' | '/auth/passkey', body: object) {
    const call = createClient({ isOnline }, serverUrl);
    await finishSignIn(serverUrl, await call({ method: 'POST', path, body, reply: sessionSchema }), methods);
  }

  async function signInWithCode(proof: EmailProof) {
    const { account } = accounts;
    const recoveryKey = account?.serverUrl === serverUrl ? account.recoveryKey : undefined;
    await signIn('/auth/verify', { ...proof, recoveryKey });
  }

  async function signInWithPasskey() {
    setPasskeyError(null);
    const body = await askForPasskey(serverUrl, { mode: 'sign-in' });
    if (body) await signIn('/auth/passkey', body);
  }

  return (
    <>
      {methods.email !== 'off' && (
        <EmailForm
          route="/sign-in"
          serverUrl={serverUrl}
          knownEmail={knownEmail}
          submitLabel={t`Sign in`}
          onProof={signInWithCode}
        />
      )}
      {methods.passkey && (
        <Button
          variant={methods.email === 'off' ? 'primary' : 'tinted'}
          icon="passkey"
          label={t`Use a passkey`}
          onPress={() => signInWithPasskey().catch((failure) => setPasskeyError(wordPasskeyError(failure)))}
        />
      )}
      {passkeyError && <Banner kind="error" message={passkeyError} />}
      {methods.email === 'off' && (
        <Banner
          kind={methods.passkey ? 'neutral' : 'warning'}
          message={
            methods.passkey
              ? t`E-mail codes are off: this server has no mail set up.`
              : t`This server has no way to sign in yet. Its operator needs to set up mail or passkeys.`
          }
        />
      )}
      {(methods.email !== 'off' || methods.passkey) && (
        <Text variant="caption" tone="muted" className="px-4 text-center">
          {whoMayJoin[methods.signUp]}
        </Text>
      )}
    </>
  );
}
