import {
  type ClosedResult,
  NO_VALUE,
  type OutcomeFigures,
  PERIOD_DAYS,
  exact,
  toDecimal,
} from '@journal/core';
import type { MessageDescriptor } from '@lingui/core';
import { t } from '@lingui/core/macro';
import {
  type Amount,
  type DashboardView,
  type Term,
  type Topic,
  type Unit,
  amountText,
  shareText,
  sizeText,
} from '../view';

type Value = Amount | null;

/** How each kind of figure is written. Only an `amount` is a gain or a loss. */
const WRITERS = {
  amount: amountText,
  size: sizeText,
  ratio: ({ format }, value) => format.ratio(Number(value)),
  share: (view, value) => shareText(view, Number(value)),
  count: ({ format }, value) => format.count(Number(value)),
  time: ({ format }, value) => format.holdTime(Number(value)),
} satisfies Record<string, (view: DashboardView, value: Amount) => string>;

type Kind = keyof typeof WRITERS;

/** One figure: how it is read, named and explained. */
export interface Figure {
  /** Its test id, after "figure-". */
  id: string;
  label: MessageDescriptor;
  labelInR?: MessageDescriptor;
  kind: Kind;
  value: (view: DashboardView) => Value;
  /** The same figure in the period before. */
  before?: (view: DashboardView) => Value;
  caption?: (view: DashboardView) => string | undefined;
  definition: MessageDescriptor;
  isAboutNow?: boolean;
  terms: (view: DashboardView) => Term[];
  /** In the order in which they are listed. */
  trades: (view: DashboardView) => readonly { id: string }[];
}

/** For a figure that shows its change against the period before. */
export function compared(
  read: (figures: OutcomeFigures, unit: Unit) => Value,
): Pick<Figure, 'value' | 'before'> {
  return {
    value: ({ figures, unit }) => read(figures, unit),
    before: ({ figures, unit }) => figures.previous && read(figures.previous, unit),
  };
}

export function written(view: DashboardView, kind: Kind, value: Value): string {
  return value === null ? NO_VALUE : WRITERS[kind](view, value);
}

/** The period's trades that pass a test, the latest close first. */
export function latestWhere(keep: (trade: ClosedResult) => boolean) {
  return ({ trades }: DashboardView): ClosedResult[] => trades.filter(keep).reverse();
}

export const everyTrade = latestWhere(() => true);
export const winners = latestWhere((trade) => trade.sign > 0);
export const losers = latestWhere((trade) => trade.sign < 0);

export interface Change {
  /** "↑ 0.32" */
  text: string;
  /** "0.32 higher than the 30 days before" */
  phrase: string;
}

function differenceText(view: DashboardView, kind: Kind, size: Amount): string {
  if (kind !== 'share') return written(view, kind === 'amount' ? 'size' : kind, size);
  const points = view.format.ratio(Math.round(Number(size) * 1000) / 10);
  return t`${points} pts`;
}

function changeOf(view: DashboardView, figure: Figure, value: Value): Change | null {
  const before = figure.before?.(view) ?? null;
  if (value === null || before === null) return null;
  const difference = exact(value).minus(before);
  const isMoney = typeof value === 'string';
  const size = isMoney ? toDecimal(difference.abs()) : difference.abs().toNumber();
  const amount = differenceText(view, figure.kind, size);
  const days = PERIOD_DAYS[view.options.period]!;
  // A float that differs only past its last shown digit has not moved.
  if (isMoney ? difference.isZero() : amount === differenceText(view, figure.kind, 0)) {
    return { text: t`same`, phrase: t`Same as the ${days} days before` };
  }
  return difference.isPositive()
    ? { text: `↑ ${amount}`, phrase: t`${amount} higher than the ${days} days before` }
    : { text: `↓ ${amount}`, phrase: t`${amount} lower than the ${days} days before` };
}

/** A figure as it is shown. */
export function readFigure(view: DashboardView, figure: Figure) {
  const value = figure.value(view);
  const label = t((view.unit === 'r' && figure.labelInR) || figure.label);
  const text = written(view, figure.kind, value);
  const caption = value === null ? undefined : figure.caption?.(view);
  const change = changeOf(view, figure, value);
  return {
    label,
    text,
    caption,
    change,
    sign: figure.kind === 'amount' ? value : null,
    phrase: [label, text, caption, change?.phrase].filter(Boolean).join(', '),
    testID: `figure-${figure.id}`,
    onPress: () => view.explain(figureTopic(figure)),
  };
}

function figureTopic(figure: Figure): Topic {
  return (view) => {
    const { label, text, sign, change } = readFigure(view, figure);
    const earlier = written(view, figure.kind, figure.before?.(view) ?? null);
    const movement = change?.phrase ?? '';
    return {
      title: label,
      label,
      definition: t(figure.definition),
      isAboutNow: figure.isAboutNow,
      value: text,
      sign,
      terms: figure.terms(view),
      note: change ? t`${movement}, when it was ${earlier}.` : undefined,
      trades: figure.trades(view),
    };
  };
}
