import { readdir } from 'node:fs/promises';

import type { TestServer } from './testServer.ts';

/** Counts the files of the server's object store whose names contain `id`. */
export async function countStoredFiles(server: TestServer, id: string): Promise<number> {
  const paths = await readdir(server.dependencies.config.PHOTO_DIRECTORY, { recursive: true });
  return paths.filter((filePath) => filePath.includes(id)).length;
}
