import { type Period, type TradeFilter, isFiltering } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  ChipRow,
  FilterChip,
  IconButton,
  type Segment,
  SegmentedControl,
  storeOrWarn,
  useTextScale,
} from '@/components';
import { PeriodSheet } from '@/domain/calendar/period-sheet';
import { periodText } from '@/domain/calendar/period-words';
import { AppliedFilterChips, FilterSheet } from '@/domain/figures/filter-sheet';
import { figuresCurrency, figuresFilter, figuresPeriod } from '@/domain/figures/period-figures';
import { useFormat } from '@/i18n/use-format';
import { usePreference } from '@/storage/preferences';

const MAIN_PERIODS = ['30d', '90d', '1y', 'all'] as const;
type MainPeriod = (typeof MAIN_PERIODS)[number];
/** The screen width, in points at the standard text size, that "30 days" needs. */
const ROOM_FOR_WORDS = 360;

const setPeriod = (period: Period) => void storeOrWarn(() => figuresPeriod.set(period));
const setFilter = (filter: TradeFilter) => void storeOrWarn(() => figuresFilter.set(filter));

function PeriodSwitch({ value }: { value: MainPeriod | 'other' }) {
  const { t } = useLingui();
  const hasRoom = useWindowDimensions().width / useTextScale() >= ROOM_FOR_WORDS;
  const options: Segment<MainPeriod | 'other'>[] = [
    {
      value: '30d',
      label: hasRoom ? t`30 days` : t`30d`,
      accessibilityLabel: t`30 days`,
      testID: 'period-30d',
    },
    {
      value: '90d',
      label: hasRoom ? t`90 days` : t`90d`,
      accessibilityLabel: t`90 days`,
      testID: 'period-90d',
    },
    { value: '1y', label: t`Year`, testID: 'period-1y' },
    { value: 'all', label: t`All`, testID: 'period-all' },
  ];
  return (
    <SegmentedControl
      size="small"
      className="flex-1"
      label={t`Period`}
      options={options}
      value={value}
      onChange={(chosen) => chosen !== 'other' && setPeriod(chosen)}
    />
  );
}

interface ScopeBarProps {
  currency: string;
  currencies: readonly string[] | undefined;
  earliest: number | undefined;
}

/** Which trades the whole tab covers: the period, the filter and, in a journal with several, the currency. */
export function ScopeBar({ currency, currencies = [], earliest }: ScopeBarProps) {
  const { t } = useLingui();
  const format = useFormat();
  const period = usePreference(figuresPeriod);
  const filter = usePreference(figuresFilter);
  const [sheet, setSheet] = useState<'period' | 'filter' | null>(null);
  const close = () => setSheet(null);
  const main = MAIN_PERIODS.find((each) => each === period);
  const isFiltered = isFiltering(filter);
  const hasSeveral = currencies.length > 1;
  return (
    <View className="-mt-1 px-4">
      <View className="-mr-1 flex-row items-center">
        <PeriodSwitch value={main ?? 'other'} />
        <IconButton
          icon="calendar"
          variant="plain"
          tone="accent"
          className="ml-1"
          label={t`More periods`}
          testID="period-more"
          onPress={() => setSheet('period')}
        />
        <IconButton
          icon="filter"
          variant="plain"
          tone="accent"
          label={t`Filter`}
          testID="dashboard-filter"
          onPress={() => setSheet('filter')}
        />
      </View>
      {(!main || isFiltered || hasSeveral) && (
        <ChipRow scroll>
          {!main && (
            <FilterChip
              selected
              icon="calendar"
              testID="period-chosen"
              label={periodText(period, format)}
              onPress={() => setSheet('period')}
            />
          )}
          <AppliedFilterChips value={filter} onChange={setFilter} />
          {hasSeveral &&
            currencies.map((code) => (
              <FilterChip
                key={code}
                label={code}
                accessibilityLabel={t`Trades in ${code}`}
                selected={code === currency}
                onPress={() => void storeOrWarn(() => figuresCurrency.set(code))}
              />
            ))}
        </ChipRow>
      )}
      <PeriodSheet
        name="period"
        subtitle={t`By the day that a trade was closed`}
        earliest={earliest}
        value={period}
        onChange={setPeriod}
        open={sheet === 'period'}
        onClose={close}
      />
      <FilterSheet
        subtitle={t`Applies to the whole Dashboard`}
        value={filter}
        onChange={setFilter}
        open={sheet === 'filter'}
        onClose={close}
      />
    </View>
  );
}
