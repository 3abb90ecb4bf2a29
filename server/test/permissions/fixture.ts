import { removeMember } from '../../src/modules/members/service.ts';
import type { TreeFields } from '../changes.ts';
import { createKeeper, createSharedTree, createVisit } from '../scenarios.ts';
import type { TestClient, TestServer } from '../testServer.ts';

export const ACTORS = ['owner', 'keeper', 'removedKeeper', 'stranger', 'anonymous'] as const;

/** An HTTP status, or the status of a pushed row. */
export type Outcome = number | string;

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

export interface PermissionRow {
  /** As in openapi.json, such as `GET /photos/{id}/{variant}`. */
  route: string;
  action: string;
  /** Runs on a new fixture for each actor, so it may prepare or change anything. */
  send(actor: TestClient, fixture: Fixture): Promise<Response | Outcome>;
  /** In the order of ACTORS. */
  expected: [Outcome, Outcome, Outcome, Outcome, Outcome];
}

/** Creates a tree, private by default, with every actor, and one visit by the keeper with an uploaded photo. */
export async function createFixture(server: TestServer, fields?: TreeFields) {
  const { tree, owner, keeper } = await createSharedTree(server, fields);
  const removedKeeper = await createKeeper(server, tree.id, 'Rex');
  await removeMember(server.dependencies, {
    treeId: tree.id,
    userId: removedKeeper.id,
    actorId: owner.id,
  });
  const stranger = await server.createUser('Sam');
  const anonymous: TestClient = server;
  return {
    server,
    tree,
    owner,
    keeper,
    removedKeeper,
    stranger,
    anonymous,
    ...(await createVisit(keeper, tree.id)),
  };
}
