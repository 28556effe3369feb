import {
  type Decimal,
  type Execution,
  type Lot,
  type Trade,
  exact,
  resultOf,
  signOf,
  toDecimal,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Tone } from '@/components';
import type { Format } from '@/i18n/use-format';

/** A labelled figure, for a tile or a line. */
export interface Figure {
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
  testID?: string;
}

/** "30 @ $54.00" */
export function wordLot({ quantity, price }: Lot, { currency }: Trade, format: Format): string {
  return `${format.quantity(quantity)} @ ${format.price(price, currency)}`;
}

export function wordTarget(order: number): string {
  const place = order + 1;
  return t`Target ${place}`;
}

export function wordFill({ kind, targetId }: Execution, trade: Trade): string {
  if (kind === 'targetExit') return wordTarget(trade.targets.find(({ id }) => id === targetId)?.order ?? 0);
  return { entry: t`Entry`, scaleIn: t`Scale in`, partialExit: t`Partial exit`, close: t`Final exit` }[kind];
}

/** What the open units lose or keep at the stop, as a size: the label carries the sign. */
export function exposureFigure(pnlAtStop: Decimal, trade: Trade, format: Format): Figure {
  const isLockedIn = signOf(pnlAtStop) > 0;
  const { pnl, r } = resultOf(trade, toDecimal(exact(pnlAtStop).abs()));
  return {
    label: isLockedIn ? t`Locked in` : t`At risk`,
    value: format.money(pnl, trade.currency),
    caption: format.r(r),
    tone: isLockedIn ? 'gain' : undefined,
  };
}
