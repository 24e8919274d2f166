import { groupTakesByScene } from './take-groups';

const SCRIPT = {
  id: 'script',
  scenes: [
    { id: 'dock', title: 'Dock' },
    { id: 'roof', title: 'Roof' },
  ],
};

function listGroups(takeFields) {
  const takes = takeFields.map((fields) => ({
    scriptId: 'script',
    sceneId: null,
    number: 1,
    endReason: 'stopped',
    ...fields,
  }));
  return groupTakesByScene(SCRIPT, takes).map((group) => [group.title, group.takes.map(({ number }) => number)]);
}

test('lists scenes in script order, with the newest take first', () => {
  expect(listGroups([{ sceneId: 'roof' }, { sceneId: 'dock' }, { sceneId: 'dock', number: 2 }])).toEqual([
    ['Takes · Dock', [2, 1]],
    ['Takes · Roof', [1]],
  ]);
});

test('still lists a take whose scene was removed by an edit', () => {
  expect(listGroups([{ sceneId: 'attic' }])).toEqual([['Takes · Removed scenes', [1]]]);
});

test.each([
  ['of another script', { scriptId: 'other' }],
  ['that is being recorded', { endReason: null }],
])('omits a take %s', (_description, fields) => {
  expect(listGroups([fields])).toEqual([]);
});
