import { type BookedLot, type Decimal, type PlannedTrade, negated, reviewTrade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Divider, OneLineText, Text, type Tone, toneOf, useTextWidth } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { useFormat } from '@/i18n/use-format';
import { wordFill, wordLot, wordTarget } from '../trade-words';

const NAME_WIDTH = 76;
const DIGIT_WIDTH = 7.5;

interface Cell {
  figure: string;
  caption?: string;
  tone?: Tone;
}

interface Row {
  key: string;
  name: string;
  plan?: Cell;
  outcome: Cell;
}

function CellText({ figure, caption, tone }: Partial<Cell>) {
  return (
    <View className="min-w-0 flex-1 items-end">
      <OneLineText tone={tone} className="max-w-full font-medium">
        {figure}
      </OneLineText>
      {caption ? (
        <Text variant="caption" tone="muted" tabular className="max-w-full text-right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/** A closed trade's plan beside its outcome, line by line. The outcome's lines add up to its P&L. */
export function OutcomeCard({ trade }: { trade: PlannedTrade }) {
  const { t } = useLingui();
  const format = useFormat();
  const textWidth = useTextWidth();
  const { currency } = trade;
  const review = reviewTrade(trade);
  const money = (pnl: Decimal | null) => ({ figure: format.signedMoney(pnl, currency), tone: toneOf(pnl) });
  const booked = (lot: BookedLot): Cell => ({ ...money(lot.pnl), caption: wordLot(lot, trade, format) });
  const entered = (price: Decimal | null, quantity: Decimal): Cell => ({
    figure: format.price(price, trade.priceCurrency),
    caption: wordUnits(quantity, trade.assetClass, format),
  });

  const rows: Row[] = [
    {
      key: 'entry',
      name: t`Entry`,
      plan: entered(trade.entry, trade.quantity),
      outcome: entered(trade.averageEntry, trade.enteredQuantity),
    },
    ...review.targets.map(({ id, order, planned, filled }): Row => ({
      key: `target:${id}`,
      name: order === null ? t`Target` : wordTarget(order),
      plan: planned ? { ...booked(planned), tone: undefined } : { figure: t`Added later`, tone: 'muted' },
      outcome: filled ? booked(filled) : { figure: order === null ? t`Removed` : t`Not hit`, tone: 'muted' },
    })),
    ...review.otherExits.map((fill) => ({
      key: `fill:${fill.id}`,
      name: wordFill(fill, trade),
      outcome: booked(fill),
    })),
    ...(trade.fees === '0' ? [] : [{ key: 'fees', name: t`Fees`, outcome: money(negated(trade.fees)) }]),
    ...(trade.income.length === 0
      ? []
      : [{ key: 'income', name: t`Income`, outcome: money(trade.incomeTotal) }]),
  ];
  const total: Row = {
    key: 'total',
    name: t`Total`,
    plan: { figure: money(review.planned.pnl).figure, caption: format.signedR(review.planned.r) },
    outcome: { ...money(trade.realizedPnl), caption: format.signedR(trade.rMultiple) },
  };

  // Where the figures need the whole width, each name takes a line of its own.
  const longest = Math.max(
    ...rows.flatMap(({ plan, outcome }) => [plan?.caption?.length ?? 0, outcome.caption?.length ?? 0]),
  );
  const nameBox = { width: textWidth(NAME_WIDTH) };
  const cellsBox = { flexBasis: textWidth(2 * longest * DIGIT_WIDTH) };
  const cells = 'min-w-0 shrink grow flex-row gap-2';
  const spoken = (cell?: Cell) => (cell ? [cell.figure, cell.caption].filter(Boolean).join(', ') : t`none`);
  const line = ({ key, name, plan, outcome }: Row) => {
    const [planText, outcomeText] = [spoken(plan), spoken(outcome)];
    return (
      <View
        key={key}
        accessible
        accessibilityLabel={t`${name}. Plan: ${planText}. Outcome: ${outcomeText}`}
        role="group"
        testID="outcome-row"
        className="flex-row flex-wrap"
      >
        <Text variant="caption" tone="muted" className="pt-0.5 font-medium" style={nameBox}>
          {name}
        </Text>
        <View className={cells} style={cellsBox}>
          <CellText {...plan} />
          <CellText {...outcome} />
        </View>
      </View>
    );
  };
  return (
    <Card label={t`Plan against outcome`}>
      <View aria-hidden className="flex-row flex-wrap">
        <View style={nameBox} />
        <View className={cells} style={cellsBox}>
          <Text variant="caption" tone="muted" className="flex-1 text-right">{t`Plan`}</Text>
          <Text variant="caption" tone="muted" className="flex-1 text-right">{t`Outcome`}</Text>
        </View>
      </View>
      {rows.map(line)}
      <Divider />
      {line(total)}
    </Card>
  );
}
