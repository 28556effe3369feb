import { R_BINS, rBinRange } from '@journal/core';
import { t } from '@lingui/core/macro';
import { DrawnLater, toneOf } from '@/components';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import type { Format } from '@/i18n/use-format';
import * as edge from '../figures/edge-figures';
import { groupTopic } from '../figures/group-topic';
import { type Bar, Bars } from '../parts/bars';
import { StatGrid } from '../parts/figure-parts';
import { GroupedResults } from '../parts/grouped-results';
import { TitledCard } from '../parts/titled-card';
import { type DashboardView, inR } from '../view';
import { coverageText, tradeCountText } from '../words';

const STATS = [
  edge.averageWin,
  edge.averageLoss,
  edge.payoff,
  edge.currentStreak,
  edge.longestWins,
  edge.longestLosses,
  edge.winnersHeld,
  edge.losersHeld,
];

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
    const open = () =>
      explain((view) =>
        groupTopic(range, definition, (trades) => trades.filter(({ rBin }) => rBin === bin))(inR(view)),
      );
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

export function DetailsSection({ view }: { view: DashboardView }) {
  const { byDirection, byAssetClass, byTicker, tradeCount } = view.figures;
  const tradesWithR = view.figures.inR.tradeCount;
  return (
    <>
      <TitledCard icon="percent" title={t`Wins and losses`}>
        <StatGrid view={view} figures={STATS} />
      </TitledCard>
      {tradesWithR > 0 && (
        <TitledCard
          icon="dashboard"
          title={t`Trades by R multiple`}
          caption={coverageText(view, tradesWithR, tradeCount)}
          testID="r-histogram"
        >
          <Bars bars={histogramBars(view)} />
        </TitledCard>
      )}
      <TitledCard icon="swap" title={t`By direction`} testID="breakdown-direction">
        <GroupedResults
          view={view}
          groups={byDirection}
          nameOf={(direction) => t(DIRECTION_NAMES[direction])}
          membersOf={(direction) => ({ direction })}
        />
      </TitledCard>
      <DrawnLater>
        <TitledCard icon="wallet" title={t`By asset class`} testID="breakdown-assetClass">
          <GroupedResults
            view={view}
            groups={byAssetClass}
            nameOf={(assetClass) => t(ASSET_CLASS_NAMES[assetClass])}
            membersOf={(assetClass) => ({ assetClass })}
          />
        </TitledCard>
        <TitledCard icon="chart" title={t`By ticker`} testID="breakdown-ticker">
          <GroupedResults
            view={view}
            groups={byTicker}
            nameOf={String}
            membersOf={(ticker) => (trade) => trade.ticker === ticker}
          />
        </TitledCard>
      </DrawnLater>
    </>
  );
}
