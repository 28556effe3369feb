import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  HEADER_TITLE,
  HeaderBar,
  IconButton,
  Loading,
  OneLineText,
  Page,
  SegmentedControl,
  storeOrWarn,
  useTabBarTop,
} from '@/components';
import { ScreenToastDock } from '@/components/overlays/toast';
import { usePeriodFigures } from '@/domain/figures/period-figures';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { EyeButton } from '@/domain/mask/eye-button';
import { useFormat } from '@/i18n/use-format';
import { useJournalState } from '@/storage/journal-hooks';
import { usePreference } from '@/storage/preferences';
import { useSettings } from '@/storage/settings';
import { DashboardBody } from './dashboard-body';
import { ScopeBar } from './scope-bar';
import { type SectionName, SectionTabs } from './section-tabs';
import { dashboardUnit } from './view';

function UnitSwitch({ currency }: { currency: string }) {
  const { t } = useLingui();
  return (
    <SegmentedControl
      label={t`Show results in`}
      className="w-24"
      options={[
        {
          value: 'money',
          label: useFormat().currencySymbol(currency),
          accessibilityLabel: t`Money`,
          testID: 'unit-money',
        },
        { value: 'r', label: 'R', accessibilityLabel: t`R multiples`, testID: 'unit-r' },
      ]}
      value={usePreference(dashboardUnit)}
      onChange={(unit) => void storeOrWarn(() => dashboardUnit.set(unit))}
    />
  );
}

function Header({ currency, canShare }: { currency: string; canShare: boolean }) {
  const { t } = useLingui();
  return (
    <HeaderBar
      leading={<UnitSwitch currency={currency} />}
      actions={
        <>
          <EyeButton />
          <IconButton
            icon="share"
            label={t`Share this period`}
            testID="share-period"
            disabled={!canShare}
            onPress={() => router.navigate('/share-period')}
          />
        </>
      }
    >
      <OneLineText role="heading" aria-level={1} {...HEADER_TITLE}>
        {t`Dashboard`}
      </OneLineText>
    </HeaderBar>
  );
}

/** The period, the filter and the sections stay in view, in the room where other tabs have a large title. */
export function DashboardTab() {
  const period = usePeriodFigures();
  const accountCurrency = useSettings().currency;
  const loadFailed = useJournalState((state) => state.loadFailed);
  const tabBarTop = useTabBarTop();
  const [section, setSection] = useState<SectionName>('overview');
  const currency = period?.options.currency ?? accountCurrency;
  return (
    <Page testID="dashboard-screen">
      <Header currency={currency} canShare={Boolean(period?.figures.tradeCount)} />
      <ScopeBar currency={currency} currencies={period?.currencies} earliest={period?.results[0]?.closedAt} />
      <SectionTabs value={section} onChange={setSection} />
      <ScrollView
        key={section}
        testID="dashboard-section"
        contentContainerStyle={{ padding: 16, paddingTop: 12, paddingBottom: tabBarTop + 24, gap: 12 }}
      >
        <JournalNotices />
        {period ? <DashboardBody period={period} section={section} /> : !loadFailed && <Loading />}
      </ScrollView>
      <ScreenToastDock clearance={tabBarTop} />
    </Page>
  );
}
