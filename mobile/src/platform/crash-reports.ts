import { buildSettings } from './build-settings';
import type { Report } from './sentry';

const { sentryDsn, appVersion } = buildSettings;

// From here on, unhandled errors are reported. Without a DSN, Sentry's code is never loaded.
const sentry: Promise<Report | undefined> | undefined = sentryDsn
  ? import('./sentry').then(
      ({ startSentry }) => startSentry(sentryDsn, appVersion),
      () => undefined,
    )
  : undefined;

/** For an error that a boundary caught, and that so never reaches the global handler. */
export function reportCrash(error: unknown): void {
  void sentry?.then((report) => report?.(error));
}

const reportedFailures = new Set<string>();

/** Sync retries until it succeeds, so each kind of failure is reported once for a trade and a launch. */
export function reportSyncFailure(error: unknown, tradeId?: string): void {
  const failure = JSON.stringify([String(error), tradeId]);
  if (!sentry || reportedFailures.has(failure)) return;
  reportedFailures.add(failure);
  void sentry.then((report) => report?.(error, tradeId));
}
