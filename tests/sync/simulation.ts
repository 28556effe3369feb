import assert from 'node:assert/strict';
import { type Command, type TradeLog, foldTrade, holdsAll, savePlan } from '@journal/core';
import { EXAMPLE_PLAN, type SeededRandom, seededRandom } from '@journal/core/testing';
import { isSyncOn } from '@/api/account/account-state';
import { looseTradeIds } from '@/api/account/signed-out-trades';
import { readEpoch } from '@/api/sync/link';
import type { StoredTrade } from '@/storage/journal';
import type { Server } from '../../api/src/server';
import { TestDevice } from './device';
import { FaultyNetwork, settle } from './faulty-network';
import { Ledger, assertCountedOnce } from './ledger';
import { type Restore, SERVER_URL, epochOf, logsOnServer, sessionFor, setupIds, takeBackup } from './server';
import { storedTrades } from './stored-trades';
import { randomCommand } from './trading';

const STEPS = 160;
const FAULT_RATE = 0.25;
const YEAR_MS = 365 * 86_400_000;
const USERS = ['first', 'second'];

/** Three devices and two accounts on a bad network, then on a good one until all must agree. */
class Simulation {
  private readonly random: SeededRandom;
  private readonly network: FaultyNetwork;
  private readonly devices: TestDevice[];
  private readonly ledger = new Ledger();
  private readonly userIds = new Map<string, string>();
  /** Whose journal each device has open, as its user would expect. */
  private readonly openFor = new Map<TestDevice, string>();
  private readonly callsWithSyncOff: string[] = [];
  private restore!: Restore;
  private time = Date.UTC(2026, 0, 1);

  constructor(
    private readonly server: Server,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    this.network = new FaultyNetwork(server, this.random, (name, { url }) => {
      const { account } = this.devices.find((device) => device.name === name)!.accounts;
      if (url !== '/auth/sign-out' && (!account || account.sync === 'off')) this.callsWithSyncOff.push(url!);
    });
    this.devices = ['a', 'b', 'c'].map((name) => {
      const isOnline = () => this.random.chance(0.9);
      const device = new TestDevice(name, { isOnline, adapter: this.network.adapterFor(name) });
      const clockError = this.random.pick([0, 0, -YEAR_MS, YEAR_MS, 90_000]);
      device.now = () => this.time + clockError;
      return device;
    });
  }

  async run(): Promise<void> {
    await this.server.db.deleteFrom('users').execute();
    for (const user of USERS) this.userIds.set(user, (await sessionFor(this.server, user)).userId);
    this.restore = await takeBackup(this.server);
    for (let step = 0; step < STEPS; step++) {
      this.time += this.random.integer(0, 60_000);
      await this.act(this.random.pick(this.devices));
      await settle();
      for (let moves = this.random.integer(0, 3); moves > 0; moves--) await this.network.moveOne(FAULT_RATE);
      if (step % 8 === 0) await this.assertSound();
    }
    for (const user of USERS) await this.converge(user);
  }

  private act(device: TestDevice): unknown {
    const { accounts } = device;
    const isSignedIn = accounts.account?.expired === false;
    const actions: [weight: number, action: () => unknown][] = [
      [6, () => this.write(device, device.newId(), savePlan(EXAMPLE_PLAN))],
      [40, () => this.trade(device)],
      [22, () => device.fireTimers()],
      [12, () => void accounts.syncNow()],
      [isSignedIn ? 0 : 30, () => this.signIn(device, USERS[this.random.chance(0.75) ? 0 : 1]!)],
      [2, () => void accounts.signOut()],
      [1.5, () => isSyncOn(accounts.account) && void accounts.turnSyncOff()],
      [6, () => accounts.turnSyncOn()],
      [2, () => this.relaunch(device)],
      [2, () => this.fillDiskBriefly(device)],
      [1, () => this.destroy(() => device.wipe().then(() => this.openFor.delete(device)))],
      [1.5, async () => (this.restore = await takeBackup(this.server))],
      [0.8, () => this.destroy(() => this.restore({ keepsSessions: this.random.chance(0.5) }))],
    ];
    let roll = this.random.next() * actions.reduce((sum, [weight]) => sum + weight, 0);
    return actions.find(([weight]) => (roll -= weight) < 0)?.[1]();
  }

  private async trade(device: TestDevice): Promise<void> {
    await device.journal.loadEverything();
    const { open, finished } = device.journal.state.getState();
    // Mostly the same few on every device, so that their edits collide.
    const favourites = [...open].sort((a, b) => a.id.localeCompare(b.id)).slice(0, 2);
    const chosen = this.random.pick(this.random.chance(0.8) ? favourites : [...open, ...finished]);
    if (!chosen) return;
    const trade = foldTrade((await device.journal.read([chosen.id]))[0]!.log);
    const { account } = device.accounts;
    const epoch = isSyncOn(account) ? account.epoch : undefined;
    await this.write(device, trade.id, randomCommand(this.random, trade, epoch));
  }

  private async write(device: TestDevice, id: string, command: Command): Promise<void> {
    const [before] = await device.journal.read([id]);
    const result = await device.journal.run(id, command);
    if (!result.ok) return;
    const added = result.log.records.slice(before?.log.records.length);
    this.ledger.noteWrite(this.openFor.get(device) ?? null, result.log, added);
    if (!(await device.journal.read([id]))[0]) this.ledger.noteErased(id);
  }

  private async signIn(device: TestDevice, user: string): Promise<void> {
    const joins = this.random.chance(0.8);
    const own = this.openFor.has(device) ? [] : await storedTrades(device.journal);
    if (joins)
      this.ledger.noteJoined(
        user,
        own.map(({ log }) => log.id),
      );
    await device.signIn(SERVER_URL, await sessionFor(this.server, user), async ({ source }) => {
      if (source === 'signedOut')
        this.ledger.noteMoved(joins ? user : null, await looseTradeIds(device.journal));
      return joins ? 'join' : 'keepApart';
    });
    this.openFor.set(device, user);
  }

  private relaunch(device: TestDevice): void {
    this.network.hangUp(device.name);
    device.launch();
  }

  private async fillDiskBriefly(device: TestDevice): Promise<void> {
    for (const store of device.stores.values()) store.isFull = true;
    for (let moves = 0; moves < 4; moves++) await this.network.moveOne(0);
    for (const store of device.stores.values()) store.isFull = false;
  }

  private async destroy(action: () => Promise<unknown>): Promise<void> {
    await this.assertSound();
    await action();
    this.ledger.forgiveAllBut(await this.everyCopy());
  }

  private async everyCopy(): Promise<TradeLog[]> {
    const copies: TradeLog[] = [];
    for (const userId of this.userIds.values())
      copies.push(...(await logsOnServer(this.server, userId)).values());
    for (const device of this.devices) {
      for (const name of device.stores.keys()) {
        copies.push(...(await storedTrades(device.journalNamed(name))).map(({ log }) => log));
      }
    }
    return copies;
  }

  private async assertSound(): Promise<void> {
    assert.deepEqual(this.callsWithSyncOff, []);
    this.ledger.assertNothingLost(await this.everyCopy());
    const setups = await setupIds(this.server);
    for (const [user, userId] of this.userIds) {
      const [logs, epoch] = [await logsOnServer(this.server, userId), await epochOf(this.server, userId)];
      this.ledger.assertServerIsSound(user, epoch, logs, setups);
      for (const device of this.devices) {
        if (this.openFor.get(device) !== user || (await readEpoch(device.journal)) !== epoch) continue;
        for (const { log, sync } of await storedTrades(device.journal)) {
          const copy = logs.get(log.id);
          assert.ok(sync.dirty || (copy && holdsAll(copy, log)), `${log.id} is marked as synced, and is not`);
        }
      }
    }
  }

  private async drain(): Promise<void> {
    for (let turns = 0; turns < 30; turns++) {
      await settle();
      while (!this.network.isIdle) await this.network.moveOne(0);
      if (this.devices.every(({ timers }) => timers.size === 0)) return;
      for (const device of this.devices) device.fireTimers();
    }
    assert.fail('Sync never came to rest');
  }

  private async converge(user: string): Promise<void> {
    for (const device of this.devices) {
      void device.accounts.signOut();
      await this.signIn(device, user);
    }
    // What one device sends in a pass reaches the others in the next.
    for (let pass = 0; pass < 3; pass++) {
      for (const device of this.devices) void device.accounts.syncNow();
      await this.drain();
    }
    await this.assertSound();

    const logs = await logsOnServer(this.server, this.userIds.get(user)!);
    const setups = await setupIds(this.server);
    this.ledger.assertNothingLost(logs.values(), user);
    for (const log of logs.values()) assertCountedOnce(log);
    for (const device of this.devices) {
      const held: StoredTrade[] = await storedTrades(device.journal);
      assert.deepEqual(held.map(({ log }) => log.id).sort(), [...logs.keys()].sort());
      for (const { log, sync } of held) {
        const trade = foldTrade(log);
        assert.deepEqual(trade, foldTrade(logs.get(log.id)!));
        assert.ok(!sync.dirty, `${log.id} never synced`);
        assert.equal(trade.isPublic, setups.includes(log.id), `${log.id} misstates whether it is public`);
        assert.equal(sync.mayBePublic, trade.isPublic);
      }
    }
  }
}

/** Runs one seed on this server, which it empties first. Rejects, naming the seed, if a rule is broken. */
export function simulate(server: Server, seed: number): Promise<void> {
  return new Simulation(server, seed).run().catch((cause: Error) => {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  });
}
