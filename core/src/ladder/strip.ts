import type { Decimal, Price } from '../amounts';
import { type Direction, gainPerUnit, nearestFirst } from '../plan';
import { spreadLabels } from './geometry';

export interface StripPlan {
  direction: Direction;
  entry: Price;
  /** It may have trailed to or past the entry. */
  stop: Price;
  targets: readonly { price: Price; weightPct: Decimal | null; hit?: boolean }[];
}

export interface StripLevel {
  key: string;
  kind: 'stop' | 'entry' | 'target';
  price: Price;
  hit?: boolean;
  /** From 0 at the worst price to 1 at the best. */
  at: number;
}

export interface StripBand {
  kind: 'risk' | 'reward' | 'booked';
  from: number;
  to: number;
  /** How much of the position is still held across it, from 0 to 1. */
  held: number;
}

export interface StripGeometry {
  levels: StripLevel[];
  bands: StripBand[];
  /** Left to right, and never overlapping. Those that do not fit are left out. */
  labels: (StripLevel & { left: number; width: number })[];
}

type Label = StripGeometry['labels'][number];

/** Null if they are wider than the strip. */
function placed(labels: readonly Omit<Label, 'left'>[], room: number): Label[] | null {
  const spare = labels.reduce((left, { width }) => left - width, room);
  if (spare < 0) return null;
  const ordered = [...labels].sort((a, b) => a.at - b.at);
  const middles = spreadLabels(
    ordered.map(({ at, width }) => ({ y: at * room, labelHeight: width })),
    spare,
  );
  return ordered.map((label, place) => ({ ...label, left: middles[place]! - label.width / 2 }));
}

/** Targets share a colour, so one pushed from under its own mark would be read as its neighbour's price. */
function isUnderItsMark({ kind, at, left, width }: Label, room: number): boolean {
  return kind !== 'target' || Math.abs(at * room - left - width / 2) <= width / 2 + 1;
}

function labelsThatFit(
  byNeed: readonly StripLevel[],
  room: number,
  widthOf: (level: StripLevel) => number,
): Label[] {
  return byNeed.reduce<Label[]>((kept, level) => {
    const more = placed([...kept, { ...level, width: widthOf(level) }], room);
    return more?.every((label) => isUnderItsMark(label, room)) ? more : kept;
  }, []);
}

/** The ladder on its side, scaled by price, in a strip that is `room` wide. */
export function stripGeometry(
  plan: StripPlan,
  room: number,
  widthOf: (level: StripLevel) => number,
): StripGeometry {
  const ladder = nearestFirst(plan.direction, plan.targets);
  const gainAt = (price: Price): number => gainPerUnit(plan.direction, plan.entry, price).toNumber();
  const gains = [0, gainAt(plan.stop), ...ladder.map(({ price }) => gainAt(price))];
  const worst = Math.min(...gains);
  const span = Math.max(...gains) - worst || 1;
  const at = (place: number): number => (gains[place]! - worst) / span;

  const entry: StripLevel = { key: 'entry', kind: 'entry', price: plan.entry, at: at(0) };
  const stop: StripLevel = { key: 'stop', kind: 'stop', price: plan.stop, at: at(1) };
  const targets = ladder.map(({ price, hit }, place): StripLevel => ({
    key: `target-${place}`,
    kind: 'target',
    price,
    hit,
    at: at(place + 2),
  }));
  const weightFrom = (place: number): number =>
    ladder.slice(place).reduce((sum, { weightPct }) => sum + Number(weightPct), 0);
  const bands = targets.map((target, place): StripBand => ({
    kind: target.hit ? 'booked' : 'reward',
    from: (targets[place - 1] ?? entry).at,
    to: target.at,
    held: weightFrom(0) > 0 ? weightFrom(place) / weightFrom(0) : 1,
  }));
  if (stop.at < entry.at) bands.push({ kind: 'risk', from: stop.at, to: entry.at, held: 1 });

  const ends = [stop, ...targets.slice(-1), entry];
  const labels = labelsThatFit([...ends, ...targets.slice(0, -1)], room, widthOf);
  return { levels: [entry, ...targets, stop], bands, labels };
}
