import type { TradeSummary } from '@journal/core';
import { t } from '@lingui/core/macro';
import { toneOf, type Tone } from '@/components';
import type { Format } from '@/i18n/use-format';
import { exposureFigure } from './exposure';
import { joinPhrases, wordHoldTime } from './phrases';

interface RowResult {
  figure: string;
  caption?: string;
  tone: Tone;
}

interface TradeRowText {
  prices: string;
  caption: string;
  date: string;
  /** A cancelled trade has none. */
  result?: RowResult;
}

type StateText = Omit<TradeRowText, 'date'>;

function levelsLine(trade: TradeSummary, format: Format): string {
  const entry = format.price(trade.averageEntry ?? trade.entry, trade.priceCurrency);
  const cost = format.price(trade.averageCost, trade.priceCurrency);
  const stop = format.price(trade.stop, trade.priceCurrency);
  return joinPhrases([
    t`Entry ${entry}`,
    trade.averageCost !== null && cost !== entry && t`Cost ${cost}`,
    trade.stop === null ? t`No stop` : t`Stop ${stop}`,
  ]);
}

function plannedText(trade: TradeSummary, format: Format): StateText {
  const quantity = format.quantity(trade.quantity);
  const risk = format.money(trade.plannedRisk, trade.currency);
  return {
    prices: levelsLine(trade, format),
    caption: joinPhrases([t`Qty ${quantity}`, t`Risk ${risk}`]),
    result: { figure: format.ratio(trade.plannedRR), caption: t`R:R`, tone: 'foreground' },
  };
}

function activeText(trade: TradeSummary, format: Format): StateText {
  const open = format.quantity(trade.openQuantity);
  const next = trade.nextTarget && format.price(trade.nextTarget.price, trade.priceCurrency);
  const ratio = format.ratio(trade.plannedRR);
  const { label, value, caption, tone = 'foreground' } = exposureFigure(trade, format);
  return {
    prices: levelsLine(trade, format),
    caption: joinPhrases([
      next && t`Next ${next}`,
      t`${open} open`,
      trade.plannedRR !== null && t`R:R ${ratio}`,
    ]),
    result:
      trade.stop === null
        ? { figure: format.money(trade.openCost, trade.currency), caption: t`Invested`, tone }
        : { figure: value, caption: tone === 'warning' ? caption : label, tone },
  };
}

function closedText(trade: TradeSummary, format: Format): StateText {
  const { priceCurrency, activatedAt, endedAt } = trade;
  const quantity = format.quantity(trade.quantity);
  const entry = format.price(trade.averageEntry, priceCurrency);
  const exit = format.price(trade.averageExit, priceCurrency);
  const held = activatedAt === null || endedAt === null ? '' : wordHoldTime(endedAt - activatedAt, format);
  return {
    prices: `${quantity} @\u00a0${entry} →\u00a0${exit}`,
    caption: [held, trade.excerpt].filter(Boolean).join(' · '),
    result: {
      figure: format.signedMoney(trade.realizedPnl, trade.currency),
      caption: trade.rMultiple === null ? undefined : format.signedR(trade.rMultiple),
      tone: toneOf(trade.realizedPnl),
    },
  };
}

function cancelledText(trade: TradeSummary, format: Format): StateText {
  return { prices: levelsLine(trade, format), caption: trade.excerpt };
}

const TEXT_BY_STATE = {
  planned: plannedText,
  active: activeText,
  closed: closedText,
  cancelled: cancelledText,
};

export function tradeRowText(trade: TradeSummary, format: Format): TradeRowText {
  const date = format.date(trade.endedAt ?? trade.activatedAt ?? trade.createdAt);
  return { date, ...TEXT_BY_STATE[trade.state](trade, format) };
}
