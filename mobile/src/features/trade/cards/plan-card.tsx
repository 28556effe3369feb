import {
  type PlannedTrade,
  type RiskedTrade,
  type StopOnlyTrade,
  needsRate,
  plannedSizeOf,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, ValueLine } from '@/components';
import { wordRate } from '@/domain/currency/rate-words';
import { wordUnits } from '@/domain/ladder/level-words';
import { useFormat } from '@/i18n/use-format';

function PlannedSizing({ trade }: { trade: PlannedTrade }) {
  const { t } = useLingui();
  const format = useFormat();
  const { currency } = trade;
  const { atRisk } = plannedSizeOf(trade);
  const riskPct = format.percent(trade.riskPct);
  const account = format.money(trade.accountSize, currency);
  const risk = format.money(trade.riskAmount, currency);
  return (
    <>
      <ValueLine
        label={t`Risk amount (1R)`}
        value={risk}
        caption={t`${riskPct} of ${account}`}
        testID="risk-amount"
      />
      {format.money(atRisk, currency) !== risk && (
        <ValueLine label={t`At risk as planned`} value={format.money(atRisk, currency)} />
      )}
      {needsRate(trade) && <ValueLine label={t`Planned rate`} value={wordRate(trade.rate, trade, format)} />}
      {trade.activatedAt && (
        <>
          <ValueLine label={t`Planned entry`} value={format.price(trade.entry, trade.priceCurrency)} />
          <ValueLine
            label={t`Planned quantity`}
            value={wordUnits(trade.quantity, trade.assetClass, format)}
          />
          <ValueLine label={t`Planned R:R`} value={format.ratio(trade.plannedRR)} />
        </>
      )}
      <ValueLine label={t`Planned on`} value={format.date(trade.createdAt)} />
    </>
  );
}

function GivenStop({ trade, onChangeStop }: { trade: StopOnlyTrade; onChangeStop: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <>
      <ValueLine
        label={t`Risk amount (1R)`}
        value={format.money(trade.riskAmount, trade.currency)}
        caption={t`From the first entry to its stop`}
        testID="risk-amount"
      />
      <ValueLine
        label={t`Initial stop`}
        value={format.price(trade.initialStop, trade.priceCurrency)}
        onPress={onChangeStop}
      />
    </>
  );
}

/** What the trade's R is measured against. */
export function PlanCard({ trade, onChangeStop }: { trade: RiskedTrade; onChangeStop: () => void }) {
  const { t } = useLingui();
  return (
    <Card label={t`Sizing`}>
      {trade.basis === 'plan' ? (
        <PlannedSizing trade={trade} />
      ) : (
        <GivenStop trade={trade} onChangeStop={onChangeStop} />
      )}
    </Card>
  );
}
