import {
  type Command,
  ENTRY_SLOT,
  type FillEdit,
  TERM_FIELDS,
  type TermFields,
  type TradeRecord,
  annotate,
  isSameJson,
  isSized,
  labelKey,
  ownSlot,
  recordIncome,
} from '../trade';
import { ANY_STATE, type TradeInput, allOf, whenIn } from '../trade/command';
import { removalOf, splitIn } from '../trade/event-commands';
import { type CountedFill, addsUnits } from '../trade/fill-slots';
import type { Folded } from '../trade/fold';
import { ladderKey } from '../trade/plan-edits';
import { thesisOf } from '../trade/plan-in-force';
import { type VersionChange, termsOf, versionIfChanged } from '../trade/plan-versions';
import { setFills } from '../trade/set-fills';
import { slotsOf } from '../trade/slots';

/*
 * A file that gives a trade by its fields says how it stands, and not how it got there. Where the journal already
 * holds the trade, the differences are written as edits, so that its history stays.
 */

/** Takes the file's value, unless the file is older than the trade and the value is one that the trade once had. */
type Choose = <Value>(listed: Value, held: Value, once: readonly unknown[]) => Value;

const keyOf = (value: unknown): unknown => (Array.isArray(value) ? ladderKey(value) : (value ?? undefined));

function chooser(isCurrent: boolean): Choose {
  return (listed, held, once) =>
    keyOf(listed) === keyOf(held) ||
    (!isCurrent && (!listed || once.some((value) => keyOf(value) === keyOf(listed))))
      ? held
      : listed;
}

/** These follow from the others, or from how a plan is edited, so a file that leaves them out says nothing of them. */
const DERIVED_TERMS: readonly string[] = ['sizedBy', 'fractionalShares', 'accountSize'];

function revisedTerms(file: Folded, { plan, records }: TradeInput, choose: Choose): TermFields {
  const history = [...records.plan, ...records.fill.flatMap(({ terms }) => terms ?? [])];
  const fields = TERM_FIELDS.filter((field) => {
    // An activated trade's ladder is listed as it is now, and not as it was fixed.
    if (field === 'targets' && plan.terms) return false;
    if (field === 'rate' && !isSized(plan.fixed)) return false;
    return !DERIVED_TERMS.includes(field) || file.plan.fixed.riskAmount !== plan.fixed.riskAmount;
  });
  const revised = fields.map((field) => [
    field,
    choose(
      file.plan.fixed[field],
      plan.fixed[field],
      history.map((terms) => terms[field]),
    ),
  ]);
  return { ...plan.fixed, ...Object.fromEntries(revised) };
}

function revisedText(file: Folded, { plan, records }: TradeInput, choose: Choose): string {
  return choose(
    file.plan.thesis,
    plan.thesis,
    records.plan.map((version) => thesisOf(version, records)),
  );
}

function revisePlan(file: Folded, choose: Choose): Command {
  return whenIn(ANY_STATE, (input) => {
    if (input.plan.terms) return [];
    const terms = revisedTerms(file, input, choose);
    const cancelledAt = choose(file.trade.cancelledAt, input.trade.cancelledAt, []);
    return versionIfChanged(input, {
      ...termsOf(terms),
      stop: terms.initialStop,
      thesis: revisedText(file, input, choose),
      cancelledAt,
    });
  });
}

function reviseLevels(file: Folded, choose: Choose): Command {
  return whenIn(ANY_STATE, (input) => {
    const { plan, records, trade } = input;
    if (!plan.terms || !file.plan.terms) return [];
    const stop = choose(
      file.plan.stop,
      plan.stop,
      records.plan.map((version) => version.stop),
    );
    const ladders = [plan.terms.targets, ...records.plan.map((version) => version.targets)];
    const isSameLadder = ladderKey(file.trade.targets) === ladderKey(trade.targets);
    const targets = isSameLadder ? plan.targets : choose(file.plan.targets, plan.targets, ladders);
    const change: VersionChange = { thesis: revisedText(file, input, choose) };
    if (stop && stop !== plan.stop) change.stop = stop;
    if (targets.length > 0 && targets !== plan.targets) change.targets = targets;
    return versionIfChanged(input, change);
  });
}

const FILL_FIELDS = ['price', 'quantity', 'fee', 'rate', 'at'] as const;

function editOf({ fill, quantity }: CountedFill): FillEdit {
  const { price, fee, rate, at } = fill;
  return { adds: addsUnits(fill), price, quantity, fee, rate, at };
}

function revisedFills(file: Folded, { counted }: TradeInput, choose: Choose, isCurrent: boolean): FillEdit[] {
  const unlisted = new Set(counted.fills);
  const listed = file.counted.fills.flatMap((each): FillEdit[] => {
    const isNamed = (record: TradeRecord<'fill'>): boolean =>
      record.id === each.id || record.ref === each.id || record.slot === ownSlot(each.id);
    const slot =
      counted.slots.find(({ records }) => records.some(isNamed)) ??
      counted.slots.find(
        ({ winner }) => winner.slot === each.fill.slot && (winner.target || winner.slot === ENTRY_SLOT),
      );
    const held = counted.fills.find((fill) => fill.slot === slot);
    if (!held) return slot && !isCurrent ? [] : [{ ...editOf(each), ref: each.id, target: each.fill.target }];

    unlisted.delete(held);
    const [now, inFile] = [editOf(held), editOf(each)];
    const values = FILL_FIELDS.map((field) => [
      field,
      choose(
        inFile[field],
        now[field],
        held.slot.records.map((record) => record[field]),
      ),
    ]);
    return [{ ...now, ...Object.fromEntries(values), id: held.id }];
  });
  return isCurrent
    ? listed
    : [...listed, ...Array.from(unlisted, (held) => ({ ...editOf(held), id: held.id }))];
}

function reviseFills(file: Folded, choose: Choose, isCurrent: boolean): Command {
  return whenIn(ANY_STATE, (input) => {
    const { plan, records, trade, counted, updatedAt } = input;
    const fills = revisedFills(file, input, choose, isCurrent);
    if (!file.plan.terms || fills.length === 0) return [];
    const revised = revisedTerms(file, input, choose);
    const terms = { ...plan.terms, ...termsOf(revised), fixedAt: plan.terms?.fixedAt ?? updatedAt };
    const closeNote =
      choose(
        file.trade.closeNote,
        trade.closeNote,
        records.fill.map(({ note }) => note),
      ) ?? trade.closeNote;

    const isSame =
      closeNote === trade.closeNote &&
      isSameJson(terms, plan.terms) &&
      fills.length === counted.fills.length &&
      counted.fills.every((held) => {
        const edit = fills.find(({ id }) => id === held.id);
        return edit && FILL_FIELDS.every((field) => edit[field] === editOf(held)[field]);
      });
    const restating = file.counted.restating.isNeeded ? file.counted.restating : counted.restating;
    return isSame ? [] : setFills(input, { fills, terms, restating, closeNote: closeNote ?? undefined });
  });
}

function reviseEvents(file: Folded, isCurrent: boolean): Command {
  return whenIn(ANY_STATE, (input) => {
    const { records } = input;
    const income = file.trade.income.filter(
      ({ amount, at }) =>
        isCurrent || !records.income.some((held) => held.amount === amount && held.at === at),
    );
    const splits = file.trade.splits.filter(
      ({ newUnits, oldUnits, at }) =>
        !(isCurrent ? input.trade.splits : records.split).some(
          (held) => held.newUnits === newUnits && held.oldUnits === oldUnits && held.at === at,
        ),
    );
    const listed = new Set(
      [...file.records.income, ...file.records.split].flatMap(({ id, slot }) => [id, slot]),
    );
    const dropped = slotsOf([...records.income, ...records.split]).filter(
      (slot) => isCurrent && !listed.has(slot.winner.slot) && !listed.has(slot.records[0]!.id),
    );
    return allOf([
      ...income.map(({ label, ...each }) => recordIncome({ ...each, label: label ?? undefined })(input)),
      ...splits.map((each) => splitIn(records, each, each.at)),
      ...dropped.map(removalOf),
    ]);
  });
}

function reviseAnnotations({ trade: listed }: Folded, choose: Choose, isCurrent: boolean): Command {
  return whenIn(ANY_STATE, (input) => {
    const { trade, records } = input;
    const once = records.annotation.map(({ text }) => text);
    // A file from before there were labels lists none, which is no wish to clear them.
    const text = (field: 'setup' | 'review' | 'cancelReason') =>
      choose(listed[field], trade[field], once) ?? trade[field];
    const kept = new Set(listed.tags.map(labelKey));
    return annotate({
      setup: text('setup'),
      review: text('review'),
      cancelReason: text('cancelReason'),
      addTags: listed.tags.filter((tag) => isCurrent || !once.includes(tag)),
      removeTags: isCurrent && kept.size > 0 ? trade.tags.filter((tag) => !kept.has(labelKey(tag))) : [],
    })(input);
  });
}

/** The commands, in order, that bring a held trade in line with a file's fields. `isCurrent`: the file is no older. */
export function revisionsTo(file: Folded, isCurrent: boolean): Command[] {
  const choose = chooser(isCurrent);
  return [
    revisePlan(file, choose),
    reviseFills(file, choose, isCurrent),
    reviseLevels(file, choose),
    reviseEvents(file, isCurrent),
    reviseAnnotations(file, choose, isCurrent),
  ];
}
