import { plural, t } from '@lingui/core/macro';
import type { AskToJoin } from '@/api/account/joining';
import { choose } from '@/components';

/** `name` is how the account that is signing in is known to its user. */
export const askToJoin =
  (name: string): AskToJoin =>
  ({ source, count }) => {
    const trades = t`${plural(count, { one: 'the trade', other: 'the # trades' })}`;
    const outcome = t`Added trades sync to ${name} and stay private. Trades kept apart stay on this device only, and you can open them from Settings when signed out.`;
    const question = {
      device: { title: t`Add ${trades} on this device to your account?`, message: outcome },
      signedOut: { title: t`Add ${trades} made while signed out to your account?`, message: outcome },
      formerAccount: {
        title: t`Add ${trades} on this device to your new account?`,
        message: t`The server no longer has your earlier account, so this one is new. ${outcome}`,
      },
    }[source];
    return choose({
      ...question,
      choices: [
        { value: 'join', label: t`Add to my account` },
        { value: 'keepApart', label: t`Keep apart`, variant: 'tinted' },
      ],
    });
  };
