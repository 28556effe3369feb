import { NO_VALUE, type Trade } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';

/** Fills known only by their day share one instant, and may have been hours apart. */
export function wordHoldTime(milliseconds: number | null, format: Format): string {
  return milliseconds === 0 ? t`Same day` : format.holdTime(milliseconds);
}

/** Joins phrases with dots, so that a line breaks between them and never inside one. */
export function joinPhrases(phrases: readonly (string | false | null | undefined)[]): string {
  return phrases.flatMap((phrase) => (phrase ? phrase.replace(/ /g, '\u00a0') : [])).join('\u00a0· ');
}

/** "+$200.00 · +2.0R", or only the amount where there is no stop. */
export function wordResult(trade: Trade | null, format: Format): string {
  if (!trade) return NO_VALUE;
  const pnl = format.signedMoney(trade.realizedPnl, trade.currency);
  return trade.rMultiple === null ? pnl : `${pnl} · ${format.signedR(trade.rMultiple)}`;
}
