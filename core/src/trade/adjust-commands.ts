import { type Decimal, type Price, exact } from '../amounts';
import {
  type PlanProblem,
  type TargetDraft,
  type TargetInput,
  amountCode,
  isBeyond,
  isPositive,
  targetProblems,
  thesisProblems,
} from '../plan';
import { type Command, type Refusal, type TradeInput, isRefusal, whenIn } from './command';
import { tidy } from './fill-rules';
import { invalidPlan, retract } from './plan-commands';
import { type VersionChange, ladderOf, versionIfChanged } from './plan-versions';
import { type Trade, hasStop } from './trade';

export interface Adjustment {
  stop?: Price;
  /** The whole ladder, hit targets included and unchanged. */
  targets?: readonly TargetInput[];
  thesis?: string;
}

export interface AdjustmentDraft {
  stop?: Price | null;
  targets?: readonly (TargetDraft & { id?: string })[];
  thesis?: string;
}

function keepsHitTargets(trade: Trade, targets: NonNullable<AdjustmentDraft['targets']>): boolean {
  const isSame = (a: Decimal | null, b: Decimal): boolean => a !== null && exact(a).eq(b);
  return trade.targets.every(
    (hit) =>
      !hit.hitAt ||
      targets.some(
        (kept) =>
          kept.id === hit.id && isSame(kept.price, hit.price) && isSame(kept.weightPct, hit.weightPct),
      ),
  );
}

/** An active trade's stop may trail past the entry, but not as far as an open target. */
export function adjustmentProblems(trade: Trade, change: AdjustmentDraft): PlanProblem[] {
  const problems = thesisProblems(change.thesis ?? '');
  if (change.stop === undefined && !change.targets) return problems;

  const { stop = trade.stop, targets = trade.targets } = change;
  if (change.targets) {
    problems.push(...targetProblems(trade.direction, trade.entry, targets));
    if (!keepsHitTargets(trade, targets)) problems.push({ field: 'targets', code: 'hitTargetChanged' });
  }
  if (!isPositive(stop)) return [...problems, { field: 'stop', code: amountCode(stop) }];

  const hitIds = new Set<string | undefined>(
    trade.targets.filter((target) => target.hitAt).map(({ id }) => id),
  );
  const passesTarget = targets.some(
    ({ id, price }) => !hitIds.has(id) && isPositive(price) && !isBeyond(trade.direction, price, stop),
  );
  return passesTarget ? [...problems, { field: 'stop', code: 'stopPastTarget' }] : problems;
}

/** An adjustment as it is stored. A level that was left as shown keeps its stored value, which a split may have rounded. */
export function adjustedFields(input: TradeInput, change: Adjustment): VersionChange | Refusal {
  const { trade, plan, counted } = input;
  if ((change.stop !== undefined || change.targets) && !hasStop(trade)) return { code: 'stopRequired' };
  const problems = adjustmentProblems(trade, change);
  if (problems.length > 0) return invalidPlan(...problems);

  const stored = (typed: Price, held: Price | undefined): Price =>
    held && counted.restating.price(held) === tidy(typed) ? held : counted.restating.storedLevel(typed);
  const held = [...counted.fills.flatMap(({ fill }) => fill.target ?? []), ...plan.targets];
  const targets = change.targets?.map((target) => ({
    ...target,
    price: stored(target.price, held.find(({ id }) => id === target.id)?.price),
  }));
  const stop = change.stop && stored(change.stop, plan.stop);
  return {
    ...(stop && stop !== plan.stop && { stop }),
    ...(targets && { targets: ladderOf(trade.direction, targets, plan.targets, input.newId) }),
    ...(change.thesis !== undefined && { thesis: change.thesis.trim() }),
  };
}

/** The inline edits of an active trade. */
export function adjustTrade(change: Adjustment): Command {
  return whenIn(['active'], (input) => {
    const fields = adjustedFields(input, change);
    return isRefusal(fields) ? fields : versionIfChanged(input, fields);
  });
}

/** Takes back the latest adjustment, given the records that it added, and leaves no stop move behind. */
export function undoAdjustment(added: readonly string[]): Command {
  return whenIn(['active'], (input) =>
    added.includes(input.plan.newest.id) ? retract(added)(input) : { code: 'editMissing' },
  );
}
