import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '../text/text';
import { LARGEST_TEXT_SCALE } from '../text/text-scale-limit';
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

function Affix({ dense, children }: { dense?: boolean; children: ReactNode }) {
  if (typeof children !== 'string') return children;
  // The input's size, so that the two share a baseline.
  return (
    <Text variant={dense ? 'body' : 'title'} tone="muted" className="font-normal">
      {children}
    </Text>
  );
}

// A browser lays out all that is around an input twice for each keystroke, unless it is set apart like this.
const ONE_LINE = 'py-0 web:absolute web:inset-0 web:size-full web:leading-[1.375rem] web:contain-strict';

function InputBox({ dense, children }: { dense?: boolean; children: ReactNode }) {
  return (
    <View
      className={cn(
        'min-w-0 flex-1 self-stretch',
        dense ? 'min-h-11 web:min-h-[max(44px,1.375rem)]' : 'min-h-12 web:min-h-[max(48px,1.375rem)]',
      )}
    >
      {children}
    </View>
  );
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  invalid,
  dense,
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
  const isNumberPad = input.inputMode === 'decimal' || input.inputMode === 'numeric';
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, invalid, dense, focused, messageId, className }}>
      {prefix ? <Affix dense={dense}>{prefix}</Affix> : null}
      <InputBox dense={dense}>
        <TextInput
          aria-label={label}
          aria-invalid={invalid || Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          accessibilityHint={message}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          // An iPhone's number pads have no submit key unless one is named.
          returnKeyType={isNumberPad ? 'done' : undefined}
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
            'grow px-0 text-[1.0625rem] text-foreground web:font-sans web:outline-none',
            input.multiline ? 'min-h-24 py-3 web:resize-none' : ONE_LINE,
            dense && 'text-[1rem]',
            inputClassName,
          )}
          {...input}
        />
      </InputBox>
      {suffix ? <Affix dense={dense}>{suffix}</Affix> : null}
    </FieldFrame>
  );
}
