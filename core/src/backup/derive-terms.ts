import { type Decimal, compareDecimals, decimalPlaces, fromSteps, wholeSteps } from '../amounts';
import {
  MAX_RISK_PCT,
  MIN_RISK_PCT,
  type PlanProblem,
  isRiskPctInRange,
  levelProblems,
  needsRate,
  startingRate,
} from '../plan';
import type { PlannedTarget, TermFields } from '../trade';
import { isForeign } from '../trade/fill-rules';
import { refuse } from './field-readers';
import type { FileTrade } from './file-fields';

function refuseLevels(problem: PlanProblem, trade: FileTrade): never {
  const [losingSide, winningSide] = trade.direction === 'long' ? ['below', 'above'] : ['above', 'below'];
  switch (problem.field) {
    case 'targetPrice':
      return refuse(
        `targets[${problem.index}].price`,
        `must be ${winningSide} the entry of a ${trade.direction}`,
      );
    case 'targetWeight':
      return refuse(`targets[${problem.index}].weightPct`, 'must have at most two decimals');
    case 'targets':
      return problem.code === 'weightsTotal'
        ? refuse('targets', `have weights (weightPct) that total ${problem.total}%, and must total 100%`)
        : refuse('targets', 'must have 1 to 5 entries');
    default:
      return refuse(
        trade.executions?.length && trade.initialStop ? 'initialStop' : 'stop',
        `must be ${losingSide} the entry of a ${trade.direction}`,
      );
  }
}

function checkedLadder(
  trade: FileTrade,
  entry: Decimal,
  stop: Decimal,
  needsTargets: boolean,
): PlannedTarget[] {
  const { direction, targets = [] } = trade;
  const [problem] = levelProblems({ direction, entry, stop, targets });
  if (problem && (needsTargets || targets.length > 0 || problem.field !== 'targets'))
    refuseLevels(problem, trade);
  return targets
    .map(({ id, price, weightPct }) => ({ id, price, weightPct }))
    .sort((a, b) => compareDecimals(a.price, b.price) * (direction === 'long' ? 1 : -1));
}

function required<Field extends keyof FileTrade>(
  trade: FileTrade,
  field: Field,
): NonNullable<FileTrade[Field]> {
  return trade[field] ?? refuse(field, 'is missing');
}

/** Within one currency, and between pence and pounds, there is only one rate. */
export function checkRate(field: string, rate: Decimal | undefined, terms: TermFields): void {
  const { currency, priceCurrency = currency } = terms;
  const pair = { currency, priceCurrency };
  if (rate === undefined || needsRate(pair) || rate === startingRate(pair)) return;
  refuse(
    field,
    isForeign(pair)
      ? `must be ${startingRate(pair)} from ${priceCurrency} to ${currency}`
      : 'needs a priceCurrency other than the currency',
  );
}

const ACCOUNT_PLACES = 8;

/** Rounded up, so that sizing it again does not come out a share short. */
function accountSizeFor(riskAmount: Decimal, riskPct: Decimal): Decimal {
  const places = Math.max(decimalPlaces(riskAmount), decimalPlaces(riskPct));
  const percent = wholeSteps(riskPct, places);
  const steps = (wholeSteps(riskAmount, places + 2 + ACCOUNT_PLACES) + percent - 1n) / percent;
  return fromSteps(steps, ACCOUNT_PLACES);
}

/** The terms of a trade that a file gives by its fields. One with no risk %, risk amount or quantity has no plan. */
export function deriveTerms(trade: FileTrade, defaultCurrency: string): TermFields {
  const { ticker, assetClass, direction, currency = defaultCurrency, priceCurrency, executions = [] } = trade;
  const terms: TermFields = { ticker, assetClass, direction, currency };
  if (priceCurrency) terms.priceCurrency = priceCurrency;
  checkRate('rate', trade.rate, terms);
  if (priceCurrency && isForeign(terms)) {
    terms.rate =
      trade.rate ??
      executions.find(({ rate }) => rate)?.rate ??
      startingRate({ currency, priceCurrency }) ??
      refuse('rate', 'is missing');
  }
  const initialStop = executions.length > 0 ? (trade.initialStop ?? trade.stop) : trade.stop;

  if ((trade.riskPct ?? trade.riskAmount ?? trade.quantity) === undefined && executions.length > 0) {
    const first = executions.find(({ kind }) => kind === 'entry');
    if (initialStop === undefined || !first) return terms;
    const targets = checkedLadder(trade, first.price, initialStop, false);
    return { ...terms, initialStop, ...(targets.length > 0 && { targets }) };
  }

  const entry = required(trade, 'entry');
  required(trade, 'stop');
  const riskPct = required(trade, 'riskPct');
  const riskAmount = required(trade, 'riskAmount');
  // A fill that happened is recorded whatever its risk %.
  if (trade.sizedBy !== 'quantity' && !isRiskPctInRange(riskPct)) {
    refuse('riskPct', `must be between ${MIN_RISK_PCT} and ${MAX_RISK_PCT}`);
  }
  terms.accountSize = trade.accountSize ?? accountSizeFor(riskAmount, riskPct);
  terms.riskPct = riskPct;
  terms.riskAmount = riskAmount;
  terms.quantity = required(trade, 'quantity');
  if (trade.sizedBy === 'quantity') terms.sizedBy = 'quantity';
  if (trade.fractionalShares) terms.fractionalShares = true;
  terms.entry = entry;
  terms.initialStop = initialStop!;
  required(trade, 'targets');
  terms.targets = checkedLadder(trade, entry, terms.initialStop, true);
  return terms;
}
