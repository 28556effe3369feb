import { type Decimal, signOf } from '../amounts';
import { type Direction, levelInR, nearestFirst } from '../plan';
import { type Trade, type TradeState, addsUnits } from '../trade';
import { type CardMoney, type CardToggles, drawnMoney, drawnRatio } from './content';

export interface CardTarget {
  r: number;
  weightPct: Decimal;
  /** Only ever set while the trade is active. */
  hit?: true;
}

export interface CardPrices {
  currency: string;
  entry: Decimal;
  initialStop: Decimal;
  movedStop?: Decimal;
  /** In the order of the card's targets. */
  targets: Decimal[];
}

/** All that a trade's card may draw. The entry is 0R and the initial stop −1R on every card. */
export interface TradeCardContent {
  kind: 'trade';
  ticker: string;
  direction: Direction;
  state: TradeState;
  plannedRR: number;
  /** Nearest first. */
  targets: CardTarget[];
  /** Where an active trade's stop stands, once it has been moved. */
  movedStopR?: number;
  /** A closed trade's R multiple. */
  resultR?: number;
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
  return trade.activatedAt === null ? trade.quantity : trade.enteredQuantity;
}

/**
 * A closed card shows the plan as it was activated, and no hits: a hit +2R target beside a 1.2R result
 * would expose the flooring, and so a one-share position.
 */
function targetsShown(trade: Trade): { price: Decimal; weightPct: Decimal; hitAt?: string | null }[] {
  return trade.state === 'closed' ? nearestFirst(trade.direction, trade.plannedTargets) : trade.targets;
}

/** Names every field that it takes, so that a field added to `Trade` can never reach a card by itself. */
export function shareCardContent(trade: Trade, toggles: CardToggles): TradeCardContent {
  const { ticker, direction, state, currency, entry, initialStop, rMultiple, realizedPnl } = trade;
  const inR = (price: Decimal): number =>
    drawnRatio(levelInR({ direction, entry, stop: initialStop }, price));
  const targets = targetsShown(trade);
  const stopMoved = state === 'active' && inR(trade.stop) !== -1;

  const content: TradeCardContent = {
    kind: 'trade',
    ticker,
    direction,
    state,
    plannedRR: drawnRatio(trade.plannedRR),
    targets: targets.map(({ price, weightPct, hitAt }) => ({
      r: inR(price),
      weightPct,
      ...(hitAt && { hit: true }),
    })),
  };
  if (stopMoved) content.movedStopR = inR(trade.stop);
  if (state === 'closed' && rMultiple !== null) content.resultR = drawnRatio(rMultiple);

  if (toggles.showPrices) {
    content.prices = { currency, entry, initialStop, targets: targets.map(({ price }) => price) };
    if (stopMoved) content.prices.movedStop = trade.stop;
  }
  if (toggles.showPnl && realizedPnl !== null && hasRealizedPnl(trade)) {
    content.pnl = drawnMoney(realizedPnl, currency);
  }
  if (toggles.showQuantity) content.quantity = positionQuantity(trade);
  return content;
}
