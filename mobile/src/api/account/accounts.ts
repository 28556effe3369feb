import { type Account, type Session, accountSchema } from '@journal/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { type Journal, OWNER_META } from '@/storage/journal';
import { ApiError, hasCode } from '../api-error';
import { type ApiClient, type ApiRequest, createClient } from '../client';
import type { LoopStatus } from '../sync/loop';
import { hidePublicTrades, publicCount } from '../sync/backlog';
import { type Device, type DeviceAccount, accountKey } from './account-state';
import { type RunningSync, startSync } from './account-sync';
import { type AskToJoin, detachFromServer, journalFor } from './journal-ownership';

/** How long the user is kept waiting for the server. Sync carries on after that. */
const PATIENCE_MS = 8000;

const SIGN_OUT = { method: 'POST', path: '/auth/sign-out', reply: z.unknown(), timeoutMs: 4000 } as const;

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

  /** Sync follows the stored state, so it follows a change made in another tab too. */
  start(): void {
    this.device.state.subscribe(() => this.followState());
    this.followState();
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
    const key = accountKey({ serverUrl, ...profile });
    const name = await journalFor(this.device, key, askToJoin);
    if (name === null) {
      await createClient(network, serverUrl, token)(SIGN_OUT).catch(() => undefined);
      return false;
    }
    // Whoever signs in again only to finish withdrawing still wants sync off.
    const wasStopping = this.account?.sync === 'stopping' && accountKey(this.account) === key;
    const sessionId = newId();
    await journals.named(name).writeMeta(OWNER_META, profile.userId);
    await secret.write(`${sessionId} ${token}`);
    journals.switchTo(name);
    state.set({
      account: { ...profile, serverUrl, sessionId, sync: wasStopping ? 'stopping' : 'on', expired: false },
      journals: { ...state.get().journals, [key]: name },
    });
    return true;
  }

  /** For the routes that reply with the account: reading it, setting the handle, adding a passkey. */
  async updateProfile(request: Omit<ApiRequest<Account>, 'reply'>): Promise<void> {
    const { account } = this;
    this.change(account, await this.clientOf(account)({ ...request, reply: accountSchema }));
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
    const { account, journals } = this.device.state.get();
    const names =
      scope === 'device' ? Object.values(journals) : account ? [journals[accountKey(account)]!] : [];
    const held = names.map(this.device.journals.named);
    await Promise.all(held.map((journal) => journal.loadEverything()));
    const total = (count: (journal: Journal) => number): number =>
      held.reduce((sum, journal) => sum + count(journal), 0);
    return { unsynced: total(({ dirtyIds }) => dirtyIds.size), public: total(publicCount) };
  }

  /** The journal stays open. Offline, the token is forgotten here and lapses on the server. */
  async signOut(): Promise<void> {
    const { state, secret } = this.device;
    const call = this.clientOf(this.account);
    state.set({ ...state.get(), account: null });
    await secret.write(null);
    await call(SIGN_OUT).catch(() => undefined);
  }

  /** Erases the account on the server. Its trades stay here, as the device's own. */
  async deleteAccount(): Promise<void> {
    const { account } = this;
    if (!account) return;
    const { state, secret } = this.device;
    const journal = this.journalOf(account);
    // Stopped first, or sync would meet a 401 and ask the user to sign in again.
    this.stopSync();
    try {
      await this.call({ method: 'DELETE', path: '/account', reply: z.unknown() });
      const { [accountKey(account)]: _released, ...journals } = state.get().journals;
      state.set({ account: null, journals });
    } finally {
      this.followState();
    }
    await secret.write(null);
    await detachFromServer(journal);
  }

  private journalOf(account: DeviceAccount): Journal {
    return this.device.journals.named(this.device.state.get().journals[accountKey(account)]!);
  }

  /** Does nothing once that session has ended. */
  private change(session: DeviceAccount | null, change: Partial<DeviceAccount>): void {
    const { account, journals } = this.device.state.get();
    if (!account || account.sessionId !== session?.sessionId) return;
    this.device.state.set({ account: { ...account, ...change }, journals });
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
      call: (request) => this.clientOf(account)(request),
      change: (change) => this.change(account, change),
      onStatus: (status) => this.status.setState(status, true),
    });
    this.running = { ...sync, key };
    this.status.setState({ phase: 'syncing' }, true);
  }
}
