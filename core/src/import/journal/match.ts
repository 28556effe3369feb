import { DAY_MS, type TimeSpan } from '../../figures/calendar-days';
import type { Trade } from '../../trade';
import { type FillMovement, type Movement, isFill } from '../movement';
import type { Steps } from '../steps';
import { type GroupingChoices, type Run, groupIntoRuns } from './group';
import type { HeldTrade } from './lanes';
import { type MergedRows, bySecond } from './merge-rows';

/** People record a fill a day or two after it happened, and a file's day may be another zone's. */
const SLACK_MS = 3 * DAY_MS;
/** A run that starts further than this from a trade's entry is offered as its fills, but not taken unasked. */
const LIKELY_WITHIN_MS = 7 * DAY_MS;
const PLAN_LIKELY_WITHIN_MS = 30 * DAY_MS;

export interface Matching {
  runs: Run[];
  /** The journal's trade that a run is the real fills of, where no row in it says so. */
  matched: Map<Run, Trade>;
  /** Every trade that the file seems to have the fills of, taken or not. */
  offered: { trade: Trade; isTaken: boolean }[];
}

export interface MatchingInput extends MergedRows, GroupingChoices {
  held: readonly HeldTrade[];
  span: TimeSpan;
  /** By trade id. */
  answers: Readonly<Record<string, boolean>>;
  /** Trades that another lane has matched already. */
  taken: Set<string>;
}

function spanOf({ state, createdAt, activatedAt, closedAt }: Trade): TimeSpan {
  return {
    from: Date.parse(activatedAt ?? createdAt),
    to: state === 'closed' ? Date.parse(closedAt!) : Infinity,
  };
}

const isWithin = (at: number, { from, to }: TimeSpan, slack: number): boolean =>
  at >= from - slack && at <= to + slack;

const isTwin = (a: FillMovement, b: FillMovement): boolean =>
  a.side === b.side && a.quantity === b.quantity && Math.abs(a.at - b.at) <= SLACK_MS;

/** One fill as two sources write it. Two brokers may well fill one ticker on one day, but not at one price. */
const isSameFill = (a: FillMovement, b: FillMovement): boolean =>
  a.side === b.side &&
  Math.abs(a.at - b.at) <= DAY_MS &&
  Math.abs(Number(a.price) / Number(b.price) - 1) <= (a.quantity === b.quantity ? 0.001 : 0.0001);

const isImported = ({ others }: HeldTrade): boolean => others.some(({ key }) => key !== null);

/**
 * The ways to keep a trade's other fills beside the file's, the likeliest first. For the days that a file covers
 * it is the truth; before and after them the journal is.
 */
function keptFills(
  { trade, others }: HeldTrade,
  fills: readonly FillMovement[],
  input: MatchingInput,
): Movement[][] {
  const splits = input.movements.filter(({ kind }) => kind === 'split');
  const span = spanOf(trade);
  const near = fills.filter(({ at }) => isWithin(at, span, SLACK_MS));
  const keeping = (isReplaced: (fill: FillMovement) => boolean) =>
    others.filter((other) => {
      if (other.kind === 'split') return !splits.some(({ at }) => Math.abs(at - other.at) <= SLACK_MS);
      if (!isFill(other)) return !isWithin(other.at, input.span, DAY_MS / 2);
      return !near.some((fill) => isTwin(fill, other)) && !isReplaced(other);
    });
  const hasSideOf = (other: FillMovement, within: number) =>
    near.some(({ side, at }) => side === other.side && Math.abs(at - other.at) <= within);
  return [
    keeping((other) => isWithin(other.at, input.span, DAY_MS / 2) && hasSideOf(other, Infinity)),
    keeping((other) => hasSideOf(other, SLACK_MS)),
  ];
}

interface Trial {
  kept: Movement[];
  runs: Run[];
  /** How many of the lane's own fills it leaves out. */
  faults: number;
}

function attempt(input: MatchingInput, kept: readonly Movement[]): Trial {
  const group = (extra: readonly Movement[]) =>
    groupIntoRuns(extra.length > 0 ? [...extra, ...input.movements].sort(bySecond) : input.movements, input);
  let runs = group(kept);
  // A trade's typed fills stay with the first run that has any of its fills, and are never lent to a later one.
  const firstRun = new Map<string | undefined, Run>();
  const strays = new Set<Movement>();
  for (const run of kept.length > 0 ? runs : []) {
    for (const movement of run.movements.filter(isFill)) {
      if (!firstRun.has(movement.tradeId)) firstRun.set(movement.tradeId, run);
      if (firstRun.get(movement.tradeId) !== run) strays.add(movement);
    }
  }
  const staying = kept.filter((movement) => !strays.has(movement));
  if (staying.length < kept.length) runs = group(staying);
  const isKept = new Set(staying);
  let faults = 0;
  for (const { fault, movements } of runs)
    if (fault) faults += movements.filter((movement) => isFill(movement) && !isKept.has(movement)).length;
  return { kept: staying, runs, faults };
}

const runWithFillOf = (runs: readonly Run[], trade: Trade): Run | undefined =>
  runs.find(({ movements }) =>
    movements.some((movement) => movement.tradeId === trade.id && isFill(movement)),
  );

/** Whether kept fills and the file's make one sound trade, with no other trade drawn in. */
function continues({ runs }: Trial, trade: Trade, fresh: ReadonlySet<Movement>): boolean {
  const run = runWithFillOf(runs, trade);
  if (!run || run.fault || run.direction !== trade.direction) return false;
  const isOnlyOne = run.movements.every(({ tradeId = trade.id }) => tradeId === trade.id);
  return (
    isOnlyOne &&
    run.movements.some((movement) => isFill(movement) && (fresh.has(movement) || movement.isPart))
  );
}

const startOf = (run: Run): number => run.movements[0]!.at;

function overlaps(run: Run, trade: Trade): boolean {
  const { from, to } = spanOf(trade);
  const end = run.isOpen ? Infinity : run.movements[run.movements.length - 1]!.at;
  // A plan is made before its fills.
  if (trade.state === 'planned') return startOf(run) >= from - DAY_MS;
  return startOf(run) <= to + DAY_MS && end >= from - DAY_MS;
}

/** Groups a lane's rows, letting them continue or replace the fills of trades that are in the journal already. */
export function* matchLane(input: MatchingInput): Steps<Matching> {
  const { answers, taken } = input;
  const fills = input.fresh.filter(isFill);
  const fresh = new Set(input.fresh);
  const offered: Matching['offered'] = [];
  let best = attempt(input, []);
  const bestWith = (held: HeldTrade): Trial =>
    keptFills(held, fills, input)
      .map((kept) => (kept.length > 0 ? attempt(input, [...best.kept, ...kept]) : best))
      .reduce((a, b) => (b.faults < a.faults ? b : a));

  for (const held of input.held) {
    if (!held.isOwn || held.others.length === 0) continue;
    best = bestWith(held);
    yield 0;
  }

  const unseeded: HeldTrade[] = [];
  for (const held of input.held) {
    const { trade } = held;
    if (held.isOwn || trade.state === 'cancelled' || taken.has(trade.id)) continue;
    yield 0;
    const span = spanOf(trade);
    if (!fills.some(({ at }) => isWithin(at, span, SLACK_MS))) continue;
    const isSameTrade =
      !isImported(held) ||
      held.others.some((other) => isFill(other) && fills.some((fill) => isSameFill(fill, other)));
    if (!isSameTrade && best.faults === 0) continue;
    const trial = bestWith(held);
    const isBetter = trial.faults < best.faults || (trial.faults === best.faults && isSameTrade);
    if (!isBetter || !continues(trial, trade, fresh)) {
      if (isSameTrade) unseeded.push(held);
      continue;
    }
    const isTaken = answers[trade.id] ?? true;
    offered.push({ trade, isTaken });
    if (isTaken) {
      best = trial;
      taken.add(trade.id);
    }
  }

  // The closest pairs first, so that two trades in one ticker each find their own fills.
  const free =
    unseeded.length === 0
      ? []
      : best.runs.filter((run) => !run.fault && run.movements.every(({ tradeId }) => !tradeId));
  const pairs = unseeded.flatMap(({ trade }) =>
    free
      .filter((run) => run.direction === trade.direction && overlaps(run, trade))
      .map((run) => ({ trade, run, apart: Math.abs(startOf(run) - spanOf(trade).from) })),
  );
  const rank = ({ trade, apart }: (typeof pairs)[number]) =>
    apart + (trade.state === 'planned' ? LIKELY_WITHIN_MS : 0);
  const matched = new Map<Run, Trade>();
  const paired = new Set<Run | Trade>();
  for (const { trade, run, apart } of pairs.sort((a, b) => rank(a) - rank(b))) {
    if (paired.has(trade) || paired.has(run)) continue;
    paired.add(trade).add(run);
    const isTaken =
      answers[trade.id] ?? apart <= (trade.state === 'planned' ? PLAN_LIKELY_WITHIN_MS : LIKELY_WITHIN_MS);
    offered.push({ trade, isTaken });
    taken.add(trade.id);
    if (isTaken) matched.set(run, trade);
  }
  return { runs: best.runs, matched, offered };
}
