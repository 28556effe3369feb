import { z } from 'zod';
import { currencySchema, exact, lenientAmount, positiveAmountSchema, type Decimal } from '../amounts';

export const MIN_RISK_PCT = '0.1';
export const MAX_RISK_PCT = '10';

export function isRiskPctInRange(riskPct: Decimal): boolean {
  return exact(riskPct).gte(MIN_RISK_PCT) && exact(riskPct).lte(MAX_RISK_PCT);
}

export const riskPctSchema = positiveAmountSchema.pipe(
  z.string().refine(isRiskPctInRange, `must be between ${MIN_RISK_PCT} and ${MAX_RISK_PCT}`),
);

export const themeSchema = z.enum(['system', 'light', 'dark']);
export type Theme = z.infer<typeof themeSchema>;

export const settingsSchema = z.object({
  accountSize: lenientAmount(positiveAmountSchema),
  currency: currencySchema,
  defaultRiskPct: lenientAmount(riskPctSchema),
  theme: themeSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(localeCurrency: string | null): Settings {
  return {
    accountSize: '10000',
    currency: currencySchema.catch('USD').parse(localeCurrency),
    defaultRiskPct: '1',
    theme: 'system',
  };
}
