import {
  auditionListSchema,
  type Audition,
  type AuditionDeletion,
  type AuditionList,
} from '@rehearsal-reader/contracts';
import { z } from 'zod';
import type { ApiClient } from './api-client';

const NOT_MODIFIED_STATUS = 304;

// Each edit causes a pull, which validates the whole list.
const compiledListSchema = z.compile(auditionListSchema);

export interface TaggedAuditionList extends AuditionList {
  entityTag: string | null;
}

/** Resolves to null when the server's list still has `entityTag`. */
export async function fetchAuditionList(
  api: ApiClient,
  entityTag: string | null,
  signal: AbortSignal,
): Promise<TaggedAuditionList | null> {
  const headers = entityTag === null ? undefined : { 'if-none-match': entityTag };
  const response = await api.sendRequest({ method: 'GET', path: '/auditions', headers, signal });
  if (response.status === NOT_MODIFIED_STATUS) return null;
  return { ...compiledListSchema.parse(response.body), entityTag: response.headers.get('etag') };
}

export async function sendAudition(api: ApiClient, { id, ...body }: Audition, signal: AbortSignal): Promise<void> {
  await api.sendRequest({ method: 'PUT', path: `/auditions/${id}`, body, signal });
}

export async function sendDeletion(
  api: ApiClient,
  { id, deletedAt }: AuditionDeletion,
  signal: AbortSignal,
): Promise<void> {
  const path = `/auditions/${id}?deletedAt=${encodeURIComponent(deletedAt)}`;
  await api.sendRequest({ method: 'DELETE', path, signal });
}
