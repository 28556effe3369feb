import { MAX_RISK_PCT, MIN_RISK_PCT, isRiskPctInRange, signOf, type Decimal } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useFormat } from '@/i18n/use-format';
import { changeSettings, useSettings } from '@/storage/settings';
import {
  Button,
  AmountField,
  type AmountFieldProps,
  wordAmountProblem,
  storeOrWarn,
  Sheet,
  type SheetProps,
} from '@/components';

export type SettingSheetProps = Pick<SheetProps, 'open' | 'onClose'>;

interface AmountFormProps extends Pick<
  AmountFieldProps,
  'label' | 'hint' | 'currency' | 'suffix' | 'testID'
> {
  setting: 'accountSize' | 'defaultRiskPct';
  /** Words what is wrong with a value, if anything is. */
  check: (value: Decimal) => string | null;
  onSaved: () => void;
}

function AmountSettingForm({ setting, check, onSaved, ...field }: AmountFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const stored = useSettings()[setting];
  // With the eye shut, the account size is not given away by opening its field.
  const [text, setText] = useState(setting === 'accountSize' && format.masked ? '' : format.typed(stored));
  const [tried, setTried] = useState(false);
  const reading = format.read(text);
  const problem = reading.ok ? check(reading.value) : wordAmountProblem(reading, format.locale);

  const save = () => {
    setTried(true);
    if (reading.ok && !problem && storeOrWarn(() => changeSettings({ [setting]: reading.value }))) onSaved();
  };
  return (
    <>
      <AmountField
        hideLabel
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={tried ? problem : null}
        {...field}
      />
      <Button label={t`Save`} onPress={save} />
    </>
  );
}

export function AccountSizeSheet(sheet: SettingSheetProps) {
  const { t } = useLingui();
  const { currency } = useSettings();
  return (
    <Sheet title={t`Account size`} {...sheet}>
      <AmountSettingForm
        setting="accountSize"
        label={t`Account size`}
        hint={t`New plans are sized from this. Saved trades keep their size.`}
        currency={currency}
        testID="account-size"
        check={(size) => (signOf(size) > 0 ? null : t`Account size must be above 0`)}
        onSaved={sheet.onClose}
      />
    </Sheet>
  );
}

export function DefaultRiskSheet(sheet: SettingSheetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const least = format.percent(MIN_RISK_PCT);
  const most = format.percent(MAX_RISK_PCT);
  return (
    <Sheet title={t`Default risk`} {...sheet}>
      <AmountSettingForm
        setting="defaultRiskPct"
        label={t`Default risk`}
        hint={t`The share of the account that a new plan risks. Each plan can set its own.`}
        suffix="%"
        testID="default-risk"
        check={(risk) => (isRiskPctInRange(risk) ? null : t`Risk must be between ${least} and ${most}`)}
        onSaved={sheet.onClose}
      />
    </Sheet>
  );
}
