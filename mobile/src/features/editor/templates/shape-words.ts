import type { LadderShape } from '@journal/core';
import type { Format } from '@/i18n/use-format';

/** "1R · 2R" */
export function wordMultiples(shape: LadderShape, format: Format): string {
  return shape.map(({ r }) => `${format.quantity(r)}R`).join(' · ');
}

/** "1R 50% · 2R 50%" */
export function wordShape(shape: LadderShape, format: Format): string {
  return shape
    .map(({ r, weightPct }) => `${format.quantity(r)}R\u00a0${format.percent(weightPct)}`)
    .join(' · ');
}
