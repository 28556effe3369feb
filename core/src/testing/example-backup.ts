import { BACKUP_FORMAT } from '../backup';

const OPENED = '2026-03-02T15:00:00Z';

/** A plan in a backup file's shortest form: long 50 at 50, with its stop at 48 and one target at 54. */
export function examplePlanEntry(id: string, changes: object = {}) {
  return {
    id,
    ticker: id.toUpperCase(),
    assetClass: 'stock',
    direction: 'long',
    state: 'planned',
    entry: '50',
    stop: '48',
    riskPct: '1',
    riskAmount: '100',
    quantity: '50',
    createdAt: OPENED,
    updatedAt: OPENED,
    targets: [{ id: 'g1', price: '54', weightPct: '100' }],
    ...changes,
  };
}

const ENTRY = { id: 'x1', kind: 'entry', price: '50', quantity: '50', at: OPENED };

export function exampleActiveEntry(id: string, changes: object = {}) {
  return examplePlanEntry(id, { state: 'active', executions: [ENTRY], ...changes });
}

export function exampleClosedEntry(id: string, price: string, at: string, changes: object = {}) {
  const executions = [ENTRY, { id: 'x2', kind: 'close', price, quantity: '50', at }];
  return examplePlanEntry(id, {
    state: 'closed',
    closeNote: 'As planned',
    updatedAt: at,
    executions,
    ...changes,
  });
}

export function exampleBackup(trades: readonly object[], changes: object = {}): string {
  const settings = { accountSize: '10000', currency: 'USD', defaultRiskPct: '1' };
  return JSON.stringify({ format: BACKUP_FORMAT, version: 1, settings, trades, ...changes });
}
