import { type PlanVersion, type TradeRecord, isSized, tidyLabel } from '../trade';
import { tagSlot } from '../trade/annotations';
import { incomeSlot } from '../trade/event-commands';
import { splitSlot } from '../trade/split-slots';
import { deriveFills } from './derive-fills';
import { deriveTerms } from './derive-terms';
import { refuse } from './field-readers';
import type { FileTrade } from './file-fields';

function refuseRepeatedIds(field: string, items: readonly { id: string }[] = []): void {
  if (items.length < 2) return;
  const seen = new Set<string>();
  items.forEach(({ id }, index) => {
    if (seen.has(id)) refuse(`${field}[${index}].id`, 'is used twice');
    seen.add(id);
  });
}

function deriveEvents({ updatedAt, executions = [], income = [], splits = [] }: FileTrade): TradeRecord[] {
  if (income.length + splits.length === 0) return [];
  if (executions.length === 0)
    refuse(income.length > 0 ? 'income' : 'splits', 'must be empty on a trade with no executions');
  const taken = new Set(executions.map(({ id }) => id));
  /** A file's lists may each count from 1, while a trade's records share one set of ids. */
  const unique = (name: string, instead: string): string => {
    const free = taken.has(name) ? instead : name;
    taken.add(free);
    return free;
  };
  const counted = { updatedAt, counter: 0, removed: false };
  return [
    ...income.map(({ id, amount, at, label }, index): TradeRecord => {
      const place = { id: unique(id, `import:income:${index}`), slot: incomeSlot(id) };
      return { type: 'income', ...place, ...counted, amount, at, ...(label && { label }) };
    }),
    ...splits.map(({ id, newUnits, oldUnits, at }, index): TradeRecord => {
      const place = { id: unique(id, `import:split:${index}`), slot: unique(splitSlot(at), `split:${id}`) };
      return { type: 'split', ...place, ...counted, newUnits, oldUnits, at };
    }),
  ];
}

function deriveAnnotations({ updatedAt, setup, review, cancelReason, tags }: FileTrade): TradeRecord[] {
  if (!setup && !review && !cancelReason && !tags?.length) return [];
  const bySlot = new Map([
    ['setup', setup && tidyLabel(setup)],
    ['review', review],
    ['cancelReason', cancelReason],
  ]);
  for (const tag of tags ?? []) if (!bySlot.has(tagSlot(tag))) bySlot.set(tagSlot(tag), tidyLabel(tag));
  return [...bySlot].flatMap(([slot, text], index): TradeRecord[] =>
    text
      ? [
          {
            type: 'annotation',
            id: `import:note:${index}:${updatedAt}`,
            updatedAt,
            slot,
            counter: 0,
            removed: false,
            text,
          },
        ]
      : [],
  );
}

/**
 * The records of a trade that a file gives by its fields alone. Their ids come from the file,
 * so reading it twice gives the same records.
 */
export function deriveRecords(trade: FileTrade, defaultCurrency: string): TradeRecord[] {
  const terms = deriveTerms(trade, defaultCurrency);
  for (const field of ['targets', 'executions', 'income', 'splits'] as const)
    refuseRepeatedIds(field, trade[field]);

  const { updatedAt } = trade;
  const hasMoved = trade.stop !== undefined && trade.stop !== terms.initialStop;
  const plan: PlanVersion = {
    type: 'plan',
    id: `import:plan:${updatedAt}`,
    updatedAt,
    basedOn: [],
    ...terms,
    ...((isSized(terms) || hasMoved) && { stop: trade.stop }),
    thesis: trade.thesis ?? '',
    coinId: trade.coinId ?? null,
    clonedFromId: trade.clonedFromId ?? null,
    createdAt: trade.createdAt,
    cancelledAt: trade.state === 'cancelled' ? (trade.cancelledAt ?? updatedAt) : null,
    deleted: false,
  };
  // Before the plan version, so that its stop counts as a move.
  const fixedAt =
    trade.createdAt < updatedAt ? trade.createdAt : new Date(Date.parse(updatedAt) - 1).toISOString();
  return [
    plan,
    ...deriveFills(trade, { ...terms, fixedAt }),
    ...deriveEvents(trade),
    ...deriveAnnotations(trade),
  ];
}
