import { exact, toDecimal } from '../../amounts';
import type { Layout } from '../reading/layout';
import { UnreadableRow } from '../reading/row';
import { type Pair, currencyFamily, isMoney, splitPair } from '../symbols';

// Its oldest pairs put X before a coin and Z before a currency.
const PREFIXED = /^[XZ]([A-Z]{3})[XZ]([A-Z]{3})$/;
const usualName = (code: string): string => ({ XBT: 'BTC', XDG: 'DOGE' })[code] ?? code;

function pairOf(text: string): Pair | null {
  const [, base, quote] = PREFIXED.exec(text) ?? [];
  // It lists no pair in TUSD or BUSD, so DOTUSD and ARBUSD end in USD.
  const pair = base && quote ? { base, quote } : splitPair(text.replace(/(\w)(USD|XBT)$/, '$1/$2'));
  return pair && { base: usualName(pair.base), quote: usualName(pair.quote) };
}

export const kraken: Layout = {
  source: 'Kraken',
  timeZone: 'UTC',
  assetClass: 'crypto',
  recognizes: (columns) => columns.has('txid', 'pair', 'time', 'type', 'price', 'cost', 'vol'),
  time: (row) => row.text('time'),
  ticker: (row) => pairOf(row.upper('pair'))?.base ?? '',
  account: (row) => currencyFamily(pairOf(row.upper('pair'))?.quote ?? ''),
  reader: () => (row) => {
    const pair = pairOf(row.upper('pair'));
    if (!pair) throw new UnreadableRow({ code: 'notATicker', text: row.text('pair') });
    if (isMoney(pair.base)) return 'currencyConversion';
    const side = row.side('type');
    const fee = row.number('fee') ?? '0';
    const isClosing = /closing/i.test(row.text('misc'));
    const isOnMargin = (row.number('margin') ?? '0') !== '0';
    return {
      kind: 'fill',
      ticker: pair.base,
      side,
      effect: isClosing ? 'closes' : isOnMargin ? 'either' : 'unmarked',
      quantity: row.required('vol'),
      price: row.required('price'),
      currency: pair.quote,
      cash: toDecimal(exact(row.required('cost'))[side === 'buy' ? 'plus' : 'minus'](fee)),
      fee,
    };
  },
};
