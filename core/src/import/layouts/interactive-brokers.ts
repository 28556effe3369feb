import type { AssetClass } from '../../plan';
import type { Effect, LeftOutReason } from '../movement';
import { firstFit } from '../reading/layout';

// What the Activity statement and a Flex query share.

export const IBKR = {
  source: 'Interactive Brokers',
  timeZone: 'America/New_York',
  dateOrder: 'mdy',
} as const;

const CATEGORIES: [RegExp, AssetClass | LeftOutReason][] = [
  [/^(STK|STOCK|ETF|FUND|MUTUAL|$)/, 'stock'],
  [/^CRYPTO/, 'crypto'],
  [/OPT|^FOP/, 'option'],
  [/^(CASH|FOREX)/, 'currencyConversion'],
  [/BOND|BILL/, 'bond'],
];

export function categoryOf(text: string): { assetClass: AssetClass } | LeftOutReason {
  const category = firstFit(text, CATEGORIES) ?? 'otherInstrument';
  return category === 'stock' || category === 'crypto' ? { assetClass: category } : category;
}

/** From codes such as "O;P" or "C;O". */
export function effectOf(codes: string): Effect {
  const [opens, closes] = [/\bO\b/.test(codes), /\bC\b/.test(codes)];
  return opens && closes ? 'flips' : opens ? 'opens' : closes ? 'closes' : 'unmarked';
}

export const incomeLabel = (text: string): string =>
  /withholding/i.test(text) ? 'Tax withheld' : 'Dividend';
