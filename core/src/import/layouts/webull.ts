import type { Layout } from '../reading/layout';

export const webull: Layout = {
  source: 'Webull',
  timeZone: 'America/New_York',
  dateOrder: 'mdy',
  isNewestFirst: true,
  recognizes: (columns) => columns.has('symbol', 'side', 'status', 'filled', 'avgprice', 'filledtime'),
  time: (row) => row.text('filledtime', 'placedtime'),
  reader: () => (row) => {
    // A cancelled order may be partly filled, so its status says nothing.
    const quantity = row.number('filled') ?? '0';
    if (quantity === '0') return 'notFilled';
    const side = row.upper('side');
    if (!/^(BUY|SELL|SHORT)/.test(side)) return 'unknownAction';
    return {
      kind: 'fill',
      ticker: row.upper('symbol'),
      side: side.startsWith('BUY') ? 'buy' : 'sell',
      effect: side.includes('SHORT') ? 'opens' : 'unmarked',
      quantity,
      price: row.required('avgprice'),
      currency: 'USD',
      order: row.text('placedtime') || undefined,
    };
  },
};
