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
    const isShort = row.upper('side').includes('SHORT');
    return {
      kind: 'fill',
      ticker: row.upper('symbol'),
      side: isShort ? 'sell' : row.side('side'),
      effect: isShort ? 'opens' : 'unmarked',
      quantity,
      price: row.required('avgprice'),
      currency: 'USD',
      placedTime: row.text('placedtime') || undefined,
    };
  },
};
