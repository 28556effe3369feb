import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { AmountField, Card, FieldCell, FieldError, FieldRow } from '@/components';
import { shortSymbol } from '@/domain/ladder/level-words';
import { messageAt } from '@/domain/plan/field-problems';
import { useFormat } from '@/i18n/use-format';
import { flipPlace } from '../form/editor-problems';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';
import { CurrencyQuestion, PlanRate } from './currency-fields';
import { FlipOffer } from './flip-offer';
import { DirectionRow, TickerRow } from './instrument-fields';
import { RiskRow } from './risk-fields';
import { SizeNotes } from './size-notes';

const SHORTEST_PRICE_FIELD = 7;

interface PriceFieldProps {
  name: 'entry' | 'stop';
  label: string;
  currency: string;
  error?: string;
  controls: FormControls;
}

/** Its message runs the card's width beneath the row, where it has room to be read. */
function PriceField({ name, label, currency, error, controls }: PriceFieldProps) {
  const { form } = controls;
  const input = controls.input(name);
  const format = useFormat();
  const isCurrencyKnown = useStore(form.store, ({ values }) => values.priceCurrency !== null);
  const prefix = isCurrencyKnown ? shortSymbol(currency, format) : null;
  return (
    <form.Field name={name}>
      {({ state }) => (
        <AmountField
          label={label}
          testID={name}
          currency={currency}
          prefix={prefix}
          invalid={Boolean(error)}
          accessibilityHint={error}
          value={state.value}
          onChangeText={(text) => controls.type(name, text, { [name]: text })}
          {...input}
        />
      )}
    </form.Field>
  );
}

function PriceRow({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const { reading, problems } = useFollowing();
  const { entry, stop, direction } = reading.values;
  const { priceCurrency } = reading.pair;

  const digits = Math.max(SHORTEST_PRICE_FIELD, entry.length, stop.length);
  const entryError = messageAt(problems, 'entry');
  const stopError = messageAt(problems, 'stop');
  return (
    <>
      <FieldRow>
        <FieldCell digits={digits}>
          <PriceField
            name="entry"
            label={t`Entry`}
            currency={priceCurrency}
            error={entryError}
            controls={controls}
          />
        </FieldCell>
        <FieldCell digits={digits}>
          <PriceField
            name="stop"
            label={t`Stop`}
            currency={priceCurrency}
            error={stopError}
            controls={controls}
          />
        </FieldCell>
      </FieldRow>
      {entryError ? <FieldError>{entryError}</FieldError> : null}
      {stopError && stopError !== entryError ? <FieldError>{stopError}</FieldError> : null}
      {flipPlace(problems, reading) === 'stop' && <FlipOffer direction={direction} controls={controls} />}
    </>
  );
}

/** What is traded, where, and how much of it. */
export function SetupCard({ controls, startsEmpty }: { controls: FormControls; startsEmpty: boolean }) {
  return (
    <Card className="gap-2.5 pt-3">
      <TickerRow controls={controls} autoFocus={startsEmpty} />
      <DirectionRow controls={controls} />
      <CurrencyQuestion controls={controls} />
      <PriceRow controls={controls} />
      <PlanRate controls={controls} />
      <RiskRow controls={controls} />
      <SizeNotes controls={controls} />
    </Card>
  );
}
