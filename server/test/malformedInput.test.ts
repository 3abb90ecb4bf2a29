import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOSTILE_VALUES } from './hostileValues.ts';
import { OPERATIONS, resolveSchema, type JsonSchema, type Operation } from './openApi.ts';
import { createFixture, type Fixture } from './permissions/fixture.ts';
import { createTestServer, type RequestOptions } from './testServer.ts';

const SEED = 20270110;
const RUN_COUNT = 100;

const PLAUSIBLE_TEXTS: Record<string, string[]> = {
  'date-time': ['2026-06-01T09:00:00.000Z', '2026-07-01T09:00:00Z', '1000-01-01T00:00:00.000Z'],
  email: ['jo@example.com'],
  text: ['Old oak', '123456', '2020', '02-29', '2025-04-12T08:30:00', 'a'.repeat(64)],
};

const server = await createTestServer();

const hostileValue = fc.oneof(fc.constantFrom(...HOSTILE_VALUES), fc.jsonValue({ maxDepth: 2 }));

/** Values that follow `schema` closely enough to pass its first checks and reach the database. */
function createPlausibleValue(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  const { enum: choices, oneOf, anyOf, items, properties, required, format = 'text' } = schema;
  const type = [schema.type].flat()[0];
  const alternatives = oneOf ?? anyOf;

  if (choices) return fc.constantFrom(...choices);
  if (alternatives) return fc.oneof(...alternatives.map((item) => createValue(item, ids)));
  if (items) return fc.array(createValue(items, ids), { minLength: 1, maxLength: 20 });
  if (properties) {
    const entries = Object.entries(properties).map(([key, item]) => [key, createValue(item, ids)]);
    return fc.record(Object.fromEntries(entries), { requiredKeys: required ?? [] });
  }
  if (format === 'uuid')
    return fc.oneof({ arbitrary: fc.constantFrom(...ids), weight: 3 }, fc.uuid());
  if (type === 'string') return fc.constantFrom(...(PLAUSIBLE_TEXTS[format] ?? ['']));
  if (type === 'boolean') return fc.boolean();
  return type === 'null' ? fc.constant(null) : fc.integer({ min: 0, max: 90 });
}

function createValue(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: createPlausibleValue(resolveSchema(schema), ids), weight: 9 },
    hostileValue,
  );
}

function createUrl({ path, parameters = [] }: Operation, ids: string[]): fc.Arbitrary<string> {
  return fc.tuple(...parameters.map(({ schema }) => createValue(schema, ids))).map((values) => {
    let url = `${path}?`;
    for (const [index, { name, in: location }] of parameters.entries()) {
      const value = values[index];
      const text = encodeURIComponent(
        (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
      );
      url = location === 'path' ? url.replace(`{${name}}`, text) : `${url}${name}=${text}&`;
    }
    return url;
  });
}

function createBody(
  { requestBody }: Operation,
  ids: string[],
  { file }: Fixture,
): fc.Arbitrary<RequestOptions> {
  if (!requestBody) return fc.constant({});
  const truncatedJpeg = fc.nat(file.length).map((length) => file.subarray(0, length));
  const rawBody = fc.record({
    body: fc.oneof(fc.uint8Array(), fc.string(), truncatedJpeg),
    headers: fc.record({
      'Content-Type': fc.constantFrom(
        'application/json',
        'image/jpeg',
        'text/plain',
        'multipart/form-data',
      ),
    }),
  });
  const schema = requestBody.content['application/json']?.schema;
  return schema
    ? fc.oneof({ arbitrary: fc.record({ json: createValue(schema, ids) }), weight: 4 }, rawBody)
    : rawBody;
}

for (const operation of OPERATIONS) {
  it(`${operation.route} answers malformed input without a server error`, async () => {
    const fixture = await createFixture(server, { privacy: 'public' });
    const { tree, visit, photo, owner, keeper } = fixture;
    const ids = [tree.id, visit.id, photo.id, owner.id, keeper.id];
    const actors = fc.constantFrom('owner' as const, 'keeper' as const);

    await fc.assert(
      fc.asyncProperty(
        actors,
        createUrl(operation, ids),
        createBody(operation, ids, fixture),
        async (actor, url, body) => {
          const response = await fixture[actor].request(operation.method, url, body);

          expect(response.status, await response.text()).toBeLessThan(500);
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  });
}
