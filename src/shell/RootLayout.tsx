import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { usePlatform } from '@/lib/platform/hooks';
import { createQueryClient } from '@/lib/queryClient';
import { SheetHost, ToastHost } from '@/shared/components';

import { CrashBoundary } from './CrashBoundary';
import { LaunchGate } from './LaunchGate';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';

export function RootLayout(): ReactElement {
  const { crashReporter, MediaWorkerHost } = usePlatform();
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <CrashBoundary crashReporter={crashReporter}>
              <LaunchGate>
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
              </LaunchGate>
            </CrashBoundary>
            <ToastHost />
            <MediaWorkerHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
