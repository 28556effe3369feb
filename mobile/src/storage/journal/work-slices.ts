import { letScreenDraw } from '@/platform/key-value';

const SLICE_MS = 40;

/** Gives a function to await between small steps of long work. It lets the screen draw once a slice is used up. */
export function workSlices(): () => Promise<void> | undefined {
  let pauseAt = Date.now() + SLICE_MS;
  return () =>
    Date.now() < pauseAt ? undefined : letScreenDraw().then(() => void (pauseAt = Date.now() + SLICE_MS));
}
