import { applyFilter, openNow } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { type ComponentType, useState } from 'react';
import { Card, Text } from '@/components';
import type { PeriodFigures } from '@/domain/figures/period-figures';
import { useFormat } from '@/i18n/use-format';
import { useLastShown } from '@/platform/use-last-shown';
import { useOpenTrades } from '@/storage/journal-hooks';
import { usePreference } from '@/storage/preferences';
import { ExplainSheet } from './explain-sheet';
import { NothingClosed } from './parts/nothing-closed';
import type { SectionName } from './section-tabs';
import { CalendarSection } from './sections/calendar';
import { DetailsSection } from './sections/details';
import { ExecutionSection } from './sections/execution';
import { HeadlineSection } from './sections/headline';
import { SetupsSection } from './sections/setups';
import { type DashboardView, type Topic, dashboardUnit } from './view';

const SECTIONS: Record<SectionName, ComponentType<{ view: DashboardView }>> = {
  overview: HeadlineSection,
  setups: SetupsSection,
  execution: ExecutionSection,
  calendar: CalendarSection,
  details: DetailsSection,
};

export function DashboardBody({ period, section }: { period: PeriodFigures; section: SectionName }) {
  const { t } = useLingui();
  const { figures, options, trades, results } = period;
  const [sheet, setSheet] = useState<{ topic: Topic; open: boolean; opening: number } | null>(null);
  // The sheet steps aside while one of its trades is open, and is there again on the way back.
  const isFocused = useIsFocused();
  const openTrades = useLastShown(useOpenTrades());
  const view: DashboardView = {
    figures,
    options,
    trades,
    hasClosedTrades: results.length > 0,
    open: openNow(applyFilter(openTrades ?? [], options.filter), options.currency),
    unit: usePreference(dashboardUnit),
    format: useFormat(),
    explain: (topic) => setSheet((last) => ({ topic, open: true, opening: (last?.opening ?? 0) + 1 })),
  };
  const Section = SECTIONS[section];
  return (
    <>
      {figures.tradeCount > 0 || section === 'overview' ? (
        <Section view={view} />
      ) : (
        <Card>
          <NothingClosed view={view} />
        </Card>
      )}
      <Text variant="caption" tone="muted" className="px-4 text-center">
        {t`Tap any figure to see how it is worked out. Figures describe the past only.`}
      </Text>
      {sheet && (
        <ExplainSheet
          key={sheet.opening}
          view={view}
          topic={sheet.topic}
          open={sheet.open && isFocused}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </>
  );
}
