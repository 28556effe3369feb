import { DAY_MS, type TimeSpan } from '../../figures/calendar-days';
import { roughly } from '../keys';
import { type Movement, isFill } from '../movement';
import { isDateOnly } from '../reading/instants';
import { pushTo } from '../steps';

const ZONE_STEP_MS = 15 * 60_000;
const SAME_SPLIT_WITHIN_MS = 5 * DAY_MS;
const KIND_ORDER: Record<Movement['kind'], number> = { rename: 0, split: 1, unclear: 2, income: 3, fill: 4 };

/**
 * Within one second, or one day of a file with no times, shares arrive before the fills that trade them. They
 * leave after the fills that bought them, and so does a row that could not be read.
 */
const rankOf = (movement: Movement): number =>
  movement.kind === 'unclear' && !(Number(movement.change) > 0)
    ? KIND_ORDER.fill + 1
    : KIND_ORDER[movement.kind];

/** The milliseconds of an imported time only say which of that second's trades it belongs to. */
export const secondOf = ({ at }: Pick<Movement, 'at'>): number => at - (at % 1000);

export const bySecond = (a: Movement, b: Movement): number =>
  secondOf(a) - secondOf(b) || rankOf(a) - rankOf(b);

const sizeOf = (movement: Movement): string =>
  isFill(movement)
    ? `${movement.side} ${roughly(movement.quantity)} ${roughly(movement.price)}`
    : movement.kind.replace('unclear', 'split');

/** A known row that the file should hold and does not, and a new one like it: one row, with its time written otherwise. */
function isRestated(known: Movement, row: Movement, span: TimeSpan): boolean {
  const apart = Math.abs(secondOf(known) - row.at);
  if (known.kind === 'split' && 'change' in row) {
    // A file may be cut between the two rows of a split, and another source may date it otherwise.
    const isSameSize = row.kind === 'split' && Math.abs(Number(row.change) - Number(known.change)) < 1;
    return apart === 0 || (isSameSize && apart <= SAME_SPLIT_WITHIN_MS);
  }
  if (!isFill(row) || apart > DAY_MS) return false;
  if (isDateOnly(known.at) !== isDateOnly(row.at)) return apart < DAY_MS * 0.6;
  const isInside = known.at >= span.from && secondOf(known) <= span.to;
  return isInside && !isDateOnly(row.at) && apart % ZONE_STEP_MS === 0;
}

/** The journal's values stand, so that a correction by the user is not undone, unless the file knows more. */
function knowsMore(row: Movement, known: Movement): boolean {
  if (known.kind === 'unclear') return row.kind !== 'unclear';
  if (!isFill(row) || !isFill(known)) return false;
  return known.isPart === true || (row.isOrder === true && Number(row.quantity) > Number(known.quantity));
}

export interface MergedRows {
  /** In the order that they happened. */
  movements: Movement[];
  /** Those that only the file has. */
  fresh: Movement[];
}

/**
 * The union of what is known and a file's rows. Where rows share a time, the file is a stretch of their true
 * order, so a known row that it lacks lies before or after all of that stretch.
 */
export function mergeRows(known: readonly Movement[], rows: readonly Movement[], span: TimeSpan): MergedRows {
  if (known.length === 0) return { movements: [...rows].sort(bySecond), fresh: [...rows] };
  const byKey = new Map(known.map((movement) => [movement.key, movement]));
  const inFile = new Set(rows.map(({ key }) => key));
  const absent = new Map<string, Movement[]>();
  for (const movement of known) {
    if (movement.key === null || !inFile.has(movement.key)) pushTo(absent, sizeOf(movement), movement);
  }
  const takeRestated = (row: Movement): Movement | undefined => {
    const alike = absent.get(sizeOf(row)) ?? [];
    const at = alike.findIndex((movement) => isRestated(movement, row, span));
    return at < 0 ? undefined : alike.splice(at, 1)[0];
  };

  const fresh: Movement[] = [];
  const met = new Set<Movement>();
  const merged = rows.map((row) => {
    const held = row.key === null ? undefined : (byKey.get(row.key) ?? takeRestated(row));
    if (held) met.add(held);
    if (held && !knowsMore(row, held)) return { ...held, lines: row.lines };
    const movement = held ? { ...row, tradeId: held.tradeId } : row;
    fresh.push(movement);
    return movement;
  });

  const shared = new Set([...met].map(secondOf));
  const passed = new Set<number>();
  const [earlier, later]: [Movement[], Movement[]] = [[], []];
  for (const movement of known) {
    const second = secondOf(movement);
    if (met.has(movement)) passed.add(second);
    else {
      const isLater = shared.has(second) ? passed.has(second) : second === span.to && span.from < span.to;
      (isLater ? later : earlier).push(movement);
    }
  }
  return { movements: [...earlier, ...merged, ...later].sort(bySecond), fresh };
}
