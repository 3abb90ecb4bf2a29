import { storePhoto } from '@/features/photos/core';
import { insertVisit, type VisitPhotos } from '@/features/visits/core';
import { type Diary, writeRecords } from '@/lib/diary';

import { buildCapture } from './factories';
import { paintScene, type SceneOptions } from './generatedScenes';

/** Inserts a visit whose photo shows a generated scene, and returns the visit's id. */
export async function createSceneVisit(
  diary: Diary,
  treeId: string,
  takenAtLocal: string,
  scene: SceneOptions = {},
): Promise<string> {
  const { cacheStore } = diary.platform.fileSystem;
  await cacheStore.writeBytes('scene.jpg', paintScene(scene));
  const { file } = await storePhoto(diary, {
    uri: cacheStore.getUri('scene.jpg'),
    fileTimeMs: null,
  });
  await cacheStore.delete('scene.jpg');
  const photos: VisitPhotos = [{ file, capture: buildCapture({ takenAtLocal }) }];
  return writeRecords(diary, (writer) => insertVisit(diary, writer, { treeId, photos, note: '' }));
}
