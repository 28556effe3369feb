import { type Split, type Trade, recordSplit, removeSplit } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { AmountField, FieldCell, FieldRow, ValueLine } from '@/components';
import { formReader, textProps } from '@/domain/trade/form-reader';
import { useFormat } from '@/i18n/use-format';
import { checkCommand, isAboutTime } from './check-command';
import { SheetFrame, TimeField } from './sheet-frame';
import { type TradeSheetProps, useSheetSave } from './use-sheet-save';

function Restated({ before, after }: { before: Trade; after: Trade | null }) {
  const { t } = useLingui();
  const format = useFormat();
  const change = (write: (trade: Trade) => string) =>
    after ? `${write(before)} → ${write(after)}` : write(before);
  const price = (field: 'averageCost' | 'stop') =>
    change((trade) => format.price(trade[field], trade.priceCurrency));
  return (
    <View className="gap-2 px-1" testID="split-preview">
      <ValueLine label={t`Open`} value={change(({ openQuantity }) => format.quantity(openQuantity))} />
      <ValueLine label={t`Cost`} value={price('averageCost')} />
      {before.stop !== null && <ValueLine label={t`Stop`} value={price('stop')} />}
    </View>
  );
}

/** Records a split, or changes the ratio of one or removes it. */
export function SplitSheet({ split, ...sheet }: TradeSheetProps & { split?: Split }) {
  const { t } = useLingui();
  const format = useFormat();
  const save = useSheetSave(sheet);
  const defaultValues = {
    newUnits: format.typed(split?.newUnits ?? ''),
    oldUnits: format.typed(split?.oldUnits ?? '1'),
    at: '',
  };

  function check(values: typeof defaultValues) {
    const read = formReader<keyof typeof defaultValues>(format);
    const command = recordSplit({
      newUnits: read.amount('newUnits', values.newUnits, t`Enter a number`),
      oldUnits: read.amount('oldUnits', values.oldUnits, t`Enter a number`),
      at: split?.at ?? read.time('at', values.at || undefined),
    });
    return checkCommand(
      command,
      read,
      (refusal) =>
        isAboutTime(refusal) && !split ? 'at' : refusal.code === 'splitInvalid' ? 'newUnits' : undefined,
      save,
      format,
    );
  }

  const form = useForm({
    defaultValues,
    onSubmit: async ({ value }) => {
      const { command } = check(value);
      if (command) await save.store(command, { message: t`Split recorded` });
    },
  });
  const { values, isDefaultValue, submissionAttempts } = useStore(form.store, (state) => state);
  const { after, errors, obstacle } = check(values);
  const remove = ({ id, ...details }: Split) =>
    save.store(removeSplit(id), { message: t`Split removed`, undo: () => recordSplit(details) });
  const labels = { newUnits: t`New units`, oldUnits: t`For old units` };
  return (
    <SheetFrame
      save={save}
      title={t`Split`}
      subtitle={t`Earlier prices, levels and quantities are restated. No amount of money or R changes.`}
      testID="split-sheet"
      isDirty={!isDefaultValue}
      obstacle={obstacle}
      other={split && { label: t`Remove`, onPress: () => remove(split) }}
      submit={{ label: t`Save split`, onPress: () => form.handleSubmit() }}
    >
      <FieldRow>
        {(['newUnits', 'oldUnits'] as const).map((name) => (
          <FieldCell key={name} digits={7}>
            <form.Field name={name}>
              {(field) => (
                <AmountField
                  selectTextOnFocus
                  autoFocus={name === 'newUnits' && !split}
                  label={labels[name]}
                  testID={`sheet-${name}`}
                  {...textProps(field, errors[name], submissionAttempts > 0)}
                />
              )}
            </form.Field>
          </FieldCell>
        ))}
      </FieldRow>
      <Restated before={save.trade} after={after} />
      {!split && (
        <form.Field name="at">{(field) => <TimeField field={field} error={errors.at} />}</form.Field>
      )}
    </SheetFrame>
  );
}
