import type { CardContent } from '@journal/core';
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { DIRECTION_NAMES, STATE_NAMES } from '@/domain/trade/trade-chips';
import type { Format } from '@/i18n/use-format';
import type { Figure } from './figures';
import { periodFigures, periodNote, periodScope, periodTitle } from './period-wording';
import { tradeFigures, tradeRungs } from './trade-wording';

const spoken = ({ label, value }: Figure): string => `${label} ${value}`;

/** What a screen reader says for the image: the words that are drawn on it, and no others. */
export function spokenCard(card: CardContent, format: Format): string {
  if (card.kind === 'period') {
    const { hero, stats } = periodFigures(card, format);
    return [
      periodTitle(card),
      ...periodScope(card),
      ...[hero, ...stats].map(spoken),
      periodNote(card, format),
    ].join(', ');
  }
  const { hero, others } = tradeFigures(card, format);
  const levels = tradeRungs(card, format)
    .filter((rung) => rung.kind !== 'result' || card.prices?.exit !== undefined)
    .map(({ name, value, hit }) => (hit ? t`${name} hit at ${value}` : t`${name} at ${value}`));
  const names = [i18n._(DIRECTION_NAMES[card.direction]), i18n._(STATE_NAMES[card.state])];
  return [card.ticker, ...names, ...[hero, ...others].map(spoken), ...levels].join(', ');
}
