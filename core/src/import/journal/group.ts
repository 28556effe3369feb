import { type Exact, MAX_DECIMALS, exact, roundTo, toDecimal } from '../../amounts';
import type { Direction } from '../../plan';
import type { FillMovement, LeftOutReason, Movement, SplitMovement, UnclearMovement } from '../movement';

/** A position from flat to flat, or to the last row. */
export interface Run {
  direction: Direction;
  movements: Movement[];
  /** The shares held before and after each of its splits. */
  splits: Map<SplitMovement, { before: Exact; after: Exact }>;
  isOpen: boolean;
  /** Why no trade can be made of it. A row that belongs to no position is a run by itself. */
  fault: LeftOutReason | null;
}

/** The user's word on one ticker. */
export interface GroupingChoices {
  /** In the file being imported, a sale of more than is held opens a short. */
  sellsShort: boolean;
  /** Shares that came or went unexplained hold no trade back. */
  ignoresMoves: boolean;
}

const FEE_PLACES = 8;
const ZERO = exact(0);

/**
 * Added shares give the ratio only if all that were held are known. Real ratios are plain ones, give or take
 * the part of a share that is paid out in cash.
 */
function isPlainRatio(before: number, after: number): boolean {
  const ratios = [1.25, 4 / 3, 1.5, 2.5, 2 / 3, Math.round(after / before), 1 / Math.round(before / after)];
  return ratios.some((ratio) => Math.abs(before * ratio - after) < Math.min(1, after / 2));
}

/** The two parts of a fill that crosses zero, with its fee shared by quantity. */
function partsOf(fill: FillMovement, closing: Exact): [FillMovement, FillMovement] {
  const fee = roundTo(closing.times(fill.fee).div(fill.quantity), FEE_PLACES);
  const rest = {
    quantity: toDecimal(exact(fill.quantity).minus(closing)),
    fee: roundTo(exact(fill.fee).minus(fee), MAX_DECIMALS),
  };
  return [
    { ...fill, isPart: true, quantity: toDecimal(closing), fee },
    { ...fill, isPart: true, ...rest },
  ];
}

class Grouper {
  readonly runs: Run[] = [];
  private run: Run | null = null;
  /** Of the open run, whichever its direction. */
  private units = ZERO;

  constructor(private readonly choices: GroupingChoices) {}

  add(movement: Movement): void {
    if (movement.kind === 'fill') this.addFill(movement);
    else if (movement.kind === 'unclear') this.addUnclear(movement);
    else if (!this.run) this.leaveOut(movement, 'noPosition');
    else if (movement.kind === 'split') this.addSplit(movement, this.run);
    else this.run.movements.push(movement);
  }

  private leaveOut(movement: Movement, fault: LeftOutReason): void {
    this.runs.push({ direction: 'long', movements: [movement], splits: new Map(), isOpen: false, fault });
  }

  private open(direction: Direction): Run {
    this.run = { direction, movements: [], splits: new Map(), isOpen: true, fault: null };
    this.runs.push(this.run);
    return this.run;
  }

  /** A row that is a whole trade gives its income no date of its own, so that income came just before its entry. */
  private openWith({ lines: [line] }: FillMovement, direction: Direction): Run {
    const last = this.runs[this.runs.length - 1]?.movements[0];
    const isOwnIncome = line !== undefined && last?.kind === 'income' && last.lines[0] === line;
    const income = isOwnIncome ? this.runs.pop()!.movements : [];
    return Object.assign(this.open(direction), { movements: income });
  }

  private move(run: Run, movement: Movement, units: Exact): void {
    run.movements.push(movement);
    run.isOpen = units.gt(ZERO);
    this.units = run.isOpen ? units : ZERO;
    if (!run.isOpen) this.run = null;
  }

  private mayOpen({ side, effect, lines }: FillMovement): boolean {
    if (effect === 'unmarked') return side === 'buy' || (this.choices.sellsShort && lines.length > 0);
    return effect === 'opens' || effect === 'either';
  }

  private addFill(fill: FillMovement): void {
    const { run } = this;
    const direction = fill.side === 'buy' ? 'long' : 'short';
    const before = fill.side === 'buy' ? 'shortedBeforeFile' : 'boughtBeforeFile';
    if (fill.effect === 'adds' && run?.direction !== direction) return this.leaveOut(fill, 'noPosition');
    if (!run || run.direction === direction) {
      const isPossible = run ? fill.effect !== 'closes' && fill.effect !== 'flips' : this.mayOpen(fill);
      if (!isPossible) return this.leaveOut(fill, before);
      return this.move(run ?? this.openWith(fill, direction), fill, this.units.plus(fill.quantity));
    }
    const left = this.units.minus(fill.quantity);
    if (!left.isNegative()) return this.move(run, fill, left);
    if (fill.effect !== 'flips' && !this.mayOpen(fill)) {
      run.fault ??= before;
      return this.move(run, fill, ZERO);
    }
    const [closing, opening] = partsOf(fill, this.units);
    this.move(run, closing, ZERO);
    this.move(this.open(direction), opening, left.negated());
  }

  private unitsAfter(run: Run, change: string): Exact {
    return run.direction === 'long' ? this.units.plus(change) : this.units.minus(change);
  }

  private addSplit(split: SplitMovement, run: Run): void {
    const [before, after] = [this.units, this.unitsAfter(run, split.change)];
    const isUnderstood = split.before
      ? before.eq(split.before)
      : split.tradeId !== undefined || isPlainRatio(before.toNumber(), after.toNumber());
    if (after.gt(ZERO) && (isUnderstood || this.choices.ignoresMoves))
      run.splits.set(split, { before, after });
    else run.fault ??= 'sharesMoved';
    this.move(run, split, after);
  }

  private addUnclear(movement: UnclearMovement): void {
    const isIgnored = movement.cause === 'sharesMoved' && this.choices.ignoresMoves;
    if (isIgnored || (!this.run && !exact(movement.change).gt(ZERO)))
      return this.leaveOut(movement, movement.cause);
    const run = this.run ?? this.open('long');
    run.fault ??= movement.cause;
    this.move(run, movement, this.unitsAfter(run, movement.change));
  }
}

/** Makes trades of one lane's movements, given in the order that they happened. Each lands in a run. */
export function groupIntoRuns(movements: readonly Movement[], choices: GroupingChoices): Run[] {
  const grouper = new Grouper(choices);
  for (const movement of movements) grouper.add(movement);
  return grouper.runs;
}
