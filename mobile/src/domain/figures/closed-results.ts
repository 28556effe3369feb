import { type ClosedResult, type TradeSummary, byClose, closedResult, makeBooks } from '@journal/core';
import { workSlices } from '@/storage/journal/work-slices';

const PREPARED_AT_ONCE = 100;
/** A page of sync, which a slow phone works out within a frame's allowance. */
const MOST_IN_A_FRAME = 200;

// An unchanged trade keeps its summary object, so closing one trade computes only that trade's result.
const resultBySummary = new WeakMap<TradeSummary, ClosedResult | null>();
const resultsByList = new WeakMap<readonly TradeSummary[], readonly ClosedResult[]>();

/** The results of the closed trades among some summaries, in the same order. For totals, see `totalsByCurrency`. */
export function resultsOf(summaries: readonly TradeSummary[]): ClosedResult[] {
  const results: ClosedResult[] = [];
  for (const summary of summaries) {
    let result = resultBySummary.get(summary);
    if (result === undefined) resultBySummary.set(summary, (result = closedResult(summary)));
    if (result) results.push(result);
  }
  return results;
}

/** Oldest close first. */
export function orderedResultsOf(finished: readonly TradeSummary[]): readonly ClosedResult[] {
  let results = resultsByList.get(finished);
  if (!results) resultsByList.set(finished, (results = resultsOf(finished).reverse().sort(byClose)));
  return results;
}

/** Whether so few results are still to be worked out that a screen can do it as it draws. */
export function isNearlyPrepared(finished: readonly TradeSummary[]): boolean {
  if (resultsByList.has(finished)) return true;
  let missing = 0;
  return finished.every((summary) => resultBySummary.has(summary) || ++missing <= MOST_IN_A_FRAME);
}

/** Works the results and their books out in slices, between frames. Resolves to null if they stop being wanted. */
export async function prepareResults(
  finished: readonly TradeSummary[],
  isWanted: () => boolean,
): Promise<readonly ClosedResult[] | null> {
  const pauseIfDue = workSlices();
  for (let first = 0; first < finished.length; first += PREPARED_AT_ONCE) {
    resultsOf(finished.slice(first, first + PREPARED_AT_ONCE));
    await pauseIfDue();
    if (!isWanted()) return null;
  }
  const results = orderedResultsOf(finished);
  for (const pages = makeBooks(results); !pages.next().done;) {
    await pauseIfDue();
    if (!isWanted()) return null;
  }
  return results;
}
