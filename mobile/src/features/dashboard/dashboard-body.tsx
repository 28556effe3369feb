import { closedWithin, openNow, periodResults, spanOfPeriod } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { ChipRow, FilterChip, Text, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useLastShown } from '@/platform/use-last-shown';
import { useOpenTrades } from '@/storage/journal-hooks';
import { type PeriodFigures, figuresCurrency } from '@/domain/figures/period-figures';
import { usePreference } from '@/storage/preferences';
import { CurveCard } from './curve/curve-card';
import { ExplainSheet } from './explain-sheet';
import { EdgeSection } from './sections/edge';
import { OpenNowSection } from './sections/open-now';
import { PlanSection } from './sections/plan-against-outcome';
import { Scorecard } from './sections/scorecard';
import { WhenSection, WhereSection } from './sections/when-and-where';
import { type DashboardView, type Topic, dashboardUnit } from './view';

function CurrencyPicker({ currencies, chosen }: { currencies: readonly string[]; chosen: string }) {
  const { t } = useLingui();
  return (
    <ChipRow scroll>
      {currencies.map((currency) => (
        <FilterChip
          key={currency}
          label={currency}
          accessibilityLabel={t`Trades in ${currency}`}
          selected={currency === chosen}
          onPress={() => storeOrWarn(() => figuresCurrency.set(currency))}
        />
      ))}
    </ChipRow>
  );
}

function Reports({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  return (
    <>
      <OpenNowSection view={view} />
      <EdgeSection view={view} />
      <PlanSection view={view} />
      {view.figures.tradeCount > 0 && (
        <>
          <WhenSection view={view} />
          <WhereSection view={view} />
        </>
      )}
      <Text variant="caption" tone="muted" className="px-4 text-center">
        {t`Tap any figure to see how it is worked out. Figures describe the past only.`}
      </Text>
    </>
  );
}

export function DashboardBody({ period }: { period: PeriodFigures }) {
  const { figures, options, results, currencies } = period;
  const [sheet, setSheet] = useState<{ topic: Topic; open: boolean } | null>(null);
  // The sheet steps aside while one of its trades is open, and is there again on the way back.
  const isFocused = useIsFocused();
  const openTrades = useLastShown(useOpenTrades());
  const unit = usePreference(dashboardUnit);
  const format = useFormat();
  const { currency, now } = options;
  // Kept across a period switch, which then only takes a slice.
  const inCurrency = useMemo(
    () => periodResults(results, { period: 'all', currency, now }),
    [results, currency, now],
  );
  const open = useMemo(() => openNow(openTrades ?? [], currency), [openTrades, currency]);
  const view: DashboardView = {
    figures,
    options,
    trades: closedWithin(inCurrency, spanOfPeriod(options)),
    open,
    unit,
    format,
    explain: (topic) => setSheet({ topic, open: true }),
  };
  // The first screenful is drawn at once, and the rest follows without holding it up.
  const laterView = useDeferredValue<DashboardView | null>(view, null);
  return (
    <>
      {currencies.length > 1 && <CurrencyPicker currencies={currencies} chosen={currency} />}
      <CurveCard view={view} hasClosedTrades={inCurrency.length > 0} />
      <Scorecard view={view} />
      {laterView && <Reports view={laterView} />}
      {sheet && (
        <ExplainSheet
          view={view}
          topic={sheet.topic}
          open={sheet.open && isFocused}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </>
  );
}
