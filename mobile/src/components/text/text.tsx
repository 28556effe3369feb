import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '../theme/cn';
import { TONE_TEXT, type Tone } from '../theme/tone';
import { LARGEST_TEXT_SCALE } from './text-scale-limit';

const VARIANTS = {
  display: 'text-display font-bold tracking-tight',
  figure: 'text-figure font-semibold',
  title: 'text-title font-semibold',
  body: 'text-body',
  strong: 'text-body font-semibold',
  caption: 'text-caption',
  label: 'text-label font-semibold uppercase tracking-wider',
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  /** display 34, figure 22, title 17, body and strong 15, caption 13, label 11 in capitals. */
  variant?: TextVariant;
  /** Labels are muted unless told otherwise. */
  tone?: Tone;
  /** Digits of equal width, for figures that line up or change in place. */
  tabular?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', tone, tabular = false, className, ...props }: TextProps) {
  const ink = TONE_TEXT[tone ?? (variant === 'label' ? 'muted' : 'foreground')];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={cn('web:font-sans', VARIANTS[variant], ink, tabular && 'tabular-nums', className)}
      {...props}
    />
  );
}
