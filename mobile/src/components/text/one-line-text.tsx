import { cn } from '../theme/cn';
import { Text, type TextProps } from './text';

export type OneLineTextProps = Omit<TextProps, 'ref' | 'numberOfLines'>;

/** One line of tabular text that shrinks to its box, so that no digit is cut off or wrapped. */
export function OneLineText({ className, ...props }: OneLineTextProps) {
  return (
    <Text tabular adjustsFontSizeToFit numberOfLines={1} className={cn('shrink', className)} {...props} />
  );
}
