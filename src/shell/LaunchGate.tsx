import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { DiaryProvider } from '@/lib/diary/DiaryProvider';
import { RingsMark, Screen } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { shellStrings } from '@/shared/constants/strings/shell';
import { isDiskFullError } from '@/shared/utils/errors';

import { FailureScreen } from './FailureScreen';
import { useLaunch } from './useLaunch';

export interface LaunchGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the diary is open, then supplies it to `children`. */
export function LaunchGate({ children }: LaunchGateProps): ReactElement {
  const { diary, error, retry } = useLaunch();
  const isReady = diary !== undefined;

  useEffect(() => {
    if (isReady) {
      void SplashScreen.hideAsync();
    }
  }, [isReady]);

  if (error !== null) {
    return (
      <FailureScreen
        title={shellStrings.launchFailedTitle}
        message={
          isDiskFullError(error) ? commonStrings.diskFullError : shellStrings.launchFailedMessage
        }
        onRetry={retry}
      />
    );
  }
  if (!isReady) {
    return (
      <Screen layout="fixed" contentStyle={styles.loading}>
        <RingsMark size={120} />
      </Screen>
    );
  }
  return <DiaryProvider diary={diary}>{children}</DiaryProvider>;
}

const styles = StyleSheet.create({
  loading: { justifyContent: 'center' },
});
