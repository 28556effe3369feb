import type { Plan } from '../plan';
import { adjustedFields } from './adjust-commands';
import {
  ANY_STATE,
  type Command,
  type Decision,
  type TradeInput,
  carriedOver,
  isRefusal,
  whenIn,
} from './command';
import { changedFill } from './fill-changes';
import type { CountedFill } from './fill-slots';
import { removeFill } from './correction-commands';
import { planOf, sizedTermsOf } from './plan-commands';
import { type PlanChanges, replacedPlanEdits } from './plan-edits';
import { nextPlanVersion, termsOf, versionIfChanged } from './plan-versions';
import type { NewRecord, SlottedType, TradeRecord } from './records';
import { type Replaced, everySlot, otherCloses } from './replaced';
import { type Slot, nextInSlot } from './slots';
import { hasPlan } from './trade';

type Choice = 'take' | 'dismiss';

function takeCancel(input: TradeInput, cancelledAt: string): Decision {
  const { trade, counted } = input;
  const version = { ...nextPlanVersion(input, { cancelledAt }), activation: null };
  if (trade.state === 'planned') return [version];
  const removal = removeFill(counted.fills[0]!.id)(input);
  return isRefusal(removal) ? removal : [...removal, version];
}

/** Sizes the plan again with the changes. An active trade keeps its fills, under the changed plan. */
function takeSetup(input: TradeInput, changes: PlanChanges): Decision {
  const { trade, counted, updatedAt } = input;
  if (!hasPlan(trade)) return { code: 'planRequired' };
  if (trade.state === 'closed' || counted.fills.length > 1 || trade.splits.length > 0)
    return { code: 'wrongState', state: trade.state };
  const plan: Plan = { ...planOf(trade), ...(changes.riskPct && { quantity: null }), ...changes };
  const terms = sizedTermsOf(plan, input);
  if (isRefusal(terms)) return terms;

  const version = nextPlanVersion(input, {
    ...terms,
    stop: terms.initialStop,
    thesis: plan.thesis,
    cancelledAt: null,
  });
  const entry = counted.fills[0];
  if (!entry) return [version];
  if (terms.currency !== trade.currency || plan.priceCurrency !== trade.priceCurrency)
    return { code: 'otherTrade' };
  const refixed = changedFill(trade, entry, { terms: { ...termsOf(terms), fixedAt: updatedAt } });
  return [{ ...version, activation: updatedAt }, refixed];
}

function takePlan(input: TradeInput, { cancelledAt, ...changes }: PlanChanges): Decision {
  if (cancelledAt) return takeCancel(input, cancelledAt);
  const { stop, targets, thesis, ...setup } = changes;
  const { state } = input.trade;
  if (input.counted.fills.length === 0 || Object.keys(setup).length > 0) return takeSetup(input, changes);
  if (state === 'closed' && thesis === undefined) return { code: 'wrongState', state };
  const fields = adjustedFields(input, state === 'closed' ? { thesis } : { stop, targets, thesis });
  return isRefusal(fields) ? fields : versionIfChanged(input, fields);
}

function settlePlan(input: TradeInput, replaced: Replaced & { kind: 'plan' }, choice: Choice): Decision {
  const taken = choice === 'take' ? takePlan(input, replaced.changes) : [];
  if (isRefusal(taken)) return taken;
  const edits = replacedPlanEdits(input.records, input.plan).filter(
    ({ version }) => version.id === replaced.id,
  );
  return [...taken, { type: 'dismissal', settles: edits.map(({ key }) => key) }];
}

function settleRival(
  input: TradeInput,
  slot: Slot<TradeRecord<SlottedType>>,
  id: string,
  choice: Choice,
): NewRecord[] {
  const kept = choice === 'take' ? slot.rivals.find((rival) => rival.id === id)! : slot.winner;
  const record = { ...carriedOver(kept), ...nextInSlot(slot, id) };
  if (record.type !== 'fill') return [record];
  const corrects = (choice === 'take' && input.trade.state === 'closed') || undefined;
  // A plain hit that is taken in place of a closing one must not leave the trade without its note.
  return [
    { ...record, oneTap: undefined, corrects, note: record.note ?? (slot.winner as typeof record).note },
  ];
}

/** Two exits each closed the trade on their own device. One stays as its close, and the other goes. */
function settleClose({ trade, counted }: TradeInput, other: CountedFill, choice: Choice): NewRecord[] {
  const { closing } = counted;
  const [kept, dropped] = choice === 'take' ? [other, closing] : [closing, other];
  const isBoth =
    kept && dropped && (kept.quantity !== kept.fill.quantity || dropped.quantity !== dropped.fill.quantity);
  const dropping = dropped
    ? [changedFill(trade, dropped, isBoth ? { removed: true } : { note: undefined })]
    : [];
  return choice === 'take'
    ? [...dropping, { type: 'closed', slot: other.fill.slot, replaces: true }]
    : dropping;
}

function settle(id: string, choice: Choice): Command {
  return whenIn(ANY_STATE, (input) => {
    const replaced = input.trade.replaced.find((each) => each.id === id);
    if (!replaced) return { code: 'editMissing' };
    if (replaced.kind === 'plan') return settlePlan(input, replaced, choice);
    const slot = everySlot(input.records, input.counted).find(({ rivals }) =>
      rivals.some((rival) => rival.id === id),
    );
    if (slot) return settleRival(input, slot, id, choice);
    return settleClose(
      input,
      otherCloses(input.counted).find(({ fill }) => fill.id === id)!,
      choice,
    );
  });
}

/** Puts what was replaced in force, under the rules of the trade's present state. */
export function takeReplaced(id: string): Command {
  return settle(id, 'take');
}

export function dismissReplaced(id: string): Command {
  return settle(id, 'dismiss');
}
