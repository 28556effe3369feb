const FURTHEST_LOSS = -2;
const FURTHEST_WIN = 4;

/** The histogram's bars: each R multiple counts at the nearest whole R, and the two ends take all beyond them. */
export const R_BINS = Array.from(
  { length: FURTHEST_WIN - FURTHEST_LOSS + 1 },
  (_, bin) => FURTHEST_LOSS + bin,
);

/** Centred on round values, so that a stop-out with fees (−1.01R) counts with one without (−1R). */
export function rBinOf(r: number): number {
  const within = Math.min(FURTHEST_WIN, Math.max(FURTHEST_LOSS, r));
  return Math.sign(within) * Math.round(Math.abs(within)) - FURTHEST_LOSS;
}

/** The R multiples that a bar covers. Null is an open end. */
export function rBinRange(bin: number): { from: number | null; to: number | null } {
  const centre = R_BINS[bin]!;
  return {
    from: centre === FURTHEST_LOSS ? null : centre - 0.5,
    to: centre === FURTHEST_WIN ? null : centre + 0.5,
  };
}
