import type { CardContent, Deduction } from '@journal/core';
import { t } from '@lingui/core/macro';
import { MASKED_MONEY } from '@/i18n/format';
import type { Format } from '@/i18n/use-format';

export function wordShown(card: CardContent): string {
  if (card.kind === 'period') {
    return card.pnl
      ? t`Your curve and results in R, win rate, trade count and P&L.`
      : t`Your curve and results in R, win rate and trade count.`;
  }
  const parts = [
    t`Ticker`,
    t`direction`,
    t`state`,
    card.prices ? t`levels with their prices` : t`levels in R`,
  ];
  if (card.targets.some((target) => target.hit)) parts.push(t`targets hit`);
  if (card.resultR !== undefined) parts.push(t`result in R`);
  if (card.pnl) parts.push(t`P&L`);
  if (card.quantity) parts.push(t`quantity`);
  const last = parts.pop()!;
  const others = parts.join(', ');
  return t`${others} and ${last}.`;
}

export function wordDeduction(deduction: Deduction, currency: string, format: Format): string {
  // The eye leaves prices and quantities alone elsewhere, but here they would give the money away.
  const unlessMasked = (text: string) => (format.masked ? MASKED_MONEY : text);
  const risked = 'risked' in deduction ? format.money(deduction.risked, currency) : '';
  const value = 'positionValue' in deduction ? format.money(deduction.positionValue, currency) : '';
  switch (deduction.code) {
    case 'pricesInFeed':
      return t`This trade is public, so anyone can find its prices in the Feed.`;
    case 'valueFromMarketPrice':
      return t`Quantity and the market price show a position of roughly ${value}.`;
    case 'sizeFromPricesAndQuantity':
      return t`Prices and quantity together show a position of ${value}, with ${risked} at risk.`;
    case 'pnlFromPricesAndQuantity': {
      const pnl = format.signedMoney(deduction.pnl, currency);
      return t`They also give away your P&L of about ${pnl}.`;
    }
    case 'riskFromResult':
      return t`P&L and R together show that you risked ${risked}.`;
    case 'riskFromHits':
      return t`P&L and the targets hit together show that you risked about ${risked}.`;
    case 'sizeFromPricesAndPnl': {
      const quantity = unlessMasked(format.quantity(deduction.quantity));
      return t`Prices and P&L point to a quantity of about ${quantity}: a position of ${value}, with ${risked} at risk.`;
    }
    case 'levelsFromQuantityAndPnl': {
      const distance = unlessMasked(format.price(deduction.stopDistance, currency));
      return t`Quantity and P&L point to ${risked} at risk, a stop about ${distance} from your entry, and the distance to each target.`;
    }
    case 'typicalRisk':
      return t`P&L and total R together show that you typically risk about ${risked} a trade.`;
    case 'scaleFromPnl':
      return t`The P&L hints at the size that you trade.`;
    case 'accountFromRisk':
      return t`From the amount risked, a viewer can guess the size of your account.`;
  }
}
