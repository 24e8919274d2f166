import { createTestScript } from '../../../test/test-scripts';
import { findNextSceneId } from './next-scene';

// The actor speaks lines 2 and 4.
const SCRIPT = createTestScript({
  scenes: [1, 2, 3, 4, 5].map((order) => ({ title: `Scene ${order}`, startOrder: order, endOrder: order })),
});

test('skips a scene in which the actor has no line', () => {
  expect(findNextSceneId(SCRIPT, 'scene-2')).toBe('scene-4');
});

test("returns null after the actor's last scene", () => {
  expect(findNextSceneId(SCRIPT, 'scene-4')).toBeNull();
});

test('returns null for the whole script', () => {
  expect(findNextSceneId(SCRIPT, null)).toBeNull();
});
