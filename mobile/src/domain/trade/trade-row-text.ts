import type { TradeSummary } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';
import { toneOf, type Tone } from '@/components';

interface TradeRowText {
  prices: string;
  caption: string;
  date: string;
  /** A cancelled trade has none. */
  result?: { figure: string; caption: string; tone: Tone };
}

function closedText(trade: TradeSummary, format: Format): Omit<TradeRowText, 'date'> {
  const { currency, activatedAt, endedAt } = trade;
  const quantity = format.quantity(trade.quantity);
  const entry = format.price(trade.averageEntry, currency);
  const exit = format.price(trade.averageExit, currency);
  const held = activatedAt === null || endedAt === null ? '' : format.holdTime(endedAt - activatedAt);
  return {
    prices: `${quantity} @ ${entry} → ${exit}`,
    caption: [held, trade.excerpt].filter(Boolean).join(' · '),
    result: {
      figure: format.signedMoney(trade.realizedPnl, currency),
      caption: format.signedR(trade.rMultiple),
      tone: toneOf(trade.realizedPnl),
    },
  };
}

function progressText(trade: TradeSummary, format: Format): string {
  if (trade.state === 'planned') {
    const quantity = format.quantity(trade.quantity);
    const risk = format.money(trade.riskAmount, trade.currency);
    return t`Qty ${quantity} · Risk ${risk}`;
  }
  const open = format.quantity(trade.openQuantity);
  const hits = trade.targetHits.filter(Boolean).length;
  const targets = trade.targetHits.length;
  return t`${open} open · Targets hit ${hits}/${targets}`;
}

export function tradeRowText(trade: TradeSummary, format: Format): TradeRowText {
  const date = format.date(trade.endedAt ?? trade.activatedAt ?? trade.createdAt);
  if (trade.state === 'closed') return { date, ...closedText(trade, format) };

  const entry = format.price(trade.averageEntry ?? trade.entry, trade.currency);
  const stop = format.price(trade.stop, trade.currency);
  const prices = t`Entry ${entry} · Stop ${stop}`;
  if (trade.state === 'cancelled') return { date, prices, caption: trade.excerpt };
  return {
    date,
    prices,
    caption: progressText(trade, format),
    result: { figure: format.ratio(trade.plannedRR), caption: t`R:R`, tone: 'foreground' },
  };
}
