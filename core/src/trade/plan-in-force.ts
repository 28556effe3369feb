import type { Price } from '../amounts';
import type { CountedFills } from './fill-slots';
import type { Records } from './read-records';
import { type PlanVersion, type PlannedTarget, type TermFields, type Terms, isSized } from './records';
import type { StopMove } from './trade';

/** What a trade's plan versions and its entry come to. Levels are as stored, before any split. */
export interface PlanInForce {
  newest: PlanVersion;
  /** What Activate fixed, if it has happened. */
  terms: Terms | undefined;
  /** Those terms, or else the newest version. */
  fixed: TermFields;
  /** The edits of the activated trade that led to its present stop and targets, oldest first. */
  adjustments: PlanVersion[];
  stop: Price | undefined;
  targets: PlannedTarget[];
  thesis: string;
}

export function thesisOf(version: PlanVersion, { everyPlan }: Records): string {
  return version.thesis ?? everyPlan.get(version.thesisIn ?? '')?.thesis ?? '';
}

export function isSameSetup(version: TermFields, terms: TermFields): boolean {
  return (
    version.direction === terms.direction &&
    version.entry === terms.entry &&
    (!isSized(terms) || version.initialStop === terms.initialStop)
  );
}

/** An edit changes an activated trade's levels only if its author saw an Activate of that setup, not since undone. */
function adjustmentsOf(terms: Terms, records: Records): PlanVersion[] {
  const wasUndone = (activation: string): boolean =>
    activation !== terms.fixedAt &&
    records.fill.some((fill) => fill.removed && fill.terms?.fixedAt === activation);
  const sawActivate = ({ activation, updatedAt }: PlanVersion): boolean =>
    activation === undefined ? updatedAt > terms.fixedAt : activation !== null && !wasUndone(activation);
  const eligible = records.plan.filter((version) => sawActivate(version) && isSameSetup(version, terms));
  if (eligible.length < 2) return eligible;

  const line = new Set(eligible.slice(-1));
  for (const version of line) line.add(records.everyPlan.get(version.basedOn[0] ?? '') ?? version);
  return eligible.filter((version) => line.has(version));
}

export function planInForce(records: Records, { fills }: CountedFills): PlanInForce {
  const newest = records.plan[records.plan.length - 1]!;
  const terms = fills[0]?.fill.terms;
  const fixed = terms ?? newest;
  const adjustments = terms ? adjustmentsOf(terms, records) : [];
  const adjusted = adjustments[adjustments.length - 1];
  // An edit that did not see a hit cannot move that target.
  const asHit = (target: PlannedTarget): PlannedTarget => {
    const hit = fills.find(({ fill }) => fill.target?.id === target.id)?.fill.target;
    return hit ? { ...target, price: hit.price, weightPct: hit.weightPct } : target;
  };
  return {
    newest,
    terms,
    fixed,
    adjustments,
    stop: adjusted?.stop ?? fixed.initialStop,
    targets: (adjusted?.targets ?? fixed.targets ?? []).map(asHit),
    thesis: thesisOf(newest, records),
  };
}

/** A move is never dated after the close, as it would be on a trade that was written down afterwards. */
export function stopMovesOf(
  plan: PlanInForce,
  { restating }: CountedFills,
  closedAt: string | null,
): StopMove[] {
  const moves: StopMove[] = [];
  let from = plan.fixed.initialStop;
  for (const { stop, updatedAt, at = updatedAt } of plan.adjustments) {
    if (from === undefined || stop === undefined || stop === from) continue;
    moves.push({
      at: closedAt && closedAt < at ? closedAt : at,
      from: restating.price(from),
      to: restating.price(stop),
    });
    from = stop;
  }
  return moves;
}
