import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  activate,
  addCloseNote,
  addsUnits,
  adjustTrade,
  cancelPlan,
  closeTrade,
  correctFill,
  deleteTrade,
  foldTrade,
  hide,
  keepMergedQuantities,
  annotate,
  dismissReplaced,
  recordIncome,
  recordSplit,
  markHit,
  mergeLogs,
  partialExit,
  publish,
  removeFill,
  takeReplaced,
  savePlan,
  scaleIn,
  tradeLogSchema,
} from '.';
import { exact, sumOf } from '../amounts';
import { backupEntry, readBackup, writeBackup } from '../backup';
import { defaultSettings } from '../plan';
import { EXAMPLE_PLAN, TradeScript, plannedTrade, seededRandom } from '../testing';

function anyCommand(random, { trade, now }) {
  const price = `${random.integer(45, 60)}.${random.integer(0, 9)}`;
  const quantity = random.pick(['0.5', '5', '20', '25', '50', trade.openQuantity]);
  const at = random.chance(0.2)
    ? new Date(Date.parse(now) - random.integer(0, 9) * 3.6e6).toISOString()
    : undefined;
  const details = {
    price,
    quantity,
    at,
    fee: random.pick(['0', '1.1', '-0.2']),
    isWholePosition: random.chance(0.5),
    note: random.chance(0.7) ? 'Why' : undefined,
  };
  const fillId = random.pick([...trade.executions, { id: 'none' }]).id;
  const kept = trade.targets.filter((target) => target.hitAt);
  const left = exact(100)
    .minus(sumOf(kept.map((target) => target.weightPct)))
    .toFixed();
  const often = [
    activate({ at }),
    scaleIn(details),
    partialExit(details),
    markHit(random.pick(trade.targets).id, details),
    removeFill(fillId),
    correctFill(fillId, details),
  ];
  return random.pick([
    ...often,
    ...often,
    adjustTrade({ stop: price }),
    adjustTrade({ targets: [...kept, { price, weightPct: left }] }),
    savePlan({
      ...EXAMPLE_PLAN,
      stop: price,
      direction: random.pick(['long', 'short']),
      targets: [{ price: random.pick(['40', '60']), weightPct: '100' }],
    }),
    closeTrade(details),
    random.pick([cancelPlan(), deleteTrade(), publish('e1'), hide()]),
    random.pick([keepMergedQuantities(), addCloseNote('Late')]),
    random.pick([takeReplaced, dismissReplaced])(random.pick([...trade.replaced, {}]).id),
    random.pick([
      recordIncome({ amount: price, at }),
      recordSplit({ newUnits: '2', oldUnits: '1', at }),
      annotate({ review: price, addTags: [quantity] }),
    ]),
  ]);
}

function expectSound(trade) {
  const total = (adds) =>
    sumOf(trade.executions.filter((fill) => addsUnits(fill) === adds).map((fill) => fill.quantity));
  expect(total(true).minus(total(false)).toFixed()).toBe(trade.openQuantity);
  expect(Number(trade.openQuantity) > 0).toBe(trade.state === 'active');
  expect(Number(trade.openQuantity)).toBeGreaterThanOrEqual(0);
  expect(Number.isFinite(trade.plannedRR)).toBe(true);
  if (trade.closedAt) expect(trade.closedAt >= trade.activatedAt).toBe(true);
}

/** Three devices that work on one trade and now and then hear of each other. */
function divergedLogs(seed) {
  const random = seededRandom(seed);
  const start = plannedTrade();
  const devices = ['a', 'b', 'c'].map((name) =>
    start.fork(name, random.pick([start.now, '2025-03-02T00:00:00Z'])),
  );
  for (let step = 0; step < 40; step++) {
    const device = random.pick(devices);
    const wasClosedOnPurpose = device.trade.closeNote !== null;
    if (random.chance(0.2)) device.merge(random.pick(devices));
    else device.attempt(anyCommand(random, device));
    expectSound(device.trade);
    if (wasClosedOnPurpose) expect(device.trade.state).toBe('closed');
  }
  return devices.map((device) => device.log);
}

const forSeeds = (numRuns, check) =>
  fc.assert(fc.property(fc.noShrink(fc.nat()), check), { seed: 3, numRuns });

it('no sequence of commands makes the open quantity negative or reopens a closed trade', () => {
  forSeeds(150, (seed) => {
    const random = seededRandom(seed);
    const script = plannedTrade();
    for (let step = 0; step < 25; step++) {
      const before = script.trade;
      script.attempt(anyCommand(random, script));
      const after = script.trade;
      expectSound(after);
      expect(after.flags).toEqual([]);
      expect(after.replaced).toEqual([]);
      if (before.state === 'closed') expect(after.state).toBe('closed');
    }
  });
});

it('merge is commutative, associative and idempotent, and its result is a sound trade', () => {
  const ids = (log) => log.records.map((record) => record.id).sort();
  forSeeds(80, (seed) => {
    const [a, b, c] = divergedLogs(seed);
    const all = mergeLogs(mergeLogs(a, b), c);
    for (const other of [mergeLogs(a, mergeLogs(b, c)), mergeLogs(c, mergeLogs(b, a))]) {
      expect(ids(other)).toEqual(ids(all));
      expect(foldTrade(other)).toEqual(foldTrade(all));
    }
    expect(mergeLogs(all, tradeLogSchema.parse(b))).toBe(all);
    expect(foldTrade({ ...all, records: [...all.records].reverse() })).toEqual(foldTrade(all));
    expectSound(foldTrade(all));
  });
});

it('dismissing all that was replaced changes no plan, and leaves nothing replaced', () => {
  forSeeds(80, (seed) => {
    const script = new TradeScript(divergedLogs(seed).reduce(mergeLogs), 'z', '2027-01-01T00:00:00Z');
    const { deleted, entry, stop, thesis, replaced } = script.trade;
    if (deleted) return;
    for (let left = 2 * replaced.length; left > 0 && script.trade.replaced[0]; left--)
      script.run(dismissReplaced(script.trade.replaced[0].id));
    expect(script.trade).toMatchObject({ entry, stop, thesis, replaced: [] });
  });
});

it('any merged trade comes back from a backup the same, but private', () => {
  forSeeds(80, (seed) => {
    const log = divergedLogs(seed).reduce(mergeLogs);
    const trade = foldTrade(log);
    const file = writeBackup({
      settings: defaultSettings(null),
      exportedAt: '',
      entries: [backupEntry(log)],
    });
    expect(readBackup(file).trades).toEqual(trade.deleted ? [] : [{ ...trade, isPublic: false }]);
  });
});
