import { periodCardContent, periodCardDeductions } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Group } from '@/components';
import { usePeriodFigures } from '@/domain/figures/period-figures';
import { NothingToShare, ShareScreen } from './share-screen';
import { PnlToggle } from './toggle-rows';
import { useCardToggles } from './use-card-toggles';

/** The card of the period, currency and filter that the Dashboard shows. */
export function SharePeriodScreen() {
  const { t } = useLingui();
  const period = usePeriodFigures();
  const state = useCardToggles();
  if (!period) return <NothingToShare />;
  const content = periodCardContent(
    period.figures,
    { ...period.options, hasSeveralCurrencies: period.hasSeveralCurrencies },
    state.toggles,
  );
  if (!content) {
    const reason = {
      title: t`No closed trades in this period`,
      message: t`Close a trade, or pick a longer period on the Dashboard.`,
    };
    return <NothingToShare reason={reason} />;
  }
  return (
    <ShareScreen
      content={content}
      deductions={periodCardDeductions(content, period.trades)}
      currency={period.options.currency}
    >
      <Group>
        <PnlToggle state={state} />
      </Group>
    </ShareScreen>
  );
}
