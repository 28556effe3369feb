import { plural, t } from '@lingui/core/macro';
import type { LeftBehind } from '@/api/account/accounts';
import { accounts } from '@/api/current-account';
import { wordApiError } from '@/api/error-words';
import { confirm, toast } from '@/components';

/** Says why, if a change to the account fails. */
export function orSayWhy(change: Promise<unknown>): Promise<unknown> {
  return change.catch((error: unknown) => toast({ kind: 'error', message: wordApiError(error) }));
}

function wordLeftBehind({ unsynced, public: visible }: LeftBehind): string[] {
  return [
    unsynced > 0 && t`${plural(unsynced, { one: '# trade has', other: '# trades have' })} not synced.`,
    visible > 0 &&
      t`${plural(visible, { one: '# setup stays', other: '# setups stay' })} public until you withdraw from a signed-in device.`,
  ].filter((sentence) => sentence !== false);
}

export async function askToTurnSyncOff(): Promise<void> {
  const agrees = await confirm({
    title: t`Turn off sync?`,
    message: t`Your public setups will be withdrawn. Your trades stay on this device, and what has synced stays private on the server.`,
    confirmLabel: t`Turn off sync`,
    destructive: true,
  });
  if (!agrees) return;
  await accounts.turnSyncOff();
  if (accounts.account?.sync === 'off') toast(t`Sync is off, and none of your setups is public`);
}

export async function askToSignOut(): Promise<void> {
  const leftBehind = wordLeftBehind(await accounts.sendPending('account'));
  const agrees = await confirm({
    title: t`Sign out?`,
    message: [...leftBehind, t`Your journal stays on this device.`].join(' '),
    confirmLabel: t`Sign out`,
    destructive: leftBehind.length > 0,
  });
  if (!agrees) return;
  await accounts.signOut();
  toast(t`Signed out`);
}

function askToDeleteUndownloaded(failure: unknown): Promise<boolean> {
  const reason = wordApiError(failure);
  return confirm({
    title: t`Your trades could not be downloaded`,
    message: t`${reason} If you delete the account now, trades that are only on the server are lost for good.`,
    confirmLabel: t`Delete anyway`,
    cancelLabel: t`Keep my account`,
    destructive: true,
  });
}

export async function askToDeleteAccount(): Promise<void> {
  const agrees = await confirm({
    title: t`Delete your account?`,
    message: t`Your trades are downloaded first, and stay on this device. The server then erases them, with your public setups, follows, handle and passkeys. This cannot be undone.`,
    confirmLabel: t`Delete account`,
    destructive: true,
  });
  if (!agrees) return;
  if (await accounts.deleteAccount(askToDeleteUndownloaded)) toast(t`Account deleted`);
}

/** Before all local data is deleted: sends what is pending, says what is left, and signs out. False calls it off. */
export async function leaveBeforeDeleting(): Promise<boolean> {
  const pending = await accounts.sendPending('device');
  const leftBehind = wordLeftBehind(pending);
  if (leftBehind.length > 0) {
    const loss =
      pending.unsynced > 0 ? t`What has not synced will be lost.` : t`Your account is not deleted.`;
    const agrees = await confirm({
      title: t`Delete anyway?`,
      message: [...leftBehind, loss].join(' '),
      confirmLabel: t`Delete anyway`,
      destructive: true,
    });
    if (!agrees) return false;
  }
  await accounts.signOut();
  return true;
}
