import { isRiskPctInRange, parseAmount } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { AmountField, Button, Sheet, type SheetProps, storeOrWarn, useSheetTyping } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { changeSettings, useSettings } from '@/storage/settings';
import { wordRiskRange } from '../plan/problem-words';
import { amountCheck } from './amount-check';

export type SettingSheetProps = Pick<SheetProps, 'open' | 'onClose'>;

function DefaultRiskForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const form = useForm({
    defaultValues: { risk: format.typed(useSettings().defaultRiskPct) },
    onSubmit: async ({ value }) => {
      const defaultRiskPct = parseAmount(value.risk, format.locale)!;
      if (await storeOrWarn(() => changeSettings({ defaultRiskPct }))) onSaved();
    },
  });
  useSheetTyping(useStore(form.store, (state) => !state.isDefaultValue));
  const submit = () => form.handleSubmit();
  const check = (risk: string) => (isRiskPctInRange(risk) ? undefined : wordRiskRange(format));
  return (
    <>
      <form.Field name="risk" validators={amountCheck(format, check)}>
        {(field) => (
          <AmountField
            hideLabel
            autoFocus
            selectTextOnFocus
            label={t`Default risk`}
            hint={t`The share of the account that a new plan risks. Each plan can set its own.`}
            suffix="%"
            testID="default-risk"
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <Button label={t`Save`} testID="sheet-submit" onPress={submit} />
    </>
  );
}

export function DefaultRiskSheet(sheet: SettingSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Default risk`} {...sheet}>
      <DefaultRiskForm onSaved={sheet.onClose} />
    </Sheet>
  );
}
