import type { Plan } from '../plan';
import type { SeededRandom } from './seeded-random';

const FINEST_PLACES = 11;
const HIGHEST_PRICE = 1_000_000;

function decimalOf(ticks: number, places: number): string {
  const digits = String(ticks).padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** Round weights half the time, since they make the ties. */
function weightsOf(random: SeededRandom, count: number): string[] {
  const grain = random.pick([1, 1, 500, 1000]);
  const cuts = new Set([0, 10_000]);
  while (cuts.size <= count) cuts.add(grain * random.integer(1, 10_000 / grain - 1));
  const edges = [...cuts].sort((a, b) => a - b);
  return edges.slice(1).map((edge, place) => decimalOf(edge - edges[place]!, 2));
}

/**
 * Long or short, stock or crypto, with prices from 1e-11 to 1e6 and targets in no order. Its levels are valid,
 * but its quantity may floor to 0 or pass the digit limit.
 */
export function randomPlan(random: SeededRandom): Plan {
  const places = random.integer(0, FINEST_PLACES);
  const ceiling = Math.min(10 ** random.integer(1, 8), HIGHEST_PRICE * 10 ** places);
  const entry = random.integer(2, ceiling - 1);
  const direction = random.pick(['long', 'short'] as const);
  const profitSide = direction === 'long' ? 1 : -1;
  const priceOn = (side: number, reach: number): string => {
    const room = side > 0 ? ceiling - entry : entry - 1;
    return decimalOf(entry + side * random.integer(1, Math.min(room, reach)), places);
  };
  return {
    ticker: 'TEST',
    thesis: '',
    currency: 'USD',
    direction,
    assetClass: random.pick(['stock', 'crypto'] as const),
    accountSize: random.chance(0.5)
      ? String(random.integer(1, 200) * 500)
      : decimalOf(random.integer(10_000, 10 ** random.integer(5, 9)), 2),
    riskPct: random.chance(0.5) ? random.pick(['0.5', '1', '2']) : decimalOf(random.integer(10, 1000), 2),
    entry: decimalOf(entry, places),
    stop: priceOn(-profitSide, random.pick([10, 500, ceiling])),
    targets: weightsOf(random, random.integer(1, 5)).map((weightPct, index) => ({
      id: `g${index}`,
      price: priceOn(profitSide, random.pick([10, 2000, ceiling])),
      weightPct,
    })),
  };
}
