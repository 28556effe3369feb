import type { Execution, ExecutionKind, Lot, Trade } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';

/** "30 @ $54.00" */
export function wordLot({ quantity, price }: Lot, { priceCurrency }: Trade, format: Format): string {
  return `${format.quantity(quantity)} @ ${format.price(price, priceCurrency)}`;
}

export function wordTarget(order: number): string {
  const place = order + 1;
  return t`Target ${place}`;
}

export function wordFillKind(kind: ExecutionKind): string {
  return {
    entry: t`Entry`,
    scaleIn: t`Scale in`,
    targetExit: t`Target hit`,
    partialExit: t`Partial exit`,
    close: t`Final exit`,
  }[kind];
}

export function wordFill({ kind, targetId }: Execution, trade: Trade): string {
  const target = trade.targets.find(({ id }) => id === targetId);
  return target ? wordTarget(target.order) : wordFillKind(kind);
}

/** "3-for-1 split" */
export function wordSplit(
  split: Pick<Trade['splits'][number], 'newUnits' | 'oldUnits'>,
  format: Format,
): string {
  const [after, before] = [format.quantity(split.newUnits), format.quantity(split.oldUnits)];
  return t`${after}-for-${before} split`;
}
