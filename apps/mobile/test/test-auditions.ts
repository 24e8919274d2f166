import { randomUUID } from 'node:crypto';
import { sendServerRequest } from './test-server';

export function createTestAudition(overrides = {}) {
  return {
    id: randomUUID(),
    date: '2026-03-01',
    project: 'The Spare Key',
    role: 'Mara',
    castingContact: 'Northside Casting',
    type: 'self-tape',
    status: 'submitted',
    notes: '',
    scriptId: null,
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-03-01T10:00:00.000Z',
    ...overrides,
  };
}

/** Writes to the server as another phone of the same account does. */
export function putServerAudition({ token }, { id, ...body }) {
  return sendServerRequest('PUT', `/auditions/${id}`, { token, body });
}

export async function listServerAuditions({ token }) {
  const { auditions } = await sendServerRequest('GET', '/auditions', { token });
  return auditions;
}
