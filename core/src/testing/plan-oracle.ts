import { type PlanOutcomes, planOutcomes, previewPlan } from '../ladder';
import type { Plan, PositionSize, SizedPlan } from '../plan';
import { type Command, activate, applyCommand, emptyLog, markHit, savePlan } from '../trade';
import { Rational } from './rational';
import type { SeededRandom } from './seeded-random';

const { of } = Rational;
const ZERO = of('0');
const ONE = of('1');
const HUNDRED = of('100');

/** A claim about a plan, and whether it held. */
type Check = [claim: string, holds: boolean];

const sum = (parts: readonly Rational[]): Rational => parts.reduce((total, part) => total.plus(part), ZERO);

/** The spec's formulas, in exact fractions. */
function termsOf(plan: Plan) {
  const gainTo = (price: string): Rational =>
    plan.direction === 'long' ? of(price).minus(of(plan.entry)) : of(plan.entry).minus(of(price));
  return {
    step: of(plan.assetClass === 'stock' ? '1' : '0.0001'),
    budget: of(plan.accountSize).times(of(plan.riskPct)).over(HUNDRED),
    unitRisk: ZERO.minus(gainTo(plan.stop)),
    /** Nearest first. */
    targets: plan.targets
      .map(({ price, weightPct }, index) => ({ index, gain: gainTo(price), weight: of(weightPct) }))
      .sort((a, b) => a.gain.compare(b.gain)),
  };
}
type Terms = ReturnType<typeof termsOf>;

function sizeChecks(plan: Plan, { step, budget, unitRisk }: Terms, size: PositionSize): Check[] {
  const quantity = of(size.quantity);
  return [
    ['the risk amount is the budget', budget.equals(size.riskAmount)],
    ['the quantity is whole steps', quantity.over(step).isWhole()],
    ['the quantity is within the budget', quantity.times(unitRisk).compare(budget) <= 0],
    ['one more step is over the budget', quantity.plus(step).times(unitRisk).compare(budget) > 0],
    ['the amount at risk is exact', quantity.times(unitRisk).equals(size.atRisk)],
    ['the position value is exact', quantity.times(of(plan.entry)).equals(size.positionValue)],
  ];
}

function splitChecks({ step, unitRisk, targets }: Terms, sized: SizedPlan): Check[] {
  const slices = targets.map(({ index, weight }) => ({
    weight,
    steps: of(sized.targetQuantities[index]!).over(step),
  }));
  // Sainte-Laguë holds when no target's next step outranks another's last one, ties going to the nearer.
  const isFair = slices.every((holder, holderPlace) =>
    slices.every((rival, rivalPlace) => {
      if (holder === rival || holder.steps.equals('0')) return true;
      const last = holder.weight.over(holder.steps.plus(holder.steps).minus(ONE));
      const rank = last.compare(rival.weight.over(rival.steps.plus(rival.steps).plus(ONE)));
      return rank > 0 || (rank === 0 && holderPlace < rivalPlace);
    }),
  );
  const reward = sum(targets.map(({ gain, weight }) => gain.times(weight)));
  return [
    ['slices are whole steps', slices.every(({ steps }) => steps.isWhole() && steps.compare(ZERO) >= 0)],
    ['slices sum to the position', sum(sized.targetQuantities.map(of)).equals(sized.quantity)],
    ['the split is Sainte-Laguë', isFair],
    ['the planned R:R is right', reward.over(HUNDRED).over(unitRisk).isNear(sized.plannedRR)],
  ];
}

function outcomeChecks({ budget, unitRisk, targets }: Terms, sized: SizedPlan, shown: PlanOutcomes): Check[] {
  const unitsOf = (index: number): Rational => of(sized.targetQuantities[index]!);
  const booked = (hits: number): Rational =>
    sum(targets.slice(0, hits).map(({ gain, index }) => gain.times(unitsOf(index))));
  const lost = (hits: number): Rational =>
    sum(targets.slice(hits).map(({ index }) => unitsOf(index))).times(unitRisk);
  const allHit = booked(targets.length);
  const stopsAreRight = targets.every(({ index }, place) => {
    const path = shown.stoppedAfter[place];
    const [gain, loss] = [booked(place + 1), lost(place + 1)];
    if (loss.equals('0')) return path === undefined;
    return (
      path?.index === index &&
      gain.equals(path.stopAtEntry.pnl) &&
      gain.minus(loss).equals(path.stopUnmoved.pnl)
    );
  });
  return [
    ['stopped at once loses what is at risk', ZERO.minus(lost(0)).equals(shown.stoppedAtOnce.pnl)],
    ['each stop after a target is exact', stopsAreRight],
    ['all hit is exact', allHit.equals(shown.allHit.pnl) && allHit.over(budget).isNear(shown.allHit.r)],
    ['the break-even win rate is right', lost(0).over(lost(0).plus(allHit)).isNear(shown.breakEvenWinRate!)],
  ];
}

/** Saves and activates the plan, then hits its targets in a random order. */
function tradeChecks(plan: Plan, sized: SizedPlan, shown: PlanOutcomes, random: SeededRandom): Check[] {
  let log = emptyLog('t1');
  let ids = 0;
  const run = (command: Command) => {
    const result = applyCommand(log, command, { now: '2026-03-02T14:00:00.000Z', newId: () => `r${++ids}` });
    if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)} in ${JSON.stringify(plan)}`);
    log = result.log;
    return result.trade;
  };
  run(savePlan(plan));
  let trade = run(activate());
  const checks: Check[] = [];
  const open = plan.targets.map(({ id }, index) => ({ id: id!, units: of(sized.targetQuantities[index]!) }));
  while (open.length > 0 && trade.state === 'active') {
    const { id, units } = open.splice(random.integer(0, open.length - 1), 1)[0]!;
    const before = of(trade.openQuantity);
    trade = run(markHit(id, { note: 'Reached the last target' }));
    checks.push(['a hit sells what the Editor showed', before.minus(units).equals(trade.openQuantity)]);
  }
  return [
    ...checks,
    ['the hits close the trade', trade.state === 'closed'],
    ['the hits book the all-hit outcome', of(shown.allHit.pnl).equals(trade.realizedPnl ?? '0')],
  ];
}

export interface PlanVerdict {
  /** False where the quantity was rightly refused, so that only sizing could be checked. */
  wasTraded: boolean;
  failedClaims: string[];
}

/** Holds all that the Editor shows for a `randomPlan`, and the trade that follows, against exact fractions. */
export function checkPlan(plan: Plan, random: SeededRandom): PlanVerdict {
  const terms = termsOf(plan);
  const { size, whole } = previewPlan(plan);
  if (!size) return { wasTraded: false, failedClaims: ['valid levels are sized'] };

  const checks = sizeChecks(plan, terms, size);
  if (whole) {
    const shown = planOutcomes(plan, whole.sized);
    checks.push(
      ...splitChecks(terms, whole.sized),
      ...outcomeChecks(terms, whole.sized, shown),
      ...tradeChecks(plan, whole.sized, shown, random),
    );
  }
  const isTradable = !of(size.quantity).equals('0') && of(size.quantity).compare(of('1000000000000000')) < 0;
  checks.push(['only a quantity of 0, or of over 15 digits, is refused', isTradable === (whole !== null)]);
  return {
    wasTraded: whole !== null,
    failedClaims: checks.filter(([, holds]) => !holds).map(([claim]) => claim),
  };
}
