import assert from 'node:assert/strict';
import {
  type SharedValue,
  type TradeLog,
  foldTrade,
  holdsAll,
  isErased,
  isReadable,
  mergeCopies,
  oldestFirst,
  replacesValue,
  signOf,
} from '@journal/core';
import { type Journal, isShownAsPublic } from '@/storage/journal';
import { storedTrades } from './stored-trades';

/** One account as the server holds it. */
export interface ServerView {
  epoch: string;
  logs: Map<string, TradeLog>;
  values: SharedValue[];
  /** Of every account. */
  setups: string[];
}

const byKey = (values: SharedValue[]) => new Map(values.map((value) => [value.key, value]));

export function assertCountedOnce(log: TradeLog): void {
  const { executions, openQuantity } = foldTrade(log);
  const slots = executions.flatMap(
    ({ kind, targetId, ref }) => ref ?? targetId ?? (kind === 'entry' ? kind : []),
  );
  assert.equal(
    new Set(slots).size,
    slots.length,
    `An entry, a target or an imported row of ${log.id} counts twice`,
  );
  assert.ok(signOf(openQuantity) >= 0, `${log.id} has sold more than it bought`);
}

/** Whatever a device no longer means to send, the server has. */
export async function assertSyncedIsTrue(journal: Journal, { logs, values }: ServerView): Promise<void> {
  for (const { log, sync } of await storedTrades(journal)) {
    const copy = logs.get(log.id);
    const isThere = copy && (holdsAll(copy, log) || mergeCopies(copy, log) === copy);
    assert.ok(sync.dirty || isThere, `${log.id} is marked as synced, and is not`);
  }
  const [waiting, onServer] = [byKey(journal.sharedValues.waiting()), byKey(values)];
  for (const value of journal.sharedValues.all()) {
    const isThere = !replacesValue(value, onServer.get(value.key));
    assert.ok(waiting.has(value.key) || isThere, `The value ${value.key} is marked as synced, and is not`);
  }
}

/** Once sync has come to rest. */
export async function assertAgrees(journal: Journal, { logs, values, setups }: ServerView): Promise<void> {
  assert.deepEqual(byKey(JSON.parse(JSON.stringify(journal.sharedValues.all()))), byKey(values));
  const held = await storedTrades(journal);
  assert.deepEqual(held.map(({ log }) => log.id).sort(), [...logs.keys()].sort());
  const inOrder = ({ records }: TradeLog): string => JSON.stringify([...records].sort(oldestFirst));
  const needingUpdate = journal.state.getState().needsUpdate.map(({ id }) => id);

  for (const { log, sync } of held) {
    assert.equal(inOrder(log), inOrder(logs.get(log.id)!), `${log.id} differs from the server's copy`);
    assert.ok(!sync.dirty, `${log.id} never synced`);
    const isPublic = isShownAsPublic(journal.listings.get(log.id)!);
    assert.equal(
      isPublic && isReadable(log),
      setups.includes(log.id),
      `${log.id} misstates whether it is public`,
    );
    assert.equal(sync.mayBePublic, isPublic, `${log.id} misstates whether it may be public`);
    assert.equal(
      needingUpdate.includes(log.id),
      !isReadable(log) && !isErased(log),
      `${log.id} is in the wrong list`,
    );
  }
}
