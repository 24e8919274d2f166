import type { FastifyReply } from 'fastify';

/** Sends a body that is already serialized. The route's response schema then only documents it. */
export function sendJsonText(reply: FastifyReply, jsonText: string): FastifyReply {
  return reply.type('application/json').send(jsonText);
}
