import { type Income, MAX_LABEL_LENGTH, negated, recordIncome, removeIncome, signOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import {
  AmountField,
  ChipRow,
  FilterChip,
  SegmentedControl,
  TextField,
  ValueLine,
  toneOf,
} from '@/components';
import { formReader, textProps } from '@/domain/trade/form-reader';
import { useFormat } from '@/i18n/use-format';
import { checkCommand, isAboutTime } from './check-command';
import { SheetFrame, TimeField } from './sheet-frame';
import { type TradeSheetProps, useSheetSave } from './use-sheet-save';

type Side = 'income' | 'cost';

/** Adds or corrects an amount that counts in P&L and is no fee: a dividend, funding, borrow or a later rebate. */
export function IncomeSheet({ income, ...sheet }: TradeSheetProps & { income?: Income }) {
  const { t } = useLingui();
  const format = useFormat();
  const save = useSheetSave(sheet);
  const { currency } = save.trade;
  const defaultValues = {
    side: (income && signOf(income.amount) < 0 ? 'cost' : 'income') as Side,
    amount: income ? format.typed(income.amount.replace('-', ''), currency) : '',
    label: income?.label ?? '',
    at: '',
  };

  function check({ side, amount, label, at }: typeof defaultValues) {
    const read = formReader<'amount' | 'at'>(format);
    const size = read.amount('amount', amount, t`Enter the amount`);
    const details = {
      amount: side === 'cost' ? negated(size) : size,
      label,
      at: read.time('at', at || undefined),
    };
    const command = recordIncome({ id: income?.id ?? sheet.openingId, ...details });
    return checkCommand(
      command,
      read,
      (refusal) => (isAboutTime(refusal) ? 'at' : refusal.code === 'amountRequired' ? 'amount' : undefined),
      save,
      format,
    );
  }

  const form = useForm({
    defaultValues,
    onSubmit: async ({ value }) => {
      const { command } = check(value);
      if (command)
        await save.store(command, { message: value.side === 'cost' ? t`Cost saved` : t`Income saved` });
    },
  });
  const { values, isDefaultValue, submissionAttempts } = useStore(form.store, (state) => state);
  const { after, errors, obstacle } = check(values);
  const pnl = after?.realizedPnl ?? null;
  const usualNames = {
    income: [t`Dividend`, t`Funding`, t`Rebate`],
    cost: [t`Borrow`, t`Funding`, t`Dividend`],
  };

  const remove = ({ id, amount, at, label }: Income) =>
    save.store(removeIncome(id), {
      message: t`Removed`,
      undo: () => recordIncome({ id, amount, at, label: label ?? undefined }),
    });
  return (
    <SheetFrame
      save={save}
      title={t`Income or cost`}
      subtitle={t`It counts in P&L, and is listed apart from fees`}
      testID="income-sheet"
      isDirty={!isDefaultValue}
      obstacle={obstacle}
      other={income && { label: t`Remove`, onPress: () => remove(income) }}
      submit={{ label: t`Save`, onPress: () => form.handleSubmit() }}
    >
      <form.Field name="side">
        {({ state, handleChange }) => (
          <SegmentedControl<Side>
            label={t`Income or cost`}
            value={state.value}
            onChange={handleChange}
            options={[
              { value: 'income', label: t`Income` },
              { value: 'cost', label: t`Cost` },
            ]}
          />
        )}
      </form.Field>
      <form.Field name="amount">
        {(field) => (
          <AmountField
            isMoney
            autoFocus={!income}
            label={t`Amount`}
            testID="sheet-amount"
            currency={currency}
            {...textProps(field, errors.amount, submissionAttempts > 0)}
          />
        )}
      </form.Field>
      <form.Field name="label">
        {(field) => (
          <View className="gap-1">
            <TextField
              label={t`What for (optional)`}
              testID="sheet-label"
              maxLength={MAX_LABEL_LENGTH}
              {...textProps(field)}
            />
            <ChipRow>
              {usualNames[values.side].map((name) => (
                <FilterChip
                  key={name}
                  label={name}
                  selected={values.label === name}
                  onPress={() => field.handleChange(name)}
                />
              ))}
            </ChipRow>
          </View>
        )}
      </form.Field>
      <form.Field name="at">
        {(field) => <TimeField field={field} held={income?.at} error={errors.at} />}
      </form.Field>
      <View className="px-1">
        <ValueLine
          label={save.trade.state === 'closed' ? t`Trade P&L` : t`Realized so far`}
          value={format.signedMoney(pnl, currency)}
          tone={toneOf(pnl)}
          testID="preview-pnl"
        />
      </View>
    </SheetFrame>
  );
}
