import {
  CLOSE_SLOT,
  ENTRY_SLOT,
  type Fill,
  type Terms,
  type TradeRecord,
  addsUnits,
  ownSlot,
  targetSlot,
} from '../trade';
import { openAfter } from '../trade/fill-rules';
import { inTimeOrder } from '../trade/fill-slots';
import { Restating } from '../trade/splits';
import type { RefuseField } from './backup-error';
import type { FileExecution, FileTrade } from './file-schema';

type Place = Pick<Fill, 'slot' | 'kind' | 'terms' | 'target'>;

function fillOf(execution: FileExecution, { slot, kind, ...extras }: Place, updatedAt: string): Fill {
  const { id, price, quantity, fee, at } = execution;
  const counted = { slot, counter: 0, removed: false };
  return { type: 'fill', id, updatedAt, ...counted, kind, price, quantity, fee: fee ?? '0', at, ...extras };
}

function checkExecutions(trade: FileTrade, executions: readonly FileExecution[], refuse: RefuseField): void {
  const entryTimes = executions.filter(({ kind }) => kind === 'entry').map(({ at }) => at);
  const enteredAt = entryTimes.sort()[0] ?? refuse('executions', 'must include an entry');
  executions.forEach(({ kind, quantity, targetId, at }, index) => {
    const field = `executions[${index}]`;
    if (at < enteredAt) refuse(`${field}.at`, 'is before the entry');
    if (quantity === '0' && kind !== 'targetExit') refuse(`${field}.quantity`, 'must be above 0');
    if (targetId && !trade.targets.some(({ id }) => id === targetId)) {
      refuse(`${field}.targetId`, 'names no target of this trade');
    }
  });

  const open =
    openAfter(executions, new Restating([])) ?? refuse('executions', 'exit a larger quantity than is open');
  if (trade.state !== (open === '0' ? 'closed' : 'active')) {
    refuse('state', `is "${trade.state}", but the executions leave ${open} open`);
  }
}

/** The fills and the closed mark of a trade given by the spec's fields. No execution is ever dropped. */
export function deriveFills(trade: FileTrade, terms: Terms, refuse: RefuseField): TradeRecord[] {
  const listed = trade.executions ?? [];
  if (listed.length === 0 && (trade.state === 'planned' || trade.state === 'cancelled')) return [];
  checkExecutions(trade, listed, refuse);

  const executions = [...listed].sort(inTimeOrder);
  const entry = executions.find(({ kind }) => kind === 'entry')!;
  const closing =
    trade.state === 'closed' ? executions.filter(({ quantity }) => quantity !== '0').pop() : undefined;
  const unhit = new Set(terms.targets);

  // Each slot holds one execution, so a second entry, close or exit at one target takes a slot of its own.
  const placeOf = (execution: FileExecution): Place => {
    if (execution === entry) return { slot: ENTRY_SLOT, kind: 'entry', terms };
    if (addsUnits(execution)) return { slot: ownSlot(execution.id), kind: 'scaleIn' };
    const target = [...unhit].find(({ id, price }) =>
      execution.targetId
        ? id === execution.targetId
        : execution.kind === 'targetExit' && price === execution.price,
    );
    if (target && unhit.delete(target)) return { slot: targetSlot(target.id), kind: 'targetExit', target };
    return execution === closing
      ? { slot: CLOSE_SLOT, kind: 'close' }
      : { slot: ownSlot(execution.id), kind: 'partialExit' };
  };

  const { updatedAt } = trade;
  const records: TradeRecord[] = executions.flatMap((execution): TradeRecord[] => {
    const fill = fillOf(execution, placeOf(execution), updatedAt);
    if (execution !== closing) return [fill];
    const mark = { type: 'closed', id: 'import:closed', updatedAt, slot: fill.slot } as const;
    return [trade.closeNote ? { ...fill, note: trade.closeNote } : fill, mark];
  });

  // A target marked as hit with no execution of its own moved no units.
  trade.targets.forEach(({ id, hitAt }, index) => {
    const target = [...unhit].find((open) => open.id === id);
    if (!hitAt || !target) return;
    const hit = {
      id: `import:hit:${index}`,
      kind: 'targetExit',
      price: target.price,
      quantity: '0',
      at: hitAt,
    } as const;
    records.push(fillOf(hit, { slot: targetSlot(id), kind: 'targetExit', target }, updatedAt));
  });
  return records;
}
