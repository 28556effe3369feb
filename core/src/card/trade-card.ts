import { type Decimal, type Price, exact, roundTo, signOf, sumOf } from '../amounts';
import { type Direction, nearestFirst, plannedRR } from '../plan';
import {
  type RiskedTrade,
  type Trade,
  type TradeState,
  addsUnits,
  hasStop,
  tradeLevelInR,
  unrounded,
} from '../trade';
import { type CardMoney, type CardToggles, drawnMoney, drawnRatio } from './content';

export interface CardTarget {
  r: number;
  weightPct: Decimal;
  hit?: true;
}

export interface CardPrices {
  currency: string;
  entry: Price;
  initialStop?: Price;
  movedStop?: Price;
  /** The average exit of a closed trade that has no stop. */
  exit?: Price;
  /** In the order of the card's targets. */
  targets: Price[];
}

/** All that a trade's card may draw. Where there is a stop, the entry is 0R and the initial stop −1R. */
export interface TradeCardContent {
  kind: 'trade';
  ticker: string;
  direction: Direction;
  state: TradeState;
  /** It has no R, and so no levels in R. */
  hasNoStop?: true;
  /** Of the targets that are drawn. */
  plannedRR?: number;
  /** The targets were changed after the entry, so their R:R is not the planned one. */
  isRevised?: true;
  /** Nearest first. */
  targets: CardTarget[];
  /** Where an active trade's stop stands, once it has been moved. */
  movedStopR?: number;
  /** A closed trade's R multiple. */
  resultR?: number;
  /** With no stop, a closed trade's P&L as a percentage of all that was put in. */
  resultPct?: number;
  prices?: CardPrices;
  pnl?: CardMoney;
  quantity?: Decimal;
}

/** An entry fee alone is not a result: some units must have been sold. */
export function hasRealizedPnl(trade: Trade): boolean {
  return trade.executions.some((fill) => !addsUnits(fill) && signOf(fill.quantity) > 0);
}

/** The planned quantity, or all that was entered once there are fills. */
export function positionQuantity(trade: Trade): Decimal {
  return trade.activatedAt === null && trade.quantity !== null ? trade.quantity : trade.enteredQuantity;
}

type Drawn = Omit<TradeCardContent, 'kind' | 'ticker' | 'direction' | 'state' | 'pnl' | 'quantity'>;

/**
 * Unless asked, a closed card shows the plan as it was activated, and no hits: a hit +2R target beside a 1.2R
 * result would expose the flooring, and so a one-share position.
 */
function drawnInR(trade: RiskedTrade, { showPrices, showHits }: CardToggles): Drawn {
  const { direction, state, entry, initialStop, stop, rMultiple } = trade;
  const inR = (price: Price): number => drawnRatio(tradeLevelInR(trade, price));
  const targets: { price: Price; weightPct: Decimal; hitAt?: string | null }[] =
    state === 'closed' && !showHits ? nearestFirst(direction, trade.plannedTargets) : trade.targets;

  const drawn: Drawn = {
    targets: targets.map(({ price, weightPct, hitAt }) => ({
      r: inR(price),
      weightPct,
      ...(hitAt && { hit: true }),
    })),
  };
  if (targets.length > 0) {
    const ladderRR = (ladder: typeof targets): number =>
      drawnRatio(
        plannedRR({
          entry: unrounded(trade, entry),
          stop: unrounded(trade, initialStop),
          targets: ladder.map(({ price, weightPct }) => ({ price: unrounded(trade, price), weightPct })),
        }),
      );
    drawn.plannedRR = ladderRR(targets);
    if (drawn.plannedRR !== ladderRR(trade.plannedTargets)) drawn.isRevised = true;
  }
  // A move too small to show in R still shows in the prices.
  const showsMove = state === 'active' && (showPrices ? stop !== initialStop : inR(stop) !== -1);
  if (showsMove) drawn.movedStopR = inR(stop);
  if (state === 'closed' && rMultiple !== null) drawn.resultR = drawnRatio(rMultiple);
  if (showPrices) {
    const levels = { entry, initialStop, ...(showsMove && { movedStop: stop }) };
    drawn.prices = { currency: trade.priceCurrency, ...levels, targets: targets.map(({ price }) => price) };
  }
  return drawn;
}

function drawnInPercent(trade: Trade, { showPrices }: CardToggles): Drawn {
  const drawn: Drawn = { hasNoStop: true, targets: [] };
  const isClosed = trade.state === 'closed';
  const adds = trade.executions.filter(addsUnits);
  const putIn = sumOf(adds.map(({ traded, rate }) => exact(traded.price).times(traded.quantity).times(rate)));
  if (isClosed && putIn.gt(0))
    drawn.resultPct = Number(roundTo(exact(trade.realizedPnl!).times(100).div(putIn), 1));
  if (showPrices) {
    const exit = isClosed && trade.averageExit !== null && { exit: trade.averageExit };
    drawn.prices = { currency: trade.priceCurrency, entry: trade.averageEntry!, ...exit, targets: [] };
  }
  return drawn;
}

/** Names every field that it takes, so that a field added to `Trade` can never reach a card by itself. */
export function shareCardContent(trade: Trade, toggles: CardToggles): TradeCardContent {
  const { ticker, direction, state, currency, realizedPnl } = trade;
  const drawn = hasStop(trade) ? drawnInR(trade, toggles) : drawnInPercent(trade, toggles);
  const content: TradeCardContent = { kind: 'trade', ticker, direction, state, ...drawn };
  if (toggles.showPnl && realizedPnl !== null && hasRealizedPnl(trade))
    content.pnl = drawnMoney(realizedPnl, currency);
  if (toggles.showQuantity) content.quantity = positionQuantity(trade);
  return content;
}
