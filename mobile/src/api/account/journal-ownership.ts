import { isSameJson } from '@journal/core';
import { z } from 'zod';
import { type Journal, OWNER_META, isLive } from '@/storage/journal';
import { idsWhere } from '../sync/backlog';
import { forgetServer } from '../sync/round';
import type { Device, DeviceAccount } from './account-state';
import { forgetSignedOut } from './signed-out-trades';

/** The key, among a journal's local values, of all that it knows of its owner beyond their id. */
export const OWNER_KEY = 'owner';

/** Each is missing from a release 1 journal that was found with the preferences cleared. */
export const ownerDetailsSchema = z.object({
  serverUrl: z.string().optional().catch(undefined),
  handle: z.string().optional().catch(undefined),
  email: z.string().nullish().catch(undefined),
  createdAt: z.string().optional().catch(undefined),
});
export type Owner = z.infer<typeof ownerDetailsSchema> & { userId: string };

export type Identity = Pick<
  DeviceAccount,
  'serverUrl' | 'userId' | 'handle' | 'email' | 'createdAt' | 'epoch'
>;

/** Null for a journal that belongs to the device alone. */
export async function readOwner(journal: Journal): Promise<Owner | null> {
  const [userId] = await Promise.all([journal.readMeta(OWNER_META), journal.loadValues()]);
  if (userId === undefined) return null;
  return { ...ownerDetailsSchema.catch({}).parse(journal.localValues.get(OWNER_KEY)), userId };
}

export async function writeOwner(journal: Journal, { userId, ...account }: Owner): Promise<void> {
  const details = ownerDetailsSchema.parse(account);
  const { generation } = journal;
  const held = await readOwner(journal);
  const isStored = held?.userId === userId && isSameJson(journal.localValues.get(OWNER_KEY), details);
  if (isStored || generation !== journal.generation) return;
  await Promise.all([journal.localValues.set(OWNER_KEY, details), journal.writeMeta(OWNER_META, userId)]);
}

/** Makes a journal the device's own, as if it had never synced. It keeps its owner until the rest is done. */
export async function releaseJournal(journal: Journal): Promise<void> {
  await forgetServer(journal);
  await forgetSignedOut(journal);
  await journal.writeMeta(OWNER_META, null);
  await journal.localValues.set(OWNER_KEY, undefined);
}

export async function liveTradeIds(journal: Journal): Promise<string[]> {
  await journal.loadEverything();
  return idsWhere(journal, isLive);
}

export interface HeldJournal {
  name: string;
  journal: Journal;
  owner: Owner | null;
}

export async function heldJournals({ journals }: Device): Promise<HeldJournal[]> {
  return Promise.all(
    (await journals.names()).map(async (name) => {
      const journal = journals.named(name);
      return { name, journal, owner: await readOwner(journal) };
    }),
  );
}

export async function ownedJournals(device: Device): Promise<(HeldJournal & { owner: Owner })[]> {
  return (await heldJournals(device)).flatMap(({ owner, ...held }) => (owner ? { ...held, owner } : []));
}

/** Journals that belong to no account and are not open, such as trades that were kept apart at sign-in. */
export async function journalsKeptApart(device: Device): Promise<{ name: string; count: number }[]> {
  const others = (await heldJournals(device)).filter(
    ({ name, owner }) => !owner && name !== device.journals.currentName(),
  );
  const counted = await Promise.all(
    others.map(async ({ name, journal }) => ({ name, count: (await liveTradeIds(journal)).length })),
  );
  return counted.filter(({ count }) => count > 0);
}
