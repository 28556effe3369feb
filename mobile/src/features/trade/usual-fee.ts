import { type FeeRule, type Trade, usualFeeOn } from '@journal/core';
import { useSettings } from '@/storage/settings';

export function useUsualFee(trade: Trade): FeeRule {
  return usualFeeOn(trade, useSettings());
}
