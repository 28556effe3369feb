import {
  type Decimal,
  type Target,
  type Trade,
  exitPnl,
  fillOfTarget,
  levelInR,
  initialLevelsOf,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { toneOf } from '@/components';
import { wordDistance, wordUnits } from '@/domain/ladder/level-words';
import type { Rung } from '@/domain/ladder/rung';
import type { Format } from '@/i18n/use-format';
import { wordFill, wordTarget } from '../trade-words';

/** The trade's levels as they stand. A target's key is `target:ID`; the others' is their kind. */
export function tradeRungs(trade: Trade, format: Format): Rung[] {
  const levels = initialLevelsOf(trade);
  const units = (quantity: Decimal) => wordUnits(quantity, trade.assetClass, format);
  const level = (kind: Rung['kind'], title: string, price: Decimal) => ({
    key: kind,
    kind,
    title,
    r: levelInR(levels, price),
    price: format.price(price, trade.currency),
    details: wordDistance(levels, price, format),
    testID: `rung-${kind}`,
  });
  const books = (pnl: Decimal) => ({
    figure: format.signedMoney(pnl, trade.currency),
    figureTone: toneOf(pnl),
  });

  function targetRung(target: Target): Rung {
    const rung = {
      ...level('target', wordTarget(target.order), target.price),
      key: `target:${target.id}`,
      weightPct: Number(target.weightPct),
      testID: `rung-target-${target.order}`,
    };
    const distance = format.signedR(rung.r);
    const fill = fillOfTarget(trade, target.id);
    if (fill) {
      const day = format.dayMonth(fill.at);
      const price = format.price(fill.price, trade.currency);
      const details = [distance, t`Hit ${day}`, units(fill.quantity)];
      if (fill.price !== target.price) details.push(t`at ${price}`);
      return { ...rung, hit: true, details, ...books(exitPnl(trade, fill)) };
    }
    if (trade.state === 'closed') return { ...rung, details: [distance, t`Not hit`] };
    const weight = format.percent(target.weightPct);
    // Grey until it is booked.
    const { figure } = books(exitPnl(trade, target));
    const details = [distance, units(target.quantity), t`weight ${weight}`];
    return { ...rung, details, figure, figureTone: 'muted' };
  }

  const rungs = trade.targets.map(targetRung);
  if (trade.direction === 'long') rungs.reverse();

  const close = trade.executions.find((fill) => fill.kind === 'close');
  if (close) {
    const exit = level('exit', wordFill(close, trade), close.price);
    const details = [format.signedR(exit.r), units(close.quantity)];
    rungs.push({ ...exit, details, ...books(exitPnl(trade, close)) });
  }

  const held = [units(trade.activatedAt ? trade.enteredQuantity : trade.quantity)];
  if (trade.averageEntry !== null && levelInR(levels, trade.averageEntry) !== 0) {
    rungs.push({ ...level('averageEntry', t`Average entry`, trade.averageEntry), details: held });
    rungs.push({ ...level('entry', t`Planned entry`, trade.entry), details: [] });
  } else {
    rungs.push({ ...level('entry', t`Entry`, trade.entry), details: held });
  }

  const exposed = trade.activatedAt ? trade.openQuantity : trade.quantity;
  const atStop = exposed === '0' ? {} : books(exitPnl(trade, { price: trade.stop, quantity: exposed }));
  rungs.push({ ...level('stop', t`Stop`, trade.stop), ...atStop, figureTone: 'muted' });
  if (trade.stop !== trade.initialStop) {
    rungs.push({ ...level('initialStop', t`Initial stop`, trade.initialStop), details: [] });
  }
  return rungs;
}
