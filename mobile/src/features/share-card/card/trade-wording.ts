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

/** From the furthest target to the stop. */
export function tradeRungs(card: TradeCardContent, format: Format): Rung[] {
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

export function tradeFigures(card: TradeCardContent, format: Format): { hero: Hero; others: Figure[] } {
  const { resultR, pnl, quantity } = card;
  const plan = { label: t`Planned R:R`, value: format.ratio(card.plannedRR) };
  const others: Figure[] = resultR === undefined ? [] : [plan];
  if (pnl) others.push(pnlFigure(card.state === 'active' ? t`P&L so far` : t`P&L`, pnl, format));
  if (quantity) others.push({ label: t`Quantity`, value: format.quantity(quantity) });
  const hero =
    resultR === undefined
      ? { ...plan, unit: ' : 1' }
      : { label: t`Result`, value: format.signedR(resultR), ink: inkOf(resultR) };
  return { hero, others };
}

export function tradeNote({ state }: TradeCardContent): string {
  if (state === 'closed') return t`1R is the planned risk`;
  return state === 'cancelled' ? t`A plan, never entered` : t`A plan, not a result`;
}
