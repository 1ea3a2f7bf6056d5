import type { ItemDefinition, ScaleDefinition } from '@/hooks/api/useOperatorAssessments';

import { insertItem, putScale, removeItem, removeScale } from './definitionEdits';

function createScale(key: string): ScaleDefinition {
  const recommendations = { low: '', middle: '', high: '' };
  return { key, name: key, description: '', minScore: 1, maxScore: 5, recommendations };
}

function createItem(scaleKey: string): ItemDefinition {
  return { text: 'Question', type: 'likert5', scaleKey, isReversed: false, options: [] };
}

const CONTENT = { scales: ['a', 'b'].map(createScale), items: ['a', 'b'].map(createItem) };

test('items follow the changed key of their scale', () => {
  expect(putScale(CONTENT, 0, createScale('c')).items).toEqual(['c', 'b'].map(createItem));
});

test('the index after the last scale appends one', () => {
  expect(putScale(CONTENT, 2, createScale('c')).scales).toEqual(['a', 'b', 'c'].map(createScale));
});

test('removing a scale removes its items', () => {
  expect(removeScale(CONTENT, 'a')).toEqual({
    scales: [createScale('b')],
    items: [createItem('b')],
  });
});

test('a removed item can be inserted at another index', () => {
  const { items } = insertItem(removeItem(CONTENT, 0), 1, createItem('a'));

  expect(items).toEqual(['b', 'a'].map(createItem));
});
