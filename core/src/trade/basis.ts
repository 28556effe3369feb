import { toMoney } from '../amounts';
import { gainPerUnit, plannedRR } from '../plan';
import type { CountedFills } from './fill-slots';
import type { PlanInForce } from './plan-in-force';
import { isSized } from './records';
import type { Basis } from './trade';

const UNSIZED = { accountSize: null, riskPct: null, quantity: null };
const NO_STOP: Basis = {
  basis: 'none',
  plannedRR: null,
  entry: null,
  stop: null,
  initialStop: null,
  riskAmount: null,
  ...UNSIZED,
};

/** What a trade's risk and R stand on: its plan, a stop that it was given afterwards, or nothing. */
export function basisOf({ fixed, stop }: PlanInForce, { fills, restating }: CountedFills): Basis {
  const { direction, initialStop, targets } = fixed;
  if (initialStop === undefined) return NO_STOP;
  const stops = { initialStop: restating.price(initialStop), stop: restating.price(stop ?? initialStop) };

  if (isSized(fixed)) {
    const { entry, accountSize, riskPct, riskAmount } = fixed;
    return {
      basis: 'plan',
      plannedRR: plannedRR({ entry, stop: initialStop, targets: fixed.targets }),
      entry: restating.price(entry),
      ...stops,
      riskAmount,
      accountSize,
      riskPct,
      quantity: restating.quantity(fixed.quantity),
    };
  }

  const first = fills[0]?.fill;
  const distance = first && gainPerUnit(direction, initialStop, first.price);
  if (!distance?.gt(0) || !first) return NO_STOP;
  return {
    basis: 'stop',
    plannedRR: targets ? plannedRR({ entry: first.price, stop: initialStop, targets }) : null,
    entry: restating.price(first.price),
    ...stops,
    riskAmount: toMoney(distance.times(first.quantity), first.rate ?? '1'),
    ...UNSIZED,
  };
}
