import { Uniwind, useUniwind } from 'uniwind';

const VARIABLES = {
  page: '--color-page',
  card: '--color-card',
  raised: '--color-raised',
  fill: '--color-fill',
  line: '--color-line',
  track: '--color-track',
  foreground: '--color-foreground',
  muted: '--color-muted',
  accent: '--color-accent',
  gain: '--color-gain',
  loss: '--color-loss',
  warning: '--color-warning',
  accentSoft: '--color-accent-soft',
  gainSoft: '--color-gain-soft',
  lossSoft: '--color-loss-soft',
  warningSoft: '--color-warning-soft',
  brand: '--color-brand',
  onBrand: '--color-on-brand',
} as const;

export type Colors = Record<keyof typeof VARIABLES, string>;

// In a browser each read forces a style pass, so a theme is read once and not once per icon.
const palettes = new Map<string, Colors>();

function paletteOf(theme: string): Colors {
  const known = palettes.get(theme);
  if (known) return known;
  const palette = Object.fromEntries(
    Object.entries(VARIABLES).map(([name, variable]) => [name, Uniwind.getCSSVariable(variable)]),
  ) as Colors;
  if (theme === Uniwind.currentTheme) palettes.set(theme, palette);
  return palette;
}

/** The app theme's tokens as values, for SVG, icons and native props that take no class. */
export function useColors(): Colors {
  return paletteOf(useUniwind().theme);
}

/** The theme in force, with "system" resolved. */
export function useScheme(): 'light' | 'dark' {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}

export function applyTheme(theme: 'light' | 'dark' | 'system'): void {
  Uniwind.setTheme(theme);
}
