import { useEffect, useState } from 'react';

/** False until the component has been on screen for a frame. Unlike `DrawnLater`, it waits for no other drawing. */
export function useIsPastFirstFrame(): boolean {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPast(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPast;
}
