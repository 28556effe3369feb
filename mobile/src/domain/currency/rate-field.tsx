import { type CurrencyPair, lastQuote } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { AmountField, type AmountFieldProps, ChipRow, FilterChip, IconButton } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useHabits } from '../plan/habits';
import { sidesOf, wordQuote } from './rate-words';
import { type TypedRate, typedQuote } from './typed-rate';

interface RateFieldProps extends Omit<AmountFieldProps, 'label' | 'value' | 'onChange' | 'onChangeText'> {
  pair: CurrencyPair;
  value: TypedRate;
  onChange: (value: TypedRate) => void;
}

function LastRateOffer({ pair, onChange }: Pick<RateFieldProps, 'pair' | 'onChange'>) {
  const { t } = useLingui();
  const format = useFormat();
  const last = lastQuote(useHabits(), pair);
  if (!last) return null;
  const quote = wordQuote(last, pair, format);
  const date = format.date(last.at);
  return (
    <ChipRow>
      <FilterChip
        icon="history"
        label={t`${quote}, used ${date}`}
        testID="last-rate"
        onPress={() => onChange(typedQuote(last, format.locale))}
      />
    </ChipRow>
  );
}

/** An exchange rate, either way round. While it is empty, it offers the one last used. Read it with `readRate`. */
export function RateField({ pair, value, onChange, ...field }: RateFieldProps) {
  const { t } = useLingui();
  const { one, other } = sidesOf(pair, value.isInverse);
  return (
    <View className="gap-1">
      <AmountField
        label={t`Rate: ${other} for 1 ${one}`}
        testID="rate"
        suffix={
          <IconButton
            icon="swap"
            variant="plain"
            tone="accent"
            className="-mr-2"
            label={t`Give the rate as ${one} for 1 ${other}`}
            testID="turn-rate"
            // The number stays: whoever typed it the wrong way round is put right in one tap.
            onPress={() => onChange({ ...value, isInverse: !value.isInverse })}
          />
        }
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        {...field}
      />
      {value.text === '' && <LastRateOffer pair={pair} onChange={onChange} />}
    </View>
  );
}
