import { t } from '@lingui/core/macro';
import { confirm, shieldTaps } from '@/components';

/** A dialog's buttons appear under the finger, and then uncover others. */
export async function shielded<Answer>(question: Promise<Answer>): Promise<Answer> {
  shieldTaps();
  const answer = await question;
  shieldTaps();
  return answer;
}

export function confirmLoss(prompt: Omit<Parameters<typeof confirm>[0], 'destructive'>): Promise<boolean> {
  return shielded(confirm({ ...prompt, destructive: true }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmLoss({
    title: t`Discard what you typed?`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
  });
}
