import { t } from '@lingui/core/macro';
import { toast } from '@/components';

const QUIET_MS = 300;
const PROGRESS_EVERY_MS = 1000;

/** A small journal is done before any progress is shown. */
export function progressToasts(): (share: number) => void {
  let showAt = Date.now() + QUIET_MS;
  return (share) => {
    if (Date.now() < showAt) return;
    showAt = Date.now() + PROGRESS_EVERY_MS;
    const percent = Math.round(share * 100);
    toast(t`Exporting… ${percent}%`);
  };
}
