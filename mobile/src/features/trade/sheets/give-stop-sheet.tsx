import { giveStop } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { AmountField, Tile, TileRow, toneOf } from '@/components';
import { formReader, textProps } from '@/domain/trade/form-reader';
import { useFormat } from '@/i18n/use-format';
import { wordLot } from '../trade-words';
import { checkCommand } from './check-command';
import { SheetFrame } from './sheet-frame';
import { type TradeSheetProps, useSheetSave } from './use-sheet-save';

/** Gives a trade with no plan the stop that it was entered with, and so its R. */
export function GiveStopSheet(sheet: TradeSheetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const save = useSheetSave(sheet);
  const { trade } = save;

  function check(stop: string) {
    const read = formReader<'stop'>(format);
    const command = giveStop(read.amount('stop', stop, t`Enter the stop price`));
    return checkCommand(
      command,
      read,
      ({ code }) => (code === 'invalidPlan' ? 'stop' : undefined),
      save,
      format,
    );
  }

  const form = useForm({
    defaultValues: {
      stop: trade.initialStop === null ? '' : format.typed(trade.initialStop, trade.priceCurrency),
    },
    onSubmit: async ({ value }) => {
      const { command } = check(value.stop);
      if (command) await save.store(command, { message: t`Stop saved` });
    },
  });
  const { values, isDefaultValue, submissionAttempts } = useStore(form.store, (state) => state);
  const { after, errors, obstacle } = check(values.stop);
  const entry = wordLot(trade.executions[0]!, trade, format);
  const r = after?.rMultiple ?? null;
  return (
    <SheetFrame
      save={save}
      title={t`Initial stop`}
      subtitle={t`Where the stop was when you entered ${entry}`}
      testID="stop-sheet"
      isDirty={!isDefaultValue}
      obstacle={obstacle}
      submit={{ label: t`Save stop`, onPress: () => form.handleSubmit() }}
    >
      <form.Field name="stop">
        {(field) => (
          <AmountField
            autoFocus
            selectTextOnFocus
            label={t`Stop price`}
            testID="sheet-price"
            currency={trade.priceCurrency}
            onSubmitEditing={() => form.handleSubmit()}
            {...textProps(field, errors.stop, submissionAttempts > 0)}
          />
        )}
      </form.Field>
      <TileRow>
        <Tile
          surface="fill"
          label={t`Risk amount (1R)`}
          value={format.money(after?.riskAmount ?? null, trade.currency)}
          testID="preview-risk"
        />
        {trade.state === 'closed' && (
          <Tile
            surface="fill"
            label={t`R multiple`}
            value={format.signedR(r)}
            tone={toneOf(r)}
            testID="preview-r"
          />
        )}
      </TileRow>
    </SheetFrame>
  );
}
