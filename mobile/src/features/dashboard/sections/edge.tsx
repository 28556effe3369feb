import { R_BINS, rBinRange } from '@journal/core';
import { t } from '@lingui/core/macro';
import { Card, Text, toneOf } from '@/components';
import type { Format } from '@/i18n/use-format';
import * as edge from '../figures/edge-figures';
import { groupTopic } from '../figures/group-topic';
import { type Bar, Bars } from '../parts/bars';
import { FigureTiles, Section, StatGrid } from '../parts/figure-parts';
import type { DashboardView } from '../view';
import { tradeCountText } from '../words';

const TILES = [
  [edge.expectancy, edge.payoff],
  [edge.averageWin, edge.averageLoss],
  [edge.winnersHeld, edge.losersHeld],
  [edge.sqn, edge.fees],
];
const STREAKS = [edge.longestWins, edge.longestLosses, edge.currentStreak];

function binWords(format: Format, bin: number): { label: string; range: string } {
  const { from, to } = rBinRange(bin);
  const centre = `${format.count(R_BINS[bin]!)}R`;
  const low = format.signedR(from);
  const high = format.signedR(to);
  if (from === null) return { label: `≤${centre}`, range: t`${high} or worse` };
  if (to === null) return { label: `≥${centre}`, range: t`${low} or better` };
  return { label: centre, range: t`${low} to ${high}` };
}

function histogramBars({ figures, format, explain }: DashboardView): Bar[] {
  const definition = t`The trades whose R multiple, after fees, falls in this range.`;
  return figures.rHistogram.map((count, bin) => {
    const { label, range } = binWords(format, bin);
    const open = () => explain(groupTopic(range, definition, (trade) => trade.rBin === bin));
    return {
      key: bin,
      label,
      value: count,
      text: format.count(count),
      tone: R_BINS[bin] === 0 ? 'muted' : toneOf(R_BINS[bin]),
      phrase: `${range}, ${tradeCountText(count)}`,
      onPress: count > 0 ? open : undefined,
    };
  });
}

export function EdgeSection({ view }: { view: DashboardView }) {
  return (
    <Section title={t`Edge`}>
      {TILES.map((pair) => (
        <FigureTiles key={pair[0]!.id} view={view} figures={pair} />
      ))}
      <Card>
        <StatGrid view={view} figures={STREAKS} />
      </Card>
      {view.figures.tradeCount > 0 && (
        <Card testID="r-histogram">
          <Text variant="title" role="heading" aria-level={3}>
            {t`Trades by R multiple`}
          </Text>
          <Bars bars={histogramBars(view)} />
        </Card>
      )}
    </Section>
  );
}
