import { LANES, fromFixedPoint, packing, toFixedPoint } from './packing';
import type { ClosedResult, Measured } from './result';
import { TALLY, type Tally, type Totals, totalsFrom } from './totals';

/** All that a trade adds to a period's sums, packed. The sum of two is the addends of both. */
export type Addends = bigint;

/** What addends come to. Costs are signed as in `Slips`. */
export interface Sums extends Totals {
  heldMs: number;
  plannedRR: number;
  accountShare: number;
  fees: Measured;
  entry: Measured;
  targets: Measured;
  pastStop: Measured;
  lossesPastRisk: number;
  pastRisk: Measured;
  stopsWidened: number;
  /** The part of `pastStop` that fell on trades whose stop was widened. */
  pastWidenedStop: Measured;
}

const MEASURED = packing({ r: LANES.ratio, money: LANES.money });

const packMeasured = (amount: Measured | null | undefined): bigint =>
  amount ? MEASURED.pack({ r: toFixedPoint(amount.r), money: amount.money }) : 0n;

function unpackMeasured(packed: bigint): Measured {
  const { r, money } = MEASURED.unpack(packed);
  return { money, r: fromFixedPoint(r) };
}

// What most trades lack comes last, which keeps their addends short.
const ADDENDS = packing({
  tally: TALLY.bits,
  heldMs: LANES.milliseconds,
  plannedRR: LANES.ratio,
  accountShare: LANES.ratio,
  fees: MEASURED.bits,
  entry: MEASURED.bits,
  lossesPastRisk: LANES.count,
  pastRisk: MEASURED.bits,
  pastStop: MEASURED.bits,
  targets: MEASURED.bits,
  stopsWidened: LANES.count,
  pastWidenedStop: MEASURED.bits,
});

export function addendsOf(result: ClosedResult): Addends {
  const { fees, slips } = result;
  return ADDENDS.pack({
    tally: result.tally,
    heldMs: BigInt(result.heldMs),
    plannedRR: toFixedPoint(result.plannedRR),
    accountShare: toFixedPoint(result.accountShare),
    fees: fees === null ? 0n : packMeasured({ money: fees, r: result.feesInR ?? 0 }),
    entry: packMeasured(slips?.entry),
    lossesPastRisk: slips?.pastRisk ? 1n : 0n,
    pastRisk: packMeasured(slips?.pastRisk),
    pastStop: packMeasured(slips?.pastStop),
    targets: packMeasured(slips?.targets),
    stopsWidened: slips?.stopWidened ? 1n : 0n,
    pastWidenedStop: slips?.stopWidened ? packMeasured(slips.pastStop) : 0n,
  });
}

export const tallyIn = (addends: Addends): Tally => BigInt.asIntN(TALLY.bits, addends);

export function sumsFrom(addends: Addends): Sums {
  const lanes = ADDENDS.unpack(addends);
  return {
    ...totalsFrom(lanes.tally),
    heldMs: Number(lanes.heldMs),
    plannedRR: fromFixedPoint(lanes.plannedRR),
    accountShare: fromFixedPoint(lanes.accountShare),
    fees: unpackMeasured(lanes.fees),
    entry: unpackMeasured(lanes.entry),
    targets: unpackMeasured(lanes.targets),
    pastStop: unpackMeasured(lanes.pastStop),
    lossesPastRisk: Number(lanes.lossesPastRisk),
    pastRisk: unpackMeasured(lanes.pastRisk),
    stopsWidened: Number(lanes.stopsWidened),
    pastWidenedStop: unpackMeasured(lanes.pastWidenedStop),
  };
}
