import { type Outcome, type Period, type TradeFilter } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { ChipRow, FilterChip, Icon, IconButton, TextField } from '@/components';
import { PeriodSheet } from '@/domain/calendar/period-sheet';
import { periodText } from '@/domain/calendar/period-words';
import { AppliedFilterChips, FilterSheet } from '@/domain/figures/filter-sheet';
import { historyFilter } from '@/domain/figures/history-filter';
import { useFormat } from '@/i18n/use-format';
import { usePreference } from '@/storage/preferences';
import { changeFilter } from './change-filter';

const ROLLING_PERIODS: readonly Period[] = ['30d', '90d', '1y', 'all'];
const setPeriod = (period: Period) => changeFilter({ period });
const setTradeFilter = (trades: TradeFilter) => changeFilter({ trades });

interface SearchProps {
  value: string;
  onChange: (text: string) => void;
}

function SearchField({ value, onChange }: SearchProps) {
  const { t } = useLingui();
  return (
    <TextField
      hideLabel
      className="flex-1"
      label={t`Search by ticker or note`}
      placeholder={t`Ticker or note`}
      testID="history-ticker"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      prefix={<Icon name="search" tone="muted" />}
      suffix={
        value !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            tone="muted"
            className="-mr-2"
            label={t`Clear search`}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

export function FilterBar({ earliest, ...search }: SearchProps & { earliest: number | undefined }) {
  const { t } = useLingui();
  const format = useFormat();
  const { outcome, period, trades } = usePreference(historyFilter);
  const [sheet, setSheet] = useState<'period' | 'filter' | null>(null);
  const close = () => setSheet(null);
  const outcomes: [Outcome, string][] = [
    ['win', t`Win`],
    ['loss', t`Loss`],
    ['breakeven', t`Breakeven`],
  ];
  return (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField {...search} />
        <IconButton
          icon="filter"
          tone="accent"
          label={t`Filter by setup or tag`}
          testID="history-filter"
          onPress={() => setSheet('filter')}
        />
      </View>
      <ChipRow>
        {outcomes.map(([value, label]) => (
          <FilterChip
            key={value}
            label={label}
            selected={value === outcome}
            onPress={() => changeFilter({ outcome: value === outcome ? null : value })}
          />
        ))}
        <FilterChip
          icon="calendar"
          testID="history-dates"
          label={period === 'all' ? t`Any date` : periodText(period, format)}
          selected={period !== 'all'}
          onPress={() => setSheet('period')}
        />
        <AppliedFilterChips value={trades} onChange={setTradeFilter} />
      </ChipRow>
      <PeriodSheet
        name="history"
        subtitle={t`By the day that a trade was closed or cancelled`}
        extra={ROLLING_PERIODS}
        earliest={earliest}
        value={period}
        onChange={setPeriod}
        open={sheet === 'period'}
        onClose={close}
      />
      <FilterSheet value={trades} onChange={setTradeFilter} open={sheet === 'filter'} onClose={close} />
    </>
  );
}
