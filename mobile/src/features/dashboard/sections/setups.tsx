import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Button, DrawnLater, Text } from '@/components';
import { GroupedResults } from '../parts/grouped-results';
import { TitledCard } from '../parts/titled-card';
import type { DashboardView } from '../view';

export function SetupsSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { bySetup, byTag } = view.figures;
  const hasSetups = bySetup.some(({ key }) => key !== null);
  return (
    <>
      <TitledCard icon="setup" title={t`By setup`} testID="breakdown-setup">
        {!hasSetups && (
          <Text tone="muted">{t`Name the setup when you plan a trade, and its results appear here.`}</Text>
        )}
        <GroupedResults
          view={view}
          groups={bySetup}
          nameOf={(setup) => setup ?? t`No setup`}
          membersOf={(setup) => ({ setup })}
        />
      </TitledCard>
      <DrawnLater>
        <TitledCard
          icon="tag"
          title={t`By tag`}
          caption={byTag.length > 1 ? t`A trade counts under each of its tags` : undefined}
          testID="breakdown-tag"
        >
          {byTag.length > 0 ? (
            <GroupedResults view={view} groups={byTag} nameOf={String} membersOf={(tag) => ({ tag })} />
          ) : (
            <Text tone="muted">{t`Tag a habit or a mistake when you close a trade, and see here what it made or cost.`}</Text>
          )}
        </TitledCard>
        {(!hasSetups || byTag.length === 0) && (
          <Button
            variant="tinted"
            size="small"
            icon="select"
            label={t`Tag past trades in History`}
            onPress={() => router.navigate('/history')}
          />
        )}
      </DrawnLater>
    </>
  );
}
