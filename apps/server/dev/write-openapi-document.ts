import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument, OPENAPI_DOCUMENT_PATH } from './openapi-document';

await writeFile(OPENAPI_DOCUMENT_PATH, await generateOpenApiDocument());
