import type { CommandContext } from '../../trade';
import { type LeftOutRow, type Movement, isFill } from '../movement';
import type { FileReading } from '../reading/read-file';
import { type Steps, asPart } from '../steps';
import { LanePlanner, type Planning } from './lane-planner';
import { type Lane, lanesOf } from './lanes';
import { matchLane } from './match';
import { mergeRows } from './merge-rows';
import type { ImportDecisions, ImportPlan, JournalFacts } from './plan';
import { orderer, withOrderOf } from './row-order';

/** In a table of whole trades, a row that has changed replaces what was imported of it. */
function stillKnown({ rows, known }: Lane): Movement[] {
  const keys = new Set(known.map(({ key }) => key));
  if (rows.every(({ key }) => keys.has(key))) return known;
  const inFile = new Set(rows.map(({ key }) => key));
  return known.filter(({ key }) => key === null || inFile.has(key));
}

/** Each line once, and none that some trade uses: a Convert may have one fill in a trade and one left out. */
function byLine(leftOut: readonly LeftOutRow[], usedLines: ReadonlySet<number>): LeftOutRow[] {
  const isOnlyHalf = ({ line, reason }: LeftOutRow) => reason === 'noPosition' && usedLines.has(line);
  const once = new Map([...leftOut].reverse().map((row) => [row.line, row]));
  return [...once.values()].filter((row) => !isOnlyHalf(row)).sort((a, b) => a.line - b.line);
}

/**
 * What importing a file would do to a journal. Each ticker's rows are joined with those of earlier files and
 * grouped afresh, so the order in which overlapping files arrive does not matter.
 */
export function* planImport(
  reading: FileReading,
  journal: JournalFacts,
  decisions: ImportDecisions,
  context: CommandContext,
): Steps<ImportPlan> {
  const trades = [...journal.held.values()].map(({ trade }) => trade);
  const { lanes, untouched } = yield* asPart(lanesOf(reading.movements, journal.waiting, trades), 0, 0.1);
  yield 0.1;
  const span = reading.span ?? { from: 0, to: 0 };
  const order = withOrderOf(journal.order, reading.hasWholeTrades ? [] : reading.movements, span);
  // With no earlier file, the rows are in order as they are.
  const inOrder = orderer(journal.order.length > 0 ? order : []);
  yield 0.1;
  const plan: ImportPlan = {
    changes: [],
    unchangedCount: 0,
    deletedCount: 0,
    offered: [],
    leftOut: [...reading.leftOut],
    flagged: [...reading.flagged],
    waiting: untouched,
    order,
  };
  const planning: Planning = {
    source: reading.source,
    journal,
    decisions,
    context,
    plan,
    usedLines: new Set(),
  };
  const taken = new Set<string>();
  let done = 0;
  const share = () => 0.1 + (0.9 * done) / reading.movements.length;

  for (const lane of lanes) {
    const id = lane.rows.find(isFill)?.details?.id;
    // A trade from this app's own export is whole in the journal, with more than the file can say.
    if (id !== undefined && journal.has(id)) {
      plan.unchangedCount++;
      continue;
    }
    const isNamed = (tickers: readonly string[] = []) =>
      tickers.length > 0 && lane.rows.some(({ ticker }) => tickers.includes(ticker));
    const merged = mergeRows(reading.hasWholeTrades ? stillKnown(lane) : lane.known, lane.rows, span);
    const steps = matchLane({
      fresh: merged.fresh,
      movements: inOrder(merged.movements),
      held: id === undefined ? lane.held : [],
      span,
      answers: decisions.matches ?? {},
      taken,
      sellsShort: isNamed(decisions.shorts),
      ignoresMoves: isNamed(decisions.released),
    });
    const matching = yield* asPart(steps, share(), share());
    plan.offered.push(...matching.offered);
    const planner = new LanePlanner(lane, matching, new Set(merged.fresh.map(({ key }) => key)), planning);
    for (const run of matching.runs) {
      planner.plan(run);
      done += lane.rows.length / matching.runs.length;
      yield share();
    }
    planner.finish();
  }
  return {
    ...plan,
    leftOut: byLine(plan.leftOut, planning.usedLines),
    flagged: plan.flagged.sort((a, b) => a.line - b.line),
    waiting: plan.waiting.map((movement) => ({ ...movement, lines: [], tradeId: undefined })),
  };
}
