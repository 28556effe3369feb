import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { useColors, useScheme } from '../theme/use-colors';
import { FieldFrame, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className'> {
  /** Inside the box, before and after the text: a unit, an icon or a button. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** Draws the error outline for a message that is shown elsewhere. */
  invalid?: boolean;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

function Affix({ children }: { children: ReactNode }) {
  if (typeof children !== 'string') return children;
  // The input's size, so that the two share a baseline.
  return (
    <Text variant="title" tone="muted" className="font-normal">
      {children}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  invalid,
  prefix,
  suffix,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const messageId = useId();
  const colors = useColors();
  const scheme = useScheme();
  const message = error || hint;
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, invalid, focused, messageId, className }}>
      {prefix ? <Affix>{prefix}</Affix> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid || Boolean(error)}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        // The size has no line height, which would set iOS's text off centre.
        className={cn(
          'min-w-0 flex-1 self-stretch px-0 text-[1.0625rem] text-foreground web:font-sans web:outline-none',
          input.multiline ? 'min-h-24 py-3 web:resize-none' : 'min-h-12 py-0 web:leading-[1.375rem]',
          inputClassName,
        )}
        {...input}
      />
      {suffix ? <Affix>{suffix}</Affix> : null}
    </FieldFrame>
  );
}
