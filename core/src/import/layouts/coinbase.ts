import type { LeftOutReason } from '../movement';
import type { FillReading, Layout, Reading } from '../reading/layout';
import { leaving } from '../reading/ledger-row';
import { type Row, unsigned } from '../reading/row';
import { currencyFamily, isMoney } from '../symbols';

const currencyOf = (row: Row): string => row.upper('pricecurrency', 'spotpricecurrency');

/** Staked ether has a name of its own, and moves to and from ether one for one. */
const coinOf = (asset: string): string => (asset === 'ETH2' ? 'ETH' : asset);

/** The first coin is sold and the second, which only Notes names, is bought with what that brings. */
function readConvert(row: Row, sale: FillReading): Reading[] | LeftOutReason {
  const [, units, asset = ''] = /^CONVERTED .+ TO (\S+) (\S+)$/.exec(row.upper('notes')) ?? [];
  if (!units) return row.missing('notes');
  const ticker = coinOf(asset);
  // Years differ in which of the two includes the spread; the smaller is what was received.
  const amounts = [row.number('subtotal'), row.number('total')].flatMap((amount) =>
    amount ? unsigned(amount) : [],
  );
  const cash = amounts.sort((a, b) => Number(a) - Number(b))[0] ?? row.missing('total');
  const quantity = row.numberIn(units)!;
  const purchase: FillReading = { ...sale, side: 'buy', ticker, quantity, price: null, cash, fee: '0' };
  const fills = [{ ...sale, cash, fee: '0' }, purchase].filter((fill) => !isMoney(fill.ticker));
  return ticker === sale.ticker || fills.length === 0 ? 'currencyConversion' : fills;
}

/** "Bought 0.3 ETH for 0.01 BTC on ETH-BTC": paying with a coin sells it, for what the trade was worth. */
function withOtherCoin(row: Row, fill: FillReading): Reading[] {
  const [, units, ticker = ''] = / FOR (\S+) (\S+) ON \S+-\2\b/.exec(row.upper('notes')) ?? [];
  if (!units || isMoney(ticker)) return [fill];
  const side = fill.side === 'buy' ? 'sell' : 'buy';
  return [fill, { ...fill, side, ticker, quantity: row.numberIn(units)!, price: null, fee: '0' }];
}

export const coinbase: Layout = {
  source: 'Coinbase',
  timeZone: 'UTC',
  isNewestFirst: true,
  assetClass: 'crypto',
  recognizes: (columns) => columns.has('timestamp', 'transactiontype', 'asset', 'quantitytransacted'),
  time: (row) => row.text('timestamp'),
  // A coin bought in euros and the same coin bought in dollars are two positions.
  account: (row) => currencyFamily(currencyOf(row)),
  reader: () => (row) => {
    const type = row.upper('transactiontype');
    const ticker = coinOf(row.upper('asset'));
    const side = /\b(BUY|SELL|CONVERT)$/.exec(type)?.[1];
    if (isMoney(ticker) && side !== 'CONVERT') return side ? 'currencyConversion' : 'cash';
    const quantity = row.required('quantitytransacted');
    const isReward = /INCOME|REWARD|EARN/.test(type);
    if (!side && !isReward) {
      const change = /SEND|WITHDRAW/.test(type) ? leaving(quantity) : quantity;
      return { kind: 'shares', ticker, change, cause: 'other' };
    }
    const currency = currencyOf(row);
    const fill: FillReading = {
      kind: 'fill',
      ticker,
      side: side === 'BUY' || isReward ? 'buy' : 'sell',
      quantity,
      price: row.number('priceattransaction', 'spotpriceattransaction'),
      currency,
      cash: row.number('total'),
      fee: unsigned(row.number('feesandorspread', 'fees') ?? '0'),
    };
    if (!isReward) return side === 'CONVERT' ? readConvert(row, fill) : withOtherCoin(row, fill);
    // A reward is income that buys its own coins, so no cash moves.
    const amount = unsigned(row.required('subtotal', 'total'));
    return [
      { ...fill, effect: 'adds', cash: amount, fee: '0' },
      { kind: 'income', ticker, amount, currency, label: 'Reward' },
    ];
  },
};
