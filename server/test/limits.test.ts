import { describe, expect, it } from 'vitest';

import { buildTree, buildVisit } from './changes.ts';
import { createTree } from './scenarios.ts';
import { pushChange } from './syncClient.ts';
import { createTestServer } from './testServer.ts';

const server = await createTestServer();

const MEMORIAL = {
  personName: 'Nan',
  bornDate: null,
  diedDate: null,
  dedication: '',
  remembranceDay: null,
};

type BuildChange = (text: string, treeId: string) => object;

describe.each<[string, number, BuildChange]>([
  ["a tree's name", 80, (name) => buildTree({ name })],
  ['a species', 80, (species) => buildTree({ species })],
  ['a place name', 80, (placeName) => buildTree({ placeName })],
  ['a story note', 2000, (storyNote) => buildTree({ storyNote })],
  ["a memorial's name", 80, (personName) => buildTree({ memorial: { ...MEMORIAL, personName } })],
  ['a dedication', 500, (dedication) => buildTree({ memorial: { ...MEMORIAL, dedication } })],
  ["a visit's note", 2000, (note, treeId) => buildVisit(treeId, { note })],
])('%s', (_field, maxLength, buildChange) => {
  async function pushText(text: string) {
    const user = await server.createUser();
    return pushChange(user, buildChange(text, (await createTree(user)).id));
  }

  it(`takes ${maxLength} code points`, async () => {
    expect(await pushText('🌳'.repeat(maxLength))).toBe('ok');
  });

  it(`refuses ${maxLength + 1} code points`, async () => {
    expect(await pushText('a'.repeat(maxLength + 1))).toBe('invalid');
  });
});

describe.each([
  ['POST', '/sync/push', '{"changes":[]}', 10 * 1024 * 1024],
  ['PATCH', '/me', '{"displayName":"Jo"}', 64 * 1024],
])('the body of %s %s', (method, url, json, maxBytes) => {
  async function sendPaddedBody(byteCount: number) {
    const user = await server.createUser();
    const headers = { 'Content-Type': 'application/json' };
    return (await user.request(method, url, { body: json.padEnd(byteCount), headers })).status;
  }

  it(`takes ${maxBytes} bytes`, async () => {
    expect(await sendPaddedBody(maxBytes)).toBe(200);
  });

  it(`refuses ${maxBytes + 1} bytes`, async () => {
    expect(await sendPaddedBody(maxBytes + 1)).toBe(413);
  });
});
