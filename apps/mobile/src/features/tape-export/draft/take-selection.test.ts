import { selectDefaultTakeIds, toggleTakeId } from './take-selection';

const KEPT = { isKept: true };
const FAVORITE = { isFavorite: true };

test.each([
  ['the newest kept take of each scene', [{ a3: {}, a2: KEPT, a1: KEPT }, { b1: KEPT }], ['a2', 'b1']],
  ['all the favourites of a scene, oldest first', [{ a3: KEPT, a2: FAVORITE, a1: FAVORITE }], ['a1', 'a2']],
  ['no take of a scene in which none is marked', [{ a1: {} }, { b1: KEPT }], ['b1']],
  ['the newest takes when none at all is marked', [{ a2: {}, a1: {} }, { b1: {} }], ['a2', 'b1']],
])('the default selection has %s', (_description, scenes, expectedIds) => {
  const takesByScene = scenes.map((marksById) => Object.entries(marksById).map(([id, marks]) => ({ id, ...marks })));

  expect(selectDefaultTakeIds(takesByScene)).toEqual(expectedIds);
});

test.each([
  [['b1'], 'a2', ['a2', 'b1']],
  [['a1', 'b1'], 'a2', ['a1', 'a2', 'b1']],
  [['a1'], 'b1', ['a1', 'b1']],
])('the selection %j with %s added stays in scene order', (takeIds, takeId, expectedIds) => {
  const takesByScene = [[{ id: 'a2' }, { id: 'a1' }], [{ id: 'b1' }]];

  expect(toggleTakeId(takeIds, takeId, takesByScene)).toEqual(expectedIds);
});
