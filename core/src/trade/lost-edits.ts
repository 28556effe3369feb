import { type Command, type NewRecord, type Refusal, type TradeInput, ANY_STATE, whenIn } from './command';
import { adjustTrade, nextPlanVersion, savePlan } from './plan-commands';
import { type PlanVersion, type TradeLog, recordsOf } from './records';

const EDITABLE_FIELDS = [
  'ticker',
  'assetClass',
  'direction',
  'currency',
  'accountSize',
  'riskPct',
  'entry',
  'stop',
  'targets',
  'thesis',
] as const;

/** An edit that a newer one, made on another device without seeing it, replaced. */
export interface LostEdit {
  id: string;
  updatedAt: string;
  /** What it changed and the trade does not now have. */
  changes: Partial<Pick<PlanVersion, (typeof EDITABLE_FIELDS)[number]>>;
}

/** A version and all that it grew from, newest first. */
function ancestry(version: PlanVersion, byId: ReadonlyMap<string, PlanVersion>): Set<PlanVersion> {
  const found = new Set([version]);
  for (const plan of found) {
    for (const id of plan.basedOn) found.add(byId.get(id) ?? plan);
  }
  return found;
}

export function lostEdits(log: TradeLog): LostEdit[] {
  const plans = recordsOf(log, 'plan');
  const winner = plans[plans.length - 1]!;
  const byId = new Map(plans.map((plan) => [plan.id, plan]));
  const kept = ancestry(winner, byId);
  const builtOn = new Set(plans.flatMap((plan) => plan.basedOn));

  return plans
    .filter((plan) => !kept.has(plan) && !builtOn.has(plan.id))
    .map((lost) => {
      const fork = [...ancestry(lost, byId)].find((plan) => kept.has(plan)) ?? winner;
      const fields = EDITABLE_FIELDS.filter((field) =>
        [fork, winner].every((other) => JSON.stringify(other[field]) !== JSON.stringify(lost[field])),
      );
      const changes = Object.fromEntries(fields.map((field) => [field, lost[field]]));
      return { id: lost.id, updatedAt: lost.updatedAt, changes };
    })
    .filter((edit) => Object.keys(edit.changes).length > 0);
}

function settle(
  editId: string,
  apply: (input: TradeInput, edit: LostEdit) => NewRecord[] | Refusal,
): Command {
  return whenIn(ANY_STATE, (input) => {
    const edit = lostEdits(input.log).find(({ id }) => id === editId);
    if (!edit) return { code: 'editMissing' };
    const records = apply(input, edit);
    if (!Array.isArray(records)) return records;
    return (records.length > 0 ? records : [nextPlanVersion(input, {})]).map((record) =>
      record.type === 'plan' ? { ...record, basedOn: [...record.basedOn, editId] } : record,
    );
  });
}

/** Makes the lost changes again, under the rules of the trade's present state. */
export function restoreEdit(editId: string): Command {
  return settle(editId, (input, { changes }) =>
    input.trade.state === 'planned'
      ? savePlan({ ...input.trade, ...changes })(input)
      : adjustTrade(changes)(input),
  );
}

export function dismissEdit(editId: string): Command {
  return settle(editId, () => []);
}
