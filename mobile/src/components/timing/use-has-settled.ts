import { useEffect, useState } from 'react';

/** Longer than a sheet takes to slide in, or a quick thumb between two keys. */
const SETTLE_MS = 300;

/** Whether the value has stood for a moment; with none, whether the component has. */
export function useHasSettled(value?: unknown): boolean {
  const [settled, setSettled] = useState<{ value: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== undefined && settled.value === value;
}
