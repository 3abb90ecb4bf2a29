import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingScreen } from '@/features/onboarding';
import { useDiary } from '@/lib/diary/hooks';
import { usePreference } from '@/lib/preferences/hooks';

import { DiaryTasks } from './DiaryTasks';

export function RootNavigator(): ReactElement {
  const { userId } = useDiary();
  const hasCompletedOnboarding = usePreference('hasCompletedOnboarding');

  // Onboarding is not a route, so the link that launched the app opens once it is complete.
  if (!hasCompletedOnboarding) {
    return <OnboardingScreen />;
  }
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <DiaryTasks key={userId} />
    </>
  );
}
