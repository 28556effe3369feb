import assert from 'node:assert/strict';
import { type TradeLog, type TradeRecord, foldTrade, signOf } from '@journal/core';

interface Entry {
  /** Null until the trade joins an account. */
  user: string | null;
  /** Every record that a user made and that has not been destroyed on purpose. */
  owed: Set<string>;
  hides: Set<string>;
  publishings: { epoch: string; knew: Set<string> }[];
  erased: boolean;
}

const recordIds = (logs: Iterable<TradeLog>): Set<string> =>
  new Set([...logs].flatMap(({ records }) => records.map(({ id }) => id)));

/** What the users did, kept apart from the code under test, and what must follow from it. */
export class Ledger {
  private readonly trades = new Map<string, Entry>();

  noteWrite(user: string | null, { id, records }: TradeLog, added: TradeRecord[]): void {
    const entry = this.trades.get(id) ?? {
      user,
      owed: new Set(),
      hides: new Set(),
      publishings: [],
      erased: false,
    };
    this.trades.set(id, entry);
    for (const record of added) {
      entry.owed.add(record.id);
      if (record.type === 'hidden') entry.hides.add(record.id);
      if (record.type === 'published')
        entry.publishings.push({ epoch: record.epoch, knew: recordIds([{ id, records }]) });
    }
  }

  noteErased(id: string): void {
    Object.assign(this.trades.get(id)!, { erased: true, owed: new Set() });
  }

  noteJoined(user: string, ids: Iterable<string>): void {
    for (const id of ids) this.trades.get(id)!.user ??= user;
  }

  /** Trades that were made while signed out go where the next sign-in sends them. */
  noteMoved(user: string | null, ids: Iterable<string>): void {
    for (const id of ids) this.trades.get(id)!.user = user;
  }

  /** After a wipe or a restore, what exists nowhere else is gone by the user's or the operator's choice. */
  forgiveAllBut(survivors: TradeLog[]): void {
    const kept = recordIds(survivors);
    for (const { owed } of this.trades.values()) for (const id of owed) if (!kept.has(id)) owed.delete(id);
  }

  /** Without a user: of every trade. */
  assertNothingLost(copies: Iterable<TradeLog>, user?: string): void {
    const held = recordIds(copies);
    for (const [tradeId, entry] of this.trades) {
      if (user && entry.user !== user) continue;
      for (const id of entry.owed) assert.ok(held.has(id), `Record ${id} of ${tradeId} was lost`);
    }
  }

  /** A user's trades on the server, and the setups that others see. */
  assertServerIsSound(user: string, epoch: string, logs: Map<string, TradeLog>, setups: string[]): void {
    for (const log of logs.values()) {
      const { user: owner, erased, hides, publishings } = this.trades.get(log.id)!;
      assert.equal(owner, user, `${log.id} reached an account that it never joined`);
      assert.ok(!erased, `${log.id} was erased as never sent, yet reached the server`);
      if (!setups.includes(log.id)) continue;
      const received = log.records.filter(({ id }) => hides.has(id));
      const isMeant = publishings.some(
        (act) => act.epoch === epoch && received.every(({ id }) => act.knew.has(id)),
      );
      assert.ok(isMeant, `${log.id} is private, yet in the Feed`);
    }
  }
}

export function assertCountedOnce(log: TradeLog): void {
  const { executions, openQuantity } = foldTrade(log);
  const slots = executions.flatMap(({ kind, targetId }) => targetId ?? (kind === 'entry' ? kind : []));
  assert.equal(new Set(slots).size, slots.length, `An entry or a target of ${log.id} counts twice`);
  assert.ok(signOf(openQuantity) >= 0, `${log.id} has sold more than it bought`);
}
