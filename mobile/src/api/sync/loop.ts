import { ApiError } from '../api-error';

/** Gathers the writes of one gesture into one push. */
const SETTLE_MS = 300;
const FIRST_RETRY_MS = 2000;
const POLL_MS = 60_000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Returns a way to cancel. */
export type Schedule = (task: () => void, delayMs: number) => () => void;

export interface LoopParts {
  /** Resolves to whether more is waiting already. */
  round: (options: { thorough: boolean }) => Promise<boolean>;
  onStatus: (status: LoopStatus) => void;
  schedule: Schedule;
  isInForeground: () => boolean;
  /** From 0 to 1. Spreads out the retries of many devices. */
  random: () => number;
}

export type LoopStatus = { phase: 'syncing' | 'synced' } | { phase: 'failed'; error: unknown };

/** Decides when rounds run: one at a time, soon after a change, once a minute while the app is in use, and ever less often while they fail. */
export class SyncLoop {
  private running: Promise<void> | null = null;
  private cancelTimer: (() => void) | null = null;
  private failures = 0;
  /** The server named a time before which not to call. */
  private isToldToWait = false;
  private isWantedAgain = false;
  private isThoroughWanted = false;
  /** False for a poll, which would otherwise flash "Syncing" every minute. */
  private isWorthShowing = false;
  private isStopped = false;

  constructor(private readonly parts: LoopParts) {}

  /** For a local change. One that is made during a round is found at its end. */
  soon(): void {
    if (!this.running && !this.isToldToWait) this.after(SETTLE_MS);
  }

  /** Resolves, and never rejects, once a round that began after this call has ended. */
  now({ thorough = false } = {}): Promise<void> {
    this.isThoroughWanted ||= thorough;
    this.isWorthShowing = true;
    return this.run();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private run(): Promise<void> {
    this.isWantedAgain = true;
    this.running ??= Promise.resolve().then(() => this.runRounds());
    return this.running;
  }

  private after(delayMs: number, task = (): unknown => this.now()): void {
    this.cancelTimer?.();
    if (!this.isStopped) this.cancelTimer = this.parts.schedule(task, delayMs);
  }

  /** Polling ends in the background. Coming back syncs at once, which starts it again. */
  private pollLater(): void {
    const { isInForeground } = this.parts;
    if (isInForeground()) this.after(POLL_MS, () => isInForeground() && this.run());
  }

  private async runRounds(): Promise<void> {
    while (this.isWantedAgain && !this.isStopped) {
      const thorough = this.isThoroughWanted;
      const { isWorthShowing } = this;
      this.isWantedAgain = this.isThoroughWanted = this.isWorthShowing = this.isToldToWait = false;
      this.cancelTimer?.();
      if (isWorthShowing) this.parts.onStatus({ phase: 'syncing' });
      const status = await this.runRound(thorough);
      if (!this.isStopped) this.parts.onStatus(status);
    }
    this.running = null;
  }

  private async runRound(thorough: boolean): Promise<LoopStatus> {
    try {
      if (await this.parts.round({ thorough })) this.after(SETTLE_MS);
      else this.pollLater();
      this.failures = 0;
      return { phase: 'synced' };
    } catch (error) {
      const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
      const askedMs = (error instanceof ApiError && error.details.retryAfterMs) || 0;
      this.isToldToWait = askedMs > 0;
      this.after(Math.max(askedMs, backoffMs * (0.5 + this.parts.random() / 2)));
      return { phase: 'failed', error };
    }
  }
}
