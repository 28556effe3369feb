import { type GivenTarget, type RiskLevels, type TargetDraft, parseAmount, priceFromR } from '@journal/core';
import type { Retype } from '../drafts/retype';

/** A target as the text of its fields. */
export interface TypedTarget {
  price: string;
  /** Set while the target is given in R: its price then follows the entry and the stop. */
  r: string | null;
  weight: string;
}

/** The R field shows its unit, and people paste it too: "2.5R", "2.5x". */
export function withoutRUnit(typed: string): string {
  return typed.replace(/(\S)\s*[rx×]\s*$/i, '$1');
}

/** The price or the R, whichever was typed. */
export function givenTarget({ price, r, weight }: TypedTarget, locale: string): GivenTarget {
  return {
    price: r === null ? parseAmount(price, locale) : null,
    r: r === null ? null : parseAmount(withoutRUnit(r), locale),
    weightPct: parseAmount(weight, locale),
  };
}

/** `levels` is null until the entry and the stop are valid. */
export function readTarget(typed: TypedTarget, levels: RiskLevels | null, locale: string): TargetDraft {
  const { price, r, weightPct } = givenTarget(typed, locale);
  return { price: levels && r !== null ? priceFromR(levels, r) : price, weightPct };
}

export function retypedTarget<Target extends TypedTarget>(target: Target, retype: Retype): Target {
  return {
    ...target,
    price: retype(target.price),
    r: target.r && retype(target.r),
    weight: retype(target.weight),
  };
}
