import type { Take } from '../../takes/take';

/**
 * Selects each scene's favourites, or else its newest kept take. With neither in any scene, selects the newest take of
 * each. `takesByScene` lists the newest take of a scene first.
 */
export function selectDefaultTakeIds(takesByScene: readonly Take[][]): string[] {
  const markedTakes = takesByScene.flatMap((takes) => {
    const favoriteTakes = takes.filter(({ isFavorite }) => isFavorite).reverse();
    return favoriteTakes.length > 0 ? favoriteTakes : takes.filter(({ isKept }) => isKept).slice(0, 1);
  });
  const selectedTakes = markedTakes.length > 0 ? markedTakes : takesByScene.flatMap((takes) => takes.slice(0, 1));
  return selectedTakes.map(({ id }) => id);
}

export function moveTakeId(takeIds: readonly string[], takeId: string, targetIndex: number): string[] {
  const otherIds = takeIds.filter((id) => id !== takeId);
  return [...otherIds.slice(0, targetIndex), takeId, ...otherIds.slice(targetIndex)];
}

/** An added take goes before the takes of later scenes, so that exchanging a scene's take keeps the tape's order. */
export function toggleTakeId(takeIds: readonly string[], takeId: string, takesByScene: readonly Take[][]): string[] {
  if (takeIds.includes(takeId)) return takeIds.filter((id) => id !== takeId);
  const findSceneIndex = (id: string): number =>
    takesByScene.findIndex((takes) => takes.some((take) => take.id === id));
  const laterTakeIndex = takeIds.findIndex((id) => findSceneIndex(id) > findSceneIndex(takeId));
  return moveTakeId(takeIds, takeId, laterTakeIndex === -1 ? takeIds.length : laterTakeIndex);
}
