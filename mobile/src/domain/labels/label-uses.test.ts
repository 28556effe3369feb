import { expect, test } from 'vitest';
import { labelUses, labelsMatching } from './label-uses';
import { tagChange } from './tag-change';

const tagged = (...tags) => ({ setup: null, tags });

test('spellings of one name count together, under the most common', () => {
  const lists = [
    [tagged('fomo', 'Late entry'), tagged('FOMO')],
    [tagged('FOMO')],
    [tagged('FOMO'), tagged('FOMO')],
  ];
  expect(labelUses(lists, 'tag')).toMatchObject([
    { name: 'FOMO', count: 5 },
    { name: 'Late entry', count: 1 },
  ]);
  expect(labelUses(lists, 'setup')).toEqual([]);
});

test('names that start with the typed text come first', () => {
  const uses = labelUses([[tagged('Late entry', 'Chased'), tagged('Late entry', 'Entry early')]], 'tag');
  expect(labelsMatching(uses, ' ENT').map(({ name }) => name)).toEqual(['Entry early', 'Late entry']);
});

test('a change of tags names only what differs', () => {
  expect(tagChange(['FOMO', 'Late'], ['fomo', 'News'])).toEqual({ addTags: ['News'], removeTags: ['Late'] });
});
