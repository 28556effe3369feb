import { startTransition, useEffect, useState } from 'react';

/** Long enough for a keystroke's frame to be drawn, and too short to notice. */
const TRAIL_MS = 60;

/** The value, a moment later. `useDeferredValue` starts at once, and so competes with that frame. */
export function useTrailing<Value>(value: Value): Value {
  const [trailing, setTrailing] = useState(value);
  useEffect(() => {
    if (value === trailing) return;
    const timer = setTimeout(() => startTransition(() => setTrailing(value)), TRAIL_MS);
    return () => clearTimeout(timer);
  }, [value, trailing]);
  return trailing;
}
