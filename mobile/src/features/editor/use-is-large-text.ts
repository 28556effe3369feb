import { useTextScale } from '@/components';

const LARGE_TEXT_SCALE = 1.3;

/** Past this size, what sits side by side in the Editor is laid out one under another. */
export function useIsLargeText(): boolean {
  return useTextScale() > LARGE_TEXT_SCALE;
}
