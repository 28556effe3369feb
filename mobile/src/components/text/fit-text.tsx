import { cn } from '../theme/cn';
import { Text, type TextProps } from './text';

export type FitTextProps = Omit<TextProps, 'ref' | 'numberOfLines'>;

/** One line of tabular text that shrinks to its box, so that no digit is cut off or wrapped. */
export function FitText({ className, ...props }: FitTextProps) {
  return (
    <Text tabular adjustsFontSizeToFit numberOfLines={1} className={cn('shrink', className)} {...props} />
  );
}
