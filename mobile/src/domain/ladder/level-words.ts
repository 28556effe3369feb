import {
  type AssetClass,
  type Decimal,
  type Money,
  type RiskLevels,
  decimalPlaces,
  exact,
  roundTo,
  levelInR,
  movePct,
} from '@journal/core';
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

const UNIT_MONEY_DIGITS = 5;

/** Money for one unit, which may be far below a cent. Past five digits, only a rate has added them. */
export function wordUnitMoney(amount: Money | null, currency: string, format: Format): string {
  if (amount === null || format.masked) return format.money(amount, currency);
  const places = Math.max(2, decimalPlaces(exact(amount).precision(UNIT_MONEY_DIGITS).toFixed()));
  return format.price(roundTo(amount, places), currency);
}

/** The sign before a price in its field. Letters, as in "USDT", would crowd out the digits and are left out. */
export function shortSymbol(currency: string, format: Format): string | null {
  const symbol = format.currencySymbol(currency);
  return /^[^A-Za-z]$/.test(symbol) ? symbol : null;
}
