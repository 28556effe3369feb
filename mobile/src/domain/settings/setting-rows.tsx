import { MAX_DECIMALS } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ComponentType } from 'react';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';
import { type IconName, GroupRow } from '@/components';
import { AccountSizeSheet } from './account-size-sheet';
import { DefaultRiskSheet, type SettingSheetProps } from './setting-sheets';

interface SettingRowProps {
  icon: IconName;
  label: string;
  value: string;
  sheet: ComponentType<SettingSheetProps>;
}

/** A row of a `Group` that shows a setting, and opens the sheet that changes it. */
export function SettingRow({ sheet: SettingSheet, ...row }: SettingRowProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <GroupRow onPress={() => setOpen(true)} {...row} />
      <SettingSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function AccountSizeRow() {
  const { t } = useLingui();
  const { accountSize, currency } = useSettings();
  const value = useFormat().money(accountSize, currency);
  return <SettingRow icon="wallet" label={t`Account size`} value={value} sheet={AccountSizeSheet} />;
}

export function DefaultRiskRow() {
  const { t } = useLingui();
  const value = useFormat().percent(useSettings().defaultRiskPct, { places: MAX_DECIMALS });
  return <SettingRow icon="percent" label={t`Default risk`} value={value} sheet={DefaultRiskSheet} />;
}
