import { type RiskLevels, type TargetDraft, parseAmount, priceFromR } from '@journal/core';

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

/** `levels` is null until the entry and the stop are valid. */
export function readTarget(typed: TypedTarget, levels: RiskLevels | null, locale: string): TargetDraft {
  const weightPct = parseAmount(typed.weight, locale);
  if (typed.r === null) return { price: parseAmount(typed.price, locale), weightPct };
  const r = parseAmount(withoutRUnit(typed.r), locale);
  return { price: levels && r !== null ? priceFromR(levels, r) : null, weightPct };
}
