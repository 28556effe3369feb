import { type FeeRule, type Settings, parseAmount, signOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { AmountField, Button, Sheet, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { changeSettings, isAccountSizeChosen, useSettings } from '@/storage/settings';
import { COMMON_CURRENCIES, CurrencyChoice, readCurrency } from '../currency/currency-choice';
import { amountCheck } from './amount-check';
import type { SettingSheetProps } from './setting-sheets';

const holdsMoney = ({ perFill, perUnit }: FeeRule): boolean => perFill !== '0' || perUnit !== '0';

/** A fee of 1 dollar is not 1 yen, so only the part that is a percentage carries over. */
function feesWithoutMoney({ stockFee, cryptoFee }: Settings): Partial<Settings> {
  const none = { perFill: '0', perUnit: '0' };
  return {
    ...(holdsMoney(stockFee) && { stockFee: { ...stockFee, ...none } }),
    ...(holdsMoney(cryptoFee) && { cryptoFee: { ...cryptoFee, ...none } }),
  };
}

function CurrencyForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  // A size that the user chose must not be relabelled: 10,000 dollars are not 10,000 yen.
  const needsSize = (code: string | null): code is string =>
    code !== null && code !== settings.currency && isAccountSizeChosen();
  const form = useForm({
    defaultValues: { code: settings.currency, size: '' },
    onSubmit: async ({ value }) => {
      const currency = readCurrency(value.code)!;
      const change = {
        currency,
        ...(currency !== settings.currency && feesWithoutMoney(settings)),
        ...(needsSize(currency) && { accountSize: parseAmount(value.size, format.locale)! }),
      };
      if (await storeOrWarn(() => changeSettings(change))) onSaved();
    },
  });
  const chosen = useStore(form.store, (state) => readCurrency(state.values.code));
  const submit = () => form.handleSubmit();
  const clearsFees = chosen !== settings.currency && [settings.stockFee, settings.cryptoFee].some(holdsMoney);
  return (
    <>
      <form.Field
        name="code"
        validators={{ onSubmit: ({ value }) => (readCurrency(value) ? undefined : true) }}
      >
        {(field) => (
          <CurrencyChoice
            offered={[...COMMON_CURRENCIES, 'USDT']}
            text={field.state.value}
            onChangeText={field.handleChange}
            onPick={field.handleChange}
            onSubmit={submit}
            showsError={!field.state.meta.isValid}
            hint={
              clearsFees
                ? t`Saved trades keep their own currency. The amounts in your usual fees will be cleared.`
                : t`Nothing is converted. Saved trades keep their own currency.`
            }
          />
        )}
      </form.Field>
      {needsSize(chosen) && (
        <form.Field
          name="size"
          validators={amountCheck(format, (size) =>
            signOf(size) > 0 ? undefined : t`Account size must be above 0`,
          )}
        >
          {(field) => (
            <AmountField
              isMoney
              label={t`Account size in ${chosen}`}
              testID="account-size"
              currency={chosen}
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
              onSubmitEditing={submit}
            />
          )}
        </form.Field>
      )}
      <Button label={t`Save`} testID="sheet-submit" onPress={submit} />
    </>
  );
}

export function CurrencySheet(sheet: SettingSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet
      title={t`Currency`}
      {...sheet}
      intro={t`What your account is held in. Each plan names the currency of its prices.`}
    >
      <CurrencyForm onSaved={sheet.onClose} />
    </Sheet>
  );
}
