import { flattenTree } from './trees';

const NODES = [
  { id: 'campusA', parentId: null },
  { id: 'campusB', parentId: null },
  { id: 'class1', parentId: 'year12' },
  { id: 'year12', parentId: 'campusA' },
];

test('lists each node directly before its descendants', () => {
  const ids = flattenTree(NODES).map(entry => entry.node.id);

  expect(ids).toEqual(['campusA', 'year12', 'class1', 'campusB']);
});

test('gives the ancestors from the root down', () => {
  const entry = flattenTree(NODES).find(({ node }) => node.id === 'class1');

  expect(entry?.ancestors.map(node => node.id)).toEqual(['campusA', 'year12']);
});
