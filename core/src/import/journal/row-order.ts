import type { TimeSpan } from '../../figures/calendar-days';
import { type Movement, isFill } from '../movement';
import { pushTo } from '../steps';
import { bySecond, secondOf } from './merge-rows';

/**
 * Rows that share a time, such as one day of a file with no times, in the order that their files gave them. A trade
 * knows the order of its own fills only, and a file that is cut inside a day needs the order of them all.
 */
export interface Stretch {
  keys: string[];
  /** No row of this time comes before it, or none after it. */
  isFirst: boolean;
  isLast: boolean;
}

function stretchesIn(rows: readonly Movement[], span: TimeSpan): Stretch[] {
  const ofSecond = new Map<number, Movement[]>();
  for (const row of rows) if (isFill(row) || row.kind === 'income') pushTo(ofSecond, secondOf(row), row);
  return [...ofSecond].flatMap(([second, tied]) => {
    const [isFirst, isLast] = [second > span.from, second < span.to];
    const hasNoTie = isFirst && isLast && new Set(tied.map(({ lane }) => lane)).size === tied.length;
    return hasNoTie ? [] : { keys: tied.map(({ key }) => key!), isFirst, isLast };
  });
}

function joined(stretch: Stretch, known: Stretch): Stretch {
  const own = new Set(stretch.keys);
  const meeting = known.keys.findIndex((key) => own.has(key));
  const after = known.keys.slice(meeting).filter((key) => !own.has(key));
  return {
    keys: [...known.keys.slice(0, meeting), ...stretch.keys, ...after],
    isFirst: stretch.isFirst || known.isFirst,
    isLast: stretch.isLast || known.isLast,
  };
}

/** What is known once a file's rows are too. Stretches that overlap become one. */
export function withOrderOf(known: readonly Stretch[], rows: readonly Movement[], span: TimeSpan): Stretch[] {
  const all = new Set(known);
  const holding = new Map<string, Stretch>();
  for (const stretch of known) for (const key of stretch.keys) holding.set(key, stretch);
  for (const stretch of stretchesIn(rows, span)) {
    const met = [...new Set(stretch.keys.flatMap((key) => holding.get(key) ?? []))].filter((each) =>
      all.delete(each),
    );
    all.add(met.reduce(joined, stretch));
  }
  return [...all];
}

/** Gives a function that puts a lane's fills of one time in order, wherever the places of them all are known. */
export function orderer(stretches: readonly Stretch[]): (movements: Movement[]) => Movement[] {
  const rankOf = ({ isFirst, isLast }: Stretch) => Number(isLast) - Number(isFirst);
  const places = new Map<string | null, number>();
  for (const { keys } of [...stretches].sort((a, b) => rankOf(a) - rankOf(b)))
    for (const key of keys) places.set(key, places.size);
  return (movements) => {
    const unsure = new Set(movements.filter((each) => isFill(each) && !places.has(each.key)).map(secondOf));
    const byPlace = (a: Movement, b: Movement) =>
      isFill(a) && !unsure.has(secondOf(a)) ? places.get(a.key)! - places.get(b.key)! : 0;
    return movements.sort((a, b) => bySecond(a, b) || byPlace(a, b));
  };
}
