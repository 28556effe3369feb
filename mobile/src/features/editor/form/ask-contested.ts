import type { PlannedTrade } from '@journal/core';
import { t } from '@lingui/core/macro';
import { choose } from '@/components';
import { wordRate } from '@/domain/currency/rate-words';
import { wordUnits } from '@/domain/ladder/level-words';
import type { Format } from '@/i18n/use-format';
import type { Part } from './changes';

const EXCERPT_LENGTH = 140;

function wordSaved(part: Part, trade: PlannedTrade, format: Format): string {
  const { ticker, priceCurrency, setup, thesis } = trade;
  const priced = (price: string) => format.price(price, priceCurrency);
  switch (part) {
    case 'ticker':
      return t`The ticker is now ${ticker}.`;
    case 'assetClass':
      return trade.assetClass === 'stock' ? t`It is now a stock.` : t`It is now crypto.`;
    case 'direction':
      return trade.direction === 'long' ? t`It is now a long.` : t`It is now a short.`;
    case 'currency':
      return priceCurrency === trade.currency
        ? t`The prices are now in ${priceCurrency}.`
        : t`The prices are now in ${priceCurrency}, at ${wordRate(trade.rate, trade, format)}.`;
    case 'entry':
      return t`The entry is now ${priced(trade.entry)}.`;
    case 'stop':
      return t`The stop is now ${priced(trade.stop)}.`;
    case 'size':
      return t`The size is now ${wordUnits(trade.quantity, trade.assetClass, format)}, at ${format.percent(trade.riskPct)} risk.`;
    case 'targets': {
      const targets = trade.targets.map(
        ({ price, weightPct }) => `${priced(price)} (${format.percent(weightPct)})`,
      );
      return t`The targets are now ${targets.join(', ')}.`;
    }
    case 'setup':
      return setup === null ? t`It now has no setup.` : t`The setup is now “${setup}”.`;
    case 'thesis': {
      const excerpt = thesis.length > EXCERPT_LENGTH ? `${thesis.slice(0, EXCERPT_LENGTH)}…` : thesis;
      return thesis === '' ? t`The thesis is now empty.` : t`The thesis is now “${excerpt}”`;
    }
  }
}

/** Asks whose value stands, where the user and another device changed the same thing. Null keeps editing. */
export function askContested(parts: readonly Part[], trade: PlannedTrade, format: Format) {
  return choose({
    title: t`This plan changed while you were editing`,
    message: parts.map((part) => wordSaved(part, trade, format)).join('\n'),
    choices: [
      { value: 'mine', label: t`Save mine instead` },
      { value: 'theirs', label: t`Take the new version`, variant: 'tinted' },
    ],
    cancelLabel: t`Keep editing`,
  });
}
