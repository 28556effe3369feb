import type { ClosedResult } from './result';
import { type PeriodSums, type Subtotals, joinSubtotals, periodSums, subtotalsOf } from './sums';
import type { Tally } from './totals';

/** Joining a page's subtotals costs about as much as adding up a hundred trades. */
export const PAGE_SIZE = 1024;

/**
 * One currency's results, added up a page at a time, so that a long period adds pages and not trades. The sums are
 * exact, so they are the same either way.
 */
export interface Book {
  ordered: ClosedResult[];
  /** Of each full page. */
  pages: Subtotals[];
  /** The tally of the results before each place, and last of them all. */
  talliesBefore: Tally[];
}

// Kept by the first result, so that a copy of the list finds them too.
const kept = new WeakMap<ClosedResult, { results: readonly ClosedResult[]; books: Map<string, Book> }>();

/** Makes the books of results that are sorted `byClose`. It pauses after each page. */
export function* makeBooks(results: readonly ClosedResult[]): Generator<void, void> {
  const books = new Map<string, Book>();
  for (const result of results) {
    let book = books.get(result.currency);
    if (!book) books.set(result.currency, (book = { ordered: [], pages: [], talliesBefore: [0n] }));
    const { ordered, pages, talliesBefore } = book;
    talliesBefore.push(talliesBefore[ordered.length]! + result.tally);
    if (ordered.push(result) % PAGE_SIZE > 0) continue;
    pages.push(subtotalsOf([ordered.slice(-PAGE_SIZE)]));
    yield;
  }
  if (results[0]) kept.set(results[0], { results: [...results], books });
}

/** Undefined unless the books were made from these very results, in this order. */
export function bookOf(results: readonly ClosedResult[], currency: string): Book | undefined {
  const made = results[0] && kept.get(results[0]);
  if (made?.results.length !== results.length) return undefined;
  for (let place = results.length, theirs = made.results; place-- > 0;) {
    if (results[place] !== theirs[place]) return undefined;
  }
  return made.books.get(currency);
}

/** Adds up stretches of a book that follow one another from the place `first`. */
export function sumsInBook(
  { ordered, pages, talliesBefore }: Book,
  first: number,
  stretches: readonly (readonly ClosedResult[])[],
): PeriodSums {
  let end = first;
  const byStretch = stretches.map(({ length }) => {
    end += length;
    return talliesBefore[end]! - talliesBefore[end - length]!;
  });
  const firstPage = Math.ceil(first / PAGE_SIZE);
  const wholePages = pages.slice(firstPage, Math.floor(end / PAGE_SIZE));
  const pagesStart = Math.min(end, firstPage * PAGE_SIZE);
  const parts = [
    subtotalsOf([ordered.slice(first, pagesStart)]),
    ...wholePages,
    subtotalsOf([ordered.slice(pagesStart + wholePages.length * PAGE_SIZE, end)]),
  ];
  return periodSums({ ...joinSubtotals(parts), byStretch });
}
