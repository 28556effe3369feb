import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;

/** Returns a function to await between the steps of long work, so that other requests are served meanwhile. */
export function pacer(): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    if (performance.now() - resumedAt < SLICE_MS) return;
    await setImmediate();
    resumedAt = performance.now();
  };
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Runs one user's writes one after another, so that many at once take no more of the process than one. */
export function inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(userId) ?? Promise.resolve()).then(work, work);
  lastInLine.set(userId, turn);
  return turn.finally(() => lastInLine.get(userId) === turn && lastInLine.delete(userId));
}
