import {
  activate,
  annotate,
  closeTrade,
  feedPageReader,
  markHit,
  publish,
  recordTrade,
  emptyLog,
} from '@journal/core';
import { EXAMPLE_PLAN, plannedTrade } from '@journal/core/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { after, planned } from '../testing/logs';
import { testServer } from '../testing/test-server';
import { setupFields } from './projection';

const feedOf = async (viewer) => (await viewer.call('GET', '/feed?scope=all')).body;

it('no setup, tag, review or rate changes a public setup', () => {
  const name = fc.stringMatching(/^[A-Za-z][\w ]{0,20}$/);
  const rate = fc.integer({ min: 1, max: 3000 }).map((thousandths) => String(thousandths / 1000));
  const privateParts = fc.record({
    rates: fc.array(rate, { minLength: 4, maxLength: 4 }),
    labels: fc.record({ setup: name, review: name, addTags: fc.array(name, { maxLength: 5 }) }),
  });
  function setupAfter(stepCount, { rates, labels }) {
    const steps = [
      activate({ rate: rates[1] }),
      markHit('g1', { rate: rates[2] }),
      closeTrade({ price: '53', note: 'Done', rate: rates[3] }),
    ];
    const trade = plannedTrade({ currency: 'EUR', priceCurrency: 'USD', rate: rates[0] });
    trade.run(publish('epoch'), ...steps.slice(0, stepCount), ...(labels ? [annotate(labels)] : []));
    return JSON.stringify(setupFields(trade.log, 'epoch'));
  }
  fc.assert(
    fc.property(fc.nat(3), privateParts, (stepCount, parts) => {
      const plain = setupAfter(stepCount, { rates: ['1', '1', '1', '1'] });
      expect(plain).toContain('"priceCurrency":"USD"');
      expect(plain).not.toContain('EUR');
      expect(setupAfter(stepCount, parts)).toBe(plain);
    }),
    { seed: 14, numRuns: 100 },
  );
});

describe.each(engines)('public setups on %s', (engine) => {
  async function start() {
    const server = await testServer(engine);
    const [author, viewer] = [await signIn(server, 'author'), await signIn(server, 'viewer')];
    const published = (id) => after(planned(id), publish(author.epoch));
    return { server, author, viewer, published };
  }

  it('are withdrawn once the trade needs a newer server, and never made from a trade with no plan', async () => {
    const { author, viewer, published } = await start();
    const trade = published('t');
    await author.push(trade);
    expect((await feedOf(viewer)).setups).toHaveLength(1);

    const future = { id: 'future', type: 'future', updatedAt: '2026-04-01T00:00:00.000Z', needs: 99 };
    const fills = [{ adds: true, price: '50', quantity: '10', at: '2026-03-02T15:00:00.000Z' }];
    const { ticker, assetClass, direction, currency } = EXAMPLE_PLAN;
    const logged = after(emptyLog('logged'), recordTrade({ ticker, assetClass, direction, currency, fills }));
    const reply = await author.push(
      { ...trade, records: [...trade.records, future] },
      { ...logged, records: [...logged.records, trade.records.at(-1)] },
    );
    expect(reply.refused).toEqual([]);
    expect((await feedOf(viewer)).setups).toEqual([]);
  });

  it('show a stored ticker without the character that would turn it round', async () => {
    const { author, viewer, published } = await start();
    await author.push(JSON.parse(JSON.stringify(published('t')).replace('AAPL', '\u202eLPAA')));
    expect((await feedOf(viewer)).setups).toMatchObject([{ ticker: 'LPAA' }]);
  });

  it('that an earlier release stored gain their currency and planned R:R at start, in the same order', async () => {
    const { server, author, viewer, published } = await start();
    await author.push(...Array.from({ length: 120 }, (_, index) => published(`t${index}`)));
    const rows = () => server.db.selectFrom('setups').selectAll().orderBy('position').execute();
    const before = await rows();
    const { priceCurrency: _currency, plannedRR: _ratio, ...release1 } = JSON.parse(before[0].fields);
    await server.db
      .updateTable('setups')
      .set({ fields: JSON.stringify(release1) })
      .execute();
    await server.db.updateTable('installation').set({ setups_format: 0 }).execute();
    expect((await feedOf(viewer)).setups).toEqual([]);

    await testServer(engine, server.env);
    expect(await rows()).toEqual(before);
    expect((await feedOf(viewer)).setups[0]).toMatchObject({ priceCurrency: 'USD', plannedRR: 2.8 });
  });

  it('from a newer server are read one by one', async () => {
    const { author, viewer, published } = await start();
    await author.push(published('t'));
    const [setup] = (await feedOf(viewer)).setups;
    const setups = [{ ...setup, assetClass: 'future' }, { ...setup, newField: 1 }, null];
    expect(feedPageReader.parse({ setups, next: '1' })).toEqual({ setups: [setup], next: '1' });
  });
});
