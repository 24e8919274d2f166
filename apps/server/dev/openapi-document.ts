import { fileURLToPath } from 'node:url';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema, userSchema } from '@rehearsal-reader/contracts';
import Fastify from 'fastify';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import { registerApiRoutes } from '../src/api-routes';
import type { ServerDependencies } from '../src/server-dependencies';

export const OPENAPI_DOCUMENT_PATH = fileURLToPath(new URL('../../../docs/openapi.json', import.meta.url));

const schemaRegistry = z
  .registry<{ id?: string; description: string }>()
  .add(errorResponseSchema, { id: 'Error', description: 'A failure. api.md lists the codes.' })
  .add(userSchema, { id: 'User', description: 'The signed-in account' });
const convertZodSchemas = createJsonSchemaTransform({ schemaRegistry });

/** zod has no JSON Schema for bytes, so the conversion keeps only the JSON alternative of a body. */
const convertRouteSchema: SwaggerTransform = (route) => {
  const { schema, url } = convertZodSchemas(route);
  if (!schema.consumes?.includes('application/pdf')) return { schema, url };
  const content = {
    'application/pdf': { schema: { type: 'string', format: 'binary' } },
    'application/json': { schema: schema.body },
  };
  return { schema: { ...schema, body: { content } }, url };
};

/** Returns the content of the file at `OPENAPI_DOCUMENT_PATH`. */
export async function generateOpenApiDocument(): Promise<string> {
  const server = Fastify();
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Audition Rehearsal Reader API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: convertRouteSchema,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  // Only a request uses the dependencies, and this server receives none.
  registerApiRoutes(server, {} as ServerDependencies);
  await server.ready();
  const prettierOptions = await resolveConfig(OPENAPI_DOCUMENT_PATH);
  return format(JSON.stringify(server.swagger()), { ...prettierOptions, filepath: OPENAPI_DOCUMENT_PATH });
}
