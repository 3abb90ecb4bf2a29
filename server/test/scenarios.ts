import { addMember } from '../src/modules/members/service.ts';
import { buildPhoto, buildTree, buildVisit, type TreeFields, type VisitFields } from './changes.ts';
import { createJpeg } from './jpeg.ts';
import { pushAccepted, uploadPhotoFile } from './syncClient.ts';
import type { TestServer, TestUser } from './testServer.ts';

export async function createTree(owner: TestUser, fields?: TreeFields) {
  const tree = buildTree(fields);
  await pushAccepted(owner, tree);
  return tree;
}

/** Adds a visit with one uploaded photo. */
export async function createVisit(author: TestUser, treeId: string, fields?: VisitFields) {
  const file = await createJpeg();
  const visit = buildVisit(treeId, fields);
  const photo = buildPhoto(visit.id, file);
  await pushAccepted(author, visit, photo);

  const response = await uploadPhotoFile(author, photo.id, file);
  if (!response.ok) throw new Error(`The upload failed: ${await response.text()}`);
  return { visit, photo, file };
}

export async function createKeeper(server: TestServer, treeId: string, displayName = 'Kit') {
  const keeper = await server.createUser(displayName);
  await addMember(server.dependencies, { treeId, userId: keeper.id });
  return keeper;
}

export async function createSharedTree(server: TestServer, fields?: TreeFields) {
  const owner = await server.createUser('Olive');
  const tree = await createTree(owner, fields);
  return { tree, owner, keeper: await createKeeper(server, tree.id) };
}
