import { type Exact, MAX_DECIMALS, exact, roundTo, toDecimal } from '../../amounts';
import { DAY_MS } from '../../figures/calendar-days';
import type { PastTrade, Trade } from '../../trade';
import { refOf } from '../keys';
import { type FillMovement, type Movement, isFill } from '../movement';
import { currencyFamily } from '../symbols';
import type { Run } from './group';

type Currencies = Pick<FillMovement, 'currency' | 'priceCurrency'>;

const isAlike = (a: string, b: string): boolean => a === b || currencyFamily(a) === currencyFamily(b);

/** The fills' own, or where they were paid for in several currencies, that of their prices. */
function currenciesOf(fills: readonly FillMovement[]): Currencies {
  const { currency, priceCurrency } = fills[0]!;
  return {
    priceCurrency,
    currency: fills.every((fill) => isAlike(fill.currency, currency)) ? currency : priceCurrency,
  };
}

/** A fill's rate and fee in a trade's currencies; null where nothing leads there. */
function converted(
  fill: FillMovement,
  to: Currencies,
  heldRate: string | undefined,
): { rate: string; fee: string } | null {
  if (!isAlike(fill.priceCurrency, to.priceCurrency)) return null;
  if (isAlike(fill.currency, to.currency)) return fill;
  if (to.currency === to.priceCurrency)
    return { rate: '1', fee: roundTo(exact(fill.fee).div(fill.rate), MAX_DECIMALS) };
  if (heldRate === undefined || fill.currency !== fill.priceCurrency) return null;
  return { rate: heldRate, fee: roundTo(exact(fill.fee).times(heldRate), MAX_DECIMALS) };
}

/** 6 for 2 reads as 3 for 1. */
function inLowestTerms(after: Exact, before: Exact): { newUnits: string; oldUnits: string } {
  let [divisor, rest] = [after, before];
  while (!rest.isZero()) [divisor, rest] = [rest, divisor.mod(rest)];
  const [newUnits, oldUnits] = [after.div(divisor), before.div(divisor)];
  return newUnits.plus(oldUnits).lt(1e6)
    ? { newUnits: toDecimal(newUnits), oldUnits: toDecimal(oldUnits) }
    : { newUnits: toDecimal(after), oldUnits: toDecimal(before) };
}

export interface RunAsTrade {
  past: PastTrade;
  /** Income in a currency that the trade has no rate for. */
  unconverted: Movement[];
}

/** A run as `recordTrade` takes it, in the currencies of `held` if it goes onto that trade. Null if they do not agree. */
export function asPastTrade(run: Run, source: string, held?: Trade): RunAsTrade | null {
  const fills = run.movements.filter(isFill);
  const { currency, priceCurrency } = held ?? currenciesOf(fills);
  const iso = ({ at }: Movement) => new Date(at).toISOString();
  const edits: PastTrade['fills'][number][] = [];
  for (const fill of fills) {
    const adds = (fill.side === 'buy') === (run.direction === 'long');
    // A file with no rates takes those that the user typed on this trade.
    const money = converted(
      fill,
      { currency, priceCurrency },
      adds ? (held?.executions[0]?.rate ?? held?.rate) : held?.latestRate,
    );
    if (!money) return null;
    const { price, quantity } = fill;
    edits.push({ ref: refOf(fill), adds, price, quantity, fee: money.fee, rate: money.rate, at: iso(fill) });
  }

  const allIncome = run.movements.filter((movement) => movement.kind === 'income');
  // A dividend that the user typed is the same one.
  const isTyped = ({ amount, at }: (typeof allIncome)[number]) =>
    held?.income.some(
      (each) =>
        each.ref === null && each.amount === amount && Math.abs(Date.parse(each.at) - at) < 7 * DAY_MS,
    );
  const income = allIncome.filter((each) => isAlike(each.currency, currency) && !isTyped(each));
  const renamed = run.movements.findLast((movement) => movement.kind === 'rename');
  const past: PastTrade = {
    ticker: (renamed ?? fills.find(({ tradeId }) => tradeId !== undefined) ?? fills[0]!).ticker,
    assetClass: fills[0]!.assetClass,
    direction: run.direction,
    currency,
    priceCurrency,
    fills: edits,
    income: income.map((each) => ({ ref: each.key!, amount: each.amount, at: iso(each), label: each.label })),
    splits: [...run.splits].map(([split, { before, after }]) => ({
      ...inLowestTerms(after, before),
      at: iso(split),
    })),
    closeNote: `Imported from ${source}`,
  };
  return { past, unconverted: allIncome.filter((each) => !isAlike(each.currency, currency)) };
}
