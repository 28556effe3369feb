// CSS does all that the kit needs, and Reanimated would be a sixth of the download.
import { View } from 'react-native';
import type { MotionProps } from './motion';

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return lessMotion.matches;
}

export function Appear(props: MotionProps) {
  return <View className="appear max-w-full" {...props} />;
}

export function Glide(props: MotionProps) {
  return <View className="glide" {...props} />;
}
