import { readFile } from 'node:fs/promises';
import { check, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { generateOpenApiDocument, OPENAPI_DOCUMENT_PATH } from './openapi-document';

const storedDocument = await readFile(OPENAPI_DOCUMENT_PATH, 'utf8');
const { paths } = JSON.parse(storedDocument);

test('matches the route schemas', async () => {
  expect(storedDocument, 'Run `npm run generate:openapi -w apps/server`').toBe(await generateOpenApiDocument());
});

test("has Prettier's format", async () => {
  const options = { ...(await resolveConfig(OPENAPI_DOCUMENT_PATH)), filepath: OPENAPI_DOCUMENT_PATH };

  expect(await check(storedDocument, options)).toBe(true);
});

test('declares the bearer token only where a route requires it', () => {
  expect(paths['/account'].get.security).toEqual([{ bearerToken: [] }]);
  expect(paths['/health'].get.security).toBeUndefined();
});

test('describes both content types of an import', () => {
  expect(Object.keys(paths['/imports'].post.requestBody.content)).toEqual(['application/pdf', 'application/json']);
});
