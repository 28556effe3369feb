import { useLayoutEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';
import { cn } from '../theme/cn';
import type { OneLineTextProps } from './one-line-text';
import { Text } from './text';

function fit(element: HTMLElement): void {
  if (element.style.fontSize) element.style.fontSize = '';
  const { scrollWidth, clientWidth } = element;
  if (clientWidth === 0 || scrollWidth <= clientWidth) return;
  const fullSize = parseFloat(getComputedStyle(element).fontSize);
  // Glyph widths don't scale quite in proportion, so step down from the estimate until it fits.
  for (let size = (fullSize * (clientWidth - 1)) / scrollWidth; size > 1; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    if (element.scrollWidth <= element.clientWidth) return;
  }
}

/** Browsers have no `adjustsFontSizeToFit`, so the text is measured before each paint. */
export function OneLineText({ className, children, ...props }: OneLineTextProps) {
  const text = useRef<NativeText>(null);
  const refit = () => {
    if (text.current) fit(text.current as unknown as HTMLElement);
  };
  useLayoutEffect(refit, [children]);
  return (
    <Text
      ref={text}
      tabular
      numberOfLines={1}
      onLayout={refit}
      className={cn('max-w-full min-w-0 shrink', className)}
      {...props}
    >
      {children}
    </Text>
  );
}
