import {
  type ImportDecisions,
  type ImportPlan,
  type RowOrder,
  type WaitingRow,
  openTradeFile,
  planImport,
  readOpenedFile,
} from '../import';
import { allAtOnce } from '../import/steps';
import { type Trade, type TradeLog, foldTrade } from '../trade';

const ACCOUNT = { currency: 'USD', timeZone: 'America/New_York' };

/** A journal in memory that files are imported into, one after another. */
export class ImportingJournal {
  readonly logs = new Map<string, TradeLog>();
  private waiting: WaitingRow[] = [];
  private order: RowOrder[] = [];
  private readonly removedByImport = new Set<string>();
  private clock = Date.parse('2026-06-01T00:00:00Z');
  private idsGiven = 0;

  constructor(private readonly device = 'a') {}

  /** Oldest first, without the deleted. */
  get trades(): Trade[] {
    return [...this.logs.values()]
      .map(foldTrade)
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt) || a.ticker.localeCompare(b.ticker));
  }

  import(text: string, decisions: ImportDecisions = {}): ImportPlan {
    const now = (this.clock += 1000);
    const held = new Map(this.trades.map((trade) => [trade.id, { trade, log: this.logs.get(trade.id)! }]));
    const deletedLogs = new Map([...this.logs].filter(([id]) => !held.has(id)));
    const facts = {
      held,
      deletedLogs,
      waiting: this.waiting,
      order: this.order,
      has: (id: string) => held.has(id),
      isDeleted: (id: string) => deletedLogs.has(id) && !this.removedByImport.has(id),
    };
    const context = {
      now: new Date(now).toISOString(),
      newId: () => this.device + String(++this.idsGiven).padStart(7, '0'),
    };
    const reading = allAtOnce(readOpenedFile(allAtOnce(openTradeFile(text)), ACCOUNT, now));
    const plan = allAtOnce(planImport(reading, facts, decisions, context));
    for (const { kind, id, after } of plan.changes) {
      this.logs.set(id, after().log);
      if (kind === 'removed') this.removedByImport.add(id);
    }
    // Through JSON, as the app stores them.
    this.waiting = JSON.parse(JSON.stringify(plan.waiting));
    this.order = plan.order;
    return plan;
  }
}
