import { exact } from '../amounts';
import { DAY_MS } from '../figures/calendar-days';
import { seededRandom } from './seeded-random';

export const LEDGER_HEADER = 'Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount';

export interface LedgerRow {
  ticker: string;
  /** What left or reached the account. */
  cash: string;
  /** Shares held afterwards, negative for a short. */
  held: number;
  line: string;
}

interface LedgerOptions {
  seed: number;
  rows: number;
  tickers: number;
  /** On average. Rows have no times, so those of one day keep their order only by the file's. */
  rowsADay: number;
  /** Of a row of an open position: that it is a dividend or a split, and that a fill closes all of it. */
  chances?: { event: number; close: number };
}

function dateOf(day: number): string {
  const [year, month, date] = new Date(Date.UTC(2015, 0, 5) + day * DAY_MS).toISOString().split(/[-T]/);
  return `${month}/${date}/${year}`;
}

const asDollars = (amount: string): string =>
  amount && `"${amount.replace(/\B(?=(\d{3})+\.)/g, ',').replace(/\d/, '$$$&')}"`;

const tickerOf = (index: number): string =>
  `T${[...index.toString(26)].map((digit) => String.fromCharCode(65 + parseInt(digit, 26))).join('')}`;

/** A history in Schwab's layout, oldest first: longs and shorts, adds, partial exits, dividends and splits. */
export function generateLedger({ seed, rows, tickers, rowsADay, chances }: LedgerOptions): LedgerRow[] {
  const { event, close } = chances ?? { event: 0.15, close: 0.4 };
  const random = seededRandom(seed);
  const positions = Array.from({ length: tickers }, (_, at) => ({ ticker: tickerOf(at), held: 0, day: -1 }));
  const ledger: LedgerRow[] = [];
  for (let day = 0; ledger.length < rows; day += Number(random.chance(1 / rowsADay))) {
    const position = random.pick(positions);
    const { ticker, held } = position;
    const add = (action: string, change: number, cash: string, price = '', fee = '') => {
      Object.assign(position, { held: held + change, day });
      const cells = [
        dateOf(day),
        action,
        ticker,
        ticker,
        Math.abs(change) || '',
        ...[price, fee, cash].map(asDollars),
      ];
      ledger.push({ ticker, cash: cash || '0', held: position.held, line: cells.join() });
    };
    // A broker books these before the day's trading.
    if (held > 0 && position.day < day && random.chance(event)) {
      if (random.chance(0.7)) add('Cash Dividend', 0, (random.integer(1, 9999) / 100).toFixed(2));
      else add('Stock Split', held * random.integer(1, 3), '');
      continue;
    }
    const size = random.integer(1, 300);
    const direction = Math.sign(held) || (random.chance(0.3) ? -1 : 1);
    const adds = held === 0 || (!random.chance(close) && random.chance(0.5));
    const exit = random.chance(close) ? Math.abs(held) : Math.min(size, Math.abs(held));
    const change = direction * (adds ? size : -exit);
    // The price is written to cents, though the cash comes from four decimals.
    const price = exact(random.integer(10_000, 3_000_000)).shiftedBy(-4);
    const fee = random.pick(['0.00', '0.65', '4.95']);
    const cash = price.times(-change).minus(fee).toFixed(2);
    add(change > 0 ? 'Buy' : direction < 0 ? 'Sell Short' : 'Sell', change, cash, price.toFixed(2), fee);
  }
  return ledger;
}

/** Newest first, as Schwab writes it. */
export const ledgerFile = (rows: readonly LedgerRow[]): string =>
  [LEDGER_HEADER, ...rows.map(({ line }) => line).reverse(), ''].join('\n');
