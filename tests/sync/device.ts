import type { Session } from '@journal/core';
import { type AccountState, NO_ACCOUNTS } from '@/api/account/account-state';
import { Accounts } from '@/api/account/accounts';
import type { AskToJoin, JoinAnswer } from '@/api/account/joining';
import type { Network } from '@/api/client';
import { Journal } from '@/storage/journal/journal';
import { type MemoryStore, memoryStore } from '@/storage/journal/memory-store';

const FIRST_JOURNAL = 'journal';

interface Timer {
  task: () => void;
  delayMs: number;
}

/** The app's real storage, accounts and sync loop, on a device whose disk and timers are in memory. */
export class TestDevice {
  accounts!: Accounts;
  /** Fired by hand, never by the clock. */
  timers = new Set<Timer>();
  readonly reports: [error: string, tradeId?: string][] = [];
  readonly stores = new Map<string, MemoryStore>();
  isInForeground = false;
  now = (): number => Date.now();

  private state: AccountState = NO_ACCOUNTS;
  private secret: string | null = null;
  private openName = FIRST_JOURNAL;
  private idsGiven = 0;
  private journals = new Map<string, Journal>();

  constructor(
    readonly name: string,
    private readonly network: Network,
  ) {
    this.launch();
  }

  get journal(): Journal {
    return this.journalNamed(this.openName);
  }

  newId = (): string => `${this.name}-${++this.idsGiven}`;

  journalNamed(name: string): Journal {
    if (!this.stores.has(name)) this.stores.set(name, memoryStore());
    const clock = { now: () => new Date(this.now()).toISOString(), newId: this.newId };
    if (!this.journals.has(name)) this.journals.set(name, new Journal(this.stores.get(name)!, clock));
    return this.journals.get(name)!;
  }

  /** Starts the app afresh from what is stored. Replies to the last launch must never be delivered. */
  launch(): void {
    const listeners = new Set<() => void>();
    const timers = (this.timers = new Set<Timer>());
    this.journals = new Map();
    this.accounts = new Accounts({
      state: {
        get: () => this.state,
        set: (state) => {
          this.state = state;
          listeners.forEach((listener) => listener());
        },
        subscribe: (listener) => listeners.add(listener),
      },
      secret: { read: () => this.secret, write: async (value) => void (this.secret = value) },
      journals: {
        names: async () => [...new Set([FIRST_JOURNAL, ...this.stores.keys()])],
        create: () => `journal-${this.newId()}`,
        named: (name) => this.journalNamed(name),
        currentName: () => this.openName,
        switchTo: async (name) => void (this.openName = name),
      },
      network: this.network,
      isInForeground: () => this.isInForeground,
      schedule(task, delayMs) {
        const timer = { task, delayMs };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
      random: () => 1,
      newId: this.newId,
      report: (error, tradeId) => this.reports.push([(error as Error).message, tradeId]),
    });
    void this.accounts.start();
  }

  fireTimers(): void {
    for (const timer of [...this.timers]) if (this.timers.delete(timer)) timer.task();
  }

  signIn(
    serverUrl: string,
    session: Session,
    answer: JoinAnswer | AskToJoin | null = 'join',
  ): Promise<boolean> {
    return this.accounts.signIn(
      serverUrl,
      session,
      typeof answer === 'function' ? answer : async () => answer,
    );
  }

  /** "Delete all local data", from the point where the user has agreed. */
  async wipe(): Promise<void> {
    void this.accounts.signOut();
    await Promise.all([...this.stores.keys()].map((name) => this.journalNamed(name).wipe()));
    this.accounts.device.state.set(NO_ACCOUNTS);
    this.openName = FIRST_JOURNAL;
  }
}
