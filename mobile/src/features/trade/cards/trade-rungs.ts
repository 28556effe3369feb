import {
  type Decimal,
  type Money,
  type Price,
  type RiskedTrade,
  type Target,
  exitPnl,
  fillOfTarget,
  movePct,
  pnlOfExits,
  tradeLevelInR,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { toneOf } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import type { Rung } from '@/domain/ladder/rung';
import type { Format } from '@/i18n/use-format';
import { wordFill, wordTarget } from '../trade-words';

export const rungKeyOf = (target: Target): string => `target:${target.id}`;

/** The trade's levels as they stand. A target's key is `rungKeyOf` it; the others' is their kind. */
export function tradeRungs(trade: RiskedTrade, format: Format): Rung[] {
  const booked = pnlOfExits(trade);
  const units = (quantity: Decimal) => wordUnits(quantity, trade.assetClass, format);
  const priceText = (price: Price | null) => format.price(price, trade.priceCurrency);
  const level = (kind: Rung['kind'], title: string, price: Price) => ({
    key: kind,
    kind,
    title,
    r: tradeLevelInR(trade, price),
    price: priceText(price),
    testID: `rung-${kind}`,
  });
  const books = (pnl: Money) => ({
    figure: format.signedMoney(pnl, trade.currency),
    figureTone: toneOf(pnl),
  });

  function targetRung(target: Target): Rung {
    const rung = {
      ...level('target', wordTarget(target.order), target.price),
      key: rungKeyOf(target),
      weightPct: Number(target.weightPct),
      testID: `rung-target-${target.order}`,
    };
    const distance = format.signedR(rung.r);
    const fill = fillOfTarget(trade, target.id);
    if (fill) {
      const day = format.dayMonth(fill.at);
      const price = priceText(fill.price);
      const details = [distance, t`Hit ${day}`, units(fill.quantity)];
      if (fill.price !== target.price) details.push(t`at ${price}`);
      return { ...rung, hit: true, details, ...books(booked.get(fill.id)!) };
    }
    if (trade.state === 'closed') return { ...rung, details: [distance, t`Not hit`] };
    const weight = format.percent(target.weightPct);
    const details = [distance, units(target.quantity), t`weight ${weight}`];
    // Grey until it is booked.
    return { ...rung, details, ...books(exitPnl(trade, target)), figureTone: 'muted' };
  }

  function entryRungs(): Rung[] {
    const { entry, averageEntry, averageCost } = trade;
    // An active trade's rungs are kept few and short, so that its stop stays in view.
    const isActive = trade.state === 'active';
    const held = isActive ? [] : [units(trade.activatedAt ? trade.enteredQuantity : trade.quantity!)];
    const basis = averageCost ?? averageEntry ?? entry;
    const average = priceText(averageEntry);
    const isCostApart = averageCost !== null && averageCost !== averageEntry;
    if (!isCostApart && basis === entry) return [{ ...level('entry', t`Entry`, entry), details: held }];

    const basisRung = isCostApart
      ? { ...level('averageEntry', t`Cost of open units`, basis), details: [t`Average entry ${average}`] }
      : { ...level('averageEntry', t`Average entry`, basis), details: held };
    const title = trade.basis === 'plan' ? t`Planned entry` : t`First entry`;
    return isActive ? [basisRung] : [basisRung, level('entry', title, entry)];
  }

  function stopRung(): Rung {
    const rung = level('stop', t`Stop`, trade.stop);
    const details = [format.percent(movePct(trade.entry, trade.stop), { signed: true })];
    if (trade.activatedAt) return { ...rung, details: [format.signedR(rung.r), ...details] };
    // A floored size loses less than 1R, so the level's −1R is left out beside the amount.
    const loss = exitPnl(trade, { price: trade.stop, quantity: trade.quantity! });
    return { ...rung, details, ...books(loss), figureTone: 'muted' };
  }

  const rungs = trade.targets.map(targetRung);
  if (trade.direction === 'long') rungs.reverse();
  const close = trade.executions.find((fill) => fill.kind === 'close');
  if (close) {
    const exit = level('exit', wordFill(close, trade), close.price);
    rungs.push({
      ...exit,
      details: [format.signedR(exit.r), units(close.quantity)],
      ...books(booked.get(close.id)!),
    });
  }
  rungs.push(...entryRungs(), stopRung());
  if (trade.stop !== trade.initialStop) rungs.push(level('initialStop', t`Initial stop`, trade.initialStop));
  return rungs;
}
