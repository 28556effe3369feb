import { type PullReading, pullReading } from '@journal/core';
import { deriveAhead, inPages } from '@/storage/journal';
import { ApiError } from '../api-error';
import type { Link } from './link';
import { withServerCopy } from './receive';

const FOLD_PAGE = 100;

interface PullOptions {
  /** Defaults to the cursor. */
  since?: number;
  /** What the pushes with these receipts wrote is left out. */
  receipts?: readonly string[];
}

async function store(link: Link, { trades, values, rev }: PullReading): Promise<void> {
  await link.receiveValues(values);
  const understood = trades.filter((copy) => copy !== null);
  const storing = inPages(understood, (page) => {
    const copies = new Map(page.map((copy) => [copy.id, copy]));
    return link.update([...copies.keys()], (held, id) => withServerCopy(link, held, copies.get(id)!, rev));
  });
  // While the disk takes one page, the next is folded.
  const unseen = understood.filter(({ id }) => !link.journal.listings.has(id));
  await Promise.all([
    storing,
    inPages(unseen, async (page) => page.forEach(deriveAhead), undefined, FOLD_PAGE),
  ]);
}

/** Fetches all that has changed. `skipped` counts the items that were not even a trade's envelope. */
export async function pullChanges(link: Link, options: PullOptions = {}): Promise<{ skipped: number }> {
  const fetchPage = (since: number): Promise<PullReading> =>
    link.exchange({
      method: 'GET',
      path: '/sync/pull',
      query: { since, epoch: link.epoch, skip: options.receipts?.join(',') || undefined },
      reply: pullReading,
    });

  let skipped = 0;
  let cursor = options.since ?? (await link.readCursor());
  for (let page: PullReading | null = await fetchPage(cursor); page;) {
    // The next page travels while this one is stored. Its failure is met below, unless storing fails first.
    const next: Promise<PullReading> | null = page.hasMore ? fetchPage(page.rev) : null;
    next?.catch(() => undefined);
    skipped += page.trades.filter((copy) => copy === null).length;
    // The cursor moves only once the trades before it are stored.
    await store(link, page);
    if (page.rev !== cursor) await link.moveCursor((cursor = page.rev));
    page = await next;
  }
  if (skipped > 0) link.report(new ApiError('bad_reply'));
  return { skipped };
}
