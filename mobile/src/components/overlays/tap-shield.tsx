import { View } from 'react-native';
import { create } from 'zustand';

// Phones count two taps within 300 ms as a double tap; the rest allows for a slower thumb.
const SHIELD_MS = 450;

const useShield = create(() => ({ isUp: false }));
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Swallows taps for a moment, so that the second half of a double tap misses whatever moved under the finger. */
export function shieldTaps(): void {
  clearTimeout(lowering);
  useShield.setState({ isUp: true });
  lowering = setTimeout(() => useShield.setState({ isUp: false }), SHIELD_MS);
}

export function TapShield() {
  const isUp = useShield((state) => state.isUp);
  return isUp ? (
    <View
      aria-hidden
      testID="tap-shield"
      pointerEvents="auto"
      onStartShouldSetResponder={() => true}
      className="absolute inset-0 web:select-none"
    />
  ) : null;
}
