import { useLingui } from '@lingui/react/macro';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import { Section } from '../parts/figure-parts';
import type { DashboardView } from '../view';
import { GroupedResults } from './grouped-results';
import { CalendarCard } from './calendar-card';
import { MonthsCard } from './months-card';

export function WhenSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  return (
    <Section title={t`When`}>
      <CalendarCard view={view} />
      <MonthsCard view={view} />
    </Section>
  );
}

export function WhereSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { byDirection, byAssetClass, byTicker } = view.figures;
  return (
    <Section title={t`Where`}>
      <GroupedResults
        view={view}
        title={t`By direction`}
        field="direction"
        groups={byDirection}
        nameOf={(direction) => t(DIRECTION_NAMES[direction])}
      />
      <GroupedResults
        view={view}
        title={t`By asset class`}
        field="assetClass"
        groups={byAssetClass}
        nameOf={(assetClass) => t(ASSET_CLASS_NAMES[assetClass])}
      />
      <GroupedResults view={view} title={t`By ticker`} field="ticker" groups={byTicker} nameOf={String} />
    </Section>
  );
}
