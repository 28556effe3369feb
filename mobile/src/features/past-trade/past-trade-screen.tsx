import { useLingui } from '@lingui/react/macro';
import {
  AmountField,
  Button,
  Card,
  FieldCell,
  FieldError,
  FieldRow,
  Screen,
  SwitchRow,
  TextField,
  ValueLine,
  toneOf,
} from '@/components';
import { FeeField } from '@/domain/trade/fee-field';
import { textProps } from '@/domain/trade/form-reader';
import { wordResult } from '@/domain/trade/phrases';
import { useFormat } from '@/i18n/use-format';
import { InstrumentCard } from './instrument-card';
import { LegFields } from './leg-fields';
import { pairOf } from './past-values';
import { type PastForm, usePastForm } from './use-past-form';

function PastFooter({ past: { form, values, after, errors, wasSubmitted, failure } }: { past: PastForm }) {
  const { t } = useLingui();
  const format = useFormat();
  // The field at fault may be out of sight, so the first message is repeated by the button.
  const fault = wasSubmitted ? Object.values(errors)[0] : undefined;
  const message = failure ?? (fault && t`Not saved. ${fault}.`);
  return (
    <>
      {message ? <FieldError testID="past-failure">{message}</FieldError> : null}
      {!message && !values.isOpen && (
        <ValueLine
          label={t`P&L`}
          value={wordResult(after, format)}
          tone={toneOf(after?.realizedPnl)}
          testID="past-result"
        />
      )}
      <Button label={t`Save trade`} testID="save-past-trade" onPress={() => form.handleSubmit()} />
    </>
  );
}

/** A trade that was never planned here, on one screen. */
export function PastTradeScreen() {
  const { t } = useLingui();
  const past = usePastForm();
  const { form, values, instrument, errors, wasSubmitted } = past;
  const digits = Math.max(8, values.stop.length + 1);
  return (
    <Screen title={t`Log a past trade`} testID="past-trade-screen" footer={<PastFooter past={past} />}>
      <InstrumentCard past={past} />
      <Card className="pb-2">
        <LegFields past={past} leg="entry" />
        {!values.isOpen && <LegFields past={past} leg="exit" />}
        <form.Field name="isOpen">
          {({ state, handleChange }) => (
            <SwitchRow
              className="px-1"
              label={t`Still open`}
              testID="past-open"
              value={state.value}
              onChange={handleChange}
            />
          )}
        </form.Field>
      </Card>
      <Card>
        <FieldRow>
          <FieldCell digits={digits}>
            <form.Field name="fees">
              {(field) => (
                <FeeField
                  label={t`Fees (optional)`}
                  testID="past-fees"
                  currency={instrument.currency}
                  {...textProps(field, errors.fees, wasSubmitted)}
                />
              )}
            </form.Field>
          </FieldCell>
          <FieldCell digits={digits}>
            <form.Field name="stop">
              {(field) => (
                <AmountField
                  label={t`Stop (optional)`}
                  hint={t`Gives the trade its R`}
                  testID="past-stop"
                  currency={pairOf(instrument).priceCurrency}
                  {...textProps(field, errors.stop, wasSubmitted)}
                />
              )}
            </form.Field>
          </FieldCell>
        </FieldRow>
        <form.Field name="note">
          {(field) => (
            <TextField
              multiline
              label={values.isOpen ? t`Notes (optional)` : t`Why did you close?`}
              testID="past-note"
              {...textProps(field, errors.note, wasSubmitted)}
            />
          )}
        </form.Field>
      </Card>
    </Screen>
  );
}
