import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './double-tap-limits';

let last: { x: number; y: number; at: number } | null = null;

/**
 * False for the second half of a double tap, which would otherwise land on whatever the first half brought under
 * the finger. A tap elsewhere is never refused. After a tap that `repeats`, as on a stepper, nor is the next.
 */
export function acceptTap(event: GestureResponderEvent | undefined, repeats = false): boolean {
  // A screen reader's activation has no place.
  if (!event?.nativeEvent?.pageY) return true;
  // The touch's own time: the second half may have waited behind a long render that the first one caused.
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  if (last && at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP_REACH)
    return false;
  last = repeats ? null : { x, y, at };
  return true;
}
