import {
  foldTrade,
  hasPlan,
  isPublicIn,
  isReadable,
  MAX_TARGETS,
  type PublicSetup,
  type TradeLog,
} from '@journal/core';
import type { Database } from '../db/database';
import { tradeKey } from '../db/trade-key';
import { positionAt } from './position';

export type SetupFields = Omit<PublicSetup, 'tradeId' | 'authorId' | 'authorHandle' | 'updatedAt'>;

/** A merge can add hit targets to a full ladder, but no setup may swell the Feed without bound. */
const MOST_TARGETS_SHOWN = 2 * MAX_TARGETS;

/**
 * The allow-list: a field that is not named here cannot reach another user. Null if the trade is private, or
 * needs a newer format, which might withdraw it in a way that this server cannot see.
 * After changing what it returns, raise `SETUPS_FORMAT`.
 */
export function setupFields(log: TradeLog, epoch: string): SetupFields | null {
  if (!isPublicIn(log, epoch) || !isReadable(log)) return null;
  const trade = foldTrade(log);
  if (trade.deleted || !hasPlan(trade)) return null;
  const { ticker, assetClass, direction, priceCurrency, entry, stop, targets, plannedRR, state } = trade;
  const shown = targets
    .slice(0, MOST_TARGETS_SHOWN)
    .map(({ price, weightPct, hitAt }) => ({ price, weightPct, hit: hitAt !== null }));
  return { ticker, assetClass, direction, priceCurrency, entry, stop, targets: shown, plannedRR, state };
}

/** Brings the author's public setups in line with these logs. */
export function projectSetups(
  db: Database,
  author: { id: string; epoch: string },
  logs: TradeLog[],
  time: number,
): Promise<void> {
  const setups = logs.map((log) => ({ tradeId: log.id, fields: setupFields(log, author.epoch) }));
  return storeSetups(db, author.id, setups, time);
}

/** Publishes each setup that has fields, and withdraws each that has none. */
export async function storeSetups(
  db: Database,
  authorId: string,
  setups: { tradeId: string; fields: SetupFields | null }[],
  time: number,
): Promise<void> {
  const withdrawn: string[] = [];
  const rows = [];
  for (const { tradeId, fields } of setups) {
    const trade_id = tradeKey(tradeId);
    if (!fields) withdrawn.push(trade_id);
    else
      rows.push({
        author_id: authorId,
        trade_id,
        position: positionAt(time),
        fields: JSON.stringify(fields),
      });
  }

  if (withdrawn.length > 0) {
    await db
      .deleteFrom('setups')
      .where('author_id', '=', authorId)
      .where('trade_id', 'in', withdrawn)
      .execute();
  }
  if (rows.length === 0) return;
  await db
    .insertInto('setups')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['author_id', 'trade_id'])
        .doUpdateSet((eb) => ({ position: eb.ref('excluded.position'), fields: eb.ref('excluded.fields') }))
        // A private edit leaves the setup's time alone, so the Feed does not show that there was one.
        .whereRef('setups.fields', '!=', 'excluded.fields'),
    )
    .execute();
}
