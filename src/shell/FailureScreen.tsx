import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';

import { Screen, StateView } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';

export interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <Screen layout="fixed">
      <StateView
        icon={CircleAlert}
        title={title}
        message={message}
        action={{ label: commonStrings.tryAgain, onPress: onRetry }}
      />
    </Screen>
  );
}
