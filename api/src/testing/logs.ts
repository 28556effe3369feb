import { randomUUID } from 'node:crypto';
import type { Command, Plan, TradeLog } from '@journal/core';
import { plannedTrade, TradeScript } from '@journal/core/testing';

/** The log once a device of its own has run these commands on it. */
export const after = (log: TradeLog, ...commands: Command[]): TradeLog =>
  new TradeScript(log, randomUUID(), '2026-03-03T12:00:00Z').run(...commands).log;

/** With a record from a later version, of this many bytes or so, that changes no result. */
export const padded = (log: TradeLog, bytes: number): TradeLog => {
  const padding = {
    id: randomUUID(),
    type: 'drawing',
    updatedAt: '2026-03-03T12:00:00.000Z',
    path: 'x'.repeat(bytes),
  };
  return { id: log.id, records: [...log.records, padding] };
};

export const planned = (id: string, changes: Partial<Plan> = {}): TradeLog => ({
  ...plannedTrade(changes, { id: randomUUID() }).log,
  id,
});
