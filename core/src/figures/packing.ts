/*
 * Without a JIT, one addition of two long BigInts is much quicker than a dozen additions of numbers. So a trade's
 * values are laid side by side in one BigInt, each in a lane with room for the sum of a hundred million trades,
 * and one addition adds them all. The sums are exact, whatever the order of the trades.
 */

/** A lane's width in bits, sign included. Money has room for the largest price × quantity × rate, as `Units`. */
export const LANES = { count: 32, milliseconds: 96, ratio: 192, money: 384 };

export interface Packing<Name extends string> {
  /** Of all lanes together, so that a packed value can itself lie in a lane. */
  bits: number;
  /** A value that is left out is 0. */
  pack: (values: Partial<Record<Name, bigint>>) => bigint;
  unpack: (packed: bigint) => Record<Name, bigint>;
}

/** The first lane is the lowest. A packed value is only as long as its highest lane that is not 0. */
export function packing<Name extends string>(widths: Record<Name, number>): Packing<Name> {
  let bits = 0;
  const lanes = (Object.keys(widths) as Name[]).map((name) => {
    const lane = { name, width: widths[name], step: BigInt(widths[name]), offset: BigInt(bits) };
    bits += lane.width;
    return lane;
  });
  return {
    bits,
    pack(values) {
      let packed = 0n;
      for (let place = 0; place < lanes.length; place++) {
        const { name, offset } = lanes[place]!;
        const value = values[name];
        if (value) packed += value << offset;
      }
      return packed;
    },
    unpack(packed) {
      const values = {} as Record<Name, bigint>;
      for (let place = 0; place < lanes.length; place++) {
        const { name, width, step } = lanes[place]!;
        const value = (values[name] = BigInt.asIntN(width, packed));
        // A negative value has borrowed one from the lane above it.
        packed = value < 0n ? (packed >> step) + 1n : packed >> step;
      }
      return values;
    },
  };
}

const RATIO_SCALE = 1e15;
/** Far past any real R multiple. A larger one would spill into the next lane, and spoil an amount of money. */
const LARGEST_RATIO = 1e30;

/** A ratio to 15 decimals, as a whole number. */
export function toFixedPoint(ratio: number | null): bigint {
  if (!ratio) return 0n;
  const size = BigInt(Math.round(Math.min(LARGEST_RATIO, Math.abs(ratio)) * RATIO_SCALE));
  return ratio < 0 ? -size : size;
}

export const fromFixedPoint = (sum: bigint): number => Number(sum) / RATIO_SCALE;
