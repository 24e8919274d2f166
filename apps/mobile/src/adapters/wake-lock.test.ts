import { createWakeLock } from './wake-lock';

test('keeps the screen on until every lock is released', () => {
  const activeTags = new Set();
  const wakeLock = createWakeLock({
    activateKeepAwakeAsync: async (tag) => activeTags.add(tag),
    deactivateKeepAwake: async (tag) => activeTags.delete(tag),
  });
  const releaseFirstLock = wakeLock.acquireLock();
  const releaseSecondLock = wakeLock.acquireLock();

  releaseFirstLock();
  expect(activeTags.size).toBe(1);

  releaseSecondLock();
  expect(activeTags.size).toBe(0);
});
