import { randomUUID } from 'node:crypto';
import { applyCommand, emptyLog, savePlan, type Command, type Plan, type TradeLog } from '@journal/core';

const PLAN: Plan = {
  ticker: 'AAPL',
  assetClass: 'stock',
  direction: 'long',
  currency: 'USD',
  accountSize: '10000',
  riskPct: '1',
  entry: '50',
  stop: '48',
  targets: [
    { id: 'first', price: '54', weightPct: '60' },
    { id: 'second', price: '58', weightPct: '40' },
  ],
  thesis: '',
};

/** The log once a device has run these commands on it. */
export function after(log: TradeLog, ...commands: Command[]): TradeLog {
  return commands.reduce((current, command) => {
    const result = applyCommand(current, command, { now: new Date().toISOString(), newId: randomUUID });
    if (!result.ok) throw new Error(`Refused: ${result.refusal.code}`);
    return result.log;
  }, log);
}

export const planned = (id: string, changes: Partial<Plan> = {}): TradeLog =>
  after(emptyLog(id), savePlan({ ...PLAN, ...changes }));
