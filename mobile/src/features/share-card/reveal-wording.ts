import type { CardContent, Deduction } from '@journal/core';
import { t } from '@lingui/core/macro';
import { MASKED_MONEY } from '@/i18n/format';
import type { Format } from '@/i18n/use-format';

function inWords(parts: readonly string[]): string {
  const [others, last] = [parts.slice(0, -1).join(', '), parts[parts.length - 1]!];
  return others ? t`${others} and ${last}` : last;
}

export function wordShown(card: CardContent): string {
  const parts: string[] = [];
  if (card.kind === 'period') {
    parts.push(
      card.inR ? t`Your curve and results in R` : t`The shape of your curve`,
      t`win rate`,
      t`trade count`,
    );
    if (card.profitFactor !== undefined) parts.push(t`profit factor`);
    if (card.onlyCurrency) parts.push(t`currency`);
  } else {
    parts.push(t`Ticker`, t`direction`, t`state`);
    if (!card.hasNoStop) parts.push(card.prices ? t`levels with their prices` : t`levels in R`);
    else if (card.prices) parts.push(t`average prices`);
    if (card.targets.some((target) => target.hit)) parts.push(t`targets hit`);
    if (card.resultR !== undefined) parts.push(t`result in R`);
    if (card.resultPct !== undefined) parts.push(t`result in percent`);
    if (card.quantity) parts.push(t`quantity`);
  }
  if (card.pnl) parts.push(t`P&L`);
  return `${inWords(parts)}.`;
}

function topicsOf(deduction: Deduction): string[] {
  const { code } = deduction;
  const size = 'positionValue' in deduction || code === 'fewSharesFromHits' || code === 'scaleFromPnl';
  const prices =
    code === 'pricesInFeed' || code === 'pricesFromQuantityAndPnl' || code === 'levelsFromQuantityAndPnl';
  return [
    prices && t`prices`,
    size && t`position size`,
    'risked' in deduction && deduction.risked !== null && t`risk`,
    code === 'pnlFromPricesAndQuantity' && t`P&L`,
    code === 'accountFromRisk' && t`account size`,
  ].filter((topic) => topic !== false);
}

export function wordVerdict(deductions: readonly Deduction[]): string {
  if (deductions.length === 0) return t`Your size stays private.`;
  const topics = inWords([...new Set(deductions.flatMap(topicsOf))]);
  return t`A viewer can estimate your ${topics}.`;
}

/** Each amount is the trader's own, and is said to be. */
export function wordDeduction(deduction: Deduction, currency: string, format: Format): string {
  // The eye leaves prices and quantities alone elsewhere, but here they would give the money away.
  const unlessMasked = (text: string) => (format.masked ? MASKED_MONEY : text);
  const risked =
    'risked' in deduction && deduction.risked !== null ? format.money(deduction.risked, currency) : '';
  const value = 'positionValue' in deduction ? format.money(deduction.positionValue, currency) : '';
  const truth = risked
    ? t`At its largest it is ${value}, with ${risked} at risk.`
    : t`At its largest it is ${value}.`;
  switch (deduction.code) {
    case 'pricesInFeed':
      return t`This trade is public, so anyone can find its prices in the Feed.`;
    case 'valueFromMarketPrice':
      return t`Quantity and the market price point to your position. ${truth}`;
    case 'valueFromResult':
      return t`P&L and the percentage point to your position. ${truth}`;
    case 'sizeFromPricesAndQuantity':
      return t`Prices and quantity point to your position. ${truth}`;
    case 'pnlFromPricesAndQuantity': {
      const pnl = format.signedMoney(deduction.pnl, currency);
      return t`They also point to your P&L, which is ${pnl}.`;
    }
    case 'riskFromResult':
      return t`P&L and R together give away your 1R, which is ${risked}.`;
    case 'riskFromHits':
      return t`P&L and the targets hit point to your 1R, which is ${risked}.`;
    case 'sizeFromPricesAndPnl': {
      const quantity = unlessMasked(format.quantity(deduction.quantity));
      return t`Prices and P&L point to your quantity, which is ${quantity}, and so to your position. ${truth}`;
    }
    case 'levelsFromQuantityAndPnl': {
      const distance = unlessMasked(format.price(deduction.stopDistance, deduction.priceCurrency));
      return t`Quantity and P&L point to how far away your stop and targets are. The stop is ${distance} from the entry.`;
    }
    case 'pricesFromQuantityAndPnl':
      return t`With the quantity, they also point to your entry and exit prices.`;
    case 'fewSharesFromHits':
      return t`The result falls short of what the hits imply, which suggests that you held only a few shares.`;
    case 'typicalRisk':
      return t`P&L and total R point to what you typically risk, which is ${risked} a trade.`;
    case 'scaleFromPnl':
      return t`The P&L hints at the size that you trade.`;
    case 'accountFromRisk':
      return t`From the amount risked, a viewer can guess the size of your account.`;
  }
}
