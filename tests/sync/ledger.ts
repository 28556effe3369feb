import assert from 'node:assert/strict';
import { type RecordEnvelope, type TradeLog, isDeleted, isErased, isReadable } from '@journal/core';

interface Entry {
  /** Null until the trade joins an account. */
  user: string | null;
  /** Every record that a user made and that has not been destroyed on purpose, as the text that it was made as. */
  owed: Map<string, { text: string; updatedAt: string; isMark: boolean }>;
  hides: Set<string>;
  publishings: { epoch: string; knew: Set<string> }[];
  /** Records that the device erased outright, since it had never sent them. */
  neverSent: Set<string>;
  /** The time of the newest record in any copy that was deleted. */
  deletedThrough: string;
  wasErased: boolean;
}

const recordIds = (logs: Iterable<TradeLog>): Set<string> =>
  new Set([...logs].flatMap(({ records }) => records.map(({ id }) => id)));

/** What the users did, kept apart from the code under test, and what must follow from it. */
export class Ledger {
  private readonly trades = new Map<string, Entry>();

  noteWrite(user: string | null, log: TradeLog, added: RecordEnvelope[]): void {
    const entry: Entry = this.trades.get(log.id) ?? {
      user,
      owed: new Map(),
      hides: new Set(),
      publishings: [],
      neverSent: new Set(),
      deletedThrough: '',
      wasErased: false,
    };
    this.trades.set(log.id, entry);
    for (const record of added) {
      const { id, type, updatedAt } = record;
      entry.owed.set(id, {
        text: JSON.stringify(record),
        updatedAt,
        isMark: type === 'hidden' || type === 'published',
      });
      if (type === 'hidden') entry.hides.add(id);
      if ('epoch' in record) entry.publishings.push({ epoch: String(record.epoch), knew: recordIds([log]) });
    }
    if (isDeleted(log)) this.noteDeleted(log);
  }

  noteErasedUnsent({ id, records }: TradeLog): void {
    const { owed, neverSent } = this.trades.get(id)!;
    for (const record of records) if (owed.delete(record.id)) neverSent.add(record.id);
  }

  /** The server may erase only what is deleted. With it go the marks, and all that is no newer than a deletion. */
  noteSwept(before: Map<string, TradeLog>, after: Map<string, TradeLog>): void {
    for (const log of before.values()) {
      if (isErased(log) || !isErased(after.get(log.id)!)) continue;
      assert.ok(isDeleted(log), `${log.id} was erased, and was not deleted`);
      this.noteDeleted(log);
      this.trades.get(log.id)!.wasErased = true;
    }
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
    for (const { owed } of this.trades.values())
      for (const id of owed.keys()) if (!kept.has(id)) owed.delete(id);
  }

  /** Without a user: of every trade. */
  assertNothingLost(copies: Iterable<TradeLog>, user?: string): void {
    const held = new Map(
      [...copies].flatMap(({ records }) => records.map((record) => [record.id, record] as const)),
    );
    for (const [tradeId, entry] of this.trades) {
      if (user && entry.user !== user) continue;
      for (const [id, { text, updatedAt, isMark }] of entry.owed) {
        if (entry.wasErased && (isMark || updatedAt <= entry.deletedThrough)) continue;
        assert.ok(held.has(id), `Record ${id} of ${tradeId} was lost`);
        if (user) assert.equal(JSON.stringify(held.get(id)), text, `Record ${id} of ${tradeId} was altered`);
      }
    }
  }

  /** A user's trades on the server, and the setups that others see. */
  assertServerIsSound(user: string, epoch: string, logs: Map<string, TradeLog>, setups: string[]): void {
    for (const log of logs.values()) {
      const { user: owner, neverSent, hides, publishings } = this.trades.get(log.id)!;
      assert.equal(owner, user, `${log.id} reached an account that it never joined`);
      assert.ok(
        !log.records.some(({ id }) => neverSent.has(id)),
        `${log.id} was erased as never sent, yet was sent`,
      );
      if (!setups.includes(log.id)) continue;
      const received = log.records.filter(({ id }) => hides.has(id));
      const isMeant = publishings.some(
        (act) => act.epoch === epoch && received.every(({ id }) => act.knew.has(id)),
      );
      assert.ok(isMeant, `${log.id} is private, yet in the Feed`);
      assert.ok(isReadable(log), `${log.id} is in the Feed of a server that cannot read it`);
    }
  }

  private noteDeleted({ id, records }: TradeLog): void {
    const entry = this.trades.get(id)!;
    for (const { updatedAt } of records)
      if (updatedAt > entry.deletedThrough) entry.deletedThrough = updatedAt;
  }
}
