import { z } from 'zod';
import {
  compareDecimals,
  currencySchema,
  lenientAmount,
  positiveAmountSchema,
  type Decimal,
} from '../amounts';
import { type FeeRule, NO_FEE, feeRuleSchema } from './fees';
import type { AssetClass } from './plan';

export const MIN_RISK_PCT = '0.1';
export const MAX_RISK_PCT = '10';

export function isRiskPctInRange(riskPct: Decimal): boolean {
  return compareDecimals(riskPct, MIN_RISK_PCT) >= 0 && compareDecimals(riskPct, MAX_RISK_PCT) <= 0;
}

const riskPctSchema = positiveAmountSchema.pipe(
  z.string().refine(isRiskPctInRange, `must be between ${MIN_RISK_PCT} and ${MAX_RISK_PCT}`),
);

export const themeSchema = z.enum(['system', 'light', 'dark']);
export type Theme = z.infer<typeof themeSchema>;

export const settingsSchema = z.object({
  accountSize: lenientAmount(positiveAmountSchema),
  /** Null until the user has set it. */
  accountSizeSetAt: z.iso.datetime().nullable(),
  currency: currencySchema,
  defaultRiskPct: lenientAmount(riskPctSchema),
  fractionalShares: z.boolean(),
  stockFee: feeRuleSchema,
  cryptoFee: feeRuleSchema,
  theme: themeSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(localeCurrency: string | null): Settings {
  return {
    accountSize: '10000',
    currency: currencySchema.catch('USD').parse(localeCurrency),
    accountSizeSetAt: null,
    defaultRiskPct: '1',
    fractionalShares: false,
    stockFee: NO_FEE,
    cryptoFee: NO_FEE,
    theme: 'system',
  };
}

export function feeRuleFor(
  settings: Pick<Settings, 'stockFee' | 'cryptoFee'>,
  assetClass: AssetClass,
): FeeRule {
  return assetClass === 'stock' ? settings.stockFee : settings.cryptoFee;
}

/** The usual fee is in the account's currency, so a trade from before that was changed has none. */
export function usualFeeOn(trade: { assetClass: AssetClass; currency: string }, settings: Settings): FeeRule {
  return settings.currency === trade.currency ? feeRuleFor(settings, trade.assetClass) : NO_FEE;
}
