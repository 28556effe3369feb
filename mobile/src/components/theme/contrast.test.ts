import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const css = readFileSync(new URL('../../global.css', import.meta.url), 'utf8');

function tokensOf(theme) {
  const block = css.split(`@variant ${theme} {`)[1].split('}')[0];
  const channels = (value) =>
    value.startsWith('#')
      ? [...value.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1]
      : value.match(/[\d.]+/g).map(Number);
  return Object.fromEntries(
    [...block.matchAll(/--color-([\w-]+): (.+);/g)].map(([, name, value]) => [name, channels(value)]),
  );
}

const over = (wash, surface) =>
  surface.slice(0, 3).map((below, at) => wash[at] * wash[3] + below * (1 - wash[3]));

function luminance(color) {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (theme) => {
  const tokens = tokensOf(theme);
  const surfaces = { page: tokens.page, card: tokens.card, raised: tokens.raised };
  for (const wash of ['fill', 'accent-soft', 'gain-soft', 'loss-soft', 'warning-soft']) {
    for (const base of ['page', 'card']) surfaces[`${wash} on ${base}`] = over(tokens[wash], tokens[base]);
  }

  test.each(['foreground', 'muted', 'accent', 'gain', 'loss', 'warning'])(
    '%s text reaches 4.5:1 on every surface',
    (ink) => {
      const tooFaint = Object.entries(surfaces)
        .map(([name, surface]) => [name, contrast(tokens[ink], surface)])
        .filter(([, ratio]) => ratio < 4.5);
      expect(tooFaint).toEqual([]);
    },
  );

  test('text on buttons, the chosen segment and the current tab reaches 4.5:1', () => {
    expect(contrast(tokens['on-brand'], tokens.brand)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(tokens['on-brand'], tokens.danger)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(tokens.foreground, tokens.thumb)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(tokens.accent, over(tokens['accent-soft'], tokens.raised))).toBeGreaterThanOrEqual(4.5);
  });
});
