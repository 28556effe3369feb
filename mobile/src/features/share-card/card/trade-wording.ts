import type { CardMoney, Decimal, TradeCardContent } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';
import type { Figure, Hero } from './figures';
import type { Ink } from './palettes';

export interface Rung {
  kind: 'target' | 'entry' | 'stop' | 'initialStop' | 'result';
  r: number;
  name: string;
  /** For a crowded ladder. */
  shortName: string;
  /** The price where prices are shown, and otherwise the level in R. */
  value: string;
  /** The level in R, beside a price. */
  aside?: string;
  ink: Ink;
  /** A target's share of the position, from 0 to 1. */
  share?: number;
  hit?: boolean;
}

export function inkOf(value: number): Ink {
  if (value === 0) return 'text';
  return value > 0 ? 'gain' : 'loss';
}

export function pnlFigure(label: string, { amount, currency }: CardMoney, format: Format): Figure {
  return { label, value: format.signedMoney(amount, currency), ink: inkOf(Number(amount)) };
}

const signedPercent = (value: number, format: Format): string => format.percent(value, { signed: true });

/** With no stop there is no R, so the two levels are in percent. */
function rungsInPercent({ prices, resultPct }: TradeCardContent, format: Format): Rung[] {
  const rung = (kind: Rung['kind'], name: string, percent: number, price: Decimal | undefined): Rung => {
    const value = prices && price ? format.price(price, prices.currency) : signedPercent(percent, format);
    return { kind, name, shortName: name, r: percent, ink: inkOf(percent), value };
  };
  const entry = rung('entry', t`Entry`, 0, prices?.entry);
  return resultPct === undefined
    ? [entry]
    : [rung('result', prices ? t`Exit` : t`Result`, resultPct, prices?.exit), entry];
}

/** From the furthest target to the stop. */
export function tradeRungs(card: TradeCardContent, format: Format): Rung[] {
  if (card.hasNoStop) return rungsInPercent(card, format);
  const { prices, movedStopR, resultR } = card;
  const rung = (kind: Rung['kind'], name: string, r: number, ink: Ink, price?: Decimal): Rung => {
    const inR = format.signedR(r);
    const reading =
      prices && price ? { value: format.price(price, prices.currency), aside: inR } : { value: inR };
    return { kind, name, shortName: name, r, ink, ...reading };
  };

  const rungs = card.targets.map((target, index): Rung => {
    const place = index + 1;
    const weight = format.percent(target.weightPct);
    return {
      ...rung('target', t`Target ${place} · ${weight}`, target.r, 'gain', prices?.targets[index]),
      shortName: t`T${place} · ${weight}`,
      share: Number(target.weightPct) / 100,
      hit: target.hit,
    };
  });
  rungs.reverse().push(rung('entry', t`Entry`, 0, 'text', prices?.entry));
  if (movedStopR === undefined) {
    rungs.push(rung('stop', t`Stop`, -1, 'loss', prices?.initialStop));
  } else {
    rungs.push(
      rung('stop', t`Stop`, movedStopR, movedStopR < 0 ? 'loss' : 'text', prices?.movedStop),
      rung('initialStop', t`Initial stop`, -1, 'muted', prices?.initialStop),
    );
  }
  if (resultR !== undefined) rungs.unshift(rung('result', t`Result`, resultR, inkOf(resultR)));
  return rungs;
}

function resultOf({ resultR, resultPct }: TradeCardContent, format: Format): Hero | undefined {
  if (resultR !== undefined) return { label: t`Result`, value: format.signedR(resultR), ink: inkOf(resultR) };
  if (resultPct === undefined) return undefined;
  return { label: t`Result`, value: signedPercent(resultPct, format), ink: inkOf(resultPct) };
}

export function tradeFigures(card: TradeCardContent, format: Format): { hero: Hero; others: Figure[] } {
  const { plannedRR, pnl, quantity } = card;
  const result = resultOf(card, format);
  const label = card.isRevised ? t`Revised R:R` : t`Planned R:R`;
  const plan = plannedRR === undefined ? undefined : { label, value: format.ratio(plannedRR) };
  const others: Figure[] = result && plan ? [plan] : [];
  if (pnl) others.push(pnlFigure(card.state === 'active' ? t`P&L so far` : t`P&L`, pnl, format));
  if (quantity) others.push({ label: t`Quantity`, value: format.quantity(quantity) });
  return {
    hero: result ?? (plan ? { ...plan, unit: ' : 1' } : { label: t`Position`, value: t`Open` }),
    others,
  };
}

export function tradeNote({ state, hasNoStop, plannedRR }: TradeCardContent): string {
  if (state === 'cancelled') return t`A plan, never entered`;
  if (state !== 'closed') return plannedRR === undefined ? t`No result yet` : t`A plan, not a result`;
  if (hasNoStop) return t`Return on cost, after fees`;
  return plannedRR === undefined ? t`1R is the risk to the stop` : t`1R is the planned risk`;
}
