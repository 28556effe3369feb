import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/text';
import { cn } from '../theme/cn';

export interface FieldProps {
  /** Shown above the field, and its accessible name. */
  label: string;
  /** Keeps the label for screen readers only, as in a table of fields. */
  hideLabel?: boolean;
  error?: string | null;
  /** Shown beneath while there is no error. */
  hint?: string;
  /** Tighter, for three fields in a row. */
  dense?: boolean;
  /** Styles the whole field: `flex-1` in a row. */
  className?: string;
}

interface FrameProps extends FieldProps {
  focused?: boolean;
  /** Draws the error outline for a message that is shown elsewhere. */
  invalid?: boolean;
  messageId?: string;
  children: ReactNode;
}

/** The label, filled box and message that every field shares. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  dense,
  focused,
  invalid,
  messageId,
  className,
  children,
}: FrameProps) {
  return (
    <View className={cn('min-w-0 gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="caption" tone="muted" className="px-1 font-medium">
          {label}
        </Text>
      )}
      <View
        className={cn(
          'min-h-13 flex-row items-center gap-1.5 rounded-card border-2 border-transparent bg-fill px-3',
          dense && 'min-h-12 gap-0.5 rounded-tile px-1.5',
          focused && 'border-accent',
          (invalid || Boolean(error)) && 'border-loss',
        )}
      >
        {children}
      </View>
      {error ? (
        <FieldError id={messageId}>{error}</FieldError>
      ) : hint ? (
        <Text id={messageId} variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** An error on its own, for one that belongs to several fields. */
export function FieldError({ children, ...props }: { children: string; id?: string; testID?: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="loss" className="px-1" {...props}>
      {children}
    </Text>
  );
}
