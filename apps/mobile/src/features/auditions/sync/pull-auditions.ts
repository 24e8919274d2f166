import { fetchAuditionList } from '../../../api/audition-api';
import type { UserScope } from '../../../app/user-scope';
import { getAuditionStore } from '../audition-store';

const ENTITY_TAG_KEY = 'audition-list-entity-tag';

export function hasPulledAuditions({ storage }: UserScope): boolean {
  return storage.getString(ENTITY_TAG_KEY) !== undefined;
}

/** Merges the server's whole list. Reads no record when the list is unchanged since the last pull. */
export async function pullAuditions(scope: UserScope, signal: AbortSignal): Promise<void> {
  const { api, storage } = scope;
  const list = await fetchAuditionList(api, storage.getString(ENTITY_TAG_KEY) ?? null, signal);
  if (list === null) return;

  const { mergeServerVersions } = getAuditionStore(scope).getState();
  mergeServerVersions([...list.auditions, ...list.deletions]);
  // The tag is written last, so that the next pull repeats an interrupted merge.
  if (list.entityTag !== null) storage.setString(ENTITY_TAG_KEY, list.entityTag);
}
