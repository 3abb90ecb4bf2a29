import { registerApp } from '@/registerApp';

import { createDevPlatform } from './createDevPlatform';
import { exposeDeviceControls } from './device/deviceControls';
import { startFileServiceWorker } from './device/startFileServiceWorker';
import { insertPendingTrees } from './samples/insertPendingTrees';

async function startApp(): Promise<void> {
  const platform = createDevPlatform();
  await startFileServiceWorker();
  await insertPendingTrees(platform);
  registerApp(platform);
  exposeDeviceControls(platform);
}

void startApp();
