import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Platform } from '@/lib/platform';
import { App } from '@/shell/App';
import { runBackgroundTasks } from '@/shell/runBackgroundTasks';

/** Starts the app on `platform`. An entry point calls it once. */
export function registerApp(platform: Platform): void {
  void SplashScreen.preventAutoHideAsync();
  platform.backgroundTask
    .register(() => runBackgroundTasks(platform))
    .catch(platform.crashReporter.reportError);
  registerRootComponent(function Root() {
    return <App platform={platform} />;
  });
}
