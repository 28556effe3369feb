import {
  type Decimal,
  type SizingInput,
  canChooseQuantity,
  currencyStyle,
  fitsDigitLimits,
  isPositive,
  parseAmount,
  quantityFittingAccount,
  quantityForValue,
  roundTo,
  sizePosition,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import {
  AmountField,
  Button,
  ChipRow,
  FieldCell,
  FieldError,
  FieldRow,
  FilterChip,
  Sheet,
  SwitchRow,
  Text,
  useSheetTyping,
  wordAmountProblem,
} from '@/components';
import { wordRiskRange } from '@/domain/plan/problem-words';
import type { SettingSheetProps } from '@/domain/settings/setting-sheets';
import { useFormat } from '@/i18n/use-format';
import type { FormControls } from '../form/form-controls';
import { setFractionalShares } from '../form/fractional-shares';
import { useIsLargeText } from '../use-is-large-text';

export type SizeInput = 'quantity' | 'value';

interface SizeSheetProps extends SettingSheetProps {
  /** The field that it opens in. */
  by: SizeInput;
  sizing: SizingInput;
  currency: string;
  controls: FormControls;
}

function SizeForm({ by, sizing, currency, controls, onClose }: Omit<SizeSheetProps, 'open'>) {
  const { t } = useLingui();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const choose = (quantity: Decimal | null) => {
    controls.set({ quantity });
    onClose();
  };
  /** One of the two fields is typed in, and the other follows. Untouched, both show the plan's size. */
  const form = useForm({
    defaultValues: { typed: null as { by: SizeInput; text: string } | null },
    onSubmit: () => (quantity !== null && !problem ? choose(quantity) : undefined),
  });
  const typed = useStore(form.store, (state) => state.values.typed);
  const hasTried = useStore(form.store, (state) => state.submissionAttempts > 0);
  useSheetTyping(typed !== null);
  const submit = () => form.handleSubmit();

  const amount = typed ? parseAmount(typed.text, format.locale) : sizePosition(sizing).quantity;
  const quantity = typed?.by === 'value' && amount !== null ? quantityForValue(sizing, amount) : amount;
  const size = isPositive(quantity) ? sizePosition({ ...sizing, quantity }) : null;
  const { minorDigits } = currencyStyle(currency, format.locale);
  const followed = {
    quantity: quantity === null ? '' : format.typed(quantity),
    value: size ? format.typed(roundTo(size.positionValue, minorDigits), currency) : '',
  };
  const risk = format.money(size?.riskAmount ?? null, currency);
  const share = format.percent(size?.riskPct ?? null, { places: Number(size?.riskPct) < 0.11 ? 4 : 2 });

  const wordProblem = (): string | null => {
    const reading = typed && format.read(typed.text);
    if (reading && !reading.ok) return wordAmountProblem(reading, format.locale);
    if (!size)
      return typed?.by === 'value'
        ? t`That buys less than the smallest size`
        : t`The quantity must be above 0`;
    if (!fitsDigitLimits(size.quantity)) return t`That quantity is too large`;
    return canChooseQuantity(sizing, size.quantity)
      ? null
      : t`That risks ${share} of the account. ${wordRiskRange(format)}`;
  };
  const problem = wordProblem();
  const fitting = quantityFittingAccount(sizing);
  const digits = Math.max(7, followed.quantity.length, followed.value.length + 1);

  return (
    <>
      <form.Field name="typed">
        {(field) => (
          <FieldRow>
            {(['quantity', 'value'] as const).map((input) => (
              <FieldCell key={input} digits={digits}>
                <AmountField
                  selectTextOnFocus
                  dense={isLargeText}
                  autoFocus={input === by}
                  label={input === 'value' ? t`Position value` : t`Quantity`}
                  testID={input === 'value' ? 'sheet-value' : 'sheet-quantity'}
                  {...(input === 'value' && { currency, isMoney: true })}
                  invalid={hasTried && problem !== null && input === (typed?.by ?? by)}
                  value={typed?.by === input ? typed.text : followed[input]}
                  onChangeText={(text) => field.handleChange({ by: input, text })}
                  onSubmitEditing={submit}
                />
              </FieldCell>
            ))}
          </FieldRow>
        )}
      </form.Field>
      {hasTried && problem ? (
        <FieldError>{problem}</FieldError>
      ) : (
        <Text tabular variant="caption" tone="muted" className="px-1" testID="size-risk">
          {size
            ? t`A stop-out loses ${risk}, or ${share} of the account. That becomes 1R.`
            : t`1R and the risk % follow the size.`}
        </Text>
      )}
      {(fitting !== null || sizing.quantity) && (
        <ChipRow>
          {fitting !== null && (
            <FilterChip icon="fit" label={t`Fit to account`} onPress={() => choose(fitting)} />
          )}
          {sizing.quantity ? (
            <FilterChip icon="percent" label={t`Size from risk %`} onPress={() => choose(null)} />
          ) : null}
        </ChipRow>
      )}
      {sizing.assetClass === 'stock' && (
        <SwitchRow
          className="-my-2 px-1"
          label={t`Fractional shares`}
          value={sizing.fractionalShares ?? false}
          onChange={(isOn) => setFractionalShares(isOn, controls)}
        />
      )}
      <Button label={t`Use this size`} testID="sheet-submit" onPress={submit} />
    </>
  );
}

export function SizeSheet({ open, ...props }: SizeSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Choose the size`} open={open} onClose={props.onClose}>
      <SizeForm {...props} />
    </Sheet>
  );
}
