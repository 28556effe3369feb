/** Points as two columns, with `xs` never decreasing. */
export interface Series {
  xs: readonly number[];
  ys: readonly number[];
}

/** Where a line is drawn, in pixels. */
export interface PlotBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Plot {
  /** SVG path data. `area` is the line closed along `baseline`, or else along the bottom of the box. */
  line: string;
  area: string;
  /** The lowest and highest values, which sit on the box's edges. */
  low: number;
  high: number;
  xOf: (x: number) => number;
  yOf: (y: number) => number;
  /** The place of the point that is nearest to a pixel column. */
  placeAt: (pixel: number) => number;
}

export interface PlotOptions {
  /** A value that is always in view, such as 0. */
  baseline?: number;
  /** Other values to keep in view. */
  levels?: readonly number[];
  /** Holds the last value up to this x. */
  until?: number;
  /** Stays level from each point to the next. A slope would draw a running total where there was none yet. */
  stepped?: boolean;
}

/**
 * The places of the points worth drawing in `columns` equal slices of x: the first, lowest, highest and last
 * of each. So no peak or trough that a column could show is lost.
 */
export function thinSeries({ xs, ys }: Series, columns: number): number[] {
  const { length } = xs;
  const step = (xs[length - 1]! - xs[0]!) / Math.max(1, columns);
  const kept: number[] = [];
  for (let first = 0; first < length;) {
    const edge = step > 0 ? xs[0]! + (Math.floor((xs[first]! - xs[0]!) / step) + 1) * step : Infinity;
    let lowest = first;
    let highest = first;
    let next = first + 1;
    for (; next < length && xs[next]! < edge; next++) {
      if (ys[next]! < ys[lowest]!) lowest = next;
      else if (ys[next]! > ys[highest]!) highest = next;
    }
    for (const place of [first, Math.min(lowest, highest), Math.max(lowest, highest), next - 1]) {
      if (place !== kept[kept.length - 1]) kept.push(place);
    }
    first = next;
  }
  return kept;
}

function nearestPlace(xs: readonly number[], x: number): number {
  let low = 0;
  for (let high = xs.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (x > (xs[middle]! + xs[middle + 1]!) / 2) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Scales at least one point into a box, thinned to its width. A flat line runs through the middle. */
export function plotSeries(
  series: Series,
  box: PlotBox,
  { baseline, levels = [], until, stepped = false }: PlotOptions = {},
): Plot {
  const { xs, ys } = series;
  const kept = thinSeries(series, Math.ceil(box.width));
  const values = kept.map((place) => ys[place]!).concat(baseline ?? [], levels);
  const low = Math.min(...values);
  const high = Math.max(...values);
  const start = xs[0]!;
  const end = Math.max(xs[xs.length - 1]!, until ?? start);

  const xOf = (x: number): number => box.left + box.width * (end > start ? (x - start) / (end - start) : 0.5);
  const yOf = (y: number): number => box.top + box.height * (high > low ? (high - y) / (high - low) : 0.5);
  const tenth = (pixel: number): number => Math.round(pixel * 10) / 10;
  const point = (x: number, pixelY: number): string => `${tenth(xOf(x))},${tenth(pixelY)}`;

  const points: string[] = [];
  for (const [at, place] of kept.entries()) {
    if (stepped && at > 0) points.push(point(xs[place]!, yOf(values[at - 1]!)));
    points.push(point(xs[place]!, yOf(values[at]!)));
  }
  if (end > xs[xs.length - 1]!) points.push(point(end, yOf(ys[ys.length - 1]!)));
  const line = `M${points.join('L')}`;
  const floor = baseline === undefined ? box.top + box.height : yOf(baseline);
  return {
    line,
    area: `${line}L${point(end, floor)}L${point(start, floor)}Z`,
    low,
    high,
    xOf,
    yOf,
    placeAt: (pixel) => nearestPlace(xs, start + ((pixel - box.left) / box.width) * (end - start)),
  };
}

/** Round values (1, 2 or 5 times a power of ten apart) from `low` to `high`, at most `most` of them. */
export function roundTicks(low: number, high: number, most: number): number[] {
  if (!(high > low)) return [low];
  const least = (high - low) / most;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find((multiple) => multiple * power > least) ?? 10);
  const first = Math.ceil(low / step);
  return Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}
