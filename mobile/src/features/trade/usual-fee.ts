import { type FeeRule, NO_FEE, type Trade, feeRuleFor } from '@journal/core';
import { useSettings } from '@/storage/settings';

/** The usual fee is in the account's currency, so a trade from before that was changed has none. */
export function useUsualFee({ assetClass, currency }: Trade): FeeRule {
  const settings = useSettings();
  return settings.currency === currency ? feeRuleFor(settings, assetClass) : NO_FEE;
}
