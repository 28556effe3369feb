import { useWindowDimensions } from 'react-native';
import { LARGEST_TEXT_SCALE } from './text-scale-limit';

/** How many times its standard size text is drawn at. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
}
