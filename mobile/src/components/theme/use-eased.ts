import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

/** A style that eases changes of one property on an `Animated.View`, unless motion is reduced. */
export function useEased(property: 'left' | 'opacity' | 'transform'): CSSTransitionProperties {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : 180,
    transitionTimingFunction: 'ease-out',
  };
}
