import { expect, it } from 'vitest';

import { OPERATIONS } from '../openApi.ts';
import { createTestServer } from '../testServer.ts';
import { ACCOUNT_ROWS } from './accountRows.ts';
import { ACTORS, createFixture, type Outcome } from './fixture.ts';
import { SOCIAL_ROWS } from './socialRows.ts';
import { SYNC_ROWS } from './syncRows.ts';

const ROWS = [...ACCOUNT_ROWS, ...SYNC_ROWS, ...SOCIAL_ROWS];

const server = await createTestServer();

it('has a row for every route of the API', () => {
  expect(new Set(ROWS.map(({ route }) => route))).toEqual(
    new Set(OPERATIONS.map(({ route }) => route)),
  );
});

for (const { route, action, send, expected } of ROWS) {
  it(`${route}: decides who may ${action}`, async () => {
    const outcomes = await Promise.all(
      ACTORS.map(async (actor): Promise<Outcome> => {
        const fixture = await createFixture(server);
        const result = await send(fixture[actor], fixture);
        return result instanceof Response ? result.status : result;
      }),
    );

    expect(outcomes).toEqual(expected);
  });
}
