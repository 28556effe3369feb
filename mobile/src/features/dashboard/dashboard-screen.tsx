import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { IconButton, Loading, SegmentedControl, TabScreen, storeOrWarn } from '@/components';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { EyeButton } from '@/domain/mask/eye-button';
import { useFormat } from '@/i18n/use-format';
import { useJournalState } from '@/storage/journal-hooks';
import { usePeriodFigures } from '@/domain/figures/period-figures';
import { usePreference } from '@/storage/preferences';
import { useSettings } from '@/storage/settings';
import { DashboardBody } from './dashboard-body';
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
      onChange={(unit) => storeOrWarn(() => dashboardUnit.set(unit))}
    />
  );
}

export function DashboardScreen() {
  const { t } = useLingui();
  const period = usePeriodFigures();
  const accountCurrency = useSettings().currency;
  const loadFailed = useJournalState((state) => state.loadFailed);
  return (
    <TabScreen
      title={t`Dashboard`}
      testID="dashboard-screen"
      leading={<UnitSwitch currency={period?.options.currency ?? accountCurrency} />}
      actions={
        <>
          <EyeButton />
          <IconButton
            icon="share"
            label={t`Share this period`}
            testID="share-period"
            disabled={!period?.figures.tradeCount}
            onPress={() => router.navigate('/share-period')}
          />
        </>
      }
    >
      <JournalNotices />
      {period ? <DashboardBody period={period} /> : !loadFailed && <Loading />}
    </TabScreen>
  );
}
