import { exact, sumOf, toDecimal } from '../../amounts';
import { pushTo } from '../steps';
import { isCusip } from '../symbols';
import type { SharesReading } from './layout';
import { unsigned } from './row';

/** A row that moves shares with no trade. */
export interface Leg extends SharesReading {
  account: string;
  /** As the file writes it. */
  day: number;
  at: number;
  line: number;
}

export type ShareChange = Pick<Leg, 'ticker' | 'account' | 'day' | 'at'> & { lines: number[] } & (
    | { kind: 'split'; change: string; before?: string }
    | { kind: 'unclear'; change: string }
    | { kind: 'rename'; from: string }
    /** Out and in again, as between two parts of one account. */
    | { kind: 'nothing' }
  );

const isOut = (leg: Leg): boolean => leg.change.startsWith('-');
const firstWord = (leg: Leg): string | undefined => leg.name?.split(' ')[0];
const placeOf = ({ ticker, account, day, at }: Leg) => ({ ticker, account, day, at });

/** The row that brings in what `out` took away: the same ticker, the same company or the same number of shares. */
function partnerOf(out: Leg, arrivals: readonly Leg[], isOnlyOut: boolean): Leg | undefined {
  return (
    arrivals.find((leg) => leg.ticker === out.ticker) ??
    arrivals.find((leg) => out.name && firstWord(leg) === firstWord(out)) ??
    arrivals.find((leg) => leg.change === unsigned(out.change)) ??
    (isOnlyOut && arrivals.length === 1 ? arrivals[0] : undefined)
  );
}

function exchanged(out: Leg, arrival: Leg): ShareChange[] {
  const place = { ...placeOf(arrival), lines: [out.line, arrival.line] };
  const change = toDecimal(exact(arrival.change).plus(out.change));
  const changes: ShareChange[] = [];
  if (out.ticker !== arrival.ticker) changes.push({ ...place, kind: 'rename', from: out.ticker });
  if (change !== '0') changes.push({ ...place, kind: 'split', change, before: unsigned(out.change) });
  return changes.length > 0 ? changes : [{ ...place, kind: 'nothing' }];
}

function changesOfDay(legs: readonly Leg[]): ShareChange[] {
  const changes: ShareChange[] = [];
  const unpaired = new Set(legs);
  const outs = legs.filter((leg) => leg.cause !== 'other' && isOut(leg));
  for (const out of outs) {
    // A lone split of a short position also has a minus, so it pairs only within its own ticker.
    const arrivals = [...unpaired].filter(
      (leg) =>
        leg.cause === out.cause && !isOut(leg) && (leg.cause === 'exchange' || leg.ticker === out.ticker),
    );
    const arrival = partnerOf(out, arrivals, outs.length === 1);
    if (!arrival) continue;
    changes.push(...exchanged(out, arrival));
    unpaired.delete(out);
    unpaired.delete(arrival);
  }
  const byTicker = new Map<string, Leg[]>();
  for (const leg of unpaired) pushTo(byTicker, leg.ticker, leg);
  for (const ofTicker of byTicker.values()) {
    const change = toDecimal(sumOf(ofTicker.map((leg) => leg.change)));
    const place = { ...placeOf(ofTicker[0]!), lines: ofTicker.map((leg) => leg.line) };
    const kind = ofTicker.every((leg) => leg.cause === 'split') ? 'split' : 'unclear';
    changes.push(change === '0' ? { ...place, kind: 'nothing' } : { ...place, kind, change });
  }
  return changes;
}

/** Puts the rows of one event together. `traded` has the name of each ticker with a fill in the file. */
export function shareChanges(legs: readonly Leg[], traded: ReadonlyMap<string, string>): ShareChange[] {
  const byDay = new Map<string, Leg[]>();
  for (const leg of legs) {
    // Shares that no longer trade have only a CUSIP, and their old name with a notice after it.
    const isNameless = isCusip(leg.ticker) && !traded.has(leg.ticker);
    const named = isNameless ? [...traded].find(([, name]) => name && leg.name?.startsWith(name)) : undefined;
    pushTo(byDay, `${leg.day} ${leg.account}`, named ? { ...leg, ticker: named[0] } : leg);
  }
  return [...byDay.values()].flatMap(changesOfDay);
}
