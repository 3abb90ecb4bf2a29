import { registerApp } from '@/registerApp';

import { createDevPlatform } from './createDevPlatform';
import { applyFontScale } from './device/applyFontScale';
import { exposeDeviceControls } from './device/deviceControls';
import { deviceStore } from './device/deviceStore';
import { startFileServiceWorker } from './device/startFileServiceWorker';
import { insertPendingTrees } from './samples/insertPendingTrees';

async function startApp(): Promise<void> {
  const platform = createDevPlatform();
  await startFileServiceWorker();
  await insertPendingTrees(platform);
  applyFontScale(deviceStore.getState().fontScale);
  registerApp(platform);
  exposeDeviceControls(platform);
}

void startApp();
