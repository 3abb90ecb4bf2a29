import { feedPageSchema, storySchema } from '../src/modules/stories/schemas.ts';
import type { TestClient } from './client.ts';

export async function readStory(viewer: TestClient, treeId: string) {
  const response = await viewer.request('GET', `/stories/${treeId}`);
  return storySchema.parse(await response.json());
}

/** Reads every page of the visits at `url`, and returns each page's visit ids. */
export async function readVisitPages(
  viewer: TestClient,
  url: string,
  cursor?: string,
): Promise<string[][]> {
  const response = await viewer.request('GET', cursor ? `${url}?cursor=${cursor}` : url);
  const { visits, nextCursor } = await response.json();
  const laterPages = nextCursor ? await readVisitPages(viewer, url, nextCursor) : [];
  return [visits.map(({ id }: { id: string }) => id), ...laterPages];
}

export async function readFeedIds(viewer: TestClient) {
  const response = await viewer.request('GET', '/feed');
  return feedPageSchema.parse(await response.json()).visits.map(({ id }) => id);
}
