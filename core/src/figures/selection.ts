import { bookOf, sumsInBook } from './books';
import type { TimeSpan } from './calendar-days';
import { type ClosedResult, byClose, closedWithin, firstClosedFrom } from './result';
import { type PeriodSums, periodSums, subtotalsOf } from './sums';
import { type TradeFilter, applyFilter, isFiltering } from './trade-filter';

/** The results of one span, currency and filter. */
interface Selection {
  /** Oldest close first. */
  ordered: readonly ClosedResult[];
  /** Takes all of `ordered`, cut into stretches. */
  sumUp: (stretches: readonly (readonly ClosedResult[])[]) => PeriodSums;
}

export type Selector = (span: TimeSpan) => Selection;

/** The results of one currency and span, oldest close first. It sorts only if they are out of order. */
function searchResults(
  results: readonly ClosedResult[],
  currency: string,
  { from, to }: TimeSpan,
): ClosedResult[] {
  const selected = Array<ClosedResult>(results.length);
  let count = 0;
  let latest = -Infinity;
  let inOrder = true;
  for (let index = 0, { length } = results; index < length; index++) {
    const result = results[index]!;
    const { closedAt } = result;
    if (closedAt < from || closedAt >= to || result.currency !== currency) continue;
    if (closedAt <= latest && byClose(selected[count - 1]!, result) > 0) inOrder = false;
    latest = closedAt;
    selected[count++] = result;
  }
  selected.length = count;
  return inOrder ? selected : selected.sort(byClose);
}

export function selectorOf(
  results: readonly ClosedResult[],
  currency: string,
  filter?: TradeFilter,
): Selector {
  const book = bookOf(results, currency);
  return (span) => ({
    ordered: applyFilter(
      book ? closedWithin(book.ordered, span) : searchResults(results, currency, span),
      filter,
    ),
    sumUp: (stretches) =>
      book && !isFiltering(filter)
        ? sumsInBook(book, firstClosedFrom(book.ordered, span.from), stretches)
        : periodSums(subtotalsOf(stretches)),
  });
}
