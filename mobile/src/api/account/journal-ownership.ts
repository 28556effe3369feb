import { type Journal, NEVER_SENT, OWNER_META, importTrades, inPages } from '@/storage/journal';
import { forgetEpoch } from '../sync/link';
import { hidePublicTrades, idsWhere } from '../sync/backlog';
import type { Device } from './account-state';

export type JoinAnswer = 'join' | 'keepApart';
/** Asks whether the device's own trades should join the account. Null backs out of signing in. */
export type AskToJoin = (tradeCount: number) => Promise<JoinAnswer | null>;

const liveIds = (journal: Journal): string[] => idsWhere(journal, ({ summary }) => summary !== null);

async function tradeCount(journal: Journal): Promise<number> {
  await journal.loadEverything();
  return liveIds(journal).length;
}

const isOwned = ({ state }: Device, name: string): boolean =>
  Object.values(state.get().journals).includes(name);

async function moveTrades(from: Journal, to: Journal): Promise<void> {
  await inPages(liveIds(from), async (page) => {
    const logs = (await from.read(page)).flatMap((stored) => stored?.log ?? []);
    await importTrades(to, logs);
  });
  // What cannot be read is never dropped.
  if (from.state.getState().unreadableCount === 0) await from.wipe();
}

/** The name of the journal that an account should open, or null if the user backs out. */
export async function journalFor(device: Device, key: string, askToJoin: AskToJoin): Promise<string | null> {
  const own = device.state.get().journals[key];
  const ownOrNew = own ?? `journal-${device.newId()}`;
  const open = device.journals.currentName();
  if (isOwned(device, open)) return ownOrNew;

  const count = await tradeCount(device.journals.named(open));
  if (count === 0) return own ?? open;
  const answer = await askToJoin(count);
  if (answer !== 'join') return answer && ownOrNew;
  if (own) await moveTrades(device.journals.named(open), device.journals.named(own));
  return own ?? open;
}

/** Journals that belong to no account and are not open, such as trades that were kept apart at sign-in. */
export async function journalsKeptApart(device: Device): Promise<{ name: string; count: number }[]> {
  const { names, named, currentName } = device.journals;
  const others = names().filter((name) => name !== currentName() && !isOwned(device, name));
  const counted = await Promise.all(
    others.map(async (name) => ({ name, count: await tradeCount(named(name)) })),
  );
  return counted.filter(({ count }) => count > 0);
}

/** Makes a journal as if it had never synced: private throughout, with its deleted trades erased. */
export async function detachFromServer(journal: Journal): Promise<void> {
  await journal.loadEverything();
  await forgetEpoch(journal);
  await journal.writeMeta(OWNER_META, null);
  await hidePublicTrades(journal);
  await inPages([...journal.listings.keys()], (page) =>
    journal.update(page, (held) => (held ? { log: held.log, sync: NEVER_SENT } : undefined)),
  );
}
