import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Tile } from '@/components';
import { useFormat } from '@/i18n/use-format';

interface TradeCountsProps {
  added: number;
  updated: number;
  unchanged: number;
}

export function TradeCounts({ added, updated, unchanged }: TradeCountsProps) {
  const { t } = useLingui();
  const format = useFormat();
  // As wide as its label at least, so that large text wraps the row and breaks no word.
  const tile = 'flex-auto';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile className={tile} label={t`New trades`} value={format.count(added)} testID="import-added" />
      <Tile className={tile} label={t`Updated`} value={format.count(updated)} testID="import-updated" />
      <Tile className={tile} label={t`Unchanged`} value={format.count(unchanged)} testID="import-unchanged" />
    </View>
  );
}
