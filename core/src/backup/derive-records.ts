import { exact, roundUpTo } from '../amounts';
import { type PlanProblem, levelProblems, nearestFirst } from '../plan';
import { type PlannedTarget, type Terms, type TradeRecord } from '../trade';
import type { RefuseField } from './backup-error';
import { deriveFills } from './derive-fills';
import type { FileTrade } from './file-schema';

function fieldAndReason(problem: PlanProblem, trade: FileTrade): [string, string] {
  const [losingSide, winningSide] = trade.direction === 'long' ? ['below', 'above'] : ['above', 'below'];
  switch (problem.field) {
    case 'targetPrice':
      return [`targets[${problem.index}].price`, `must be ${winningSide} the entry of a ${trade.direction}`];
    case 'targetWeight':
      return [`targets[${problem.index}].weightPct`, 'must have at most two decimals'];
    case 'targets':
      return problem.code === 'weightsTotal'
        ? ['targets', `have weights (weightPct) that total ${problem.total}%, and must total 100%`]
        : ['targets', 'must have 1 to 5 entries'];
    default:
      return [
        trade.executions?.length && trade.initialStop ? 'initialStop' : 'stop',
        `must be ${losingSide} the entry of a ${trade.direction}`,
      ];
  }
}

function refuseRepeatedIds(field: string, items: readonly { id: string }[], refuse: RefuseField): void {
  const seen = new Set<string>();
  items.forEach(({ id }, index) => {
    if (seen.has(id)) refuse(`${field}[${index}].id`, 'is used twice');
    seen.add(id);
  });
}

/**
 * The records of a trade that a file gives by the spec's fields alone. Their ids come from the file,
 * so reading it twice gives the same records.
 */
export function deriveRecords(trade: FileTrade, defaultCurrency: string, refuse: RefuseField): TradeRecord[] {
  const executions = trade.executions ?? [];
  const initialStop = executions.length > 0 ? (trade.initialStop ?? trade.stop) : trade.stop;
  const [problem] = levelProblems({ ...trade, stop: initialStop });
  if (problem) refuse(...fieldAndReason(problem, trade));
  refuseRepeatedIds('targets', trade.targets, refuse);
  refuseRepeatedIds('executions', executions, refuse);

  const targets: PlannedTarget[] = nearestFirst(trade.direction, trade.targets).map(
    ({ id, price, weightPct }) => ({
      id,
      price,
      weightPct,
    }),
  );
  const terms: Omit<Terms, 'fixedAt'> = {
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    direction: trade.direction,
    currency: trade.currency ?? defaultCurrency,
    // Rounded up, so that sizing it again does not come out a share short.
    accountSize: trade.accountSize ?? roundUpTo(exact(trade.riskAmount).times(100).div(trade.riskPct), 8),
    riskPct: trade.riskPct,
    riskAmount: trade.riskAmount,
    quantity: trade.quantity,
    entry: trade.entry,
    initialStop,
    targets,
  };
  const plan: TradeRecord = {
    type: 'plan',
    id: `import:plan:${trade.updatedAt}`,
    updatedAt: trade.updatedAt,
    basedOn: [],
    ...terms,
    stop: trade.stop,
    thesis: trade.thesis ?? '',
    coinId: trade.coinId ?? null,
    clonedFromId: trade.clonedFromId ?? null,
    createdAt: trade.createdAt,
    cancelledAt: trade.state === 'cancelled' ? (trade.cancelledAt ?? trade.updatedAt) : null,
    deleted: false,
  };
  // Just before the plan version, so that its stop counts as a move.
  const fixedAt = new Date(Date.parse(trade.updatedAt) - 1).toISOString();
  return [plan, ...deriveFills(trade, { ...terms, fixedAt }, refuse)];
}
