import assert from 'node:assert/strict';
import { type Trade, type TradeLog, foldTrade } from '@journal/core';

export type Field = 'entry' | 'stop' | 'target' | 'thesis' | 'price' | 'note' | 'review' | 'income';

/** Every value that the simulation types is different, so it can be looked for. */
export type Typed = Partial<Record<Field, string>>;

type Shown = [field: Field, value: string | null | undefined];

function inForce(trade: Trade): Shown[] {
  return [
    ['entry', trade.entry],
    ['stop', trade.stop],
    ['thesis', trade.thesis],
    ['note', trade.closeNote],
    ['review', trade.review],
    ...trade.targets.map(({ price }): Shown => ['target', price]),
    ...trade.executions.map(({ price }): Shown => ['price', price]),
    ...trade.income.map(({ amount }): Shown => ['income', amount]),
  ];
}

function shownAsReplaced({ replaced }: Trade): Shown[] {
  return replaced.flatMap((each): Shown[] => {
    if (each.kind === 'annotation') return [['review', each.text]];
    if (each.kind === 'income') return [['income', each.amount]];
    if (each.kind === 'fill')
      return [
        ['price', each.fill.price],
        ['note', each.fill.note],
        ['stop', each.fill.initialStop],
      ];
    if (each.kind === 'split') return [];
    const { entry, stop, thesis, targets = [] } = each.changes;
    return [
      ['entry', entry],
      ['stop', stop],
      ['thesis', thesis],
      ...targets.map(({ price }): Shown => ['target', price]),
    ];
  });
}

const keyOf = ([field, value]: Shown): string => `${field} ${value}`;

/** Which of the values that a trade shows a user's action may take away. `any` settles something replaced. */
export type Overrides = readonly Field[] | 'any';

/** Follows each typed value by what screens show, with no regard to the records that carry it. */
export class TypedValues {
  /** By field and value, the record that must survive for it to be owed. */
  private readonly owed = new Map<string, { tradeId: string; recordId: string }>();

  note(
    before: Trade | null,
    after: Trade,
    recordId: string | undefined,
    typed: Typed,
    overrides: Overrides,
  ): void {
    if (recordId === undefined) return;
    const stillInForce = new Set(inForce(after).map(keyOf));
    const stillReplaced = new Set(overrides === 'any' ? shownAsReplaced(after).map(keyOf) : []);
    const seen = before ? [...inForce(before), ...(overrides === 'any' ? shownAsReplaced(before) : [])] : [];
    for (const shown of seen) {
      const isMeant = overrides === 'any' || overrides.includes(shown[0]);
      const key = keyOf(shown);
      if (isMeant && !stillInForce.has(key) && !stillReplaced.has(key)) this.owed.delete(key);
    }
    for (const shown of Object.entries(typed) as Shown[]) {
      // A note is offered with every exit, and kept only by one that closes the trade.
      if (shown[0] === 'note' && after.state !== 'closed') continue;
      assert.ok(
        stillInForce.has(keyOf(shown)),
        `The ${keyOf(shown)} just typed into ${after.id} is not in force`,
      );
      this.owed.set(keyOf(shown), { tradeId: after.id, recordId });
    }
  }

  assertShown(log: TradeLog): void {
    const trade = foldTrade(log);
    if (trade.deleted) return;
    const shown = new Set([...inForce(trade), ...shownAsReplaced(trade)].map(keyOf));
    for (const [key, { tradeId, recordId }] of this.owed) {
      if (tradeId !== log.id || shown.has(key) || !log.records.some(({ id }) => id === recordId)) continue;
      throw new Error(`The ${key}, typed in ${recordId}, is neither in force nor shown as replaced`, {
        cause: log,
      });
    }
  }
}
