import { type Direction, type TargetInput, nearestFirst } from '../plan';
import { type TradeInput, carriedOver } from './command';
import { tidy } from './fill-rules';
import { changedFields, typedFieldsInForce, typedFieldsOf } from './plan-edits';
import { isSameSetup } from './plan-in-force';
import { type NewRecord, type PlannedTarget, TERM_FIELDS, type TermFields } from './records';
import { isSameJson } from './same-json';

export type VersionChange = Partial<
  TermFields & Pick<NewRecord<'plan'>, 'stop' | 'thesis' | 'cancelledAt' | 'deleted'>
>;

/** Every term is named, so that one that `from` lacks is cleared from what this is spread over. */
export function termsOf(from: TermFields): TermFields {
  return Object.fromEntries(TERM_FIELDS.map((field) => [field, from[field]])) as TermFields;
}

/** Nearest first. A target keeps the fields that a later version gave it. */
export function ladderOf(
  direction: Direction,
  targets: readonly TargetInput[],
  held: readonly PlannedTarget[],
  newId: () => string,
): PlannedTarget[] {
  return nearestFirst(direction, targets).map(({ id = newId(), price, weightPct }) => ({
    ...held.find((target) => target.id === id),
    id,
    price: tidy(price),
    weightPct: tidy(weightPct),
  }));
}

/** The newest version with every field carried over, but with the levels that are in force, and then the change. */
export function nextPlanVersion({ plan, trade, now }: TradeInput, change: VersionChange): NewRecord<'plan'> {
  const { newest, terms, adjustments } = plan;
  const version = {
    ...carriedOver(newest),
    ...(terms && !isSameSetup(newest, terms) && termsOf(terms)),
    // With no plan, a version's stop stands for a move.
    stop: trade.basis === 'plan' ? plan.stop : adjustments[adjustments.length - 1]?.stop,
    targets: plan.targets.length > 0 ? plan.targets : undefined,
    thesis: plan.thesis,
    cancelledAt: trade.cancelledAt,
    deleted: trade.deleted,
    ...change,
  };
  const inForce = {
    ...plan.fixed,
    targets: plan.targets,
    stop: plan.stop,
    thesis: plan.thesis,
    cancelledAt: trade.cancelledAt,
    ...change,
  };
  const keepsThesis = version.thesis === plan.thesis && plan.thesis !== '';
  return {
    ...version,
    basedOn: [(adjustments[adjustments.length - 1] ?? newest).id],
    changed: changedFields(typedFieldsInForce(plan), typedFieldsOf(inForce, inForce)),
    activation: terms?.fixedAt ?? null,
    at: now,
    thesis: keepsThesis ? undefined : version.thesis,
    thesisIn: keepsThesis ? (newest.thesis === undefined ? newest.thesisIn : newest.id) : undefined,
  };
}

export function versionIfChanged(input: TradeInput, change: VersionChange): NewRecord[] {
  const version = nextPlanVersion(input, change);
  const isSame = isSameJson(version, nextPlanVersion(input, {}));
  return isSame ? [] : [version];
}

export function firstVersion(
  fields: TermFields & VersionChange,
  now: string,
  clonedFromId: string | null,
): NewRecord<'plan'> {
  const history = { basedOn: [], changed: [], activation: null };
  return {
    type: 'plan',
    ...history,
    ...fields,
    coinId: null,
    clonedFromId,
    createdAt: now,
    cancelledAt: null,
    deleted: false,
  };
}
