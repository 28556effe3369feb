import { cn } from '../theme/cn';
import { Text, type TextProps, type TextVariant } from './text';

export type OneLineTextProps = Omit<TextProps, 'ref' | 'numberOfLines'>;

// iOS shrinks the font to fit its box but never a fixed line height. In a box that is rounded a pixel short, no
// size would fit, and the text would collapse to 4 points.
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

/** Makes up the difference, so that the text lines up with other text of its size. */
const LEADING: Partial<Record<TextVariant, string>> = {
  title: 'py-px',
  body: 'py-[1.5px]',
  strong: 'py-[1.5px]',
  caption: 'py-px',
  label: 'py-px',
};

/** One line of tabular text that shrinks to its box, so that no digit is cut off or wrapped. */
export function OneLineText({ className, style, ...props }: OneLineTextProps) {
  return (
    <Text
      tabular
      adjustsFontSizeToFit
      numberOfLines={1}
      className={cn('shrink', LEADING[props.variant ?? 'body'], className)}
      style={[style, NATURAL_LINE_HEIGHT]}
      {...props}
    />
  );
}
