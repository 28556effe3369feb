import { useLingui } from '@lingui/react/macro';
import { Redirect, router } from 'expo-router';
import { accounts, useAccount } from '@/api/current-account';
import { Banner, EmptyState, Screen, Text, goBack, toast } from '@/components';
import { EmailForm, type EmailProof } from './email-form';
import { useSignInMethods } from './sign-in-methods';
import { WithSignInMethods } from './with-sign-in-methods';

const leave = () => goBack('/settings');

/** For an account that has only passkeys, where its server can send codes. */
export function AddEmailOffer({ serverUrl }: { serverUrl: string }) {
  const { t } = useLingui();
  const { data: methods } = useSignInMethods(serverUrl);
  if (!methods || methods.email === 'off') return null;
  return (
    <Banner
      icon="mail"
      testID="add-email-offer"
      message={t`A passkey is your only way in. With an e-mail address too, you can still sign in if it stops working.`}
      action={{ label: t`Add an e-mail address`, onPress: () => router.navigate('/add-email') }}
    />
  );
}

export function AddEmailScreen() {
  const { t } = useLingui();
  const account = useAccount();
  if (!account) return <Redirect href="/settings" />;
  const { serverUrl, email } = account;

  async function add(body: EmailProof) {
    await accounts.updateProfile({ method: 'POST', path: '/account/email', body });
    toast(t`E-mail address added`);
    leave();
  }

  return (
    <Screen title={t`Add an e-mail address`} testID="add-email-screen" onBack={leave}>
      {email ? (
        <EmptyState
          icon="success"
          title={t`Your account has an address`}
          message={email}
          action={{ label: t`Done`, onPress: leave }}
        />
      ) : (
        <>
          <Text tone="muted" className="px-4">
            {t`A code sent to it signs you in if you lose your passkey, or if the server moves or is restored. Other traders never see it.`}
          </Text>
          <WithSignInMethods serverUrl={serverUrl}>
            {(methods) =>
              methods.email === 'off' ? (
                <Banner kind="neutral" message={t`E-mail codes are off: this server has no mail set up.`} />
              ) : (
                <EmailForm
                  route="/add-email"
                  userId={account.userId}
                  serverUrl={serverUrl}
                  submitLabel={t`Add address`}
                  onProof={add}
                />
              )
            }
          </WithSignInMethods>
        </>
      )}
    </Screen>
  );
}
