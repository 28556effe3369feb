import type { Rung } from '@/domain/ladder/rung';
import { joinPhrases } from '@/domain/trade/phrases';

const NAME_WIDTH = 54;
const DIGIT_WIDTH = 9;
const CAPTION_DIGIT_WIDTH = 6.6;
const BUTTON_WIDTH = 96;
/** The page's and the card's insets, and the rail. */
const SURROUND_WIDTH = 105;

/** One for the whole ladder, so that every target wraps alike. */
export interface TargetLayout {
  /** The least that a name and price need beside the button. */
  nameWidth: number;
  /** Where the units and amount fit: under the name, on a full line beneath the button, or on a line each. */
  details: 'beside' | 'beneath' | 'stacked';
}

const longest = (texts: string[]): number => Math.max(0, ...texts.map(({ length }) => length));

export function targetLayout(
  targets: readonly { rung: Rung; details: string[] }[],
  screenWidth: number,
  textWidth: (points: number) => number,
): TargetLayout {
  const nameWidth = textWidth(NAME_WIDTH + DIGIT_WIDTH * longest(targets.map(({ rung }) => rung.price!)));
  const detailsWidth = textWidth(
    CAPTION_DIGIT_WIDTH * longest(targets.map(({ details }) => joinPhrases(details))),
  );
  const line = screenWidth - SURROUND_WIDTH;
  const besideButton = line - textWidth(BUTTON_WIDTH);
  if (detailsWidth > line) return { nameWidth, details: 'stacked' };
  return {
    nameWidth,
    details: nameWidth <= besideButton && detailsWidth > besideButton ? 'beneath' : 'beside',
  };
}
