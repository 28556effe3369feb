import { type Account, type Session, accountSchema } from '@journal/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Journal } from '@/storage/journal';
import { ApiError, hasCode } from '../api-error';
import { type ApiClient, type ApiRequest, createClient } from '../client';
import type { LoopStatus } from '../sync/loop';
import { hidePublicTrades, publicCount } from '../sync/backlog';
import { type Device, type DeviceAccount, NO_ACCOUNTS } from './account-state';
import { type RunningSync, type SyncOwner, downloadEverything, startSync } from './account-sync';
import { type AskToJoin, askWhatJoins, settleJournals } from './joining';
import { ownedJournals, readOwner, releaseJournal, writeOwner } from './journal-ownership';
import { noteSignedOut } from './signed-out-trades';

/** How long the user is kept waiting for the server. Sync carries on after that. */
const PATIENCE_MS = 8000;

const SIGN_OUT = { method: 'POST', path: '/auth/sign-out', reply: z.unknown(), timeoutMs: 4000 } as const;

/** The key, among a journal's local values, of the news that its server went back to earlier data. */
export const RESTORED_KEY = 'server-restored';

export interface LeftBehind {
  unsynced: number;
  public: number;
}

/** Who is signed in on a device, and their sync. With nobody signed in it makes no call at all. */
export class Accounts {
  /** Null while sync is not running. */
  readonly status = createStore<LoopStatus | null>(() => null);

  private running: (RunningSync & { key: string }) | null = null;

  constructor(readonly device: Device) {}

  get account(): DeviceAccount | null {
    return this.device.state.get().account;
  }

  /** Sync follows the stored state, so it follows a change made in another tab too. Never rejects. */
  async start(): Promise<void> {
    this.device.state.subscribe(() => this.followState());
    this.followState();
    // It fails only on a full disk, where no trade can be made either, and is tried again at the next start.
    await this.repairOwnership().catch(() => undefined);
  }

  /** Calls the account's server with its token. A 401 ends the session and leaves the journal alone. */
  readonly call: ApiClient = (request) => this.clientOf(this.account)(request);

  /** Never rejects: a failure shows in `status`. */
  async syncNow(options?: { thorough: boolean }): Promise<void> {
    await this.running?.loop.now(options);
  }

  /** Opens the account's own journal and starts its sync. False if the user backs out. */
  async signIn(serverUrl: string, { token, ...profile }: Session, askToJoin: AskToJoin): Promise<boolean> {
    const { state, secret, journals, network, newId } = this.device;
    const identity = { ...profile, serverUrl };
    const joining = await askWhatJoins(this.device, identity, askToJoin);
    if (!joining) {
      await createClient(network, serverUrl, token)(SIGN_OUT).catch(() => undefined);
      return false;
    }
    const before = this.account;
    // Or a sign-in that is cut short would leave one person signed in over another's journal.
    if (before && before.journalName !== joining.ownName) state.set(NO_ACCOUNTS);
    const journalName = await settleJournals(this.device, identity, joining);
    // Whoever signs in again only to finish withdrawing still wants sync off.
    const sync = before?.sync === 'stopping' && before.journalName === journalName ? 'stopping' : 'on';
    const sessionId = newId();
    await secret.write(`${sessionId} ${token}`);
    await journals.switchTo(journalName);
    state.set({ account: { ...identity, sessionId, journalName, sync, expired: false } });
    return true;
  }

  /** For the routes that reply with the account: reading it, setting the handle, adding a passkey. */
  async updateProfile(request: Omit<ApiRequest<Account>, 'reply'>): Promise<void> {
    const { account } = this;
    this.change(account, await this.clientOf(account)({ ...request, reply: accountSchema }));
    await this.repairOwnership();
  }

  turnSyncOn(): void {
    this.change(this.account, { sync: 'on' });
  }

  /** Withdraws every setup. Until the server confirms that, the account's `sync` is `stopping`. */
  async turnSyncOff(): Promise<void> {
    const { account } = this;
    if (!account) return;
    this.change(account, { sync: 'stopping' });
    const journal = this.journalOf(account);
    await journal.loadEverything();
    await hidePublicTrades(journal);
    await this.syncBriefly();
  }

  /** Sends what is pending, then tells what leaving would leave behind: in this journal, or in every account's. */
  async sendPending(scope: 'account' | 'device'): Promise<LeftBehind> {
    await this.syncBriefly();
    const names = (await ownedJournals(this.device)).map(({ name }) => name);
    const held = names
      .filter((name) => scope === 'device' || name === this.account?.journalName)
      .map(this.device.journals.named);
    await Promise.all(held.map((journal) => journal.loadEverything()));
    const total = (count: (journal: Journal) => number): number =>
      held.reduce((sum, journal) => sum + count(journal), 0);
    return { unsynced: total(({ dirtyIds }) => dirtyIds.size), public: total(publicCount) };
  }

  /** The journal stays open. Offline, the token is forgotten here and lapses on the server. */
  async signOut(): Promise<void> {
    const { account } = this;
    const call = this.clientOf(account);
    this.device.state.set(NO_ACCOUNTS);
    await Promise.all([this.device.secret.write(null), account && this.noteSessionEnded(account)]);
    await call(SIGN_OUT).catch(() => undefined);
  }

  /**
   * Erases the account on the server, once all that it holds is on this device or the user has agreed to do
   * without. Its trades stay here, as the device's own. False if the user backs out.
   */
  async deleteAccount(goesOnWithoutDownload: (failure: unknown) => Promise<boolean>): Promise<boolean> {
    const { account } = this;
    if (!account) return false;
    const call = this.clientOf(account);
    const goesOn = await downloadEverything(this.device, account, this.ownerOf(account)).then(
      () => true,
      goesOnWithoutDownload,
    );
    if (!goesOn) return false;
    // Stopped first, or sync would meet a 401 and ask the user to sign in again.
    this.stopSync();
    try {
      await call({ method: 'DELETE', path: '/account', reply: z.unknown() });
      this.device.state.set(NO_ACCOUNTS);
    } finally {
      this.followState();
    }
    await this.device.secret.write(null);
    await releaseJournal(this.journalOf(account));
    return true;
  }

  private journalOf(account: DeviceAccount): Journal {
    return this.device.journals.named(account.journalName);
  }

  private ownerOf(account: DeviceAccount): Omit<SyncOwner, 'onStatus'> {
    return {
      call: (request) => this.clientOf(account)(request),
      change: (change) => this.change(account, change),
      onRestored: () => this.journalOf(account).localValues.set(RESTORED_KEY, true),
    };
  }

  /** On a full disk the user is signed out all the same, and the next start makes the note. */
  private noteSessionEnded(account: DeviceAccount): Promise<void> {
    return noteSignedOut(this.journalOf(account)).catch(() => undefined);
  }

  /** A browser can erase the journal or the preferences without the other, and a profile can change. */
  private async repairOwnership(): Promise<void> {
    const { account, device } = this;
    const journal = device.journals.named(account?.journalName ?? device.journals.currentName());
    const owner = account ?? (await readOwner(journal));
    if (owner) await writeOwner(journal, owner);
    if (owner && (!account || account.expired)) await noteSignedOut(journal);
  }

  /** Does nothing once that session has ended. */
  private change(session: DeviceAccount | null, change: Partial<DeviceAccount>): void {
    const { account } = this;
    if (!account || account.sessionId !== session?.sessionId) return;
    this.device.state.set({ account: { ...account, ...change } });
    if (change.expired) void this.noteSessionEnded(account);
  }

  private clientOf(account: DeviceAccount | null): ApiClient {
    const [sessionId, token] = (account && this.device.secret.read()?.split(' ')) ?? [];
    const hasToken = account && !account.expired && sessionId === account.sessionId;
    const client = hasToken ? createClient(this.device.network, account.serverUrl, token) : null;
    return async (request) => {
      try {
        if (!client) throw new ApiError('unauthorized');
        return await client(request);
      } catch (error) {
        if (hasCode(error, 'unauthorized')) this.change(account, { expired: true });
        throw error;
      }
    };
  }

  private syncBriefly(): Promise<void> {
    return new Promise((resolve) => {
      const cancel = this.device.schedule(resolve, PATIENCE_MS);
      void this.syncNow().then(cancel).then(resolve);
    });
  }

  private stopSync(): void {
    this.running?.stop();
    this.running = null;
    this.status.setState(null, true);
  }

  private followState(): void {
    const { account } = this;
    const shouldRun = account && !account.expired && account.sync !== 'off';
    const key = shouldRun ? `${account.sessionId} ${account.sync}` : undefined;
    if (key === this.running?.key) return;
    this.stopSync();
    if (!account || !key) return;
    const sync = startSync(this.device, account, {
      ...this.ownerOf(account),
      onStatus: (status) => this.status.setState(status, true),
    });
    this.running = { ...sync, key };
    this.status.setState({ phase: 'syncing' }, true);
  }
}
