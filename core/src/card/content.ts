import { type Money, currencyStyle, roundRatio, roundTo } from '../amounts';

export interface CardToggles {
  showPrices: boolean;
  showPnl: boolean;
  showQuantity: boolean;
  /** On a closed trade. An active one always marks its hits. */
  showHits?: boolean;
}

export const NOTHING_SHOWN: CardToggles = {
  showPrices: false,
  showPnl: false,
  showQuantity: false,
  showHits: false,
};

export interface CardMoney {
  amount: Money;
  currency: string;
}

/** Rounds as it is drawn. The rest of the fraction would give the prices away: 1.3529… is 2.30 ÷ 1.70. */
export function drawnRatio(value: number): number {
  return Number(roundRatio(value));
}

export function drawnMoney(amount: Money, currency: string): CardMoney {
  // A currency's minor unit is the same in every locale.
  return { amount: roundTo(amount, currencyStyle(currency, 'en').minorDigits), currency };
}
