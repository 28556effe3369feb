import { type OutcomeFigures, NO_VALUE, dayAt, daysOfPeriod, exact, toDecimal } from '@journal/core';
import type { MessageDescriptor } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { Tone } from '@/components';
import { periodBeforeText } from '@/domain/calendar/period-words';
import {
  type Amount,
  type Listing,
  type DashboardView,
  type Term,
  type Topic,
  type Unit,
  amountText,
  amountTone,
  shareText,
  sizeText,
  amountsOf,
} from '../view';
import { coverageText } from '../words';

type Value = Amount | null;

/** How each kind of figure is written. Only an `amount` or a `change` is a gain or a loss. */
const WRITERS = {
  amount: amountText,
  size: sizeText,
  ratio: ({ format }, value) => format.ratio(Number(value)),
  share: (view, value) => shareText(view, Number(value)),
  count: ({ format }, value) => format.count(Number(value)),
  change: ({ format }, value) => format.percent(Number(value) * 100, { signed: true }),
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
  /** How many trades it is worked out from, where some may lack a stop or a plan. */
  covers?: (view: DashboardView) => number;
  terms: (view: DashboardView) => Term[];
  listing: (view: DashboardView) => Listing;
}

/** `covers`, for a figure that is in R while the tab is. */
export const coveredInUnit = (view: DashboardView): number => amountsOf(view).tradeCount;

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

function toneFor(kind: Kind, value: Value): Tone {
  if (kind === 'change') return amountTone(Number(value) * 100);
  return kind === 'amount' ? amountTone(value) : 'foreground';
}

export interface Change {
  /** "↑ 0.32" */
  text: string;
  direction: -1 | 0 | 1;
  /** "the 30 days before" */
  against: string;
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
  const { period, now } = view.options;
  const { first, last } = daysOfPeriod(period, dayAt(Date.parse(now)));
  const against = periodBeforeText(period, last! - first! + 1);
  // A float that differs only past its last shown digit has not moved.
  if (isMoney ? difference.isZero() : amount === differenceText(view, figure.kind, 0)) {
    return { text: t`same`, direction: 0, against, phrase: t`Same as ${against}` };
  }
  return difference.isPositive()
    ? { text: `↑ ${amount}`, direction: 1, against, phrase: t`${amount} higher than ${against}` }
    : { text: `↓ ${amount}`, direction: -1, against, phrase: t`${amount} lower than ${against}` };
}

/** A figure as it is shown. */
export function readFigure(view: DashboardView, figure: Figure) {
  const value = figure.value(view);
  const label = t((view.unit === 'r' && figure.labelInR) || figure.label);
  const text = written(view, figure.kind, value);
  const caption = value === null ? undefined : figure.caption?.(view);
  const change = changeOf(view, figure, value);
  const total = figure.isAboutNow ? view.open.trades.length : view.figures.tradeCount;
  const coverage = coverageText(view, figure.covers?.(view) ?? total, total);
  return {
    label,
    text,
    caption,
    change,
    coverage,
    tone: toneFor(figure.kind, value),
    phrase: [label, text, caption, coverage, change?.phrase].filter(Boolean).join(', '),
    testID: `figure-${figure.id}`,
    onPress: () => view.explain(figureTopic(figure)),
  };
}

function figureTopic(figure: Figure): Topic {
  return (view) => {
    const { label, text, tone, change, coverage } = readFigure(view, figure);
    const earlier = written(view, figure.kind, figure.before?.(view) ?? null);
    const movement = change?.phrase ?? '';
    return {
      title: label,
      label,
      definition: t(figure.definition),
      isAboutNow: figure.isAboutNow,
      value: text,
      tone,
      terms: figure.terms(view),
      note: [
        coverage && t`It is ${coverage}: the others have no stop or no plan.`,
        change && t`${movement}, when it was ${earlier}.`,
      ]
        .filter(Boolean)
        .join(' '),
      listing: figure.listing(view),
    };
  };
}
