import { PERIOD_DAYS, dayAt, isoFromDay } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button, ChipRow, DateField, FilterChip, Sheet, type SheetProps } from '@/components';
import type { DayRange } from '@/features/history/filter-trades';
import { changeFilter, useHistoryFilter } from '@/features/history/use-history-filter';

function lastDays(days: number | null): DayRange {
  if (days === null) return { from: null, to: null };
  const today = dayAt(Date.now());
  return { from: isoFromDay(today - days + 1), to: isoFromDay(today) };
}

function DateRangeForm({ onDone }: { onDone: () => void }) {
  const { t } = useLingui();
  const filter = useHistoryFilter();
  const [from, setFrom] = useState(filter.from);
  const [to, setTo] = useState(filter.to);
  const [tried, setTried] = useState(false);
  const backwards = from !== null && to !== null && from > to;
  const presets = [
    { label: t`30 days`, days: PERIOD_DAYS['30d'] },
    { label: t`90 days`, days: PERIOD_DAYS['90d'] },
    { label: t`Year`, days: PERIOD_DAYS['1y'] },
    { label: t`Any date`, days: null },
  ];
  const apply = (range: DayRange) => {
    changeFilter(range);
    onDone();
  };
  return (
    <>
      <ChipRow>
        {presets.map(({ label, days }) => (
          <FilterChip key={label} label={label} onPress={() => apply(lastDays(days))} />
        ))}
      </ChipRow>
      <DateField
        label={t`From`}
        placeholder={t`The first trade`}
        testID="history-from"
        value={from}
        onChange={setFrom}
      />
      <DateField
        label={t`To`}
        placeholder={t`The latest trade`}
        testID="history-to"
        value={to}
        onChange={setTo}
        error={tried && backwards ? t`This is before the From date` : null}
      />
      <Button label={t`Apply`} onPress={() => (backwards ? setTried(true) : apply({ from, to }))} />
    </>
  );
}

export function DaySpanSheet(sheet: Pick<SheetProps, 'open' | 'onClose'>) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Date range`} subtitle={t`By the day that a trade was closed or cancelled`} {...sheet}>
      <DateRangeForm onDone={sheet.onClose} />
    </Sheet>
  );
}
