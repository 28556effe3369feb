import {
  type Plan,
  type PlanProblem,
  type WeightedTarget,
  normalizeTicker,
  planProblems,
  sizePosition,
} from '../plan';
import { annotate } from './annotation-commands';
import {
  ANY_STATE,
  type Command,
  type CommandInput,
  type Refusal,
  allOf,
  isRefusal,
  whenIn,
} from './command';
import { isForeign, tidy } from './fill-rules';
import { ladderKey } from './plan-edits';
import { firstVersion, ladderOf, nextPlanVersion, versionIfChanged } from './plan-versions';
import type { SizedTerms } from './records';
import { type PlannedTrade, type Trade, hasPlan } from './trade';
import { hideMarkIds, isPublicIn } from './visibility';

export const invalidPlan = (...problems: PlanProblem[]): Refusal => ({ code: 'invalidPlan', problems });

/** A trade as the plan that made it. Its quantity is given only where the user chose it. */
export function planOf(trade: PlannedTrade): Plan {
  const { ticker, assetClass, direction, currency, priceCurrency, accountSize, riskPct, fractionalShares } =
    trade;
  return {
    ...{ ticker, assetClass, direction, currency, priceCurrency, accountSize, riskPct, fractionalShares },
    rate: isForeign(trade) ? trade.rate : null,
    quantity: trade.sizedBy === 'quantity' ? trade.quantity : null,
    entry: trade.entry,
    stop: trade.initialStop,
    targets: trade.plannedTargets,
    thesis: trade.thesis,
    clonedFromId: trade.clonedFromId,
  };
}

/** A valid plan, sized afresh. What is at its default is left out. */
export function sizedTermsOf(plan: Plan, { folded, newId }: CommandInput): SizedTerms | Refusal {
  const problems = planProblems(plan);
  if (problems.length > 0) return invalidPlan(...problems);
  const rate = isForeign(plan) ? tidy(plan.rate!) : undefined;
  const { riskAmount, riskPct, quantity } = sizePosition({ ...plan, rate });
  return {
    ticker: normalizeTicker(plan.ticker),
    assetClass: plan.assetClass,
    direction: plan.direction,
    currency: plan.currency,
    priceCurrency: rate && plan.priceCurrency,
    rate,
    accountSize: tidy(plan.accountSize),
    riskPct,
    riskAmount,
    quantity,
    sizedBy: plan.quantity ? 'quantity' : undefined,
    fractionalShares: (plan.assetClass === 'stock' && plan.fractionalShares) || undefined,
    entry: tidy(plan.entry),
    initialStop: tidy(plan.stop),
    targets: ladderOf(plan.direction, plan.targets, folded?.plan.targets ?? [], newId),
  };
}

/** Creates a plan on an empty log, or replaces one that is still planned. */
export function savePlan(plan: Plan): Command {
  return (input) => {
    const terms = sizedTermsOf(plan, input);
    if (isRefusal(terms)) return terms;
    const fields = { ...terms, stop: terms.initialStop, thesis: plan.thesis.trim() };
    return input.folded
      ? whenIn(['planned'], (edit) => versionIfChanged(edit, fields))(input)
      : [firstVersion(fields, input.now, plan.clonedFromId ?? null)];
  };
}

/** Changes some fields of the plan as it now stands, and sizes it again. */
export function editPlan(change: Partial<Plan>): Command {
  return whenIn(['planned'], (input) =>
    hasPlan(input.trade) ? savePlan({ ...planOf(input.trade), ...change })(input) : { code: 'planRequired' },
  );
}

/** Sizes a planned trade again, on another account. A rate to the old account's currency is not carried over. */
export function resizePlan(
  account: Pick<Plan, 'accountSize' | 'currency' | 'rate' | 'fractionalShares'>,
): Command {
  return whenIn(['planned'], (input) => {
    const { accountSize, currency, fractionalShares = input.trade.fractionalShares } = account;
    const rate = account.rate ?? (currency === input.trade.currency ? input.trade.rate : null);
    return editPlan({ accountSize, currency, rate, fractionalShares })(input);
  });
}

export type SeenFields = { [Field in Exclude<keyof Trade, 'targets'>]?: Trade[Field] } & {
  targets?: readonly WeightedTarget[];
};

/**
 * Refuses if a field is no longer what a form started from, so that saving never erases an edit that
 * arrived while the form was open.
 */
export function unlessChanged(seen: SeenFields, command: Command): Command {
  const keyOf = (from: SeenFields, field: keyof Trade): string =>
    field === 'targets' ? ladderKey(from.targets) : JSON.stringify(from[field]);
  return (input) => {
    const decision = command(input);
    const trade = input.folded?.trade;
    if (!trade || isRefusal(decision) || decision.length === 0) return decision;
    const fields = (Object.keys(seen) as (keyof Trade)[]).filter(
      (field) => seen[field] !== undefined && keyOf(seen, field) !== keyOf(trade, field),
    );
    return fields.length > 0 ? { code: 'changedMeanwhile', fields } : decision;
  };
}

export function cancelPlan(cancelReason?: string): Command {
  return whenIn(['planned'], (input) =>
    allOf([[nextPlanVersion(input, { cancelledAt: input.now })], annotate({ cancelReason })(input)]),
  );
}

export function deleteTrade(): Command {
  return whenIn(ANY_STATE, (input) => [nextPlanVersion(input, { deleted: true }), { type: 'hidden' }]);
}

/** Brings a deleted trade back. It stays private. */
export function undeleteTrade(): Command {
  return (input) =>
    input.folded
      ? versionIfChanged({ ...input, ...input.folded }, { deleted: false })
      : { code: 'tradeMissing' };
}

export function publish(epoch: string): Command {
  return whenIn(ANY_STATE, ({ log, trade }) => {
    if (!hasPlan(trade)) return { code: 'planRequired' };
    return isPublicIn(log, epoch) ? [] : [{ type: 'published', epoch, seenHides: hideMarkIds(log) }];
  });
}

/** Always appends, since another device may have published the trade without this one knowing. */
export function hide(): Command {
  return ({ folded }) => (folded ? [{ type: 'hidden' }] : { code: 'tradeMissing' });
}

/** Takes back records, such as an import's. They are kept, and no longer count. */
export function retract(recordIds: readonly string[]): Command {
  return whenIn(ANY_STATE, ({ records }) => {
    const retracted = new Set(records.retraction.flatMap(({ ids }) => ids));
    const ids = recordIds.filter((id) => !retracted.has(id));
    return ids.length > 0 ? [{ type: 'retraction', ids }] : [];
  });
}
