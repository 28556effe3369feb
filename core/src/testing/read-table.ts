import { type TradeFile, type TradeFileOptions, readTradeFile } from '../import';
import type { Trade } from '../trade';

export const readTable = (text: string, options?: Partial<TradeFileOptions>): TradeFile =>
  readTradeFile(text, { currency: 'USD', timeZone: 'America/New_York', now: '2026-06-01', ...options });

/** "OAKS short 367.85 USD" once closed, and "OAKS short 1500 open" before. */
export const resultOf = ({ ticker, direction, state, realizedPnl, currency, openQuantity }: Trade): string =>
  `${ticker} ${direction} ${state === 'closed' ? `${realizedPnl} ${currency}` : `${openQuantity} open`}`;

/** The lines that were left out, by reason. */
export function linesLeftOut({ leftOut }: Pick<TradeFile, 'leftOut'>): Record<string, number[]> {
  const lines: Record<string, number[]> = {};
  for (const { reason, line } of leftOut) (lines[reason] ??= []).push(line);
  return lines;
}
