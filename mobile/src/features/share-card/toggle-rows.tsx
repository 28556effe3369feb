import { type Trade, hasRealizedPnl } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Group, SwitchRow } from '@/components';
import type { ToggleState } from './use-card-toggles';

export function PnlToggle({ state, realized = true }: { state: ToggleState; realized?: boolean }) {
  const { t } = useLingui();
  const hidden = state.eyeShut ? t`Amounts are hidden. Tap the eye to show them.` : undefined;
  const whyNot = realized ? hidden : t`Nothing is realized on this trade.`;
  return (
    <SwitchRow
      testID="toggle-pnl"
      label={t`Show P&L amount`}
      description={whyNot}
      disabled={whyNot !== undefined}
      value={state.toggles.showPnl && realized}
      onChange={(showPnl) => state.change({ showPnl })}
      className="px-4"
    />
  );
}

export function TradeToggles({ state, trade }: { state: ToggleState; trade: Trade }) {
  const { t } = useLingui();
  return (
    <Group>
      <SwitchRow
        testID="toggle-prices"
        label={t`Show prices`}
        value={state.toggles.showPrices}
        onChange={(showPrices) => state.change({ showPrices })}
        className="px-4"
      />
      <PnlToggle state={state} realized={hasRealizedPnl(trade)} />
      <SwitchRow
        testID="toggle-quantity"
        label={t`Show quantity`}
        value={state.toggles.showQuantity}
        onChange={(showQuantity) => state.change({ showQuantity })}
        className="px-4"
      />
      {trade.state === 'closed' && trade.targets.some(({ hitAt }) => hitAt) && (
        <SwitchRow
          testID="toggle-hits"
          label={t`Show targets hit`}
          value={state.toggles.showHits === true}
          onChange={(showHits) => state.change({ showHits })}
          className="px-4"
        />
      )}
    </Group>
  );
}
