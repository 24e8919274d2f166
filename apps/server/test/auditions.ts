import { randomUUID } from 'node:crypto';
import type { Audition, AuditionList } from '@rehearsal-reader/contracts';
import type { LightMyRequestResponse } from 'fastify';
import { sendRequest, type TestClient } from './test-client';

export function createAudition(overrides: Partial<Audition> = {}): Audition {
  return {
    id: randomUUID(),
    date: '2026-03-01',
    project: 'The Spare Key',
    role: 'Mara',
    castingContact: 'Northside Casting',
    type: 'self-tape',
    status: 'submitted',
    notes: 'Two scenes and a slate. Keep the second one quieter, and send it by ten.',
    scriptId: null,
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-03-01T10:00:00.000Z',
    ...overrides,
  };
}

export function putAudition(client: TestClient, { id, ...body }: Audition): Promise<LightMyRequestResponse> {
  return sendRequest(client, `PUT /auditions/${id}`, body);
}

export function sendDeletion(client: TestClient, id: string, deletedAt: string): Promise<LightMyRequestResponse> {
  return sendRequest(client, `DELETE /auditions/${id}?deletedAt=${encodeURIComponent(deletedAt)}`);
}

export async function pullAuditions(client: TestClient): Promise<AuditionList> {
  return (await sendRequest(client, 'GET /auditions')).json();
}
