import {
  type AssetClass,
  type Decimal,
  type FeeRule,
  MAX_DECIMALS,
  exact,
  feeRuleFor,
  parseAmount,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { AmountField, Button, Sheet, storeOrWarn, useSheetTyping } from '@/components';
import { useFormat, type Format } from '@/i18n/use-format';
import { changeSettings, useSettings } from '@/storage/settings';
import { wordUnitMoney } from '../ladder/level-words';
import { amountCheck } from './amount-check';
import type { SettingSheetProps } from './setting-sheets';

const PARTS = ['perFill', 'perUnit', 'pctOfValue'] as const;

/** "$1.00 a fill + 0.1%". Null where nothing is charged. */
export function wordFeeRule(
  rule: FeeRule,
  assetClass: AssetClass,
  currency: string,
  format: Format,
): string | null {
  const perFill = wordUnitMoney(rule.perFill, currency, format);
  const perUnit = wordUnitMoney(rule.perUnit, currency, format);
  const words = {
    perFill: t`${perFill} a fill`,
    perUnit: assetClass === 'stock' ? t`${perUnit} a share` : t`${perUnit} a unit`,
    pctOfValue: format.percent(rule.pctOfValue, { places: MAX_DECIMALS }),
  };
  return PARTS.flatMap((part) => (rule[part] === '0' ? [] : words[part])).join(' + ') || null;
}

interface FeeFormProps {
  assetClass: AssetClass;
  onSaved: () => void;
}

function FeeForm({ assetClass, onSaved }: FeeFormProps) {
  const format = useFormat();
  const settings = useSettings();
  const { perFill, perUnit, pctOfValue } = feeRuleFor(settings, assetClass);
  const typed = (part: Decimal) => (part === '0' ? '' : format.typed(part));
  const read = (text: string) => parseAmount(text, format.locale) ?? '0';
  const form = useForm({
    defaultValues: { perFill: typed(perFill), perUnit: typed(perUnit), pctOfValue: typed(pctOfValue) },
    onSubmit: async ({ value }) => {
      const rule = {
        perFill: read(value.perFill),
        perUnit: read(value.perUnit),
        pctOfValue: read(value.pctOfValue),
      };
      const change = assetClass === 'stock' ? { stockFee: rule } : { cryptoFee: rule };
      if (await storeOrWarn(() => changeSettings(change))) onSaved();
    },
  });
  useSheetTyping(useStore(form.store, (state) => !state.isDefaultValue));
  const submit = () => form.handleSubmit();
  const labels = {
    perFill: t`Amount a fill`,
    perUnit: assetClass === 'stock' ? t`Amount a share` : t`Amount a unit`,
    pctOfValue: t`Share of the fill's value`,
  };
  return (
    <>
      {PARTS.map((part) => {
        const isShare = part === 'pctOfValue';
        const { onSubmit: check } = amountCheck(format, (amount) =>
          isShare && exact(amount).gte(100) ? t`Enter less than 100%` : undefined,
        );
        return (
          <form.Field
            key={part}
            name={part}
            validators={{ onSubmit: ({ value }) => (value.trim() === '' ? undefined : check({ value })) }}
          >
            {(field) => (
              <AmountField
                selectTextOnFocus
                label={labels[part]}
                placeholder="0"
                testID={`fee-${part}`}
                {...(isShare ? { suffix: '%' } : { currency: settings.currency, isMoney: true })}
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChangeText={field.handleChange}
                onSubmitEditing={submit}
              />
            )}
          </form.Field>
        );
      })}
      <Button label={t`Save`} testID="sheet-submit" onPress={submit} />
    </>
  );
}

export function FeeSheet({ assetClass, ...sheet }: SettingSheetProps & { assetClass: AssetClass }) {
  return (
    <Sheet
      title={assetClass === 'stock' ? t`Usual fee for stocks` : t`Usual fee for crypto`}
      {...sheet}
      intro={t`The parts are added together and filled in on every fill. They never change the quantity.`}
    >
      <FeeForm assetClass={assetClass} onSaved={sheet.onClose} />
    </Sheet>
  );
}
