import { describe, expect, it, vi } from 'vitest';
import { Journal } from '.';
import { memoryStore } from './memory-store';

async function launch(store = memoryStore()) {
  const journal = new Journal(store, { now: () => '2026-06-01T00:00:00.000Z', newId: () => 'unused' });
  await journal.loadValues();
  return journal;
}

describe.each(['localValues', 'sharedValues'])('a journal’s %s', (kind) => {
  it('show at once, outlast a restart, and go with a wipe', async () => {
    const journal = await launch();
    const heard = vi.fn();
    journal[kind].subscribe(heard);
    const filter = { period: '90d' };
    const storing = journal[kind].set('filter', filter);
    expect(journal[kind].get('filter')).toBe(filter);
    await storing;
    expect(journal[kind].get('filter')).toBe(filter);
    expect((await launch(journal.store))[kind].get('filter')).toEqual(filter);

    await journal.wipe();
    expect([journal[kind].keys(), heard.mock.calls]).toEqual([[], [['filter'], ['filter']]]);
  });

  it('take back a value that cannot be stored', async () => {
    const journal = await launch();
    await journal[kind].set('size', '5000');
    journal.store.isFull = true;
    await expect(journal[kind].set('size', '6000')).rejects.toThrow();
    expect(journal[kind].get('size')).toBe('5000');
  });

  it('open beside a damaged one, and follow another tab', async () => {
    const store = memoryStore();
    let tellOfOtherTab;
    const journal = await launch({ ...store, onChangeElsewhere: (listener) => (tellOfOtherTab = listener) });
    const other = await launch(store);
    await Promise.all([other[kind].set('damaged', 1), other[kind].set('size', '5000')]);
    store.entries.set([...store.entries.keys()][0], '{"val');
    tellOfOtherTab([...store.entries.keys()]);
    await vi.waitFor(() => expect(journal[kind].keys()).toEqual(['size']));
    expect((await launch(store))[kind].keys()).toEqual(['size']);
  });
});
