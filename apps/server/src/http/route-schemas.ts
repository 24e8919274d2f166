import { errorResponseSchema } from '@rehearsal-reader/contracts';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose routes infer their types from zod schemas. */
export type ApiServer = Parameters<FastifyPluginCallbackZod>[0];

export const emptyResponseSchema = z.undefined().describe('No content');

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };
export const NO_CONTENT_RESPONSES = { 204: emptyResponseSchema, ...ERROR_RESPONSES };
