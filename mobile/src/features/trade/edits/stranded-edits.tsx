import type { Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Button, Card, Text, ValueLine, confirmDiscard } from '@/components';
import { wordTarget } from '../trade-words';
import { fieldsIn } from './edit-draft';
import { type EditForm, useEditReading } from './edit-form';
import { useInlineEdits } from './use-inline-edits';

/** Shows what was being typed when Undo or another device ended the trade, until the user lets it go. */
export function StrandedEdits({ trade, form }: { trade: Trade; form: EditForm }) {
  const { t } = useLingui();
  const edits = useInlineEdits(trade, form);
  const { stranded } = useEditReading(form, trade);
  if (!stranded) return null;
  const { stop, targets = [], thesis } = stranded;
  const discard = async () => (await confirmDiscard()) && edits.drop(fieldsIn(stranded));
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
      <Button size="small" variant="secondary" label={t`Discard`} onPress={() => void discard()} />
    </Card>
  );
}
