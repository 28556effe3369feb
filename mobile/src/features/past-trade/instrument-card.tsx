import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { AmountField, Card, FieldCell, FieldError, FieldRow } from '@/components';
import { PriceCurrencyButton } from '@/domain/currency/price-currency-button';
import { textProps } from '@/domain/trade/form-reader';
import { AssetClassControl, DirectionControl, TickerField } from '@/domain/trade/instrument-fields';
import type { PastForm } from './use-past-form';

export function InstrumentCard({
  past: { form, values, instrument, errors, wasSubmitted },
}: {
  past: PastForm;
}) {
  const { t } = useLingui();
  const digits = Math.max(7, values.ticker.length * 1.3, values.quantity.length);
  return (
    <Card>
      <FieldRow>
        <FieldCell digits={digits}>
          <form.Field name="ticker">
            {(field) => (
              <TickerField
                autoFocus
                testID="past-ticker"
                {...textProps(field, errors.ticker, wasSubmitted)}
              />
            )}
          </form.Field>
        </FieldCell>
        <FieldCell digits={digits}>
          <form.Field name="quantity">
            {(field) => (
              <AmountField
                label={t`Quantity`}
                testID="past-quantity"
                {...textProps(field, errors.quantity, wasSubmitted)}
              />
            )}
          </form.Field>
        </FieldCell>
      </FieldRow>
      <form.Field name="direction">
        {({ state, handleChange }) => <DirectionControl value={state.value} onChange={handleChange} />}
      </form.Field>
      <FieldRow>
        <FieldCell digits={10} grow={100}>
          <form.Field name="assetClass">
            {({ handleChange }) => (
              <AssetClassControl value={instrument.assetClass} onChange={handleChange} />
            )}
          </form.Field>
        </FieldCell>
        <View className="grow">
          <form.Field name="priceCurrency">
            {({ handleChange }) => (
              <PriceCurrencyButton
                value={instrument.priceCurrency}
                currency={instrument.currency}
                onChange={handleChange}
              />
            )}
          </form.Field>
        </View>
      </FieldRow>
      {wasSubmitted && errors.priceCurrency ? <FieldError>{errors.priceCurrency}</FieldError> : null}
    </Card>
  );
}
