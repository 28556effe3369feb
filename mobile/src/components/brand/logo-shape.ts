export const LOGO_GRID = 64;
export const LOGO_RADIUS = 14.5;
export const LOGO_COLOR = { tile: '#4f46e5', mark: '#ffffff' };
export const LOGO_STROKE = 5.5;

/** A trade's ladder: the entry and two targets as rising steps, above the stop. */
export const LOGO_LINES = [
  { d: 'M15 37H26.5V26.5H37.5V16H49', opacity: 1 },
  { d: 'M15 48H49', opacity: 0.5 },
];
