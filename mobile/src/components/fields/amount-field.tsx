import { useFormat } from '@/i18n/use-format';
import { cn } from '../theme/cn';
import { TextField, type TextFieldProps } from './text-field';

export interface AmountFieldProps extends TextFieldProps {
  /** Text, so that a half-typed decimal survives. Read it with `format.read`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Shows this currency's symbol before the text. */
  currency?: string;
}

/** A number field. On leaving, it shows the value that was read, so the user sees how it was taken. */
export function AmountField({ currency, onBlur, inputClassName, ...props }: AmountFieldProps) {
  const format = useFormat();
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      prefix={currency && format.currencySymbol(currency)}
      inputClassName={cn('tabular-nums', inputClassName)}
      onBlur={(event) => {
        const reading = format.read(props.value);
        const asRead = reading.ok ? format.typed(reading.value) : props.value;
        if (asRead !== props.value) props.onChangeText(asRead);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
