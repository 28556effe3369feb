import { type Month, firstDayOfMonth, isoFromDay } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Card, Text } from '@/components';
import { closedIn, groupTopic } from '../figures/group-topic';
import { type Bar, Bars } from '../parts/bars';
import { Pager } from '../parts/pager';
import { type DashboardView, amountTone, shortText, totalIn } from '../view';
import { groupPhrase, tradeCountText } from '../words';

const MONTHS_SHOWN = 6;

const dateOf = (month: Month) => isoFromDay(firstDayOfMonth(month));

export function MonthsCard({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { figures, format } = view;
  const earliest = figures.months[0]!.key;
  const latest = figures.months[figures.months.length - 1]!.key;
  const [picked, setPicked] = useState<Month | null>(null);
  const last = picked !== null && picked >= earliest && picked < latest ? picked : latest;
  const first = Math.max(earliest, last - MONTHS_SHOWN + 1);

  const barOf = (key: Month): Bar => {
    const name = format.monthYear(dateOf(key));
    const label = format.shortMonth(dateOf(key));
    const month = figures.months.find((candidate) => candidate.key === key);
    if (!month)
      return { key, label, value: 0, text: '', tone: 'muted', phrase: `${name}, ${tradeCountText(0)}` };
    const total = totalIn(view, month);
    const definition = t`The period's trades that closed in this month.`;
    return {
      key,
      label,
      value: Number(total),
      text: shortText(view, total),
      tone: amountTone(total),
      phrase: groupPhrase(view, name, month),
      onPress: () => view.explain(groupTopic(name, definition, closedIn(month.span))),
    };
  };
  const years = new Set([first, last].map((month) => dateOf(month).slice(0, 4)));
  return (
    <Card testID="month-bars">
      <Pager
        title={t`By month`}
        back={{
          label: t`Earlier months`,
          onPress: first > earliest ? () => setPicked(first - 1) : undefined,
        }}
        forward={{
          label: t`Later months`,
          onPress: last < latest ? () => setPicked(last + MONTHS_SHOWN) : undefined,
        }}
      >
        <Text variant="caption" tone="muted" tabular>
          {[...years].join('–')}
        </Text>
      </Pager>
      <Bars bars={Array.from({ length: last - first + 1 }, (_, offset) => barOf(first + offset))} />
    </Card>
  );
}
