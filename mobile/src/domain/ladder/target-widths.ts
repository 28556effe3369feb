import { type RiskLevels, levelInR, roundRatio } from '@journal/core';
import type { Format } from '@/i18n/use-format';
import { type TypedTarget, readTarget } from './typed-target';

/** The characters that each column of target fields has to show. */
export interface TargetWidths {
  price: number;
  r: number;
  weight: number;
  /** The longest caption and figure together. */
  heading?: number;
}

/** What a target's price and R fields show: what was typed in one, and what follows in the other. */
export function shownTarget(
  target: TypedTarget,
  levels: RiskLevels | null,
  format: Format,
  currency?: string,
) {
  const { price } = readTarget(target, levels, format.locale);
  return {
    price: target.r === null ? target.price : price === null ? '' : format.typed(price, currency),
    /** The R that the price really has, which rounding to cents can move from the one typed. */
    r: levels && price !== null ? format.typed(roundRatio(levelInR(levels, price))) : (target.r ?? ''),
  };
}

/** Given to every row, so that their columns line up and all wrap or none does. */
export function targetWidths(
  targets: readonly TypedTarget[],
  levels: RiskLevels | null,
  format: Format,
): TargetWidths {
  const shown = targets.map((target) => shownTarget(target, levels, format));
  return {
    price: Math.max(6, ...shown.map(({ price }) => price.length)),
    r: Math.max(3, ...shown.map(({ r }) => r.length)),
    weight: Math.max(3, ...targets.map(({ weight }) => weight.length)),
  };
}
