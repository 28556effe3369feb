import type { Group } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button, Card, Text, toneOf } from '@/components';
import { groupTopic } from '../figures/group-topic';
import { MeterRow } from '../parts/meter-row';
import { type DashboardView, amountText, totalIn } from '../view';
import { groupCaption, groupPhrase } from '../words';

const BEST_SHOWN = 4;
const WORST_SHOWN = 3;
const MORE_AT_ONCE = 20;

interface GroupedResultsProps<Key> {
  view: DashboardView;
  title: string;
  field: 'direction' | 'assetClass' | 'ticker';
  groups: readonly Group<Key>[];
  nameOf: (key: Key) => string;
}

/** The best group first. A long list shows both its ends, and opens from the middle. */
export function GroupedResults<Key extends string>({
  view,
  title,
  field,
  groups,
  nameOf,
}: GroupedResultsProps<Key>) {
  const { t } = useLingui();
  const [bestShown, setBestShown] = useState(BEST_SHOWN);
  const ranked = groups
    .map((group) => ({ group, value: Number(totalIn(view, group)) }))
    .sort((a, b) => b.value - a.value);
  const largest = ranked.reduce((size, { value }) => Math.max(size, Math.abs(value)), 0);
  const hidden = ranked.length - bestShown - WORST_SHOWN;

  const row = ({ group, value }: (typeof ranked)[number]) => {
    const name = nameOf(group.key);
    const definition = t`The period's trades that are in this group: ${name}.`;
    return (
      <MeterRow
        key={group.key}
        label={name}
        caption={groupCaption(view, group)}
        text={amountText(view, totalIn(view, group))}
        tone={toneOf(value)}
        barTone={toneOf(value)}
        share={largest && Math.abs(value) / largest}
        phrase={groupPhrase(view, name, group)}
        onPress={() => view.explain(groupTopic(name, definition, (trade) => trade[field] === group.key))}
      />
    );
  };
  const more = view.format.count(Math.min(hidden, MORE_AT_ONCE));
  return (
    <Card testID={`breakdown-${field}`} className="gap-1.5 pb-3">
      <Text variant="title" role="heading" aria-level={3}>
        {title}
      </Text>
      {hidden > 1 ? (
        <>
          {ranked.slice(0, bestShown).map(row)}
          <Button
            variant="plain"
            size="small"
            label={t`Show ${more} more`}
            onPress={() => setBestShown(bestShown + MORE_AT_ONCE)}
          />
          {ranked.slice(-WORST_SHOWN).map(row)}
        </>
      ) : (
        ranked.map(row)
      )}
    </Card>
  );
}
