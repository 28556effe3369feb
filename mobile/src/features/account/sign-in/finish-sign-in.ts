import type { Session, SignInMethods } from '@journal/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { accounts } from '@/api/current-account';
import { goBack, toast } from '@/components';
import { askToJoin } from '../join-question';

/** The user may still back out at the question about the device's trades. */
export async function finishSignIn(
  serverUrl: string,
  session: Session,
  methods: SignInMethods,
): Promise<void> {
  const before = accounts.account;
  const name = session.email ?? `@${session.handle}`;
  if (!(await accounts.signIn(serverUrl, session, askToJoin(name)))) return;
  if (session.email || methods.email === 'off') toast(t`Signed in as ${name}`);
  else {
    // Settings goes on offering it, but lower down than a small screen shows.
    toast({
      message: t`Signed in. A passkey is your only way in.`,
      action: { label: t`Add e-mail`, onPress: () => router.navigate('/add-email') },
    });
  }
  // Whoever was interrupted by the end of their session carries on where they were.
  if (before && before.journalName === accounts.account?.journalName) goBack('/settings');
  else router.dismissTo('/settings');
}
