import { useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewProps } from 'react-native';
import { acceptTap } from '@/platform/double-tap';
import { cn } from '../theme/cn';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: ViewProps['style'];
  children?: ReactNode;
  /** For a control that is tapped several times running, such as a stepper. Any other ignores a double tap. */
  repeats?: boolean;
  ref?: Ref<View>;
}

/** The base of everything that is tapped: a button by default, which dims under the finger. */
export function Touchable({ className, disabled, onPress, repeats, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => acceptTap(event, repeats) && onPress?.(event)}
      className={cn('web:select-none', disabled ? 'opacity-40' : 'active:opacity-60', className)}
      {...props}
    />
  );
}

/** Most saves end sooner. A spinner for those would only flicker, and drawing it would delay their result. */
const SPINNER_AFTER_MS = 200;

/** Runs an action one at a time: while the promise that it returned is pending, further taps are ignored. */
export function useSingleFlight(action: (() => unknown) | undefined) {
  // State alone would let a second tap in before the next render.
  const inFlight = useRef(false);
  const [wait, setWait] = useState<'none' | 'short' | 'long'>('none');
  const run = (): void => {
    if (inFlight.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    inFlight.current = true;
    setWait('short');
    const spinner = setTimeout(() => setWait('long'), SPINNER_AFTER_MS);
    void result.finally(() => {
      clearTimeout(spinner);
      inFlight.current = false;
      setWait('none');
    });
  };
  return { run, pending: wait !== 'none', isSlow: wait === 'long' };
}
