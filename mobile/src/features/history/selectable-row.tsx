import type { TradeSummary } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Icon, Touchable, cn } from '@/components';
import { TradeRow } from '@/domain/trade/trade-row';
import { useFormat } from '@/i18n/use-format';

interface SelectableRowProps {
  trade: TradeSummary;
  selected: boolean;
  onToggle: (id: string) => void;
}

export function SelectableRow({ trade, selected, onToggle }: SelectableRowProps) {
  const { t } = useLingui();
  const { ticker } = trade;
  const date = useFormat().date(trade.endedAt);
  return (
    <View className="-ml-3 flex-row">
      <Touchable
        role="checkbox"
        aria-checked={selected}
        aria-label={t`${ticker}, ${date}`}
        onPress={() => onToggle(trade.id)}
        className="w-11 items-center justify-center"
      >
        <View
          className={cn(
            'size-6 items-center justify-center rounded-full',
            selected ? 'bg-brand' : 'border-2 border-track',
          )}
        >
          {selected && <Icon name="check" size={16} tone="onBrand" />}
        </View>
      </Touchable>
      <View className="min-w-0 flex-1">
        <TradeRow trade={trade} onPress={onToggle} />
      </View>
    </View>
  );
}
