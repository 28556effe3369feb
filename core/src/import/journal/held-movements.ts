import { MAX_DECIMALS, exact, roundTo, sumOf, toDecimal } from '../../amounts';
import { type Execution, type Trade, addsUnits } from '../../trade';
import { laneOfKey, readRef } from '../keys';
import { type FillMovement, type Movement, type SplitMovement, isFill } from '../movement';

function fillOf(trade: Trade, execution: Execution): FillMovement {
  const { key, effect, isPart } = readRef(execution.ref);
  const adds = addsUnits(execution);
  const side = adds === (trade.direction === 'long') ? 'buy' : 'sell';
  // The user may have turned an unmarked sale into a short, and a typed fill is what its trade says it is.
  const stored = key === null ? (adds ? 'opens' : 'closes') : adds && side === 'sell' ? 'either' : effect;
  const { ticker, assetClass, currency, priceCurrency } = trade;
  return {
    kind: 'fill',
    key,
    lane: key === null ? '' : laneOfKey(key),
    ticker,
    at: Date.parse(execution.at),
    lines: [],
    tradeId: trade.id,
    side,
    effect: adds && stored === 'flips' ? 'either' : stored,
    storedRef: execution.ref ?? undefined,
    isPart,
    assetClass,
    ...execution.traded,
    currency,
    priceCurrency,
    rate: execution.rate,
    fee: execution.fee,
  };
}

/** A trade keeps a split as a ratio, and the grouper needs the shares that it added. */
function splitsOf(trade: Trade, fills: readonly FillMovement[]): SplitMovement[] {
  const splits: SplitMovement[] = [];
  for (const { newUnits, oldUnits, at: instant } of trade.splits) {
    const at = Date.parse(instant);
    const traded = fills
      .filter((fill) => fill.at < at)
      .map(({ side, quantity }) => (side === 'buy' ? quantity : `-${quantity}`));
    const held = sumOf([...traded, ...splits.map(({ change }) => change)]);
    const change = roundTo(held.times(newUnits).div(oldUnits).minus(held), MAX_DECIMALS);
    if (change !== '0')
      splits.push({
        kind: 'split',
        key: null,
        lane: '',
        ticker: trade.ticker,
        at,
        lines: [],
        tradeId: trade.id,
        change,
      });
  }
  return splits;
}

/** A trade of the journal as the rows that would make it. Income that the user typed stays with the trade. */
export function movementsOf(trade: Trade): Movement[] {
  const fills = trade.executions
    .filter(({ traded }) => traded.quantity !== '0')
    .map((each) => fillOf(trade, each));
  const { id: tradeId, ticker, currency } = trade;
  const income = trade.income.flatMap(({ ref: key, amount, at, label }): Movement[] => {
    if (key === null) return [];
    const place = { key, lane: laneOfKey(key), ticker, at: Date.parse(at), lines: [], tradeId };
    return [{ kind: 'income', ...place, amount, currency, label: label ?? '' }];
  });
  return [...splitsOf(trade, fills), ...income, ...fills];
}

/** Each row once: the two parts of a fill that crossed zero are joined, and of two devices' copies the first counts. */
export function onceEach(movements: readonly Movement[]): Movement[] {
  const result: Movement[] = [];
  const places = new Map<string, number>();
  for (const movement of movements) {
    const place = movement.key === null ? undefined : places.get(movement.key);
    if (place === undefined) {
      if (movement.key !== null) places.set(movement.key, result.length);
      result.push(movement);
      continue;
    }
    const first = result[place]!;
    if (!isFill(first) || !isFill(movement) || !first.isPart || !movement.isPart) continue;
    result[place] = {
      ...first,
      isPart: false,
      effect: first.effect === 'flips' || movement.effect === 'flips' ? 'flips' : 'either',
      quantity: toDecimal(exact(first.quantity).plus(movement.quantity)),
      fee: toDecimal(exact(first.fee).plus(movement.fee)),
    };
  }
  return result;
}
