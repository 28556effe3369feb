import type { ReactNode } from 'react';
import type { Tone } from '@/components';

/** One level of the ladder, already worded. */
export interface Rung {
  key: string;
  /**
   * The bands start from `averageEntry` where there is one, and from `entry` otherwise. `initialStop` is
   * the faint trace of a stop that has moved, and `exit` is where a trade was sold or closed.
   */
  kind: 'target' | 'entry' | 'averageEntry' | 'stop' | 'initialStop' | 'exit';
  /** From `levelInR`. */
  r: number;
  /** "Target 1" */
  title: string;
  /** "$54.00" */
  price?: string;
  /** The grey line beneath, as parts that wrap whole: "+2.0R", "+8%", "30 shares". */
  details?: readonly string[];
  /** At the right end: "+$120.00". */
  figure?: string;
  figureTone?: Tone;
  /** A target's share of the position. The reward band narrows by it. */
  weightPct?: number;
  /** Ticks the level. Say so in `details` too, for a screen reader. */
  hit?: boolean;
  /** Drawn in place of the label, for a level that has controls. */
  content?: ReactNode;
  testID?: string;
}

export function rungTone({ kind, r }: Rung, basisR: number): Tone {
  if (kind === 'target') return 'gain';
  if (kind === 'exit') return 'accent';
  if (kind === 'initialStop') return 'muted';
  if (kind !== 'stop' || r === basisR) return 'foreground';
  return r < basisR ? 'loss' : 'gain';
}
