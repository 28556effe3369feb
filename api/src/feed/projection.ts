import { foldTrade, isPublicIn, MAX_TARGETS, type PublicSetup, type TradeLog } from '@journal/core';
import type { Database } from '../db/database';
import { tradeKey } from '../db/trade-key';
import { positionAt } from './position';

type SetupFields = Omit<PublicSetup, 'tradeId' | 'authorId' | 'authorHandle' | 'updatedAt'>;

/** A merge can add hit targets to a full ladder, but no setup may swell the Feed without bound. */
const MOST_TARGETS_SHOWN = 2 * MAX_TARGETS;

/** The allow-list: a field that is not named here cannot reach another user. Null if the trade is private. */
function setupFields(log: TradeLog, epoch: string): SetupFields | null {
  if (!isPublicIn(log, epoch)) return null;
  const { deleted, ticker, assetClass, direction, entry, stop, targets, state } = foldTrade(log);
  if (deleted) return null;
  const shown = targets
    .slice(0, MOST_TARGETS_SHOWN)
    .map(({ price, weightPct, hitAt }) => ({ price, weightPct, hit: hitAt !== null }));
  return { ticker, assetClass, direction, entry, stop, targets: shown, state };
}

/** Brings the author's public setups in line with these logs. */
export async function projectSetups(
  db: Database,
  author: { id: string; epoch: string },
  logs: TradeLog[],
  time: number,
): Promise<void> {
  const withdrawn: string[] = [];
  const rows = [];
  for (const log of logs) {
    const fields = setupFields(log, author.epoch);
    const trade_id = tradeKey(log.id);
    if (!fields) withdrawn.push(trade_id);
    else
      rows.push({
        author_id: author.id,
        trade_id,
        position: positionAt(time),
        fields: JSON.stringify(fields),
      });
  }

  if (withdrawn.length > 0) {
    await db
      .deleteFrom('setups')
      .where('author_id', '=', author.id)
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
