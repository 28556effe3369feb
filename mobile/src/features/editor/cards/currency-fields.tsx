import { isPositive, needsRate, startingRate, toMoney } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ChipRow, FieldError, FilterChip, Text } from '@/components';
import { RateField } from '@/domain/currency/rate-field';
import { wordRate } from '@/domain/currency/rate-words';
import { wordUnitMoney } from '@/domain/ladder/level-words';
import { messageAt } from '@/domain/plan/field-problems';
import { useFormat } from '@/i18n/use-format';
import { rateIn } from '../form/editor-values';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';
import { choosingPriceCurrency } from '../form/suggestions';

/** Asked once, of an account that is not in dollars: later plans take after the answer. */
export function CurrencyQuestion({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const { reading, problems } = useFollowing();
  const { values, account } = reading;
  if (values.priceCurrency !== null) return null;
  const error = messageAt(problems, 'priceCurrency');
  const likely = values.assetClass === 'crypto' ? ['USDT'] : account.currency === 'GBP' ? ['GBX'] : [];
  return (
    <View ref={controls.focus.refFor('priceCurrency')} collapsable={false} testID="currency-question">
      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        <Text variant="caption" className="px-1 font-medium">{t`Which currency are the prices in?`}</Text>
      )}
      <ChipRow>
        {[...new Set([account.currency, ...likely, 'USD'])].map((code) => (
          <FilterChip
            key={code}
            label={code === 'GBX' ? t`GBX (pence)` : code}
            testID={`price-currency-${code}`}
            onPress={() => controls.set(choosingPriceCurrency(controls.values(), code))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Only where the prices are in another currency than the account. */
export function PlanRate({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const format = useFormat();
  const { reading, problems } = useFollowing();
  const { form } = controls;
  const { priceCurrency, currency } = reading.pair;
  const pair = { priceCurrency, currency };
  const [isParOpen, setParOpen] = useState(false);
  if (!needsRate(pair)) return null;
  const { entry, rate = null } = reading.draft;
  const error = messageAt(problems, 'rate');
  // A stablecoin's rate is seldom changed, so it takes a line until it is.
  if (rate !== null && rate === startingRate(pair) && !isParOpen) {
    const open = () => {
      controls.focus.focusOnceShown('rate');
      setParOpen(true);
    };
    const quote = wordRate(rate, pair, format);
    return (
      <Button
        variant="plain"
        size="small"
        icon="edit"
        className="-my-2 max-w-full self-start px-1"
        label={quote}
        accessibilityLabel={t`Change the rate, now ${quote}`}
        testID="change-rate"
        onPress={open}
      />
    );
  }
  // Seeing the entry converted is what shows up a rate that was typed the wrong way round.
  const hint =
    isPositive(entry) && rate !== null && !format.masked
      ? t`${format.price(entry, priceCurrency)} is ${wordUnitMoney(toMoney(entry, rate), currency, format)}`
      : rate === null
        ? t`Needed to size the plan in ${currency}`
        : t`Risk and P&L are in ${currency}`;
  return (
    <form.Field name="rate">
      {({ state }) => (
        <RateField
          pair={pair}
          value={rateIn(state.value, pair, format.locale)}
          onChange={(typed) => {
            setParOpen(true);
            controls.type('rate', typed.text, { rate: { ...typed, ...pair } });
          }}
          error={error}
          hint={hint}
          {...controls.input('rate')}
        />
      )}
    </form.Field>
  );
}
