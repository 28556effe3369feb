import { type DimensionValue, Platform, useWindowDimensions } from 'react-native';

const POINTS_PER_REM = 16;
const LARGEST_TEXT_SCALE = 2;

/** Turns a width at the standard text size into one that grows with the user's. */
export function useTextWidth(): (points: number) => DimensionValue {
  const { fontScale } = useWindowDimensions();
  return (points) =>
    Platform.OS === 'web'
      ? (`${points / POINTS_PER_REM}rem` as DimensionValue)
      : points * Math.min(fontScale, LARGEST_TEXT_SCALE);
}
