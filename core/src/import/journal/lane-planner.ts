import {
  type CommandContext,
  type CommandResult,
  MAX_RECORDS_PER_TRADE,
  type Trade,
  applyCommand,
  deleteTrade,
  emptyLog,
} from '../../trade';
import { laneOfTradeId, tradeIdOf } from '../keys';
import { type LeftOutReason, type Movement, isFill } from '../movement';
import type { Run } from './group';
import type { Lane } from './lanes';
import type { Matching } from './match';
import { secondOf } from './merge-rows';
import { plainResultOf } from './new-trade';
import { type RunAsTrade, asPastTrade } from './past-trade';
import type { ImportDecisions, ImportPlan, JournalFacts, LoggedTrade, TradeChange } from './plan';
import { detailsOf, firstDetails, recordRun, usableLevels } from './record-run';

export interface Planning {
  source: string;
  journal: JournalFacts;
  decisions: ImportDecisions;
  context: CommandContext;
  plan: ImportPlan;
  /** Lines that are part of some trade. */
  usedLines: Set<number>;
}

/** Times that tell apart the trades which share a second, so that their order can be read back from the journal. */
function inOwnMilliseconds(runs: readonly Run[]): void {
  const ranks = new Map<number, number>();
  for (const run of runs) {
    const own = new Map<number, number>();
    run.movements = run.movements.map((movement) => {
      if (!isFill(movement) || movement.key === null) return movement;
      const second = secondOf(movement);
      if (!own.has(second)) own.set(second, ranks.get(second) ?? 0);
      const at = second + Math.min(999, own.get(second)!);
      return at === movement.at ? movement : { ...movement, at };
    });
    for (const [second, rank] of own) ranks.set(second, rank + 1);
  }
}

/** Nothing in it but what an import wrote. */
const isUntouched = (trade: Trade): boolean =>
  laneOfTradeId(trade.id) !== undefined &&
  trade.executions.every(({ ref }) => ref !== null) &&
  trade.income.every(({ ref }) => ref !== null) &&
  Object.values(detailsOf(trade)).every((detail) => detail === undefined);

function changeOf(kind: TradeChange['kind'], before: LoggedTrade | null, after: LoggedTrade): TradeChange {
  const { id, state, currency, realizedPnl, closedAt, activatedAt } = after.trade;
  const pnl = state === 'closed' ? realizedPnl : null;
  return { kind, id, before, after: () => after, currency, pnl, at: Date.parse(closedAt ?? activatedAt!) };
}

function accepted(result: CommandResult): LoggedTrade {
  if (!result.ok) throw new Error(`A plain trade was refused: ${result.refusal.code}`);
  return result;
}

/** Decides what each of one lane's runs does to the journal. */
export class LanePlanner {
  private readonly own: Map<string, Trade>;
  /** The journal's trades that a run stands for, or that must stay as they are. */
  private readonly staying = new Set<string>();
  /** Those with a fill that is now in another trade. */
  private readonly absorbed = new Set<string>();

  constructor(
    lane: Lane,
    private readonly matching: Matching,
    private readonly fresh: ReadonlySet<string | null>,
    private readonly planning: Planning,
  ) {
    this.own = new Map(lane.held.flatMap(({ trade, isOwn }) => (isOwn ? [[trade.id, trade] as const] : [])));
    inOwnMilliseconds(matching.runs);
  }

  plan(run: Run): void {
    const { journal, plan, decisions } = this.planning;
    if (run.fault) return this.leaveOut(run.movements, run.fault);
    const fills = run.movements.filter(isFill);
    const holders = [...new Set(fills.map(({ tradeId }) => tradeId))].flatMap(
      (id) => journal.held.get(id ?? '')?.trade ?? [],
    );
    if (holders.length === 1 && this.isAsHeld(run, holders[0]!)) return this.keep(run, holders[0]!.id);

    // A trade that the user made keeps its id. An imported one is named after its first fill.
    const free = holders.filter(({ id }) => !this.staying.has(id));
    const users = free.filter(({ id }) => laneOfTradeId(id) === undefined || !this.own.has(id));
    const first = fills.find(({ key }) => key !== null);
    if (users.length > 1 || !first) return this.holdBack(run, holders, 'doesNotFit');
    const ownId = first.details?.id?.slice(0, 64) ?? tradeIdOf(first.key!);
    const held =
      this.matching.matched.get(run) ?? users[0] ?? free.find(({ id }) => id.replace(/~+$/, '') === ownId);
    if (!held && journal.has(ownId) && !this.own.has(ownId)) return this.keep(run, ownId);
    if (!held && journal.isDeleted(ownId)) {
      plan.deletedCount++;
      if (!decisions.restoresDeleted) return this.holdBack(run, holders, 'deleted');
    }
    let id = held?.id ?? ownId;
    let fault = this.record(run, id, holders);
    // A closed trade is never reopened, so one that was closed too soon gives way to a new one.
    while (fault === 'doesNotFit' && laneOfTradeId(id) !== undefined && this.own.has(id))
      fault = this.record(run, (id += '~'), holders);
    if (fault) this.holdBack(run, holders, fault);
  }

  /** Removes the imported trades that no run stands for any more. */
  finish(): void {
    const { journal, plan, context } = this.planning;
    for (const [id, trade] of this.own) {
      if (this.staying.has(id) || (!this.absorbed.has(id) && !isUntouched(trade))) continue;
      const before = journal.held.get(id)!;
      const result = applyCommand(before.log, deleteTrade(), context);
      if (result.ok) plan.changes.push(changeOf('removed', before, { log: result.log, trade }));
    }
  }

  private isAsHeld({ movements }: Run, trade: Trade): boolean {
    const stored = movements.filter(({ kind }) => kind !== 'rename');
    const fills = stored.filter(isFill);
    const executions = trade.executions.filter(({ traded }) => traded.quantity !== '0');
    return (
      stored.length ===
        executions.length + trade.splits.length + trade.income.filter(({ ref }) => ref !== null).length &&
      fills.length === executions.length &&
      fills.every(({ quantity }, at) => quantity === executions[at]!.traded.quantity) &&
      movements.every(({ key }) => key === null || !this.fresh.has(key)) &&
      stored.every((movement) => movement.tradeId === trade.id || (isFill(movement) && movement.isPart))
    );
  }

  private use(run: Run, id: string): void {
    this.staying.add(id);
    for (const movement of run.movements) {
      for (const line of movement.lines) this.planning.usedLines.add(line);
      // No trade keeps a change of symbol, which later files still need.
      if (movement.kind === 'rename') this.planning.plan.waiting.push(movement);
    }
  }

  private keep(run: Run, id: string): void {
    this.use(run, id);
    this.countUnchanged(run);
  }

  private countUnchanged({ movements }: Run): void {
    if (movements.some(({ lines }) => lines.length > 0)) this.planning.plan.unchangedCount++;
  }

  /** Returns why it cannot be done, if so. */
  private record(run: Run, id: string, holders: readonly Trade[]): LeftOutReason | null {
    const { journal, plan, context, source } = this.planning;
    const before = journal.held.get(id) ?? null;
    const fills = run.movements.filter(isFill);
    if (fills.length > MAX_RECORDS_PER_TRADE) return 'tooManyFills';
    const others = holders.filter((holder) => holder.id !== id && !this.staying.has(holder.id));
    const details = firstDetails([...others.map(detailsOf), ...fills.map((fill) => fill.details)]);
    const log = before?.log ?? journal.deletedLogs.get(id) ?? emptyLog(id);
    const write = ({ past }: RunAsTrade) => recordRun(log, before?.trade, past, details, context);

    const plain = log.records.length === 0 ? plainResultOf(run) : null;
    if (plain) {
      const after = () => accepted(write(asPastTrade(run, source)!));
      plan.changes.push({ kind: 'added', id, before, after, ...plain });
    } else {
      const asTrade = asPastTrade(run, source, before?.trade);
      if (!asTrade) return before ? 'doesNotFit' : 'mixedCurrencies';
      const result = write(asTrade);
      if (!result.ok) return result.refusal.code === 'tooManyRecords' ? 'tooManyFills' : 'doesNotFit';
      this.leaveOut(asTrade.unconverted, 'mixedCurrencies');
      run.movements = run.movements.filter((movement) => !asTrade.unconverted.includes(movement));
      if (result.added.length === 0) this.countUnchanged(run);
      else
        plan.changes.push(
          changeOf(!before ? 'added' : this.own.has(id) ? 'continued' : 'matched', before, result),
        );
    }
    for (const holder of others) this.absorbed.add(holder.id);
    this.use(run, id);
    const { lines: [line] = [], ticker = '' } = fills.find((fill) => fill.details?.stop) ?? {};
    if (line && !usableLevels(run.direction, fills[0]!.price, details).stop)
      plan.flagged.push({ line, ticker, code: 'stopNotUsed' });
    return null;
  }

  private holdBack(run: Run, holders: readonly Trade[], reason: LeftOutReason): void {
    for (const { id } of holders) this.staying.add(id);
    this.leaveOut(run.movements, reason);
  }

  private leaveOut(movements: readonly Movement[], reason: LeftOutReason): void {
    const { plan } = this.planning;
    // Rows that the user has a say in come again with their file, and so are not kept.
    const mayCountLater = reason !== 'deleted' && reason !== 'doesNotFit' && reason !== 'tooManyFills';
    const lane = movements.find(({ key }) => key !== null)?.lane;
    for (const movement of movements) {
      for (const line of movement.lines) plan.leftOut.push({ line, reason, ticker: movement.ticker });
      const isOfLane = movement.tradeId === undefined || this.own.has(movement.tradeId);
      if (!mayCountLater || !isOfLane) continue;
      if (movement.key !== null) plan.waiting.push(movement);
      // A trade keeps no key for a split, so one that goes back to waiting needs a new one.
      else if (movement.kind === 'split' && lane)
        plan.waiting.push({ ...movement, lane, key: `${lane}.split.${movement.at}` });
    }
  }
}
