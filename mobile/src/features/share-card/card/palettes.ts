export const CARD_STYLES = ['dark', 'light', 'brand'] as const;
export type CardStyle = (typeof CARD_STYLES)[number];

export type Ink = 'text' | 'muted' | 'gain' | 'loss';

export interface Palette extends Record<Ink, string> {
  /** The ground, from the top down. It never depends on the result. */
  ground: readonly [string, string];
  glow: string;
  glowOpacity: number;
  /** For translucent fills, where a pale ink would turn grey on the ground. */
  tint: Record<Ink, string>;
  chip: string;
  /** Text on a shape filled with an ink. */
  onInk: string;
  logo: { background?: string; color?: string };
}

/** Literal colours, since an exported image must not follow the app's theme. */
export const PALETTES: Record<CardStyle, Palette> = {
  dark: {
    ground: ['#11121d', '#08090e'],
    glow: '#4f46e5',
    glowOpacity: 0.42,
    text: '#f7f7fb',
    muted: '#a3a5ba',
    gain: '#4fe0a0',
    loss: '#ff8a8f',
    tint: { gain: '#2fe39a', loss: '#ff5d73', text: '#c9c7ff', muted: '#a3a5ba' },
    chip: 'rgba(255, 255, 255, 0.1)',
    onInk: '#0b0c13',
    logo: {},
  },
  light: {
    ground: ['#ffffff', '#f6f6fb'],
    glow: '#6d64ff',
    glowOpacity: 0.17,
    text: '#16172b',
    muted: '#5d5f75',
    gain: '#05804f',
    loss: '#cf2740',
    tint: { gain: '#06b574', loss: '#f0364f', text: '#4f46e5', muted: '#5d5f75' },
    chip: 'rgba(40, 36, 120, 0.07)',
    onInk: '#ffffff',
    logo: {},
  },
  brand: {
    ground: ['#4338d6', '#221a7e'],
    glow: '#7c4dff',
    glowOpacity: 0.5,
    text: '#ffffff',
    muted: '#dad8ff',
    gain: '#8ff7cd',
    loss: '#ffc9d2',
    tint: { gain: '#1effd9', loss: '#ff4f9e', text: '#ffffff', muted: '#dad8ff' },
    chip: 'rgba(16, 10, 80, 0.28)',
    onInk: '#1d166b',
    logo: { background: '#ffffff', color: '#4f46e5' },
  },
};
