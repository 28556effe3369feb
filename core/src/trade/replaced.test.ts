import { describe, expect, it } from 'vitest';
import {
  activate,
  adjustTrade,
  annotate,
  applyCommand,
  cancelPlan,
  closeTrade,
  correctFill,
  dismissReplaced,
  editPlan,
  foldTrade,
  isReadable,
  markHit,
  mergeLogs,
  removeFill,
  sketchOf,
  summarizeTrade,
  takeReplaced,
  tradeLogSchema,
  publish,
  unlessChanged,
  withHideMark,
} from '.';
import { TradeScript, plannedTrade } from '../testing';

const active = () => plannedTrade().run(activate());

/** Two devices act on one trade unseen by each other, the second a day later, and then merge. */
function merged(start, first, second) {
  const later = start.fork('b', '2026-03-04T00:00:00Z').run(...second);
  return start
    .fork('a')
    .run(...first)
    .merge(later);
}

const settled = (script, choose) => script.fork('c').run(choose(script.trade.replaced[0].id)).trade;

describe('what loses to another device is shown, and can be taken or dismissed', () => {
  it('a close and its note', () => {
    const script = merged(
      active(),
      [closeTrade({ price: '53', note: 'Up' })],
      [closeTrade({ price: '47', note: 'Down' })],
    );
    expect(script.trade).toMatchObject({
      closeNote: 'Down',
      replaced: [{ kind: 'fill', fill: { price: '53', note: 'Up' } }],
    });
    expect(summarizeTrade(script.trade).isFlagged).toBe(true);
    expect(settled(script, takeReplaced)).toMatchObject({
      closeNote: 'Up',
      realizedPnl: '150',
      replaced: [],
    });
    expect(settled(script, dismissReplaced)).toMatchObject({
      closeNote: 'Down',
      replaced: [],
      correctedAt: null,
    });
  });

  it('a close that the other device made by its last target', () => {
    const script = merged(
      active().run(markHit('g1')),
      [markHit('g2', { note: 'Target' })],
      [closeTrade({ price: '55', note: 'Early' })],
    );
    expect(script.trade).toMatchObject({ closeNote: 'Target', replaced: [{ fill: { note: 'Early' } }] });
    expect(settled(script, takeReplaced)).toMatchObject({
      closeNote: 'Early',
      realizedPnl: '220',
      replaced: [],
      flags: [],
    });
    expect(settled(script, dismissReplaced)).toMatchObject({
      closeNote: 'Target',
      realizedPnl: '280',
      replaced: [],
      flags: [],
    });
  });

  it.each([
    ['after', false],
    ['before', true],
  ])('a plan edit made %s an Activate that it did not see', (_, isFirst) => {
    const work = [[activate()], [editPlan({ entry: '52', stop: '51' })]];
    const script = merged(plannedTrade(), ...(isFirst ? work.reverse() : work));
    const unchanged = { entry: '50', stop: '48', stopMoves: [], openPnlAtStop: '-100' };
    expect(script.trade).toMatchObject({
      ...unchanged,
      replaced: [{ kind: 'plan', changes: { entry: '52', stop: '51' } }],
    });
    expect(script.fork('d').run(adjustTrade({ thesis: 'Later' })).trade).toMatchObject({
      ...unchanged,
      replaced: { length: 1 },
    });
    expect(settled(script, takeReplaced)).toMatchObject({
      state: 'active',
      entry: '52',
      stop: '51',
      stopMoves: [],
      replaced: [],
    });
  });

  it('an edit of the targets alone that did not see the Activate', () => {
    const script = merged(
      plannedTrade(),
      [activate()],
      [editPlan({ targets: [{ price: '60', weightPct: '100' }] })],
    );
    expect(script.trade).toMatchObject({
      targets: { length: 2 },
      replaced: [{ changes: { targets: [{ price: '60' }] } }],
    });
    expect(settled(script, takeReplaced)).toMatchObject({
      targets: [{ price: '60' }],
      plannedRR: 2.8,
      replaced: [],
    });
  });

  it.each([[false], [true]])('a one-tap fill, which a typed one beats (%s)', (isTypedFirst) => {
    const work = [[activate()], [activate({ price: '50.4', quantity: '40', isWholePosition: false })]];
    const script = merged(plannedTrade(), ...(isTypedFirst ? work.reverse() : work));
    expect(script.trade).toMatchObject({ openQuantity: '40', replaced: [{ fill: { quantity: '50' } }] });
  });

  it('an edit of the plan, once undoing its Activate leaves another device’s in force', () => {
    const both = merged(
      plannedTrade(),
      [activate()],
      [editPlan({ stop: '47' }), activate({ price: '50.1' })],
    );
    expect(both.run(removeFill(both.trade.executions[0].id)).trade).toMatchObject({
      state: 'active',
      stop: '48',
      replaced: [{ kind: 'plan', changes: { stop: '47' } }],
    });
  });

  it('a Cancel', () => {
    const script = merged(plannedTrade(), [cancelPlan()], [editPlan({ thesis: 'Still good' })]);
    expect(script.trade).toMatchObject({
      state: 'planned',
      replaced: [{ changes: { cancelledAt: expect.any(String) } }],
    });
    expect(settled(script, takeReplaced)).toMatchObject({
      state: 'cancelled',
      thesis: 'Still good',
      replaced: [],
    });
    const filled = merged(plannedTrade(), [activate()], [cancelPlan()]);
    expect([filled.trade.state, settled(filled, takeReplaced).state]).toEqual(['active', 'cancelled']);
  });

  it('a stop move, without undoing the edit that won', () => {
    const script = merged(active(), [adjustTrade({ stop: '49' })], [adjustTrade({ thesis: 'Newer' })]);
    expect(script.trade).toMatchObject({ stop: '48', replaced: [{ changes: { stop: '49' } }] });
    expect(settled(script, takeReplaced)).toMatchObject({ stop: '49', thesis: 'Newer', replaced: [] });
    expect(settled(script, dismissReplaced)).toMatchObject({ stop: '48', replaced: [] });
  });

  it('an edit of a target that the other device hit', () => {
    const targets = [
      { id: 'g1', price: '54', weightPct: '60' },
      { id: 'g2', price: '60', weightPct: '40' },
    ];
    const script = merged(active(), [markHit('g2')], [adjustTrade({ targets })]);
    expect(script.trade).toMatchObject({
      targets: [{}, { price: '58' }],
      replaced: [{ changes: { targets } }],
    });
  });

  it('an edit of a target that the other device hit, though the edited plan’s Activate won', () => {
    const targets = [
      { id: 'g1', price: '54', weightPct: '60' },
      { id: 'g2', price: '60', weightPct: '40' },
    ];
    const script = merged(
      plannedTrade(),
      [activate(), markHit('g2')],
      [editPlan({ targets }), activate({ price: '50.1' })],
    );
    expect(script.trade.targets[1].price).toBe('58');
    expect(script.trade.replaced).toContainEqual(expect.objectContaining({ changes: { targets } }));
  });

  it('an edit of a target that lost, once its hit is undone', () => {
    const targets = [
      { id: 'g1', price: '54', weightPct: '60' },
      { id: 'g2', price: '60', weightPct: '40' },
    ];
    const script = merged(active(), [adjustTrade({ targets }), markHit('g2')], [adjustTrade({ stop: '49' })]);
    expect(script.run(removeFill(script.trade.executions[1].id)).trade).toMatchObject({
      targets: [{}, { price: '58' }],
      replaced: [{ changes: { targets } }],
    });
  });

  it('a review, even after the winner is edited again', () => {
    const script = merged(active(), [annotate({ review: 'One' })], [annotate({ review: 'Two' })]).run(
      annotate({ review: 'Three' }),
    );
    expect(script.trade).toMatchObject({ review: 'Three', replaced: [{ kind: 'annotation', text: 'One' }] });
  });
});

describe('nothing is shown as replaced where', () => {
  it('two devices did the same', () => {
    const work = [activate(), markHit('g1'), adjustTrade({ stop: '50' })];
    const script = merged(plannedTrade(), work, work);
    expect(script.run(adjustTrade({ stop: '51' })).trade).toMatchObject({
      openQuantity: '20',
      stop: '51',
      replaced: [],
    });
  });

  it('one device moved its stop before the other’s Activate won', () => {
    expect(
      merged(plannedTrade(), [activate(), adjustTrade({ stop: '49' })], [activate()]).trade,
    ).toMatchObject({ stop: '49', replaced: [] });
  });

  it('one device undid its own Activate', () => {
    const start = plannedTrade();
    const undone = start.fork('a').run(activate(), adjustTrade({ stop: '49' }));
    undone.run(removeFill(undone.trade.executions[0].id));
    expect(undone.trade).toMatchObject({ state: 'planned', stop: '48', replaced: [] });
    expect(
      undone.merge(start.fork('b', '2026-03-02T14:30:00Z').run(activate({ price: '50.1' }))).trade,
    ).toMatchObject({ state: 'active', stop: '48', replaced: [] });
  });
});

it('a form saves only its own changes, and is refused where one of those changed meanwhile', () => {
  const script = plannedTrade();
  const seen = script.trade;
  script.run(editPlan({ stop: '49', thesis: 'Theirs' }));
  const targets = [{ price: '60', weightPct: '100' }];
  expect(script.run(unlessChanged({ targets: seen.targets }, editPlan({ targets }))).trade).toMatchObject({
    stop: '49',
    thesis: 'Theirs',
    plannedRR: 10,
  });
  expect(script.attempt(unlessChanged({ stop: seen.stop }, editPlan({ stop: '47' })))).toEqual({
    code: 'changedMeanwhile',
    fields: ['stop'],
  });
});

describe('records from a later version', () => {
  const withRecords = (script, change) =>
    new TradeScript(tradeLogSchema.parse({ id: 't1', records: change(script.log.records) }), 'z', script.now);
  const later = { zeta: [1], type: 'alert', id: 'n1', updatedAt: '2026-03-05T00:00:00.000Z' };

  it('keep their fields through edits and corrections', () => {
    const script = withRecords(active(), (records) => records.map((record) => ({ ...record, broker: 'X' })));
    script.run(adjustTrade({ stop: '49' }), correctFill(script.trade.executions[0].id, { fee: '1' }));
    expect(script.log.records.map(({ broker }) => broker)).toEqual(['X', 'X', 'X', 'X']);
  });

  it('are kept byte for byte, and change nothing unless they say so', () => {
    const { log } = withRecords(active(), (records) => [...records, later]);
    expect(JSON.stringify(mergeLogs(active().log, log).records.at(-1))).toBe(JSON.stringify(later));
    expect(foldTrade(log)).toEqual(active().trade);
  });

  it.each([
    [(records) => [...records, { ...later, needs: 3 }]],
    [
      (records) =>
        records.map((record) => (record.type === 'plan' ? { ...record, assetClass: 'option' } : record)),
    ],
  ])('that change results leave the trade read-only, and it can still be withdrawn', (change) => {
    const { log } = withRecords(active().run(publish('e1')), change);
    const context = { now: '2026-04-01T00:00:00.000Z', newId: () => 'h' };
    expect([isReadable(log), applyCommand(log, markHit('g1'), context)]).toEqual([
      false,
      { ok: false, refusal: { code: 'updateRequired' } },
    ]);
    expect([sketchOf(log), sketchOf(withHideMark(log, context)).isPublic]).toEqual([
      { id: 't1', ticker: 'AAPL', isPublic: true },
      false,
    ]);
  });
});

it('a format 1 plan edit that did not see the Activate is shown as replaced too', () => {
  const script = merged(plannedTrade(), [activate()], [editPlan({ entry: '52', stop: '51' })]);
  const records = script.log.records.map(({ changed, activation, saw, oneTap, at, ...rest }) =>
    rest.type === 'fill' ? { ...rest, at } : rest,
  );
  expect(foldTrade({ id: 't1', records })).toMatchObject({
    stop: '48',
    stopMoves: [],
    replaced: [{ changes: { entry: '52', stop: '51' } }],
  });
});
