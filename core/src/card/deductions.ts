import { type Decimal, exact, signOf, toDecimal } from '../amounts';
import { perUnitRisk } from '../plan';
import type { Trade } from '../trade';
import { type TradeCardContent, positionQuantity } from './trade-card';

/** Something that the card does not state, but that a stranger can work out from it. */
export type Deduction =
  | { code: 'pricesInFeed' }
  | { code: 'valueFromMarketPrice'; positionValue: Decimal }
  | { code: 'sizeFromPricesAndQuantity'; positionValue: Decimal; risked: Decimal }
  | { code: 'pnlFromPricesAndQuantity'; pnl: Decimal }
  | { code: 'riskFromResult'; risked: Decimal }
  | { code: 'riskFromHits'; risked: Decimal }
  | { code: 'sizeFromPricesAndPnl'; risked: Decimal; quantity: Decimal; positionValue: Decimal }
  | { code: 'levelsFromQuantityAndPnl'; risked: Decimal; stopDistance: Decimal }
  | { code: 'typicalRisk'; risked: Decimal }
  | { code: 'scaleFromPnl' }
  | { code: 'accountFromRisk' };

/** Risk is usually a small, round share of the account, so whatever gives one away hints at the other. */
export function withAccountGuess(deductions: Deduction[]): Deduction[] {
  return deductions.some((deduction) => 'risked' in deduction)
    ? [...deductions, { code: 'accountFromRisk' }]
    : deductions;
}

/** Reasons from the card's content, not from the toggles, so that the warning cannot disagree with the image. */
export function tradeCardDeductions(trade: Trade, card: TradeCardContent): Deduction[] {
  const knowsPrices = card.prices !== undefined || trade.isPublic;
  const knowsQuantity = card.quantity !== undefined;
  // Zero is zero at any size.
  const knowsPnl = card.pnl !== undefined && signOf(card.pnl.amount) !== 0;
  const knowsResult = card.resultR !== undefined && card.resultR !== 0;
  const knowsHits = card.targets.some((target) => target.hit);

  const quantity = positionQuantity(trade);
  const positionValue = toDecimal(exact(quantity).times(trade.entry));
  const stopDistance = toDecimal(perUnitRisk({ entry: trade.entry, stop: trade.initialStop }));
  const risked = trade.riskAmount;
  const found: Deduction[] = trade.isPublic ? [{ code: 'pricesInFeed' }] : [];

  if (knowsPrices && knowsQuantity) {
    const atStop = toDecimal(exact(quantity).times(stopDistance));
    found.push({ code: 'sizeFromPricesAndQuantity', positionValue, risked: atStop });
    if (!card.pnl && trade.realizedPnl !== null && (trade.state === 'closed' || knowsHits)) {
      found.push({ code: 'pnlFromPricesAndQuantity', pnl: trade.realizedPnl });
    }
    return withAccountGuess(found);
  }

  if (knowsQuantity) found.push({ code: 'valueFromMarketPrice', positionValue });
  if (knowsPnl) {
    if (knowsResult) found.push({ code: 'riskFromResult', risked });
    if (knowsHits) found.push({ code: 'riskFromHits', risked });
    if (knowsPrices) found.push({ code: 'sizeFromPricesAndPnl', risked, quantity, positionValue });
    if (knowsQuantity) found.push({ code: 'levelsFromQuantityAndPnl', risked, stopDistance });
    if (!(knowsResult || knowsHits || knowsPrices || knowsQuantity)) found.push({ code: 'scaleFromPnl' });
  }
  return withAccountGuess(found);
}
