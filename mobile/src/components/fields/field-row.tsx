import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextWidth } from '../text/use-text-width';
import { cn } from '../theme/cn';

const DIGIT_WIDTH = 10;
const FIELD_PADDING = 46;

/** Fields side by side, which drop to the next line rather than cut a digit off. */
export function FieldRow({ className, children }: { className?: string; children: ReactNode }) {
  return <View className={cn('flex-row flex-wrap items-start gap-2', className)}>{children}</View>;
}

interface FieldCellProps {
  /** How many characters the field must show. */
  digits: number;
  /** Its share of the spare width. */
  grow?: number;
  children: ReactNode;
}

export function FieldCell({ digits, grow = 1, children }: FieldCellProps) {
  const flexBasis = useTextWidth()(FIELD_PADDING + digits * DIGIT_WIDTH);
  return <View style={{ flexBasis, flexGrow: grow, flexShrink: 1, minWidth: 0 }}>{children}</View>;
}
