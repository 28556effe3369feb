import {
  type Decimal,
  type Settings,
  accountSizeAfter,
  closedSinceSizing,
  currencyStyle,
  parseAmount,
  signOf,
} from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import {
  AmountField,
  Button,
  Divider,
  SegmentedControl,
  Sheet,
  ValueLine,
  storeOrWarn,
  toneOf,
  useSheetTyping,
} from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useFinishedTrades } from '@/storage/journal-hooks';
import { changeSettings, useSettings } from '@/storage/settings';
import { amountCheck } from './amount-check';
import type { SettingSheetProps } from './setting-sheets';

type Step = 'set' | 'deposit' | 'withdraw';
type SaveSize = (change: Partial<Settings>) => Promise<void>;

function sizeAfter(step: Step, size: Decimal, amount: Decimal): Decimal | null {
  return accountSizeAfter(step === 'set' ? '0' : size, step === 'withdraw' ? `-${amount}` : amount);
}

function ClosedSince({ onSave }: { onSave: SaveSize }) {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const { accountSize, accountSizeSetAt, currency } = settings;
  const { count, pnl } = closedSinceSizing(useFinishedTrades() ?? [], settings);
  if (count === 0) return null;
  const after = accountSizeAfter(accountSize, pnl, currencyStyle(currency, format.locale).minorDigits);
  const date = format.date(accountSizeSetAt);
  const size = format.money(after, currency);
  return (
    <View className="gap-3">
      <Divider />
      <ValueLine
        label={accountSizeSetAt ? t`P&L closed since ${date}` : t`P&L of all closed trades`}
        value={format.signedMoney(pnl, currency)}
        tone={toneOf(pnl)}
        caption={t`${plural(count, { one: '# trade', other: '# trades' })}`}
        testID="closed-since"
      />
      {after !== null && after !== accountSize && (
        <Button
          variant="tinted"
          label={t`Add it, making ${size}`}
          testID="add-closed-pnl"
          onPress={() => onSave({ accountSize: after })}
        />
      )}
    </View>
  );
}

function AccountSizeForm({ onSave }: { onSave: SaveSize }) {
  const { t } = useLingui();
  const format = useFormat();
  const { accountSize, accountSizeSetAt, currency } = useSettings();
  const form = useForm({
    defaultValues: { step: 'set' as Step, amount: format.typed(accountSize) },
    onSubmit: ({ value: { step, amount } }) => {
      const after = sizeAfter(step, accountSize, parseAmount(amount, format.locale)!)!;
      // Money moved in or out keeps the date, or the P&L closed before it could never be added.
      return onSave(step === 'set' ? { accountSize: after } : { accountSize: after, accountSizeSetAt });
    },
  });
  const step = useStore(form.store, (state) => state.values.step);
  useSheetTyping(
    useStore(form.store, ({ values }) => !['', format.typed(accountSize)].includes(values.amount)),
  );
  const submit = () => form.handleSubmit();

  const check = (amount: Decimal) => {
    if (signOf(amount) === 0)
      return step === 'set' ? t`Account size must be above 0` : t`Enter an amount above 0`;
    if (sizeAfter(step, accountSize, amount) !== null) return undefined;
    return step === 'withdraw'
      ? t`That would leave nothing in the account`
      : t`That account size is too large`;
  };
  const hintFor = (text: string) => {
    if (step === 'set') return t`New plans are sized from this. Saved trades keep their size.`;
    const after = sizeAfter(step, accountSize, parseAmount(text, format.locale) ?? '0');
    const [from, to] = [format.money(accountSize, currency), format.money(after, currency)];
    return after === accountSize ? t`The account size is now ${from}.` : t`From ${from} to ${to}.`;
  };
  return (
    <>
      <SegmentedControl
        label={t`How the size changes`}
        value={step}
        onChange={(chosen) => {
          form.setFieldValue('step', chosen);
          form.setFieldValue('amount', chosen === 'set' ? format.typed(accountSize) : '');
        }}
        options={[
          { value: 'set', label: t`Set` },
          { value: 'deposit', label: t`Deposit` },
          { value: 'withdraw', label: t`Withdraw` },
        ]}
      />
      <form.Field name="amount" validators={amountCheck(format, check)}>
        {(field) => (
          <AmountField
            hideLabel
            autoFocus
            isMoney
            selectTextOnFocus
            label={{ set: t`Account size`, deposit: t`Deposit`, withdraw: t`Withdrawal` }[step]}
            placeholder={step === 'set' ? undefined : t`Amount`}
            hint={hintFor(field.state.value)}
            testID="account-size"
            currency={currency}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <Button label={t`Save`} testID="sheet-submit" onPress={submit} />
      <ClosedSince onSave={onSave} />
    </>
  );
}

/** Sets the size, or adds a deposit, a withdrawal or the P&L closed since it was set. */
export function AccountSizeSheet({ onChanged, ...sheet }: SettingSheetProps & { onChanged?: () => void }) {
  const { t } = useLingui();
  const save: SaveSize = async (change) => {
    if (!(await storeOrWarn(() => changeSettings(change)))) return;
    onChanged?.();
    sheet.onClose();
  };
  return (
    <Sheet title={t`Account size`} {...sheet}>
      <AccountSizeForm onSave={save} />
    </Sheet>
  );
}
