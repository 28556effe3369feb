import { z } from 'zod';
import { type Journal, isLive } from '@/storage/journal';
import { parseStored } from '@/storage/parse-stored';
import { idsWhere } from '../sync/backlog';

/*
 * Anyone may use a journal after its owner signs out. So sign-out notes which of its unsent trades are the
 * owner's, and any other that the server has never seen was made since, by someone unknown.
 */
const OWNERS_UNSENT = 'unsent-at-sign-out';

async function unsentIds(journal: Journal): Promise<string[]> {
  await journal.loadEverything();
  return idsWhere(journal, (listing) => isLive(listing) && !listing.sync.sent);
}

/** Does nothing if it is already noted. The note stays until the next sign-in has asked. */
export async function noteSignedOut(journal: Journal, ownersIds?: readonly string[]): Promise<void> {
  const { generation } = journal;
  if ((await journal.readMeta(OWNERS_UNSENT)) !== undefined) return;
  const ids = ownersIds ?? (await unsentIds(journal));
  if (generation === journal.generation) await journal.writeMeta(OWNERS_UNSENT, JSON.stringify(ids));
}

export function forgetSignedOut(journal: Journal): Promise<void> {
  return journal.writeMeta(OWNERS_UNSENT, null);
}

/** The trades that were made in an account's journal while nobody was signed in to it. */
export async function looseTradeIds(journal: Journal): Promise<string[]> {
  const noted = await journal.readMeta(OWNERS_UNSENT);
  if (noted === undefined) return [];
  const owners = new Set(z.array(z.string()).catch([]).parse(parseStored(noted)));
  return (await unsentIds(journal)).filter((id) => !owners.has(id));
}
