import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export { useReducedMotion };

export interface MotionProps extends Pick<ViewProps, 'children'> {
  style?: ViewStyle;
}

const RISE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 6 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 140,
};

const GLIDE = {
  transitionProperty: 'left',
  transitionDuration: 180,
  transitionTimingFunction: 'ease-out',
} as const;

/** Fades its content in once, unless motion is reduced. */
export function Appear({ style, children }: MotionProps) {
  const still = useReducedMotion();
  return <Animated.View style={[{ maxWidth: '100%' }, style, still ? null : RISE]}>{children}</Animated.View>;
}

/** Eases each change of its style's `left`, unless motion is reduced. */
export function Glide({ style, children }: MotionProps) {
  const still = useReducedMotion();
  return <Animated.View style={[style, still ? null : GLIDE]}>{children}</Animated.View>;
}
