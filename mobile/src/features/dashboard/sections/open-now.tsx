import { useLingui } from '@lingui/react/macro';
import { Card, Text } from '@/components';
import { activeCount, openRealized, openRisk } from '../figures/open-figures';
import { Section, StatGrid } from '../parts/figure-parts';
import type { DashboardView } from '../view';

const STATS = [activeCount, openRisk, openRealized];

export function OpenNowSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  return (
    <Section title={t`Open now`}>
      <Card>
        <StatGrid view={view} figures={STATS} />
        <Text variant="caption" tone="muted">
          {t`Not in the period's figures until they close.`}
        </Text>
      </Card>
    </Section>
  );
}
