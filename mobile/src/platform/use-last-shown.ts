import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Holds a value still while its screen is out of sight, so that a hidden tab does no work for each change. */
export function useLastShown<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(value);
  if (isFocused && shown !== value) setShown(value);
  return isFocused ? value : shown;
}
