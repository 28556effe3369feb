import type { Price } from '../../amounts';
import { type Direction, MAX_THESIS_LENGTH, isBeyond } from '../../plan';
import {
  type Command,
  type CommandContext,
  type CommandResult,
  MAX_LABEL_LENGTH,
  MAX_REVIEW_LENGTH,
  MAX_TAGS,
  type PastTrade,
  type Trade,
  type TradeLog,
  annotate,
  applyCommand,
  recordTrade,
  tidyLabel,
} from '../../trade';
import type { TradeDetails } from '../movement';

const asLabel = (text: string): string => tidyLabel(text).slice(0, MAX_LABEL_LENGTH);

/** What the user added to an imported trade, for the one that takes its place. */
export function detailsOf({ initialStop, setup, tags, thesis, review }: Trade): TradeDetails {
  return {
    stop: initialStop ?? undefined,
    setup: setup ?? undefined,
    tags: tags.length > 0 ? tags : undefined,
    notes: thesis || undefined,
    review: review ?? undefined,
  };
}

/** For each detail, the first that has it. */
export function firstDetails(all: readonly (TradeDetails | undefined)[]): TradeDetails {
  if (all.every((details) => !details)) return {};
  const entries = all.flatMap((details) => (details ? Object.entries(details) : []));
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined).reverse());
}

/** A stop at or past the entry was trailed there, and says nothing of the risk that was taken. */
export function usableLevels(
  direction: Direction,
  entry: Price,
  { stop, target }: TradeDetails,
): Pick<PastTrade, 'stop' | 'target'> {
  if (stop === undefined || !(Number(stop) > 0) || !isBeyond(direction, entry, stop)) return {};
  return target !== undefined && isBeyond(direction, target, entry) ? { stop, target } : { stop };
}

/** Records a run with its details. What a trade already has of them is kept. */
export function recordRun(
  log: TradeLog,
  held: Trade | undefined,
  past: PastTrade,
  details: TradeDetails,
  context: CommandContext,
): CommandResult {
  const levels =
    held && held.basis !== 'none' ? {} : usableLevels(past.direction, past.fills[0]!.price, details);
  const thesis = details.notes?.slice(0, MAX_THESIS_LENGTH);
  const recorded = applyCommand(log, recordTrade({ ...past, ...levels, thesis }), context);
  const { setup, tags = [], review } = details;
  if (!recorded.ok || (!setup && !review && tags.length === 0)) return recorded;

  const { trade } = recorded;
  const annotation: Command = annotate({
    setup: trade.setup === null && setup ? asLabel(setup) : undefined,
    review: trade.review === null ? review?.slice(0, MAX_REVIEW_LENGTH) : undefined,
    addTags: trade.tags.length > 0 ? [] : tags.map(asLabel).filter(Boolean).slice(0, MAX_TAGS),
  });
  const annotated = applyCommand(recorded.log, annotation, context);
  return annotated.ok ? { ...annotated, added: [...recorded.added, ...annotated.added] } : annotated;
}
