import { type AssetClass, type Decimal, type RiskLevels, levelInR, movePct } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';

/** "30 shares", "0.25 units". */
export function wordUnits(quantity: Decimal, assetClass: AssetClass, format: Format): string {
  const count = format.quantity(quantity);
  if (assetClass === 'stock') return quantity === '1' ? t`1 share` : t`${count} shares`;
  return quantity === '1' ? t`1 unit` : t`${count} units`;
}

/** A price's distance from the entry, for a rung's details: "+2.0R", "+8%". */
export function wordDistance(levels: RiskLevels, price: Decimal, format: Format): string[] {
  return [
    format.signedR(levelInR(levels, price)),
    format.percent(movePct(levels.entry, price), { signed: true }),
  ];
}
