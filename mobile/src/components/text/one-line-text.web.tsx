import { useLayoutEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';
import { cn } from '../theme/cn';
import type { OneLineTextProps } from './one-line-text';
import { fitSoon, keepFitted } from './shrink-to-box.web';
import { Text } from './text';

/** Browsers have no `adjustsFontSizeToFit`, so the text is measured before each paint. */
export function OneLineText({ className, children, ...props }: OneLineTextProps) {
  const text = useRef<NativeText>(null);
  useLayoutEffect(() => keepFitted(text.current as unknown as HTMLElement), []);
  useLayoutEffect(() => fitSoon(text.current as unknown as HTMLElement), [children]);
  return (
    <Text
      ref={text}
      tabular
      numberOfLines={1}
      // Widths are measured in whole pixels, and an ellipsis would take two digits for a fraction of one.
      className={cn('max-w-full min-w-0 shrink text-clip', className)}
      {...props}
    >
      {children}
    </Text>
  );
}
