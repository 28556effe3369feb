import { type PullReply, pullReplySchema } from '@journal/core';
import { inPages } from '@/storage/journal';
import { type Link, SYNC_TIMEOUT_MS } from './link';
import { withServerCopy } from './receive';

function store(link: Link, { trades, rev }: PullReply): Promise<void> {
  return inPages(trades, (page) => {
    const copies = new Map(page.map((copy) => [copy.id, copy]));
    return link.update([...copies.keys()], (held, id) =>
      withServerCopy(link, held, copies.get(id)!, String(rev)),
    );
  });
}

/** Fetches all that changed since the cursor, but for what the pushes with these receipts wrote. */
export async function pullChanges(link: Link, receipts: readonly string[] = []): Promise<void> {
  for (let since = await link.readCursor(), hasMore = true; hasMore;) {
    const page: PullReply = await link.call({
      method: 'GET',
      path: '/sync/pull',
      query: { since, epoch: link.epoch, skip: receipts.join(',') || undefined },
      reply: pullReplySchema,
      timeoutMs: SYNC_TIMEOUT_MS,
    });
    // The cursor moves only once the trades before it are stored.
    await store(link, page);
    if (page.rev !== since) await link.moveCursor(page.rev);
    ({ rev: since, hasMore } = page);
  }
}
