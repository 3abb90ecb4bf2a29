import { fileURLToPath } from 'node:url';

import openapiTypescript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { apiRoutes } from '../src/api.ts';

const DOCUMENT_PATH = fileURLToPath(new URL('../openapi.json', import.meta.url));
const APP_TYPES_PATH = fileURLToPath(new URL('../../src/lib/api/schema.d.ts', import.meta.url));
const APP_TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run openapi --prefix server`. Do not edit.\n\n';

interface GeneratedFile {
  filePath: string;
  content: string;
}

async function formatFile(filePath: string, source: string): Promise<GeneratedFile> {
  const options = await resolveConfig(filePath);
  return { filePath, content: await format(source, { ...options, filepath: filePath }) };
}

/** Builds the OpenAPI document and the app's types from the routes, without writing them. */
export async function buildOpenApiFiles(): Promise<GeneratedFile[]> {
  const document = JSON.stringify(
    apiRoutes.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Leafback API', version: '1' },
    }),
  );
  const types = astToString(await openapiTypescript(document));
  return Promise.all([
    formatFile(DOCUMENT_PATH, document),
    formatFile(APP_TYPES_PATH, APP_TYPES_HEADER + types),
  ]);
}
