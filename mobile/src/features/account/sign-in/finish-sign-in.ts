import type { Session } from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { accountKey } from '@/api/account/account-state';
import type { AskToJoin } from '@/api/account/journal-ownership';
import { accounts } from '@/api/current-account';
import { choose, goBack, toast } from '@/components';

const askToJoin =
  (name: string): AskToJoin =>
  (count) =>
    choose({
      title: t`Add ${plural(count, { one: 'the trade', other: 'the # trades' })} on this device to your account?`,
      message: t`Added trades sync to ${name} and stay private. Trades kept apart stay on this device only, and you can open them from Settings when signed out.`,
      choices: [
        { value: 'join', label: t`Add to my account` },
        { value: 'keepApart', label: t`Keep apart`, variant: 'tinted' },
      ],
    });

/** False if the user backs out at the question. */
export async function finishSignIn(serverUrl: string, session: Session): Promise<boolean> {
  const before = accounts.account;
  const name = session.email ?? `@${session.handle}`;
  if (!(await accounts.signIn(serverUrl, session, askToJoin(name)))) return false;
  toast(t`Signed in as ${name}`);
  // Whoever was interrupted by the end of their session carries on where they were.
  if (before && accountKey(before) === accountKey({ serverUrl, ...session })) goBack('/settings');
  else router.dismissTo('/settings');
  return true;
}
