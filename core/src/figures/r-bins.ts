const FURTHEST_LOSS = -2;
const FURTHEST_WIN = 5;
const WIDTH = 0.5;

/** The histogram's bars: each R multiple counts at the nearest half R, and the two ends take all beyond them. */
export const R_BINS = Array.from(
  { length: (FURTHEST_WIN - FURTHEST_LOSS) / WIDTH + 1 },
  (_, bin) => FURTHEST_LOSS + bin * WIDTH,
);

/** Centred on round values, so that a stop-out with fees (−1.01R) counts with one without (−1R). */
export function rBinOf(r: number): number {
  const within = Math.min(FURTHEST_WIN, Math.max(FURTHEST_LOSS, r));
  return Math.sign(within) * Math.round(Math.abs(within) / WIDTH) - FURTHEST_LOSS / WIDTH;
}

/** The R multiples that a bar covers. Null is an open end. */
export function rBinRange(bin: number): { from: number | null; to: number | null } {
  const centre = R_BINS[bin]!;
  return {
    from: centre === FURTHEST_LOSS ? null : centre - WIDTH / 2,
    to: centre === FURTHEST_WIN ? null : centre + WIDTH / 2,
  };
}
