import { toast } from '@/components';

const QUIET_MS = 300;
const PROGRESS_EVERY_MS = 1000;

/** Shows how far some long work is. On a small journal it is done before anything is shown. */
export function progressToasts(word: (percent: number) => string): (share: number) => void {
  let showAt: number | undefined;
  return (share) => {
    showAt ??= Date.now() + QUIET_MS;
    if (Date.now() < showAt) return;
    showAt = Date.now() + PROGRESS_EVERY_MS;
    toast(word(Math.round(share * 100)));
  };
}
