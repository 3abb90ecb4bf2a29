import { expect, request } from '@playwright/test';

import { API_PATH, DEBUG_BUNDLE_PATH, RELEASE_BUNDLE_PATH } from '../../dev/constants';
import { PREVIEW_URL, RUNNING_PREVIEW_URL } from './settings';

const START_TIMEOUT_MS = 180_000;
const BUNDLE_TIMEOUT_MS = 600_000;

/** Builds the bundle before the first test, whose timeout a cold build would exceed. */
export default async function waitForServers(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL });
  const healthPaths = RUNNING_PREVIEW_URL ? ['/status'] : ['/status', `${API_PATH}/health`];
  for (const path of healthPaths) {
    await expect(async () => expect(await client.get(path)).toBeOK()).toPass({
      timeout: START_TIMEOUT_MS,
    });
  }
  const bundlePath = RUNNING_PREVIEW_URL ? DEBUG_BUNDLE_PATH : RELEASE_BUNDLE_PATH;
  const response = await client.get(bundlePath, { timeout: BUNDLE_TIMEOUT_MS });
  if (!response.ok()) {
    throw new Error(`Metro could not build the app: ${await response.text()}`);
  }
  await client.dispose();
}
