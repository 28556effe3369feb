import { isoFromDay, needsRate } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { AmountField, DateField, FieldCell, FieldRow } from '@/components';
import { useToday } from '@/domain/calendar/use-today';
import { RateField } from '@/domain/currency/rate-field';
import { textProps } from '@/domain/trade/form-reader';
import { type Leg, pairOf, rateShown } from './past-values';
import type { PastForm } from './use-past-form';

/** The price, date and rate of the entry or the exit. */
export function LegFields({ past, leg }: { past: PastForm; leg: Leg }) {
  const { t } = useLingui();
  const { form, values, instrument, startingRate, errors, wasSubmitted } = past;
  const today = isoFromDay(useToday());
  const pair = pairOf(instrument);
  const isEntry = leg === 'entry';
  return (
    <>
      <FieldRow>
        <FieldCell digits={Math.max(7, values.entry.price.length + 1, values.exit.price.length + 1)}>
          <form.Field name={`${leg}.price`}>
            {(field) => (
              <AmountField
                label={isEntry ? t`Entry price` : t`Exit price`}
                testID={`past-${leg}-price`}
                currency={pair.priceCurrency}
                {...textProps(field, errors[`${leg}.price`], wasSubmitted)}
              />
            )}
          </form.Field>
        </FieldCell>
        <FieldCell digits={13}>
          <form.Field name={`${leg}.day`}>
            {({ state, handleChange }) => (
              <DateField
                label={isEntry ? t`Entry date` : t`Exit date`}
                placeholder={t`Choose`}
                testID={`past-${leg}-date`}
                value={state.value}
                min={isEntry ? undefined : values.entry.day}
                max={today}
                onChange={handleChange}
                error={wasSubmitted || state.value !== null ? errors[`${leg}.day`] : undefined}
              />
            )}
          </form.Field>
        </FieldCell>
      </FieldRow>
      {needsRate(pair) && (
        <form.Field name={`${leg}.rate`}>
          {({ handleChange }) => (
            <RateField
              pair={pair}
              testID={`past-${leg}-rate`}
              value={rateShown(values, leg, startingRate)}
              onChange={handleChange}
              error={wasSubmitted ? errors[`${leg}.rate`] : undefined}
            />
          )}
        </form.Field>
      )}
    </>
  );
}
