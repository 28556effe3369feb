import { useLingui } from '@lingui/react/macro';
import { useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { Button, Icon, Sheet, Text, Touchable } from '@/components';
import { COMMON_CURRENCIES, CurrencyChoice, readCurrency } from './currency-choice';

interface PriceCurrencyProps {
  /** Null until it is known. */
  value: string | null;
  /** The account's. */
  currency: string;
  onChange: (priceCurrency: string) => void;
}

function PriceCurrencyForm({ value, currency, onChange }: PriceCurrencyProps) {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { code: value ?? '' },
    onSubmit: ({ value: { code } }) => onChange(readCurrency(code)!),
  });
  return (
    <>
      <form.Field
        name="code"
        validators={{ onSubmit: ({ value: code }) => (readCurrency(code) ? undefined : true) }}
      >
        {(field) => (
          <CurrencyChoice
            offered={[...new Set([currency, ...COMMON_CURRENCIES, 'GBX', 'USDT', 'USDC'])]}
            text={field.state.value}
            onChangeText={field.handleChange}
            onPick={onChange}
            onSubmit={() => form.handleSubmit()}
            showsError={!field.state.meta.isValid}
            hint={t`GBX is pence, as London prices are quoted.`}
          />
        )}
      </form.Field>
      <Button label={t`Use this currency`} testID="sheet-submit" onPress={() => form.handleSubmit()} />
    </>
  );
}

/** Names the currency that prices are in, and opens the sheet that changes it. */
export function PriceCurrencyButton({ value, currency, onChange }: PriceCurrencyProps) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const choose = (code: string) => {
    setOpen(false);
    onChange(code);
  };
  return (
    <>
      <Touchable
        aria-label={
          value ? t`Prices are in ${value}. Change the currency` : t`Choose the currency of the prices`
        }
        testID="price-currency"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center justify-center gap-0.5 rounded-full bg-fill pl-3.5 pr-2"
      >
        <Text variant="strong" tone={value ? 'foreground' : 'accent'}>
          {value ?? t`Currency`}
        </Text>
        <Icon name="chevronDown" size={16} tone="muted" />
      </Touchable>
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t`Price currency`}
        intro={t`What the prices are quoted in. Risk and P&L stay in ${currency}.`}
      >
        <PriceCurrencyForm value={value} currency={currency} onChange={choose} />
      </Sheet>
    </>
  );
}
