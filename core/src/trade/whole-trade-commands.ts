import { type Decimal, type Price, sumOf, toDecimal } from '../amounts';
import {
  type AssetClass,
  type Direction,
  levelProblems,
  normalizeTicker,
  thesisProblems,
  tickerProblems,
} from '../plan';
import {
  type Command,
  type CommandInput,
  type Decision,
  type Refusal,
  allOf,
  isRefusal,
  whenIn,
} from './command';
import { compareText } from './envelope';
import {
  type IncomeDetails,
  type SplitDetails,
  incomeIn,
  incomeSlot,
  removalOf,
  setSplits,
} from './event-commands';
import { ifStillSound } from './fill-changes';
import type { SizeAnswer } from './fill-commands';
import { isForeign, termsForEntry, tidy } from './fill-rules';
import { addsUnits } from './fill-slots';
import { latestPlausible, typedTime } from './fill-times';
import type { Folded } from './fold';
import { invalidPlan } from './plan-commands';
import { firstVersion, nextPlanVersion, termsOf } from './plan-versions';
import { noRecords } from './read-records';
import { type NewRecord, type TermFields, type Terms, isSized } from './records';
import { type FillEdit, setFills } from './set-fills';
import { slotsOf, valuesOf } from './slots';
import { countedSplits, splitSlot } from './split-slots';
import { Restating } from './splits';

const firstOf = (fills: readonly FillEdit[]): FillEdit | undefined =>
  fills.reduce<FillEdit | undefined>(
    (first, fill) => (first && !(Date.parse(fill.at) < Date.parse(first.at)) ? first : fill),
    undefined,
  );

export interface TradeCorrection extends SizeAnswer {
  ticker?: string;
  closeNote?: string;
  /** All of them. One that is left out is removed. */
  fills: readonly FillEdit[];
  /** Likewise, where they are given. */
  splits?: readonly Required<SplitDetails>[];
}

/** Mends a closed trade's fills, splits, dates, ticker and note at once. It stays closed. */
export function correctTrade({ fills, splits, isWholePosition, ...correction }: TradeCorrection): Command {
  return whenIn(['closed'], (input) => {
    const { trade, counted, plan } = input;
    const ticker = normalizeTicker(correction.ticker ?? trade.ticker);
    const isRenamed = ticker !== normalizeTicker(trade.ticker);
    const problems = isRenamed ? tickerProblems(ticker) : [];
    if (problems.length > 0) return invalidPlan(...problems);

    const fixed = isRenamed ? { ...plan.terms!, ticker } : plan.terms!;
    const closeNote = correction.closeNote ?? trade.closeNote ?? undefined;
    const events = splits ? setSplits(input.records, splits) : [];
    if (isRefusal(events)) return events;
    const restating = splits ? restatingAfter(input, events) : counted.restating;
    const corrected = (terms: Terms): Decision =>
      allOf([setFills(input, { fills, terms, restating, closeNote }), events]);
    const unanswered = corrected(fixed);
    if (isRefusal(unanswered)) return unanswered;

    const entered = tidy(firstOf(fills)!.quantity);
    const terms =
      entered === counted.fills[0]!.fill.quantity ? fixed : termsForEntry(fixed, entered, isWholePosition);
    const decision = isRefusal(terms) ? terms : terms === fixed ? unanswered : corrected(terms);
    return isRefusal(decision) ? decision : ifStillSound(input, decision);
  });
}

/** A trade as a broker's file, or the trader's memory, gives it. */
export interface PastTrade extends SizeAnswer {
  ticker: string;
  assetClass: AssetClass;
  direction: Direction;
  currency: string;
  priceCurrency?: string;
  /** As traded. Those of one instant keep this order. */
  fills: readonly Omit<FillEdit, 'id' | 'target'>[];
  income?: readonly (IncomeDetails & { at: string; ref?: string })[];
  splits?: readonly Required<SplitDetails>[];
  /** Required if the fills leave nothing open. A note that the trade already has is kept. */
  closeNote?: string;
  thesis?: string;
  stop?: Price;
  target?: Price;
}

/** The stop and target that came with a trade that has no plan. */
function levelsOf({
  direction,
  stop,
  target,
  fills,
}: PastTrade): Pick<TermFields, 'initialStop' | 'targets'> | Refusal {
  const entry = firstOf(fills)?.price;
  if (stop === undefined || entry === undefined) return {};
  const targets = target === undefined ? [] : [{ id: 'target', price: tidy(target), weightPct: '100' }];
  const problems = levelProblems({ direction, entry, stop, targets }).filter(
    ({ code }) => code !== 'targetCount',
  );
  if (problems.length > 0) return invalidPlan(...problems);
  return { initialStop: tidy(stop), ...(targets.length > 0 && { targets }) };
}

function termsFor(past: PastTrade, { folded, updatedAt }: CommandInput): Terms | Refusal {
  const { assetClass, direction, currency, priceCurrency = currency } = past;
  const held = folded && (folded.plan.terms ?? { ...termsOf(folded.plan.fixed), fixedAt: updatedAt });
  if (folded) {
    const { trade } = folded;
    const isSame =
      trade.direction === direction && trade.currency === currency && trade.priceCurrency === priceCurrency;
    if (!isSame) return { code: 'otherTrade' };
  }
  if (held && isSized(held)) {
    // Once the position is flat, all of it is known, and nobody need be asked whether more is to come.
    const unitsOf = (adds: boolean): Decimal =>
      toDecimal(sumOf(past.fills.filter((fill) => fill.adds === adds).map(({ quantity }) => quantity)));
    const isFlat = unitsOf(true) === unitsOf(false) && !past.splits?.length;
    return termsForEntry(held, unitsOf(true), past.isWholePosition ?? isFlat);
  }

  const problems = [...tickerProblems(past.ticker), ...thesisProblems(past.thesis ?? '')];
  const levels = problems.length > 0 ? invalidPlan(...problems) : levelsOf(past);
  if (isRefusal(levels)) return levels;
  const identity = { ticker: normalizeTicker(past.ticker), assetClass, direction, currency };
  return {
    ...identity,
    ...(isForeign(past) && { priceCurrency }),
    fixedAt: updatedAt,
    ...held,
    ticker: identity.ticker,
    ...levels,
  };
}

/** Pairs each fill with the one that it was imported as, or else a typed one of its side and size, whose target it keeps. */
function pairedWithHeld(fills: PastTrade['fills'], folded: Folded | null): FillEdit[] {
  const held = folded?.counted.fills ?? [];
  const byRef = new Map(held.map((each) => [each.fill.ref, each]));
  const typed = new Set(held.filter(({ fill }) => fill.ref === undefined));
  const paired = fills.map((fill) => {
    const quantity = typed.size > 0 && tidy(fill.quantity);
    const match =
      (fill.ref === undefined ? undefined : byRef.get(fill.ref)) ??
      [...typed].find((each) => addsUnits(each.fill) === fill.adds && each.fill.quantity === quantity);
    if (match) typed.delete(match);
    return { ...fill, id: match?.id };
  });
  // A target that was hit with no units is in no broker's file.
  const emptyHits = [...typed].filter(
    ({ fill }) => fill.quantity === '0' && fill.at >= (firstOf(paired)?.at ?? ''),
  );
  return [...paired, ...emptyHits.map(({ id, fill }) => ({ ...fill, id, adds: false }))];
}

/** A list that is given replaces the trade's own, except for income that the user typed. */
function eventsOf(past: PastTrade, { folded, now, newId }: CommandInput): Decision {
  const records = folded?.records ?? noRecords();
  const { income = [] } = past;
  const refs = new Set(income.map(({ ref }) => ref));
  const dropped = slotsOf(past.income ? records.income : []).filter(
    ({ winner }) => winner.ref && !refs.has(winner.ref),
  );
  const splits: Required<SplitDetails>[] = [];
  for (const split of past.splits ?? []) {
    const at = typedTime(split.at, now);
    if (isRefusal(at)) return at;
    splits.push({ ...split, at });
  }
  const isTypedAlready = ({ ref, amount, at }: (typeof income)[number]): boolean =>
    !ref && valuesOf(records.income).some((held) => !held.ref && held.amount === amount && held.at === at);
  return allOf([
    ...income
      .filter((each) => !isTypedAlready(each))
      .map((each) => incomeIn(records, incomeSlot(each.ref ?? newId()), each, now)),
    ...dropped.map(removalOf),
    past.splits ? setSplits(records, splits) : [],
  ]);
}

/** The splits that a trade has, with those among the new records in their place. */
function restatingAfter(folded: Folded | null, events: readonly NewRecord[]): Restating {
  const splits = [
    ...countedSplits(folded?.records.split ?? []),
    ...events.filter((event) => event.type === 'split'),
  ];
  return new Restating(
    [...new Map(splits.map((split) => [splitSlot(split.at), split])).values()].filter(
      ({ removed }) => !removed,
    ),
  );
}

/** Starts a deleted trade afresh, since importing a file again uses the same id. */
function clearing({ records }: Folded): NewRecord[] {
  const ids = [...records.fill, ...records.income, ...records.split, ...records.closed].map(({ id }) => id);
  return ids.length > 0 ? [{ type: 'retraction', ids: ids.sort(compareText) }] : [];
}

/**
 * Logs or imports a trade. On an empty or deleted log it makes one with no plan. On any other it makes the
 * fills exactly these and keeps the plan. What is unchanged writes nothing.
 */
export function recordTrade(past: PastTrade): Command {
  return (given) => {
    const deleted = given.folded?.trade.deleted ? given.folded : null;
    // A file's day, with no time, may not have begun everywhere.
    const input = { ...given, now: latestPlausible(given.now), folded: deleted ? null : given.folded };
    const { folded } = input;
    const terms = termsFor(past, input);
    if (isRefusal(terms)) return terms;
    const events = eventsOf(past, input);
    if (isRefusal(events)) return events;

    const fills = setFills(input, {
      fills: pairedWithHeld(past.fills, folded),
      terms,
      restating: restatingAfter(folded, events),
      closeNote: folded?.trade.closeNote ?? past.closeNote,
    });
    if (isRefusal(fills)) return fills;
    if (folded) {
      const uncancel = folded.trade.cancelledAt
        ? [nextPlanVersion({ ...given, ...folded }, { cancelledAt: null })]
        : [];
      return [...uncancel, ...fills, ...events];
    }
    const { fixedAt, initialStop, targets, ...identity } = terms;
    const createdAt = new Date(firstOf(past.fills)!.at).toISOString();
    const version = firstVersion({ ...identity, thesis: past.thesis?.trim() ?? '' }, createdAt, null);
    return [version, ...(deleted ? clearing(deleted) : []), ...fills, ...events];
  };
}
