export const LOGO_GRID = 64;
export const LOGO_RADIUS = 14.5;
export const LOGO_COLOR = { tile: '#4f46e5', rungs: '#ffffff' };

const rung = (x: number, y: number, width: number, opacity = 1) => ({
  x,
  y,
  width,
  height: 6,
  rx: 3,
  opacity,
});

/** A trade's ladder, from the top: two targets stepping up and right, the entry, and the stop. */
export const LOGO_RUNGS = [
  rung(35, 13.25, 16),
  rung(24, 23.75, 27),
  rung(13, 34.25, 38),
  rung(13, 44.75, 16, 0.55),
];
