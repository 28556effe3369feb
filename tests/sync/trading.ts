import {
  type Command,
  type Trade,
  activate,
  adjustTrade,
  annotate,
  cancelPlan,
  closeTrade,
  correctFill,
  deleteTrade,
  dismissReplaced,
  editPlan,
  hide,
  markHit,
  partialExit,
  publish,
  recordIncome,
  recordTrade,
  removeFill,
  scaleIn,
  takeReplaced,
} from '@journal/core';
import type { SeededRandom } from '@journal/core/testing';
import type { Overrides, Typed } from './typed-values';

export interface Deed {
  command: Command;
  typed?: Typed;
  overrides?: Overrides;
}

/** The same row of a broker's file, whichever device imports it and however often. */
export const IMPORT: Deed = {
  command: recordTrade({
    ticker: 'IBM',
    assetClass: 'stock',
    direction: 'long',
    currency: 'USD',
    closeNote: 'Imported',
    fills: [
      { ref: 'bought', adds: true, price: '10', quantity: '5', at: '2024-03-01T15:00:00.000Z' },
      { ref: 'sold', adds: false, price: '12', quantity: '5', at: '2024-03-08T15:00:00.000Z' },
    ],
  }),
  overrides: 'any',
};

function deedsOn(random: SeededRandom, trade: Trade, serial: number): Deed[] {
  const near = (whole: number): string => `${whole}.${String(serial).padStart(4, '0')}1`;
  const [stop, entry, target, price] = [near(47), near(50), near(60), near(random.integer(45, 59))];
  const text = `Text ${serial}`;
  const quantity = String(random.integer(1, 30));
  const fill = { price, quantity };
  const targets = trade.targets.map((each, at) =>
    at === trade.targets.length - 1 ? { ...each, price: target } : each,
  );
  const targetId = random.pick(trade.targets)?.id ?? '';
  const { id: fillId = '', kind } = random.pick(trade.executions) ?? {};

  const edits = (edit: typeof adjustTrade): Deed[] => [
    { command: edit({ stop }), typed: { stop }, overrides: ['stop'] },
    { command: edit({ thesis: text }), typed: { thesis: text }, overrides: ['thesis'] },
    { command: edit({ targets }), typed: { target }, overrides: ['target'] },
  ];
  const review: Deed = {
    command: annotate({ review: text }),
    typed: { review: text },
    overrides: ['review'],
  };
  const correction: Deed = {
    command: correctFill(fillId, { price }),
    typed: { price },
    overrides: ['price'],
  };
  switch (trade.state) {
    case 'planned':
      return [
        ...edits(editPlan),
        { command: editPlan({ entry }), typed: { entry }, overrides: ['entry'] },
        { command: activate() },
        { command: activate() },
        { command: activate({ ...fill, isWholePosition: random.chance(0.5) }), typed: { price } },
        { command: cancelPlan() },
      ];
    case 'active':
      return [
        ...edits(adjustTrade),
        { command: markHit(targetId, { note: text }), typed: { note: text } },
        { command: markHit(targetId, { price, note: text }), typed: { price, note: text } },
        { command: scaleIn(fill), typed: { price } },
        { command: partialExit({ ...fill, note: text }), typed: { price, note: text } },
        { command: closeTrade({ price, note: text }), typed: { price, note: text } },
        { command: recordIncome({ amount: price }), typed: { income: price } },
        // Undoing Activate also takes back the adjustments made since.
        {
          command: removeFill(fillId),
          overrides: kind === 'entry' ? ['price', 'stop', 'target'] : ['price'],
        },
        correction,
        review,
      ];
    case 'closed':
      return [review, correction];
    case 'cancelled':
      return [review];
  }
}

/** Something that a user might do to this trade. `epoch` is given while publishing is possible. */
export function randomDeed(
  random: SeededRandom,
  trade: Trade,
  epoch: string | undefined,
  serial: number,
): Deed {
  if (random.chance(trade.basis === 'plan' ? 0.07 : 0.4)) return { command: deleteTrade() };
  if (random.chance(0.2)) return { command: epoch && !trade.isPublic ? publish(epoch) : hide() };
  if (trade.replaced.length > 0 && random.chance(0.3)) {
    return {
      command: random.pick([takeReplaced, dismissReplaced])(random.pick(trade.replaced).id),
      overrides: 'any',
    };
  }
  return random.pick(deedsOn(random, trade, serial));
}
