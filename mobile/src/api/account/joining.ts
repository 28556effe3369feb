import { holdsAll } from '@journal/core';
import { type Journal, importTrades, inPages } from '@/storage/journal';
import { readEpoch } from '../sync/link';
import type { Device } from './account-state';
import {
  type HeldJournal,
  type Identity,
  type Owner,
  heldJournals,
  liveTradeIds,
  releaseJournal,
  writeOwner,
} from './journal-ownership';
import { forgetSignedOut, looseTradeIds } from './signed-out-trades';

/**
 * Trades that the account does not hold yet: the device's own, those made while signed out, or those of an
 * account at the same address that the server no longer has.
 */
export type JoinSource = 'device' | 'signedOut' | 'formerAccount';
export type JoinAnswer = 'join' | 'keepApart';

/** Asks whether the trades should join the account. Null backs out of signing in. */
export type AskToJoin = (question: { source: JoinSource; count: number }) => Promise<JoinAnswer | null>;

interface Candidate extends HeldJournal {
  source: JoinSource;
  ids: string[];
}

export interface Joining {
  /** The journal that is the account's already, if there is one. */
  ownName: string | undefined;
  decided: (Candidate & { answer: JoinAnswer })[];
}

/** An e-mail address gives the same user id each time, so only its age tells an account from its successor. */
async function relationTo(
  account: Identity,
  owner: Owner,
  journal: Journal,
): Promise<'own' | 'former' | 'other'> {
  if ((owner.serverUrl ?? account.serverUrl) !== account.serverUrl) return 'other';
  if (owner.userId !== account.userId)
    return owner.email && owner.email === account.email ? 'former' : 'other';
  const isSame =
    owner.createdAt && account.createdAt
      ? owner.createdAt === account.createdAt
      : [account.epoch, undefined].includes(await readEpoch(journal));
  return isSame ? 'own' : 'former';
}

async function survey(
  device: Device,
  account: Identity,
): Promise<{ ownName?: string; candidates: Candidate[] }> {
  let ownName: string | undefined;
  const candidates: Candidate[] = [];
  for (const held of await heldJournals(device)) {
    const { name, journal, owner } = held;
    const relation = owner && (await relationTo(account, owner, journal));
    if (relation === 'own') ownName = name;
    if (relation === 'former')
      candidates.push({ ...held, source: 'formerAccount', ids: await liveTradeIds(journal) });
    else if (relation) candidates.push({ ...held, source: 'signedOut', ids: await looseTradeIds(journal) });
    else if (name === device.journals.currentName())
      candidates.push({ ...held, source: 'device', ids: await liveTradeIds(journal) });
  }
  return { ownName, candidates };
}

/** Puts every question before anything changes, so that backing out changes nothing. Null if the user does. */
export async function askWhatJoins(
  device: Device,
  account: Identity,
  ask: AskToJoin,
): Promise<Joining | null> {
  const { ownName, candidates } = await survey(device, account);
  // Whose session merely ran out never left, and is not asked about their own work.
  const interruptedName = device.state.get().account?.journalName;
  const decided: Joining['decided'] = [];
  for (const candidate of candidates) {
    const { name, source, ids } = candidate;
    let answer: JoinAnswer | null;
    if (name === ownName && name === interruptedName) answer = 'join';
    else if (ids.length > 0) answer = await ask({ source, count: ids.length });
    else answer = source === 'formerAccount' ? 'keepApart' : 'join';
    if (!answer) return null;
    decided.push({ ...candidate, answer });
  }
  return { ownName, decided };
}

/** Each trade is stored in its new place before it leaves the old, so a move that is cut short loses none. */
async function moveTrades({ journal: from, ids }: Candidate, to: Journal): Promise<void> {
  await inPages(ids, async (page) => {
    const logs = (await from.read(page)).flatMap((stored) => stored?.log ?? []);
    await importTrades(to, logs);
    const moved = new Map(logs.map((log) => [log.id, log]));
    await from.update([...moved.keys()], (held, id) =>
      held && holdsAll(moved.get(id)!, held.log) ? 'remove' : undefined,
    );
  });
}

async function mergeJournal(candidate: Candidate, into: Journal): Promise<void> {
  const { localValues, sharedValues } = candidate.journal;
  await into.sharedValues.merge(sharedValues.all());
  for (const key of localValues.keys()) {
    if (into.localValues.get(key) === undefined) await into.localValues.set(key, localValues.get(key));
  }
  await moveTrades(candidate, into);
}

/** Carries out the answers, and returns the name of the account's journal. */
export async function settleJournals(device: Device, account: Identity, joining: Joining): Promise<string> {
  const { named, create } = device.journals;
  const wholeJournals = joining.decided.filter(({ source }) => source !== 'signedOut');
  const name = joining.ownName ?? wholeJournals.find(({ answer }) => answer === 'join')?.name ?? create();
  const own = named(name);

  for (const candidate of joining.decided) {
    const { journal, source, answer, ids } = candidate;
    if (source === 'signedOut') {
      const target = answer === 'join' || ids.length === 0 ? own : named(create());
      if (target !== journal) await moveTrades(candidate, target);
    } else {
      // Also where it becomes the new account's, or its deleted trades would be uploaded with their notes.
      if (source === 'formerAccount') await releaseJournal(journal);
      // With no trades there was no question, so nothing of it may join an account that has a journal.
      if (journal !== own && answer === 'join' && ids.length > 0) await mergeJournal(candidate, own);
    }
  }
  // Another's journal keeps its note, so a trade that was made there during the questions is asked about next time.
  await forgetSignedOut(own);
  await writeOwner(own, account);
  return name;
}
