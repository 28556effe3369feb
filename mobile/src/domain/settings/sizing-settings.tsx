import { useLingui } from '@lingui/react/macro';
import { Group, SwitchRow, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { changeSettings, useSettings } from '@/storage/settings';
import { CurrencySheet } from './currency-sheet';
import { FeeSheet, wordFeeRule } from './fee-sheet';
import { AccountSizeRow, DefaultRiskRow, SettingRow } from './setting-rows';
import type { SettingSheetProps } from './setting-sheets';

const StockFeeSheet = (sheet: SettingSheetProps) => <FeeSheet assetClass="stock" {...sheet} />;
const CryptoFeeSheet = (sheet: SettingSheetProps) => <FeeSheet assetClass="crypto" {...sheet} />;

/** The groups of Settings that plans are sized and charged by. */
export function SizingSettings() {
  const { t } = useLingui();
  const format = useFormat();
  const { currency, fractionalShares, stockFee, cryptoFee } = useSettings();
  return (
    <>
      <Group label={t`Sizing`} footnote={t`For new plans. Saved trades keep their size.`}>
        <AccountSizeRow />
        <SettingRow icon="currency" label={t`Currency`} value={currency} sheet={CurrencySheet} />
        <DefaultRiskRow />
        <SwitchRow
          className="px-4"
          label={t`Fractional shares`}
          testID="fractional-shares"
          value={fractionalShares}
          onChange={(isOn) => storeOrWarn(() => changeSettings({ fractionalShares: isOn }))}
        />
      </Group>
      <Group label={t`Usual fee`} footnote={t`Filled in on every fill, the one-tap ones too.`}>
        <SettingRow
          icon="fee"
          label={t`Stocks`}
          value={wordFeeRule(stockFee, 'stock', currency, format) ?? t`None`}
          sheet={StockFeeSheet}
        />
        <SettingRow
          icon="fee"
          label={t`Crypto`}
          value={wordFeeRule(cryptoFee, 'crypto', currency, format) ?? t`None`}
          sheet={CryptoFeeSheet}
        />
      </Group>
    </>
  );
}
