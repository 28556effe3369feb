import type { Outcome } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { ChipRow, FilterChip, Icon, IconButton, TextField } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { DaySpanSheet } from '@/domain/calendar/day-span-sheet';
import { changeFilter, useHistoryFilter } from './use-history-filter';

function DateRangeChip() {
  const { t } = useLingui();
  const format = useFormat();
  const { from, to } = useHistoryFilter();
  const [open, setOpen] = useState(false);
  const first = format.date(from);
  const last = format.date(to);
  const openEnded = from ? t`From ${first}` : to ? t`Until ${last}` : t`Any date`;
  const bounded =
    from === to
      ? first
      : `${from?.slice(0, 4) === to?.slice(0, 4) ? format.dayMonth(from) : first} – ${last}`;
  return (
    <>
      <FilterChip
        icon="calendar"
        testID="history-dates"
        label={from && to ? bounded : openEnded}
        selected={Boolean(from ?? to)}
        onPress={() => setOpen(true)}
      />
      <DaySpanSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function FilterBar() {
  const { t } = useLingui();
  const { ticker, outcome } = useHistoryFilter();
  const outcomes: [Outcome, string][] = [
    ['win', t`Win`],
    ['loss', t`Loss`],
    ['breakeven', t`Breakeven`],
  ];
  return (
    <View className="gap-1.5">
      <TextField
        hideLabel
        label={t`Filter by ticker`}
        placeholder={t`Ticker`}
        testID="history-ticker"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        value={ticker}
        onChangeText={(text) => changeFilter({ ticker: text })}
        prefix={<Icon name="search" tone="muted" />}
        suffix={
          ticker !== '' && (
            <IconButton
              icon="close"
              variant="plain"
              tone="muted"
              className="-mr-2"
              label={t`Clear ticker`}
              onPress={() => changeFilter({ ticker: '' })}
            />
          )
        }
      />
      <ChipRow>
        {outcomes.map(([value, label]) => (
          <FilterChip
            key={value}
            label={label}
            selected={value === outcome}
            onPress={() => changeFilter({ outcome: value === outcome ? null : value })}
          />
        ))}
        <DateRangeChip />
      </ChipRow>
    </View>
  );
}
