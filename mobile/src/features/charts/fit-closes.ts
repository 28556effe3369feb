import { type ChartPoint, DAY_MS, type Trade } from '@journal/core';

/** How far a split's recorded date may be from the day that the market shows it. */
const SPLIT_DATE_SLACK = 7 * DAY_MS;
/** The stop distance that the demo's waves are drawn for. */
const SAMPLE_RISK = 0.04;

const logRatio = (a: number, b: number): number => Math.log(a / b);

const nearest = <Item>(items: readonly Item[], distance: (item: Item) => number): Item | undefined =>
  items.reduce<Item | undefined>(
    (best, item) => (best !== undefined && distance(best) <= distance(item) ? best : item),
    undefined,
  );

/** How many of the oldest closes are still in the units of before the split. */
function countUnadjusted(
  points: readonly ChartPoint[],
  split: Trade['splits'][number],
  trade: Trade,
): number {
  const step = logRatio(Number(split.newUnits), Number(split.oldUnits));
  const at = Date.parse(split.at);

  // Raw closes jump by the split's ratio on its day.
  const miss = (place: number) => Math.abs(logRatio(points[place - 1]!.close, points[place]!.close) - step);
  const around = points.flatMap(({ t }, place) =>
    place > 0 && Math.abs(t - at) <= SPLIT_DATE_SLACK ? [place] : [],
  );
  const jump = nearest(around, miss);
  if (jump !== undefined && miss(jump) < Math.abs(step) / 3) return jump;

  // Closes fetched before the split have no jump. The first fill, which is restated, shows what units they are in.
  const [fill] = trade.executions;
  if (!fill || points[points.length - 1]!.t > at) return 0;
  const { close } = nearest(points, ({ t }) => Math.abs(t - Date.parse(fill.at)))!;
  const gap = logRatio(close, Number(fill.price));
  return Math.abs(gap - step) < Math.abs(gap) ? points.length : 0;
}

/** A trade's levels and fills are restated for its splits, so its closes must be too, where the source has not. */
export function adjustForSplits(points: readonly ChartPoint[], trade: Trade): readonly ChartPoint[] {
  return trade.splits.reduce((closes, split) => {
    const count = countUnadjusted(closes, split, trade);
    const factor = Number(split.oldUnits) / Number(split.newUnits);
    return closes.map(({ t, close }, place) => ({
      t,
      close: place < count ? Number((close * factor).toPrecision(7)) : close,
    }));
  }, points);
}

/** Moves the demo's fixed waves to the trade's own entry and stop distance, which the server is never told. */
export function sampleAround(points: readonly ChartPoint[], trade: Trade): ChartPoint[] {
  const entry = Number(trade.entry ?? trade.executions[0]!.price);
  const risk = trade.initialStop ? Math.abs(logRatio(entry, Number(trade.initialStop))) : SAMPLE_RISK;
  const stretch = Math.min(risk / SAMPLE_RISK, 5);
  const last = points[points.length - 1]!.close;
  return points.map(({ t, close }) => ({
    t,
    close: Number((entry * (close / last) ** stretch).toPrecision(7)),
  }));
}
