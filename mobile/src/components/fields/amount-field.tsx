import { afterDecimalPadKey, withSignFlipped } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { MASKED_MONEY } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { hasDecimalPad } from '@/platform/decimal-pad';
import { IconButton } from '../controls/icon-button';
import { cn } from '../theme/cn';
import { TextField, type TextFieldProps } from './text-field';

export interface AmountFieldProps extends TextFieldProps {
  /** Text, so that a half-typed decimal survives. Read it with `format.read`, or `format.readSigned`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps the amount's cents, and shows the symbol before the text unless `prefix` is null. */
  currency?: string;
  /** May be below zero. Adds a ± key, because an iPhone's decimal pad has no minus. */
  signed?: boolean;
  /** While the eye is shut, hides any value that was not typed here. An untouched field keeps its value. */
  isMoney?: boolean;
}

/** A number field. On leaving, it shows the value that was read, so the user sees how it was taken. */
export function AmountField({
  value,
  onChangeText,
  currency,
  signed = false,
  isMoney = false,
  placeholder,
  suffix,
  onBlur,
  inputClassName,
  ...props
}: AmountFieldProps) {
  const { t } = useLingui();
  const format = useFormat();
  const [lastTyped, setLastTyped] = useState<string | null>(null);
  const isHidden = isMoney && format.masked && value !== lastTyped && /\d/.test(value);
  const sign = signed && value.startsWith('-') ? '-' : '';
  const shown = isHidden ? '' : value;

  const type = (text: string) => {
    setLastTyped(text);
    onChangeText(text);
  };
  const showAsRead = () => {
    const reading = signed ? format.readSigned(value) : format.read(value);
    const asRead = reading.ok ? format.typed(reading.value, currency) : value;
    // Rewriting text that the user never touched would count as an unsaved change.
    if (value === lastTyped && asRead !== value) type(asRead);
  };
  const signKey = signed && (
    <IconButton
      icon="plusMinus"
      variant="plain"
      tone="accent"
      className="-mr-3"
      label={t`Change sign`}
      testID={props.testID && `${props.testID}-sign`}
      onPress={() => (isHidden ? onChangeText : type)(withSignFlipped(value))}
    />
  );
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      value={shown}
      placeholder={isHidden ? sign + MASKED_MONEY : placeholder}
      prefix={currency && format.currencySymbol(currency)}
      suffix={signKey || suffix}
      inputClassName={cn('tabular-nums', inputClassName)}
      onChangeText={(text) => type(hasDecimalPad ? afterDecimalPadKey(shown, text, format.locale) : text)}
      onBlur={(event) => {
        showAsRead();
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
