import { type Decimal, exact, toDecimal } from '../amounts';
import {
  type Direction,
  MAX_TARGETS,
  type Plan,
  type PlanProblem,
  type TargetDraft,
  type TargetInput,
  amountCode,
  isBeyond,
  isPositive,
  nearestFirst,
  normalizeTicker,
  planProblems,
  sizePosition,
  targetProblems,
  thesisProblems,
} from '../plan';
import { ANY_STATE, type Command, type NewRecord, type TradeInput, whenIn } from './command';
import { type PlanVersion, type PlannedTarget, type Terms, recordsOf } from './records';
import type { Trade } from './trade';
import { isPublicIn } from './visibility';

type PlanFields = Omit<PlanVersion, 'type' | 'id' | 'updatedAt' | 'basedOn'>;

const tidy = (value: Decimal): Decimal => toDecimal(exact(value));

function ladderOf(
  direction: Direction,
  targets: readonly TargetInput[],
  newId: () => string,
): PlannedTarget[] {
  return nearestFirst(direction, targets).map((target) => ({
    id: target.id ?? newId(),
    price: tidy(target.price),
    weightPct: tidy(target.weightPct),
  }));
}

export function termsOf(trade: Trade): Omit<Terms, 'fixedAt'> {
  const { ticker, assetClass, direction, currency, accountSize, riskPct, riskAmount, quantity } = trade;
  const levels = { entry: trade.entry, initialStop: trade.initialStop, targets: trade.plannedTargets };
  return { ticker, assetClass, direction, currency, accountSize, riskPct, riskAmount, quantity, ...levels };
}

/** The trade as it stands, as the fields of a plan version. */
function planFieldsOf(trade: Trade): PlanFields {
  const { stop, thesis, coinId, clonedFromId, createdAt, cancelledAt, deleted } = trade;
  const ladder = trade.targets.map(({ id, price, weightPct }) => ({ id, price, weightPct }));
  // A merge can add hit targets to a full ladder; the fold brings those back from their fills.
  const isKept = (_: unknown, index: number): boolean => !trade.targets[index]!.hitAt;
  const targets = ladder.length > MAX_TARGETS ? ladder.filter(isKept) : ladder;
  return {
    ...termsOf(trade),
    targets: targets.length > 0 ? targets : trade.plannedTargets,
    stop,
    thesis,
    coinId,
    clonedFromId,
    createdAt,
    cancelledAt,
    deleted,
  };
}

export function nextPlanVersion({ log, trade }: TradeInput, change: Partial<PlanFields>): NewRecord {
  return { type: 'plan', basedOn: [recordsOf(log, 'plan').pop()!.id], ...planFieldsOf(trade), ...change };
}

function versionIfChanged(input: TradeInput, change: Partial<PlanFields>): NewRecord[] {
  const current = planFieldsOf(input.trade);
  const isSame = JSON.stringify({ ...current, ...change }) === JSON.stringify(current);
  return isSame ? [] : [nextPlanVersion(input, change)];
}

/** Creates a plan on an empty log, or edits one that is still planned. Either way it is sized afresh. */
export function savePlan(plan: Plan): Command {
  return (input) => {
    const problems = planProblems(plan);
    if (problems.length > 0) return { code: 'invalidPlan', problems };

    const { riskAmount, quantity } = sizePosition(plan);
    const fields = {
      ticker: normalizeTicker(plan.ticker),
      assetClass: plan.assetClass,
      direction: plan.direction,
      currency: plan.currency,
      accountSize: tidy(plan.accountSize),
      riskPct: tidy(plan.riskPct),
      riskAmount,
      quantity,
      entry: tidy(plan.entry),
      initialStop: tidy(plan.stop),
      stop: tidy(plan.stop),
      targets: ladderOf(plan.direction, plan.targets, input.newId),
      thesis: plan.thesis.trim(),
    };
    if (input.trade) return whenIn(['planned'], (edit) => versionIfChanged(edit, fields))(input);

    const origin = { coinId: null, clonedFromId: plan.clonedFromId ?? null, createdAt: input.now };
    return [{ type: 'plan', basedOn: [], ...fields, ...origin, cancelledAt: null, deleted: false }];
  };
}

/** Sizes a planned trade again, on another account. */
export function resizePlan(account: Pick<Plan, 'accountSize' | 'currency'>): Command {
  return whenIn(['planned'], (input) =>
    savePlan({ ...input.trade, accountSize: account.accountSize, currency: account.currency })(input),
  );
}

export interface Adjustment {
  stop?: Decimal;
  /** The whole ladder, hit targets included and unchanged. */
  targets?: readonly TargetInput[];
  thesis?: string;
}

export interface AdjustmentDraft {
  stop?: Decimal | null;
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

/** The inline edits of an active trade. */
export function adjustTrade(change: Adjustment): Command {
  return whenIn(['active'], (input) => {
    const problems = adjustmentProblems(input.trade, change);
    if (problems.length > 0) return { code: 'invalidPlan', problems };
    return versionIfChanged(input, {
      ...(change.stop !== undefined && { stop: tidy(change.stop) }),
      ...(change.targets && { targets: ladderOf(input.trade.direction, change.targets, input.newId) }),
      ...(change.thesis !== undefined && { thesis: change.thesis.trim() }),
    });
  });
}

export function cancelPlan(): Command {
  return whenIn(['planned'], (input) => [nextPlanVersion(input, { cancelledAt: input.now })]);
}

export function deleteTrade(): Command {
  return whenIn(ANY_STATE, (input) => [nextPlanVersion(input, { deleted: true }), { type: 'hidden' }]);
}

/** Brings a deleted trade back. It stays private. */
export function undeleteTrade(): Command {
  return ({ trade, ...input }) =>
    trade ? versionIfChanged({ ...input, trade }, { deleted: false }) : { code: 'tradeMissing' };
}

export function publish(epoch: string): Command {
  return whenIn(ANY_STATE, ({ log }) =>
    isPublicIn(log, epoch)
      ? []
      : [{ type: 'published', epoch, seenHides: recordsOf(log, 'hidden').map((mark) => mark.id) }],
  );
}

/** Always appends, since another device may have published the trade without this one knowing. */
export function hide(): Command {
  return ({ trade }) => (trade ? [{ type: 'hidden' }] : { code: 'tradeMissing' });
}
