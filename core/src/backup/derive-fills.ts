import {
  CLOSE_SLOT,
  ENTRY_SLOT,
  type Fill,
  type Terms,
  type TradeRecord,
  addsUnits,
  compareText,
  ownSlot,
  targetSlot,
} from '../trade';
import { openAfter } from '../trade/fill-rules';
import { inTimeOrder, ordersOf } from '../trade/fill-slots';
import { Restating } from '../trade/splits';
import { checkRate } from './derive-terms';
import { refuse } from './field-readers';
import type { FileExecution, FileTrade } from './file-fields';

type Place = Pick<Fill, 'slot' | 'kind' | 'terms' | 'target'>;
type Ordered = FileExecution & Pick<Fill, 'order'>;

function fillOf(execution: Ordered, { slot, kind, terms, target }: Place, updatedAt: string): Fill {
  const { id, price, quantity, fee = '0', at, order } = execution;
  const fill: Fill = {
    type: 'fill',
    id,
    updatedAt,
    slot,
    counter: 0,
    removed: false,
    kind,
    price,
    quantity,
    fee,
    at,
  };
  if (order !== undefined) fill.order = order;
  if (terms) fill.terms = terms;
  if (target) fill.target = target;
  return fill;
}

function checkExecutions(
  trade: FileTrade,
  executions: readonly FileExecution[],
  terms: Terms,
  restating: Restating,
): void {
  const entryTimes = executions.filter(({ kind }) => kind === 'entry').map(({ at }) => at);
  const enteredAt = entryTimes.sort()[0] ?? refuse('executions', 'must include an entry');
  executions.forEach((execution, index) => {
    const { kind, price, quantity, rate, targetId, at } = execution;
    const refuseField = (field: string, reason: string): never =>
      refuse(`executions[${index}].${field}`, reason);
    if (at < enteredAt) refuseField('at', 'is before the entry');
    if (price === '0' && addsUnits(execution)) refuseField('price', 'must be above 0');
    if (quantity === '0' && kind !== 'targetExit') refuseField('quantity', 'must be above 0');
    checkRate(`executions[${index}].rate`, rate, terms);
    if (targetId && !terms.targets?.some(({ id }) => id === targetId))
      refuseField('targetId', 'names no target of this trade');
  });
  trade.splits?.forEach(({ at }, index) => {
    if (at <= enteredAt) refuse(`splits[${index}].at`, 'must be after the entry');
  });

  const open =
    openAfter(executions, restating) ?? refuse('executions', 'exit a larger quantity than is open');
  if (trade.state !== (open === '0' ? 'closed' : 'active')) {
    refuse('state', `is "${trade.state}", but the executions leave ${open} open`);
  }
}

/** Those of one instant stay as listed, which decides what an exit booked, unless that sells units before they were bought. */
function inOrder(listed: readonly FileExecution[], restating: Restating): Ordered[] {
  const byTime = [...listed].sort(
    (a, b) => compareText(a.at, b.at) || Number(b.kind === 'entry') - Number(a.kind === 'entry'),
  );
  if (byTime.every(({ at }, index) => at !== byTime[index - 1]?.at)) return byTime;
  const orders = ordersOf(byTime.map((execution) => ({ adds: addsUnits(execution), at: execution.at })));
  const ordered = byTime.map((execution, index) => ({ ...execution, order: orders[index] }));
  return openAfter(ordered, restating) === null ? byTime.sort(inTimeOrder) : ordered;
}

/** The fills and the closed mark of a trade given by its fields. No execution is ever dropped. */
export function deriveFills(trade: FileTrade, terms: Terms): TradeRecord[] {
  const listed = trade.executions ?? [];
  if (listed.length === 0 && (trade.state === 'planned' || trade.state === 'cancelled')) return [];
  const restating = new Restating(trade.splits ?? []);
  checkExecutions(trade, listed, terms, restating);

  const executions = inOrder(listed, restating);
  const entry = executions.find(({ kind }) => kind === 'entry')!;
  const closing =
    trade.state === 'closed' ? executions.filter(({ quantity }) => quantity !== '0').pop() : undefined;
  let unhit = terms.targets ?? [];

  // Each slot holds one execution, so a second entry, close or exit at one target takes a slot of its own.
  const placeOf = (execution: FileExecution): Place => {
    if (execution === entry) return { slot: ENTRY_SLOT, kind: 'entry', terms };
    if (addsUnits(execution)) return { slot: ownSlot(execution.id), kind: 'scaleIn' };
    const target = unhit.find(({ id, price }) =>
      execution.targetId
        ? id === execution.targetId
        : execution.kind === 'targetExit' &&
          restating.price(price) === restating.price(execution.price, execution.at),
    );
    if (target) {
      unhit = unhit.filter((other) => other !== target);
      return { slot: targetSlot(target.id), kind: 'targetExit', target };
    }
    return execution === closing
      ? { slot: CLOSE_SLOT, kind: 'close' }
      : { slot: ownSlot(execution.id), kind: 'partialExit' };
  };

  const { updatedAt } = trade;
  const records: TradeRecord[] = [];
  let latestRate = terms.rate;
  for (const execution of executions) {
    const fill = fillOf(execution, placeOf(execution), updatedAt);
    if (latestRate) fill.rate = latestRate = execution.rate ?? latestRate;
    records.push(fill);
    if (execution !== closing) continue;
    if (trade.closeNote) fill.note = trade.closeNote;
    records.push({ type: 'closed', id: 'import:closed', updatedAt, slot: fill.slot });
  }

  // A target marked as hit with no execution of its own moved no units.
  trade.targets?.forEach(({ id, hitAt }, index) => {
    const target = hitAt && unhit.find((open) => open.id === id);
    if (!target) return;
    const hit = {
      ...entry,
      order: undefined,
      id: `import:hit:${index}`,
      price: target.price,
      quantity: '0',
      fee: '0',
      at: hitAt,
    };
    const fill = fillOf(hit, { slot: targetSlot(id), kind: 'targetExit', target }, updatedAt);
    records.push(latestRate ? { ...fill, rate: latestRate } : fill);
  });
  return records;
}
