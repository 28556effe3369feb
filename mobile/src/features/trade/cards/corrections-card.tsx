import { type Trade, type TradeLog, correctionsOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, Text, ValueLine } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { FillRow } from './executions-card';

function BeforeCorrection({ at, before, after }: { at: string; before: Trade; after: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const when = format.dateTime(at);
  return (
    <Card label={t`Before the correction`} testID="correction">
      <Text variant="caption" tone="muted">{t`Until ${when}, this trade held:`}</Text>
      {before.ticker !== after.ticker && <ValueLine label={t`Ticker`} value={before.ticker} />}
      {before.executions.map((fill) => (
        <FillRow key={fill.id} trade={before} fill={fill} testID="earlier-execution" />
      ))}
      {before.closeNote !== after.closeNote && <Text selectable>{before.closeNote ?? t`No close note`}</Text>}
      <ValueLine
        label={t`Realized P&L`}
        value={format.signedMoney(before.realizedPnl, before.currency)}
        caption={before.rMultiple === null ? undefined : format.signedR(before.rMultiple)}
      />
    </Card>
  );
}

/** What a closed trade held before each correction, the latest first. */
export function Corrections({ trade, log }: { trade: Trade; log: TradeLog }) {
  if (trade.correctedAt === null) return null;
  return correctionsOf(log).map(({ at, before }, place, all) => (
    <BeforeCorrection key={at} at={at} before={before} after={all[place - 1]?.before ?? trade} />
  ));
}
