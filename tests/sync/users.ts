import assert from 'node:assert/strict';
import { type SharedValue, foldTrade, isReadable, replacesValue, savePlan } from '@journal/core';
import { EXAMPLE_PLAN, type SeededRandom } from '@journal/core/testing';
import { isSyncOn } from '@/api/account/account-state';
import type { TestDevice } from './device';
import { FUTURE_KINDS, writeFromFuture } from './future';
import { Ledger } from './ledger';
import { type Deed, IMPORT, randomDeed } from './trading';
import { TypedValues } from './typed-values';

const VALUE_KEYS = ['setting:accountSize', 'setting:defaultRiskPct', 'template:steps'];

/** What people do to their journals in the simulation, each noted for the checks. */
export class Users {
  readonly ledger = new Ledger();
  readonly typed = new TypedValues();
  /** Whose journal each device has open, as its user would expect. */
  readonly openFor = new Map<TestDevice, string>();
  private serial = 0;

  constructor(private readonly random: SeededRandom) {}

  plan(device: TestDevice): Promise<void> {
    return this.write(device, device.newId(), { command: savePlan(EXAMPLE_PLAN) });
  }

  /** An importer gives a file's trade the same id every time. */
  importFile(device: TestDevice): Promise<void> {
    return this.write(device, `imported-by-${this.openFor.get(device)}`, IMPORT);
  }

  async trade(device: TestDevice): Promise<void> {
    const id = await this.pickTrade(device);
    if (id === undefined) return;
    const trade = foldTrade((await device.journal.read([id]))[0]!.log);
    const { account } = device.accounts;
    const epoch = isSyncOn(account) ? account.epoch : undefined;
    await this.write(device, id, randomDeed(this.random, trade, epoch, ++this.serial));
  }

  async tradeFromFuture(device: TestDevice): Promise<void> {
    const id = await this.pickTrade(device);
    if (id === undefined) return;
    const log = await writeFromFuture(device.journal, id, this.random.pick([...FUTURE_KINDS]));
    this.ledger.noteWrite(this.openFor.get(device) ?? null, log, log.records.slice(-1));
    await this.choose(device, 'setting:unheardOf');
  }

  async withdrawUnreadable({ journal }: TestDevice): Promise<void> {
    const { id } = this.random.pick([...journal.state.getState().needsUpdate]) ?? {};
    if (id === undefined) return;
    await journal.withdraw(id);
    const { log } = (await journal.read([id]))[0]!;
    assert.ok(!isReadable(log));
    this.ledger.noteWrite(null, log, log.records.slice(-1));
  }

  /** The value names whose it is, so that one in another's account would show. */
  async choose(device: TestDevice, key = this.random.pick(VALUE_KEYS)): Promise<void> {
    const { sharedValues } = device.journal;
    await sharedValues.load();
    const held = (): SharedValue | undefined => sharedValues.all().find((value) => value.key === key);
    const before = held();
    const value = { by: this.openFor.get(device) ?? null, serial: ++this.serial };
    await sharedValues.set(key, this.random.chance(0.1) ? undefined : value);
    assert.ok(replacesValue(held()!, before), `A choice of ${key} loses to the one that it replaced`);
  }

  private async pickTrade({ journal }: TestDevice): Promise<string | undefined> {
    await journal.loadEverything();
    const { open, finished } = journal.state.getState();
    // Mostly the same few on every device, so that their edits collide.
    const favourites = [...open].sort((a, b) => a.id.localeCompare(b.id)).slice(0, 2);
    return this.random.pick(this.random.chance(0.8) ? favourites : [...open, ...finished])?.id;
  }

  private async write(
    device: TestDevice,
    id: string,
    { command, typed = {}, overrides = [] }: Deed,
  ): Promise<void> {
    const [before] = await device.journal.read([id]);
    const result = await device.journal.run(id, command);
    if (!result.ok) return;
    const added = result.log.records.filter((record) => result.added.includes(record.id));
    this.ledger.noteWrite(this.openFor.get(device) ?? null, result.log, added);
    this.typed.note(before ? foldTrade(before.log) : null, result.trade, added[0]?.id, typed, overrides);
    if (!(await device.journal.read([id]))[0]) this.ledger.noteErasedUnsent(result.log);
  }
}
