import { type ClosedResult, type Group, type TradeFilter, applyFilter } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, Text, Touchable } from '@/components';
import { groupTopic } from '../figures/group-topic';
import { type DashboardView, amountTone, amountText, totalIn } from '../view';
import { averageRText, tradeCountText, winRateText } from '../words';
import { NamedValue } from './meter-row';

const BEST_SHOWN = 4;
const WORST_SHOWN = 3;
const MORE_AT_ONCE = 20;

interface GroupRowProps {
  view: DashboardView;
  group: Group<unknown>;
  name: string;
  onPress: () => void;
}

function ResultRow({ view, group, name, onPress }: GroupRowProps) {
  const total = totalIn(view, group);
  const averageTone = amountTone(group.avgRealizedR);
  return (
    <Touchable onPress={onPress} className="gap-1 border-t border-line py-2.5">
      <NamedValue
        label={name}
        caption={tradeCountText(group.tradeCount)}
        text={amountText(view, total)}
        tone={amountTone(total)}
      />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="h-1.5 w-10 overflow-hidden rounded-full bg-line">
          <View className="h-full rounded-full bg-accent" style={{ width: `${group.winRate! * 100}%` }} />
        </View>
        <Text variant="caption" tone="muted" tabular className="grow">
          {winRateText(view, group)}
        </Text>
        <Chip label={averageRText(view, group)} tone={averageTone === 'foreground' ? 'muted' : averageTone} />
      </View>
    </Touchable>
  );
}

interface GroupedResultsProps<Key> {
  view: DashboardView;
  groups: readonly Group<Key>[];
  nameOf: (key: Key) => string;
  /** Finds a group's trades: a filter, which the whole tab can then be narrowed to, or else a test. */
  membersOf: (key: Key) => TradeFilter | ((trade: ClosedResult) => boolean);
}

/** The best group first. A long list shows both its ends, and opens from the middle. */
export function GroupedResults<Key extends string | null>({
  view,
  groups,
  nameOf,
  membersOf,
}: GroupedResultsProps<Key>) {
  const { t } = useLingui();
  const [bestShown, setBestShown] = useState(BEST_SHOWN);
  const ranked = view.unit === 'r' ? [...groups].sort((a, b) => (b.totalR ?? 0) - (a.totalR ?? 0)) : groups;
  const hidden = ranked.length - bestShown - WORST_SHOWN;

  // Keyed by place, so that another period rewrites the rows' text and builds none anew.
  const row = (group: Group<Key>, place: number) => {
    const name = nameOf(group.key);
    const explain = () => {
      const definition = t`What this group's trades made or lost in the period, after fees.`;
      const members = membersOf(group.key);
      view.explain(
        typeof members === 'function'
          ? groupTopic(name, definition, (trades) => trades.filter(members))
          : groupTopic(name, definition, (trades) => applyFilter(trades, members), members),
      );
    };
    return <ResultRow key={place} {...{ view, group, name }} onPress={explain} />;
  };
  const more = view.format.count(Math.min(hidden, MORE_AT_ONCE));
  return (
    <View className="-mb-3 pt-1">
      {hidden > 1 ? (
        <>
          {ranked.slice(0, bestShown).map(row)}
          <View className="border-t border-line">
            <Button
              variant="plain"
              size="small"
              label={t`Show ${more} more`}
              onPress={() => setBestShown(bestShown + MORE_AT_ONCE)}
            />
          </View>
          {ranked.slice(-WORST_SHOWN).map(row)}
        </>
      ) : (
        ranked.map(row)
      )}
    </View>
  );
}
