import type { Decimal, Money, Price } from '../amounts';
import type { AssetClass, Direction } from '../plan';
import { type PlanInForce, thesisOf } from './plan-in-force';
import type { Records } from './read-records';
import type { NewRecord, PlanVersion, PlannedTarget, TermFields } from './records';

/** What a user can type into a plan. */
export interface PlanChanges {
  ticker?: string;
  assetClass?: AssetClass;
  direction?: Direction;
  currency?: string;
  priceCurrency?: string;
  rate?: Decimal;
  accountSize?: Money;
  riskPct?: Decimal;
  quantity?: Decimal;
  entry?: Price;
  stop?: Price;
  targets?: PlannedTarget[];
  thesis?: string;
  cancelledAt?: string;
}
export type PlanField = keyof PlanChanges;

/** One field of one version, which must be in force, shown as replaced, or settled by someone who saw it. */
export interface PlanEdit {
  version: PlanVersion;
  field: PlanField;
  key: string;
}

type Editable = Pick<NewRecord<'plan'>, 'stop' | 'cancelledAt'> & { thesis: string };

/** Of risk % and quantity, one is typed and the other follows. */
export function typedFieldsOf(terms: TermFields, { stop, cancelledAt, thesis }: Editable): PlanChanges {
  const {
    ticker,
    assetClass,
    direction,
    currency,
    priceCurrency = currency,
    rate,
    accountSize,
    entry,
    targets,
  } = terms;
  const size = terms.sizedBy === 'quantity' ? { quantity: terms.quantity } : { riskPct: terms.riskPct };
  const levels = { entry, stop, targets, thesis, cancelledAt: cancelledAt ?? undefined };
  return { ticker, assetClass, direction, currency, priceCurrency, rate, accountSize, ...size, ...levels };
}

export function ladderKey(targets: readonly { price: Decimal; weightPct: Decimal }[] = []): string {
  return targets
    .map(({ price, weightPct }) => `${price} ${weightPct}`)
    .sort()
    .join();
}

function isSameIn(field: PlanField, a: PlanChanges, b: PlanChanges): boolean {
  if (field === 'targets') return ladderKey(a.targets) === ladderKey(b.targets);
  return field === 'cancelledAt' ? !a.cancelledAt === !b.cancelledAt : a[field] === b[field];
}

/** The fields that `after` has, with another value than `before`. */
export function changedFields(before: PlanChanges, after: PlanChanges): PlanField[] {
  return (Object.keys(after) as PlanField[]).filter(
    (field) => after[field] !== undefined && !isSameIn(field, before, after),
  );
}

export function typedFieldsOfVersion(version: PlanVersion, records: Records): PlanChanges {
  return typedFieldsOf(version, { ...version, thesis: thesisOf(version, records) });
}

export function typedFieldsInForce({
  fixed,
  terms,
  newest,
  stop,
  targets,
  thesis,
}: PlanInForce): PlanChanges {
  return typedFieldsOf(
    { ...fixed, targets },
    { stop, thesis, cancelledAt: terms ? null : newest.cancelledAt },
  );
}

function ancestry(version: PlanVersion, { everyPlan }: Records): Set<PlanVersion> {
  const found = new Set([version]);
  for (const plan of found) for (const id of plan.basedOn) found.add(everyPlan.get(id) ?? plan);
  return found;
}

/** Format 1 does not say what a version changed: that is where the end of a branch differs from its fork. */
function changesOfFormat1(records: Records): [PlanVersion, PlanField[]][] {
  const versions = records.plan.filter(({ changed }) => !changed);
  if (versions.length < 2) return [];
  const newest = versions[versions.length - 1]!;
  const trunk = ancestry(newest, records);
  const builtOn = new Set(versions.flatMap(({ basedOn }) => basedOn));

  return versions
    .filter(({ id }) => !builtOn.has(id))
    .map((end) => {
      const fork = [...ancestry(end, records)].find((plan) => plan !== end && trunk.has(plan)) ?? end;
      const fields = changedFields(typedFieldsOfVersion(fork, records), typedFieldsOfVersion(end, records));
      // Undoing Activate took back the stop moves before it.
      const wasUndone = records.fill.some(
        (fill) => fill.removed && fill.terms && fill.updatedAt > end.updatedAt,
      );
      return [end, wasUndone ? fields.filter((field) => field !== 'stop') : fields];
    });
}

/** The edits that are neither in force nor settled, oldest first. */
export function replacedPlanEdits(records: Records, plan: PlanInForce): PlanEdit[] {
  if (records.plan.length < 2) return [];
  const inForce = typedFieldsInForce(plan);
  const changes = records.plan.map((version) => [version, (version.changed ?? []) as PlanField[]] as const);

  return [...changesOfFormat1(records), ...changes].flatMap(([version, fields]) => {
    const open = fields
      .map((field) => ({ version, field, key: `${version.id} ${field}` }))
      .filter(({ key }) => !records.settled.has(key));
    if (open.length === 0) return [];
    const typed = typedFieldsOfVersion(version, records);
    return open.filter(({ field }) => Object.hasOwn(typed, field) && !isSameIn(field, typed, inForce));
  });
}
