import { currencySchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { ChipRow, FilterChip, TextField } from '@/components';

export const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF', 'INR', 'HKD', 'SGD'];

/** Null unless the text is a code. "GBp" is how quotes write pence, and would otherwise be 100 times too much. */
export function readCurrency(text: string): string | null {
  const code = text.trim() === 'GBp' ? 'GBX' : text.trim().toUpperCase();
  return currencySchema.safeParse(code).success ? code : null;
}

interface CurrencyChoiceProps {
  offered: readonly string[];
  text: string;
  onChangeText: (text: string) => void;
  onPick: (code: string) => void;
  onSubmit: () => unknown;
  showsError: boolean;
  hint?: string;
}

/** The usual codes as chips, and a field for any other. */
export function CurrencyChoice({
  offered,
  text,
  onChangeText,
  onPick,
  onSubmit,
  showsError,
  hint,
}: CurrencyChoiceProps) {
  const { t } = useLingui();
  const chosen = readCurrency(text);
  return (
    <>
      <ChipRow>
        {offered.map((code) => (
          <FilterChip key={code} label={code} selected={code === chosen} onPress={() => onPick(code)} />
        ))}
      </ChipRow>
      <TextField
        selectTextOnFocus
        label={t`Currency code`}
        testID="currency"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        hint={hint}
        error={showsError && !chosen ? t`Enter a code of 3 to 5 letters, such as SEK` : null}
      />
    </>
  );
}
