import { type RiskedTrade, tradeLevelInR } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, ValueLine } from '@/components';
import { useFormat } from '@/i18n/use-format';

export function StopMovesCard({ trade }: { trade: RiskedTrade }) {
  const { t } = useLingui();
  const format = useFormat();
  if (trade.stopMoves.length === 0) return null;
  return (
    <Card label={t`Stop moves`} testID="stop-moves">
      {trade.stopMoves.map(({ at, from, to }, place) => (
        <ValueLine
          key={place}
          label={format.date(at)}
          value={[from, to].map((stop) => format.price(stop, trade.priceCurrency)).join(' → ')}
          caption={[from, to].map((stop) => format.signedR(tradeLevelInR(trade, stop))).join(' → ')}
        />
      ))}
    </Card>
  );
}
