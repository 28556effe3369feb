import { t } from '@lingui/core/macro';
import { confirm } from './dialog';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t`Discard what you typed?`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    destructive: true,
  });
}
