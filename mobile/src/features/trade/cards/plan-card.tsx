import { type Trade, perUnitRisk, initialLevelsOf, toDecimal } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, ValueLine } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { useFormat } from '@/i18n/use-format';

/** What the trade was sized from. None of it changes after Activate. */
export function PlanCard({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const { currency } = trade;
  const unitRisk = perUnitRisk(initialLevelsOf(trade));
  const atRisk = toDecimal(unitRisk.times(trade.quantity));
  const riskPct = format.percent(trade.riskPct);
  const account = format.money(trade.accountSize, currency);
  const units = wordUnits(trade.quantity, trade.assetClass, format);
  const risk = format.money(trade.riskAmount, currency);
  return (
    <Card label={t`Sizing`}>
      <ValueLine label={t`Risk amount (1R)`} value={risk} caption={t`${riskPct} of ${account}`} />
      {format.money(atRisk, currency) !== risk && (
        <ValueLine label={t`At risk as planned`} value={format.money(atRisk, currency)} />
      )}
      <ValueLine label={t`Per-unit risk`} value={format.price(toDecimal(unitRisk), currency)} />
      {trade.activatedAt && <ValueLine label={t`Planned quantity`} value={units} />}
      {trade.activatedAt && <ValueLine label={t`Planned R:R`} value={format.ratio(trade.plannedRR)} />}
      <ValueLine label={t`Planned on`} value={format.date(trade.createdAt)} />
    </Card>
  );
}
