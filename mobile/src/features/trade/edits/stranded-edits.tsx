import type { Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Button, Card, Text, ValueLine } from '@/components';
import { wordTarget } from '../trade-words';
import type { InlineEdits } from './use-inline-edits';

/** Shows what was being typed when Undo or another device ended the trade, until the user lets it go. */
export function StrandedEdits({ trade, edits }: { trade: Trade; edits: InlineEdits }) {
  const { t } = useLingui();
  if (!edits.stranded) return null;
  const { stop, targets = [], thesis } = edits.stranded;
  return (
    <Card label={t`Not saved`} testID="stranded-edits">
      <Text variant="caption" tone="muted">
        {trade.state === 'closed'
          ? t`The trade closed while you were typing this. Copy what you want to keep.`
          : t`The trade stopped being active while you were typing this. Copy what you want to keep.`}
      </Text>
      {stop ? <ValueLine label={t`Stop`} value={stop} /> : null}
      {targets.map(({ id, price, r, weight }, order) => (
        <ValueLine
          key={id}
          label={wordTarget(order)}
          value={`${r === null ? price : `${r}R`} · ${weight}%`}
        />
      ))}
      {thesis ? <Text selectable>{thesis}</Text> : null}
      <Button size="small" variant="secondary" label={t`Discard`} onPress={edits.askToDiscard} />
    </Card>
  );
}
