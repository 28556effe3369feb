import { type ChartPoint, MAX_CHART_DAYS } from '@journal/core';
import { DAY } from '../durations';

/** The demo's fixed points, ending today: a few waves around 50 that are no market's. */
export function sampleCloses(now: number): ChartPoint[] {
  const today = Math.floor(now / DAY) * DAY;
  return Array.from({ length: MAX_CHART_DAYS }, (_, index) => {
    const daysAgo = MAX_CHART_DAYS - 1 - index;
    const close =
      50 - 4 * Math.sin(daysAgo / 41) + 1.5 * Math.sin(daysAgo / 6) + 0.4 * Math.sin(daysAgo * 1.7);
    return { t: today - daysAgo * DAY, close: Math.round(close * 100) / 100 };
  });
}
