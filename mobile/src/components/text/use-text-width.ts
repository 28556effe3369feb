import { useTextScale } from './use-text-scale';

/** Turns a width at the standard text size into one that grows with the user's. */
export function useTextWidth(): (points: number) => number {
  const scale = useTextScale();
  return (points) => points * scale;
}
