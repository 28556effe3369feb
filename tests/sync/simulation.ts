import assert from 'node:assert/strict';
import { ERASE_AFTER_DAYS, type TradeLog, isDeleted, isReadable, replacesValue } from '@journal/core';
import { type SeededRandom, seededRandom } from '@journal/core/testing';
import { isSyncOn } from '@/api/account/account-state';
import { looseTradeIds } from '@/api/account/signed-out-trades';
import { readEpoch } from '@/api/sync/link';
import type { KeyValueStore } from '@/platform/key-value';
import { DAY } from '../../api/src/durations';
import { eraseDeletedTrades } from '../../api/src/sync/erase-deleted';
import { type ServerView, assertAgrees, assertCountedOnce, assertSyncedIsTrue } from './checks';
import { TestDevice } from './device';
import { FaultyNetwork, settle } from './faulty-network';
import {
  type ClockedServer,
  type Restore,
  SERVER_URL,
  epochOf,
  logsOnServer,
  sessionFor,
  setupIds,
  takeBackup,
  valuesOnServer,
} from './server';
import { storedTrades } from './stored-trades';
import { Users } from './users';

const STEPS = 160;
const FAULT_RATE = 0.25;
const YEAR = 365 * DAY;
const USERS = ['first', 'second'];

/** Three devices and two accounts on a bad network, then on a good one until all must agree. */
class Simulation {
  private readonly random: SeededRandom;
  private readonly network: FaultyNetwork;
  private readonly devices: TestDevice[];
  private readonly users: Users;
  private readonly userIds = new Map<string, string>();
  private readonly callsWithSyncOff: string[] = [];
  /** Journals that have not synced since an unannounced rollback, and so cannot know of it. */
  private unaware = new Set<KeyValueStore>();
  private restore!: Restore;

  constructor(
    private readonly server: ClockedServer,
    seed: number,
  ) {
    server.clock.time = Date.UTC(2026, 0, 1);
    this.random = seededRandom(seed);
    this.users = new Users(this.random);
    this.network = new FaultyNetwork(server, this.random, (name, { url }) => {
      const { account } = this.devices.find((device) => device.name === name)!.accounts;
      if (url !== '/auth/sign-out' && (!account || account.sync === 'off')) this.callsWithSyncOff.push(url!);
    });
    this.devices = ['a', 'b', 'c'].map((name) => {
      const isOnline = () => this.random.chance(0.9);
      const device = new TestDevice(name, { isOnline, adapter: this.network.adapterFor(name) });
      const clockError = this.random.pick([0, 0, -YEAR, YEAR, 90_000]);
      device.now = () => server.now() + clockError;
      return device;
    });
  }

  async run(): Promise<void> {
    await this.server.db.deleteFrom('users').execute();
    await this.server.db.updateTable('installation').set({ restored_at: 0 }).execute();
    for (const user of USERS) this.userIds.set(user, (await sessionFor(this.server, user)).userId);
    this.restore = await takeBackup(this.server);
    for (let step = 0; step < STEPS; step++) {
      this.server.clock.time! += this.random.integer(0, 60_000);
      await this.act(this.random.pick(this.devices));
      await settle();
      for (let moves = this.random.integer(0, 3); moves > 0; moves--) await this.network.moveOne(FAULT_RATE);
      if (step % 8 === 0) await this.assertSound();
    }
    for (const device of this.devices) device.isInForeground = false;
    for (const user of USERS) await this.converge(user);
  }

  private act(device: TestDevice): unknown {
    const { accounts } = device;
    const { users, random } = this;
    const isSignedIn = accounts.account?.expired === false;
    const actions: [weight: number, action: () => unknown][] = [
      [6, () => users.plan(device)],
      [48, () => users.trade(device)],
      [isSignedIn ? 3 : 0, () => users.importFile(device)],
      [5, () => users.choose(device)],
      [device.name === 'c' ? 4 : 0, () => users.tradeFromFuture(device)],
      [1, () => users.withdrawUnreadable(device)],
      [22, () => device.fireTimers()],
      [12, () => void this.syncNow(device)],
      [2, () => (device.isInForeground = !device.isInForeground)],
      [isSignedIn ? 0 : 30, () => this.signIn(device, USERS[random.chance(0.75) ? 0 : 1]!)],
      [2, () => void accounts.signOut()],
      [1.5, () => isSyncOn(accounts.account) && void accounts.turnSyncOff()],
      [6, () => accounts.turnSyncOn()],
      [2, () => this.relaunch(device)],
      [2, () => this.fillDiskBriefly(device)],
      [1, () => this.destroy(() => device.wipe().then(() => users.openFor.delete(device)))],
      [3, () => this.letAMonthPass()],
      [2, async () => (this.restore = await takeBackup(this.server))],
      [0.5, () => this.destroy(() => this.restore(random.pick(['keepingSessions', 'endingSessions'])))],
      [0.8, () => this.destroy(() => this.rollBack())],
    ];
    let roll = random.next() * actions.reduce((sum, [weight]) => sum + weight, 0);
    return actions.find(([weight]) => (roll -= weight) < 0)?.[1]();
  }

  private async syncNow({ accounts, journal }: TestDevice): Promise<void> {
    const [{ unaware }, session] = [this, accounts.account];
    await accounts.syncNow();
    if (accounts.status.getState()?.phase === 'synced' && accounts.account === session)
      unaware.delete(journal.store);
  }

  private async signIn(device: TestDevice, user: string): Promise<void> {
    const { ledger, openFor } = this.users;
    const joins = this.random.chance(0.8);
    const own = openFor.has(device) || !joins ? [] : await storedTrades(device.journal);
    ledger.noteJoined(
      user,
      own.map(({ log }) => log.id),
    );
    await device.signIn(SERVER_URL, await sessionFor(this.server, user), async ({ source }) => {
      if (source === 'signedOut') ledger.noteMoved(joins ? user : null, await looseTradeIds(device.journal));
      return joins ? 'join' : 'keepApart';
    });
    openFor.set(device, user);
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

  private async letAMonthPass(): Promise<void> {
    this.server.clock.time! += ERASE_AFTER_DAYS * DAY;
    const everyLog = async () => new Map((await this.logsOfEveryAccount()).map((log) => [log.id, log]));
    const before = await everyLog();
    await eraseDeletedTrades(this.server);
    this.users.ledger.noteSwept(before, await everyLog());
  }

  private async rollBack(): Promise<void> {
    await this.restore('unannounced');
    this.unaware = new Set(this.devices.flatMap(({ stores }) => [...stores.values()]));
  }

  private async destroy(action: () => Promise<unknown>): Promise<void> {
    await this.assertSound();
    await action();
    this.users.ledger.forgiveAllBut(await this.everyCopy());
  }

  private async logsOfEveryAccount(): Promise<TradeLog[]> {
    const logs: TradeLog[] = [];
    for (const userId of this.userIds.values())
      logs.push(...(await logsOnServer(this.server, userId)).values());
    return logs;
  }

  private async everyCopy(): Promise<TradeLog[]> {
    const copies = await this.logsOfEveryAccount();
    for (const device of this.devices) {
      for (const name of device.stores.keys()) {
        copies.push(...(await storedTrades(device.journalNamed(name))).map(({ log }) => log));
      }
    }
    return copies;
  }

  private async viewOf(user: string): Promise<ServerView> {
    const [{ server }, userId] = [this, this.userIds.get(user)!];
    return {
      epoch: await epochOf(server, userId),
      logs: await logsOnServer(server, userId),
      values: await valuesOnServer(server, userId),
      setups: await setupIds(server),
    };
  }

  private async assertSound(): Promise<void> {
    const { ledger, openFor } = this.users;
    assert.deepEqual(this.callsWithSyncOff, []);
    ledger.assertNothingLost(await this.everyCopy());
    for (const user of USERS) {
      const view = await this.viewOf(user);
      ledger.assertServerIsSound(user, view.epoch, view.logs, view.setups);
      for (const { key, value } of view.values) {
        assert.equal(
          (value as { by?: string } | undefined)?.by ?? user,
          user,
          `Another user's ${key} is in the account`,
        );
      }
      for (const device of this.devices) {
        const { journal } = device;
        if (openFor.get(device) !== user || this.unaware.has(journal.store)) continue;
        if ((await readEpoch(journal)) === view.epoch) await assertSyncedIsTrue(journal, view);
      }
    }
  }

  /** What one device sends in a pass reaches the others in the next. */
  private async syncUntilAtRest(): Promise<void> {
    for (let pass = 0; pass < 3; pass++) {
      for (const device of this.devices) void this.syncNow(device);
      for (let turns = 0; turns === 0 || this.devices.some(({ timers }) => timers.size > 0); turns++) {
        assert.ok(turns < 30, 'Sync never came to rest');
        for (const device of this.devices) device.fireTimers();
        await settle();
        while (!this.network.isIdle) await this.network.moveOne(0);
      }
    }
    await this.assertSound();
  }

  private async converge(user: string): Promise<void> {
    for (const device of this.devices) {
      void device.accounts.signOut();
      await this.signIn(device, user);
    }
    const chosen = this.devices.flatMap(({ journal }) => journal.sharedValues.all());
    await this.syncUntilAtRest();
    await this.letAMonthPass();
    await this.syncUntilAtRest();

    const view = await this.viewOf(user);
    this.users.ledger.assertNothingLost(view.logs.values(), user);
    for (const value of chosen) {
      const onServer = view.values.find(({ key }) => key === value.key);
      assert.ok(!replacesValue(value, onServer), `The newest choice of ${value.key} was lost`);
    }
    for (const log of [...view.logs.values()].filter(isReadable)) {
      assert.ok(!isDeleted(log), `${log.id} keeps its records a month after it was deleted`);
      assertCountedOnce(log);
      this.users.typed.assertShown(log);
    }
    for (const { journal } of this.devices) await assertAgrees(journal, view);
  }
}

/** Runs one seed on this server, which it empties first. Rejects, naming the seed, if a rule is broken. */
export function simulate(server: ClockedServer, seed: number): Promise<void> {
  return new Simulation(server, seed).run().catch((cause: Error) => {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  });
}
