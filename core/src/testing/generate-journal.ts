import { type Decimal, exact, fitsDigitLimits, roundTo, toDecimal } from '../amounts';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../backup';
import { DAY_MS } from '../figures';
import { type AssetClass, type Direction, sizePlan } from '../plan';
import type { ExecutionKind, TradeState } from '../trade';
import { type SeededRandom, seededRandom } from './seeded-random';

export interface JournalOptions {
  /** Closed trades. */
  closed: number;
  planned?: number;
  active?: number;
  cancelled?: number;
  seed?: number;
  /** No trade is dated after this. */
  now: string;
  /** How far back the closes reach. By default a trade every three days, up to ten years. */
  days?: number;
  accountSize?: Decimal;
  currency?: string;
  /** How many names to draw each trade's setup, and up to three tags, from. */
  setups?: number;
  tags?: number;
}

const MARKETS: readonly [ticker: string, assetClass: AssetClass, price: number, places: number][] = [
  ['AAPL', 'stock', 190, 2],
  ['NVDA', 'stock', 120, 2],
  ['MSFT', 'stock', 410, 2],
  ['AMD', 'stock', 150, 2],
  ['TSLA', 'stock', 240, 2],
  ['XOM', 'stock', 110, 2],
  ['JPM', 'stock', 205, 2],
  ['SOFI', 'stock', 12, 2],
  ['BRK.B', 'stock', 430, 2],
  ['BTC', 'crypto', 64_000, 0],
  ['ETH', 'crypto', 3100, 1],
  ['SOL', 'crypto', 145, 2],
  ['SHIB', 'crypto', 0.000018, 8],
];
/** Each target as [R, weight]. */
const LADDERS: readonly (readonly [number, Decimal][])[] = [
  [[2, '100']],
  [
    [1.5, '50'],
    [3, '50'],
  ],
  [
    [2, '60'],
    [4, '40'],
  ],
  [
    [1, '40'],
    [2, '30'],
    [3.5, '30'],
  ],
  [
    [1, '20'],
    [1.5, '20'],
    [2, '20'],
    [3, '20'],
    [5, '20'],
  ],
];
const THESES = [
  'Pullback to the rising 20-day average',
  'Range break on volume',
  'Retest of last month’s level',
  '',
];

const iso = (time: number): string => new Date(Math.round(time / 1000) * 1000).toISOString();

function generatePlan(random: SeededRandom, id: string, accountSize: Decimal) {
  const [ticker, assetClass, typicalPrice, places] = random.pick(MARKETS);
  const direction: Direction = random.chance(0.7) ? 'long' : 'short';
  const entry = roundTo(typicalPrice * random.between(0.7, 1.3), places);
  const move = Number(entry) * random.between(0.02, 0.07) * (direction === 'long' ? 1 : -1);
  const priceAt = (r: number): Decimal => roundTo(Number(entry) + r * move, places);
  const targets = random
    .pick(LADDERS)
    .map(([r, weightPct], order) => ({ id: `${id}-g${order}`, price: priceAt(r), weightPct, order }));
  const plan = { ticker, assetClass, direction, entry, stop: priceAt(-1), targets };
  const riskPct = random.pick(['0.5', '1', '1', '1.5']);
  const { riskAmount, quantity, targetQuantities } = sizePlan({ ...plan, accountSize, riskPct });
  return { plan: { id, ...plan, riskPct, riskAmount, quantity }, targetQuantities, priceAt };
}

type GeneratedPlan = ReturnType<typeof generatePlan>;

/** Walks up the ladder until the price turns, then exits the rest as traders do, well or badly. */
function generateFills(random: SeededRandom, made: GeneratedPlan, closes: boolean) {
  const { plan, targetQuantities, priceAt } = made;
  const fills: { kind: ExecutionKind; price: Decimal; quantity: Decimal; targetId?: string }[] = [
    {
      kind: 'entry',
      price: random.chance(0.2) ? priceAt(random.between(-0.1, 0.1)) : plan.entry,
      quantity: plan.quantity,
    },
  ];
  let open = exact(plan.quantity);
  for (const [place, target] of plan.targets.entries()) {
    const quantity = targetQuantities[place]!;
    if (open.isZero() || !random.chance(place === 0 ? 0.44 : 0.55) || (!closes && open.eq(quantity))) break;
    fills.push({ kind: 'targetExit', price: target.price, quantity, targetId: target.id });
    open = open.minus(quantity);
  }

  const trailed = fills.length > 1 && random.chance(0.7);
  const stop = trailed ? plan.entry : random.chance(0.05) ? priceAt(-1.4) : plan.stop;
  if (!closes) return { fills, stop, closeNote: null };
  if (open.isZero()) return { fills, stop, closeNote: 'Reached the last target' };

  const [price, closeNote] = random.pick([
    [stop, 'Stopped out'],
    [stop, 'Stopped out'],
    [stop, 'Stopped out as planned'],
    [priceAt(random.between(-0.6, 1)), 'Went nowhere, so I closed it before earnings'],
    [priceAt(trailed ? -0.2 : random.between(-1.6, -1.1)), 'Gapped through the stop'],
  ] as const);
  fills.push({ kind: 'close', price, quantity: toDecimal(open) });
  return { fills, stop, closeNote };
}

function generateTrade(
  random: SeededRandom,
  id: string,
  state: TradeState,
  endedAt: number,
  accountSize: Decimal,
) {
  let made = generatePlan(random, id, accountSize);
  // A small account cannot afford one share of everything, and a vast one buys more of a coin than can be stored.
  while (made.plan.quantity === '0' || !fitsDigitLimits(made.plan.quantity))
    made = generatePlan(random, id, accountSize);

  const openedAt = endedAt - random.between(0.5, 15) * DAY_MS;
  const dates = { createdAt: iso(openedAt - random.between(0, 2) * DAY_MS), updatedAt: iso(endedAt) };
  const trade = { ...made.plan, initialStop: made.plan.stop, state, thesis: random.pick(THESES), ...dates };
  if (state === 'planned' || state === 'cancelled') return { ...trade, executions: [] };

  const { fills, stop, closeNote } = generateFills(random, made, state === 'closed');
  const fee = random.chance(0.6)
    ? roundTo(exact(trade.riskAmount).times(random.between(0.002, 0.012)), 2)
    : '0';
  const step = (endedAt - openedAt) / Math.max(1, fills.length - 1);
  const executions = fills.map((fill, index) => ({
    id: `${id}-x${index}`,
    ...fill,
    fee,
    at: iso(openedAt + index * step),
  }));
  return { ...trade, stop, closeNote, executions };
}

const SETUPS = ['Breakout', 'Pullback', 'Earnings gap', 'Range reversal'];
const TAGS = ['Chased', 'Followed the plan', 'Early exit', 'News', 'Oversized', 'Tired'];

function generateLabels(random: SeededRandom, { setups = 0, tags = 0 }: JournalOptions) {
  const pick = (names: readonly string[], count: number): string => {
    const index = random.integer(0, count - 1);
    return names[index] ?? `${names[index % names.length]} ${Math.floor(index / names.length) + 1}`;
  };
  return {
    ...(setups > 0 && random.chance(0.85) && { setup: pick(SETUPS, setups) }),
    ...(tags > 0 && {
      tags: [...new Set(Array.from({ length: random.integer(0, 3) }, () => pick(TAGS, tags)))],
    }),
  };
}

/** A believable swing trader's journal as the text of a backup file, newest opened first. The prices are made up. */
export function generateJournal(options: JournalOptions): string {
  const {
    closed,
    planned = 0,
    active = 0,
    cancelled = 0,
    seed = 1,
    accountSize = '25000',
    currency = 'USD',
  } = options;
  const days = options.days ?? Math.min(3650, Math.max(20, closed * 3));
  const latest = Date.parse(options.now) - 60_000;
  const random = seededRandom(seed);
  // Apart, so that a journal's trades are the same with and without labels.
  const labelling = seededRandom(seed + 1);

  const trades = Object.entries({ closed, cancelled, active, planned })
    .flatMap(([state, count]) => Array<TradeState>(count).fill(state as TradeState))
    .map((state, index) => {
      const age = random.between(0, state === 'active' || state === 'planned' ? 5 : days) * DAY_MS;
      return {
        ...generateTrade(random, `s${seed}-${index}`, state, latest - age, accountSize),
        currency,
        ...generateLabels(labelling, options),
      };
    })
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  const settings = { accountSize, currency, defaultRiskPct: '1' };
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, settings, trades });
}
