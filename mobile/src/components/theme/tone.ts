export const TONE_TEXT = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  gain: 'text-gain',
  loss: 'text-loss',
  warning: 'text-warning',
  onBrand: 'text-on-brand',
} as const;

/** An ink. Each is also a key of `useColors()`. */
export type Tone = keyof typeof TONE_TEXT;

/** The wash behind each ink, for chips and banners. */
export const TONE_WASH = {
  foreground: 'bg-fill',
  muted: 'bg-fill',
  accent: 'bg-accent-soft',
  gain: 'bg-gain-soft',
  loss: 'bg-loss-soft',
  warning: 'bg-warning-soft',
  onBrand: 'bg-brand',
} as const satisfies Record<Tone, string>;

/** Gain above zero, loss below it, and plain for zero or no value. */
export function toneOf(value: string | number | null | undefined): Tone {
  const amount = Number(value ?? 0);
  if (amount > 0) return 'gain';
  return amount < 0 ? 'loss' : 'foreground';
}
