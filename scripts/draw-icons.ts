// Draws the app's icons from the logo. Run `npm run icons` after changing it, and commit the result.
import { chromium } from 'playwright-core';
import {
  LOGO_COLOR,
  LOGO_GRID,
  LOGO_LINES,
  LOGO_RADIUS,
  LOGO_STROKE,
} from '../mobile/src/components/brand/logo-shape';
import { chromiumPath } from './lib/chromium.mjs';
import { fromRoot, main } from './lib/shell.mjs';

interface Picture {
  size: number;
  /** Square for a platform that rounds the corners itself. */
  tile: 'square' | 'rounded' | 'none';
  /** Shrinks the mark into the safe zone of a platform's mask. */
  scale?: number;
}

const PICTURES: Record<string, Picture> = {
  'assets/icon.png': { size: 1024, tile: 'square' },
  'assets/adaptive-icon.png': { size: 1024, tile: 'none', scale: 0.62 },
  'assets/splash-icon.png': { size: 512, tile: 'rounded' },
  'assets/favicon.png': { size: 96, tile: 'rounded' },
  'public/icon-192.png': { size: 192, tile: 'rounded' },
  'public/icon-512.png': { size: 512, tile: 'rounded' },
  'public/icon-maskable-512.png': { size: 512, tile: 'square', scale: 0.8 },
  'public/apple-touch-icon.png': { size: 180, tile: 'square' },
};

function svgOf({ tile, scale = 1 }: Picture): string {
  const radius = tile === 'rounded' ? LOGO_RADIUS : 0;
  return `<svg viewBox="0 0 ${LOGO_GRID} ${LOGO_GRID}" style="position: fixed; inset: 0">
    <rect width="100%" height="100%" rx="${radius}" fill="${tile === 'none' ? 'none' : LOGO_COLOR.tile}" />
    <g transform="scale(${scale})" transform-origin="center" fill="none" stroke="${LOGO_COLOR.mark}"
      stroke-width="${LOGO_STROKE}" stroke-linecap="round" stroke-linejoin="round">
      ${LOGO_LINES.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}" />`).join('')}
    </g>
  </svg>`;
}

void main(async () => {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const [name, picture] of Object.entries(PICTURES)) {
      await page.setViewportSize({ width: picture.size, height: picture.size });
      await page.setContent(svgOf(picture));
      await page.screenshot({ path: fromRoot('mobile', name), omitBackground: picture.tile !== 'square' });
    }
  } finally {
    await browser.close();
  }
});
