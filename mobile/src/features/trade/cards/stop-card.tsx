import { type Trade, exitPnl, levelInR, initialLevelsOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { AmountField, Card, Text, ValueLine } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { InlineEdits } from '../edits/use-inline-edits';
import { exposureFigure } from '../trade-words';

function StopField({ trade, edits }: { trade: Trade; edits: InlineEdits }) {
  const { t } = useLingui();
  const format = useFormat();
  const { stop, validStop } = edits;
  const exposure =
    validStop &&
    exposureFigure(exitPnl(trade, { price: validStop, quantity: trade.openQuantity }), trade, format);
  return (
    <AmountField
      hideLabel
      selectTextOnFocus
      label={t`Stop price`}
      testID="trade-stop"
      currency={trade.currency}
      value={stop}
      onChangeText={(text) => edits.change({ stop: text })}
      onBlur={edits.revealErrors}
      error={edits.errors.stop}
      hint={exposure ? `${exposure.label} ${exposure.value} · ${exposure.caption}` : undefined}
    />
  );
}

/** The stop, to edit while the trade is active, and where it has been. */
export function StopCard({ trade, edits }: { trade: Trade; edits: InlineEdits }) {
  const { t } = useLingui();
  const format = useFormat();
  if (!trade.activatedAt) return null;
  const isActive = trade.state === 'active';
  const price = (value: string) => format.price(value, trade.currency);
  const initialStop = price(trade.initialStop);
  return (
    <Card label={isActive ? t`Stop` : t`Stop moves`} testID="stop-card">
      {isActive && <StopField trade={trade} edits={edits} />}
      {!isActive && trade.stopMoves.length === 0 && (
        <Text tone="muted" tabular>{t`The stop stayed at ${initialStop}.`}</Text>
      )}
      {trade.stopMoves.map(({ at, from, to }) => (
        <ValueLine
          key={at}
          label={format.date(at)}
          value={`${price(from)} → ${price(to)}`}
          caption={[from, to]
            .map((stop) => format.signedR(levelInR(initialLevelsOf(trade), stop)))
            .join(' → ')}
        />
      ))}
    </Card>
  );
}
