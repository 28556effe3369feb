import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '../text/text';
import { cn } from '../theme/cn';

interface SectionLabelProps {
  children: string;
  /** A control or figure at the right end of the line. */
  action?: ReactNode;
  className?: string;
}

/** A heading in grey capitals, in a card or on the page above one. */
export function SectionLabel({ children, action, className }: SectionLabelProps) {
  return (
    <View className={cn('flex-row flex-wrap items-center justify-between gap-x-3', className)}>
      <Text variant="label" role="heading" aria-level={2} className="shrink">
        {children}
      </Text>
      {action}
    </View>
  );
}

interface CardProps extends ViewProps {
  label?: string;
  /** Sits opposite the label. */
  action?: ReactNode;
}

/** Cards sit on the page and are never nested. Children are 12 apart. */
export function Card({ label, action, className, children, ...props }: CardProps) {
  return (
    <View className={cn('gap-3 rounded-card bg-card p-4', className)} {...props}>
      {label ? <SectionLabel action={action}>{label}</SectionLabel> : null}
      {children}
    </View>
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={cn('h-px bg-line', className)} />;
}
