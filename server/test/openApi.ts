import { apiRoutes } from '../src/api.ts';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

export interface Operation {
  /** Such as `GET /photos/{id}/{variant}`. */
  route: string;
  method: string;
  path: string;
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const document = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Test', version: '1' },
});

export const OPERATIONS = Object.entries(document.paths ?? {}).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([name, operation]): Operation => {
    const method = name.toUpperCase();
    return { ...operation, route: `${method} ${path}`, method, path };
  }),
);

export function resolveSchema(schema: JsonSchema): JsonSchema {
  const name = schema.$ref?.split('/').at(-1);
  return name ? (document.components?.schemas?.[name] as JsonSchema) : schema;
}
