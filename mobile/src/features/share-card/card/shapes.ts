export const CARD_SHAPES = ['square', 'portrait', 'story'] as const;
export type CardShape = (typeof CARD_SHAPES)[number];

/** A card is designed on a grid 360 wide, and each step of the grid is 3 pixels of the image. */
export const GRID_WIDTH = 360;
export const PIXELS_PER_STEP = 3;
export const SIDE_MARGIN = 24;
export const INNER_WIDTH = GRID_WIDTH - 2 * SIDE_MARGIN;
export const FOOTER_HEIGHT = 20;
export const STAT_ROW_HEIGHT = 38;

export interface Frame {
  height: number;
  /** Above and below. A story's leaves room for the controls that apps lay over it. */
  margin: number;
  gap: number;
  titleSize: number;
  heroSize: number;
}

export const FRAMES: Record<CardShape, Frame> = {
  square: { height: 360, margin: 20, gap: 11, titleSize: 23, heroSize: 48 },
  portrait: { height: 450, margin: 23, gap: 15, titleSize: 26, heroSize: 62 },
  story: { height: 640, margin: 54, gap: 20, titleSize: 30, heroSize: 84 },
};

export const headerHeight = (frame: Frame): number => Math.ceil(frame.titleSize * 1.2);
export const headlineHeight = (frame: Frame): number => frame.heroSize + 14;

/** What is left for the ladder or the curve. Nothing is measured, so a card is whole on its first frame. */
export function pictureHeight(frame: Frame, hasStatRow: boolean): number {
  const blocks = [headerHeight(frame), headlineHeight(frame), FOOTER_HEIGHT];
  if (hasStatRow) blocks.push(STAT_ROW_HEIGHT);
  return blocks.reduce((left, block) => left - block - frame.gap, frame.height - 2 * frame.margin);
}

export function imageSize(shape: CardShape): { width: number; height: number } {
  return { width: GRID_WIDTH * PIXELS_PER_STEP, height: FRAMES[shape].height * PIXELS_PER_STEP };
}
