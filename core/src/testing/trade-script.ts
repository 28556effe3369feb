import type { Plan } from '../plan';
import {
  type Command,
  type Refusal,
  type Trade,
  type TradeLog,
  applyCommand,
  emptyLog,
  foldTrade,
  mergeLogs,
  recordTrade,
  savePlan,
} from '../trade';

/** The plan of the worked examples: 50 shares, 100 at risk, a planned R:R of 2.8. */
export const EXAMPLE_PLAN: Plan = {
  ticker: 'AAPL',
  assetClass: 'stock',
  direction: 'long',
  currency: 'USD',
  accountSize: '10000',
  riskPct: '1',
  entry: '50',
  stop: '48',
  targets: [
    { id: 'g1', price: '54', weightPct: '60' },
    { id: 'g2', price: '58', weightPct: '40' },
  ],
  thesis: '',
};

const HOUR = 3_600_000;

/** One device's copy of one trade, with a clock that moves an hour for each command. */
export class TradeScript {
  log: TradeLog;
  private readonly device: string;
  private clock: number;
  private idsGiven = 0;

  constructor(log: TradeLog, device: string, now: string) {
    this.log = log;
    this.device = device;
    this.clock = Date.parse(now);
  }

  get trade(): Trade {
    return foldTrade(this.log);
  }

  get now(): string {
    return new Date(this.clock).toISOString();
  }

  /** Returns the refusal, or null once the command is applied. */
  attempt(command: Command): Refusal | null {
    this.clock += HOUR;
    const newId = (): string => `${this.device}-${++this.idsGiven}`;
    const result = applyCommand(this.log, command, { now: this.now, newId });
    if (!result.ok) return result.refusal;
    this.log = result.log;
    return null;
  }

  run(...commands: Command[]): this {
    for (const command of commands) {
      const refusal = this.attempt(command);
      if (refusal) throw new Error(`Refused: ${JSON.stringify(refusal)}`);
    }
    return this;
  }

  /** A copy on another device. */
  fork(device: string, now = this.now): TradeScript {
    return new TradeScript(this.log, device, now);
  }

  merge(other: TradeScript): this {
    this.log = mergeLogs(this.log, other.log);
    this.clock = Math.max(this.clock, other.clock);
    return this;
  }
}

export function plannedTrade(
  plan: Partial<Plan> = {},
  { id = 't1', now = '2026-03-02T13:00:00Z' } = {},
): TradeScript {
  return new TradeScript(emptyLog(id), id, now).run(savePlan({ ...EXAMPLE_PLAN, ...plan }));
}

/** Bought 50 at 50 and, unless it is left open, sold at 54, with no plan or stop. */
export function unplannedTrade({ id = 't1', isOpen = false } = {}): TradeScript {
  const fills = [
    { adds: true, price: '50', quantity: '50', at: '2026-02-02T15:00:00Z' },
    { adds: false, price: '54', quantity: '50', at: '2026-02-09T15:00:00Z' },
  ];
  const { ticker, assetClass, direction, currency } = EXAMPLE_PLAN;
  return new TradeScript(emptyLog(id), id, '2026-03-02T13:00:00Z').run(
    recordTrade({
      ticker,
      assetClass,
      direction,
      currency,
      closeNote: 'Logged',
      fills: fills.slice(0, isOpen ? 1 : 2),
    }),
  );
}
