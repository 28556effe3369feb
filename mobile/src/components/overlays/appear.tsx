import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const RISE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 6 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 140,
};

/** Fades its content in once, unless motion is reduced. */
export function Appear({ style, ...props }: Pick<ViewProps, 'children' | 'style' | 'pointerEvents'>) {
  const still = useReducedMotion();
  return <Animated.View style={[{ maxWidth: '100%' }, style, still ? null : RISE]} {...props} />;
}
