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

/** Runs an action one at a time: while the promise that it returned is pending, further taps are ignored. */
export function useSingleFlight(action: (() => unknown) | undefined): { run: () => void; pending: boolean } {
  // State alone would let a second tap in before the next render.
  const inFlight = useRef(false);
  const [pending, setPending] = useState(false);
  const run = () => {
    if (inFlight.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    inFlight.current = true;
    setPending(true);
    void result.finally(() => {
      inFlight.current = false;
      setPending(false);
    });
  };
  return { run, pending };
}
