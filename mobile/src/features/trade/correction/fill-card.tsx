import { needsRate } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { AmountField, Card, DateTimeField, FieldCell, FieldRow } from '@/components';
import { RateField } from '@/domain/currency/rate-field';
import { FeeField } from '@/domain/trade/fee-field';
import { textProps } from '@/domain/trade/form-reader';
import { CardAction } from '../cards/card-action';
import { wordFill } from '../trade-words';
import type { Correction } from './use-correction';

export function FillCard({ correction, index }: { correction: Correction; index: number }) {
  const { t } = useLingui();
  const { form, trade, values, errors, wasSubmitted } = correction;
  const fill = values.fills[index]!;
  const held = trade.executions.find(({ id }) => id === fill.key);
  const name = held ? wordFill(held, trade) : fill.adds ? t`New entry` : t`New exit`;
  const isOnlyOfItsSide = values.fills.filter(({ adds }) => adds === fill.adds).length === 1;
  const digits = Math.max(
    7,
    ...values.fills.flatMap(({ price, quantity }) => [price.length + 1, quantity.length]),
  );
  const remove = (
    <CardAction
      label={t`Remove`}
      accessibilityLabel={t`Remove ${name}`}
      onPress={() => void form.removeFieldValue('fills', index)}
    />
  );
  return (
    <Card label={name} action={!isOnlyOfItsSide && remove} testID="correct-fill">
      <FieldRow>
        {(['price', 'quantity'] as const).map((part) => (
          <FieldCell key={part} digits={digits}>
            <form.Field name={`fills[${index}].${part}`}>
              {(field) => (
                <AmountField
                  selectTextOnFocus
                  label={part === 'price' ? t`Price` : t`Quantity`}
                  testID={`correct-${part}-${index}`}
                  currency={part === 'price' ? trade.priceCurrency : undefined}
                  {...textProps(field, errors[`${part}-${index}`], wasSubmitted)}
                />
              )}
            </form.Field>
          </FieldCell>
        ))}
      </FieldRow>
      <FieldRow>
        <FieldCell digits={digits}>
          <form.Field name={`fills[${index}].fee`}>
            {(field) => (
              <FeeField
                testID={`correct-fee-${index}`}
                currency={trade.currency}
                {...textProps(field, errors[`fee-${index}`], wasSubmitted)}
              />
            )}
          </form.Field>
        </FieldCell>
        {needsRate(trade) && (
          <FieldCell digits={digits}>
            <form.Field name={`fills[${index}].rate`}>
              {({ state, handleChange }) => (
                <RateField
                  pair={trade}
                  testID={`correct-rate-${index}`}
                  value={state.value}
                  onChange={handleChange}
                  error={wasSubmitted ? errors[`rate-${index}`] : undefined}
                />
              )}
            </form.Field>
          </FieldCell>
        )}
      </FieldRow>
      <form.Field name={`fills[${index}].at`}>
        {({ state, handleChange }) => (
          <DateTimeField
            label={t`Date and time`}
            testID={`correct-time-${index}`}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </Card>
  );
}
