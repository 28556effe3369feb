import { type Decimal, type Money, type Price, signOf, toDecimal } from '../amounts';
import { perUnitRisk } from '../plan';
import { type Trade, hasStop } from '../trade';
import { type Exposure, largestExposure } from './exposure';
import { type TradeCardContent, positionQuantity } from './trade-card';

/**
 * Something that the card does not state, but that a stranger can come close to. Every amount here is the trader's
 * true one, never the stranger's estimate.
 */
export type Deduction =
  | { code: 'pricesInFeed' }
  | { code: 'valueFromMarketPrice' | 'valueFromResult'; positionValue: Money }
  | ({ code: 'sizeFromPricesAndQuantity' } & Exposure)
  | { code: 'pnlFromPricesAndQuantity'; pnl: Money }
  /** Here `risked` is the trade's 1R. */
  | { code: 'riskFromResult' | 'riskFromHits'; risked: Money }
  | ({ code: 'sizeFromPricesAndPnl'; quantity: Decimal } & Exposure)
  | { code: 'levelsFromQuantityAndPnl'; risked: Money; stopDistance: Price; priceCurrency: string }
  | { code: 'pricesFromQuantityAndPnl' }
  | { code: 'fewSharesFromHits' }
  | { code: 'typicalRisk'; risked: Money }
  | { code: 'scaleFromPnl' }
  | { code: 'accountFromRisk' };

/** Risk is usually a small, round share of the account, so whatever gives one away hints at the other. */
export function withAccountGuess(deductions: Deduction[]): Deduction[] {
  return deductions.some((deduction) => 'risked' in deduction && deduction.risked !== null)
    ? [...deductions, { code: 'accountFromRisk' }]
    : deductions;
}

/** With more, rounding to whole shares moves a result by too little to notice. */
const FEW_SHARES = 20;
const DRAWN_STEP = 0.01;

function hitsExposeFewShares(trade: Trade, { targets, resultR }: TradeCardContent): boolean {
  const hits = targets.filter(({ hit }) => hit);
  if (resultR === undefined || hits.length === 0 || trade.assetClass !== 'stock') return false;
  const implied = hits.reduce((sum, { r, weightPct }) => sum + (r * Number(weightPct)) / 100, 0);
  return Number(trade.enteredQuantity) <= FEW_SHARES && resultR < implied - DRAWN_STEP;
}

function fromPnl(
  trade: Trade,
  card: TradeCardContent,
  knowsPrices: boolean,
  exposure: Exposure,
): Deduction[] {
  const found: Deduction[] = [];
  const knowsQuantity = card.quantity !== undefined;
  if (hasStop(trade)) {
    const risked = trade.riskAmount;
    if (card.resultR) found.push({ code: 'riskFromResult', risked });
    else if (card.targets.some(({ hit }) => hit)) found.push({ code: 'riskFromHits', risked });
  } else if (card.resultPct) found.push({ code: 'valueFromResult', positionValue: exposure.positionValue });

  if (knowsPrices)
    found.push({ code: 'sizeFromPricesAndPnl', quantity: positionQuantity(trade), ...exposure });
  if (knowsQuantity && hasStop(trade)) {
    const stopDistance = toDecimal(perUnitRisk({ entry: trade.entry, stop: trade.initialStop }));
    found.push({
      code: 'levelsFromQuantityAndPnl',
      risked: exposure.risked!,
      stopDistance,
      priceCurrency: trade.priceCurrency,
    });
  } else if (knowsQuantity && card.resultPct) found.push({ code: 'pricesFromQuantityAndPnl' });
  return found.length > 0 ? found : [{ code: 'scaleFromPnl' }];
}

/** Reasons from the card's content, not from the toggles, so that the warning cannot disagree with the image. */
export function tradeCardDeductions(trade: Trade, card: TradeCardContent): Deduction[] {
  const knowsPrices = card.prices !== undefined || trade.isPublic;
  const knowsQuantity = card.quantity !== undefined;
  const exposure = largestExposure(trade);
  const found: Deduction[] = trade.isPublic ? [{ code: 'pricesInFeed' }] : [];

  if (knowsPrices && knowsQuantity) {
    found.push({ code: 'sizeFromPricesAndQuantity', ...exposure });
    if (
      !card.pnl &&
      trade.realizedPnl !== null &&
      (trade.state === 'closed' || card.targets.some(({ hit }) => hit))
    ) {
      found.push({ code: 'pnlFromPricesAndQuantity', pnl: trade.realizedPnl });
    }
    return withAccountGuess(found);
  }

  if (knowsQuantity) found.push({ code: 'valueFromMarketPrice', positionValue: exposure.positionValue });
  else if (hitsExposeFewShares(trade, card)) found.push({ code: 'fewSharesFromHits' });
  // Zero is zero at any size.
  if (card.pnl && signOf(card.pnl.amount) !== 0) found.push(...fromPnl(trade, card, knowsPrices, exposure));
  return withAccountGuess(found);
}
