import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { OnboardingScreen } from '@/features/onboarding';
import { useDiary } from '@/lib/diary/hooks';
import { usePreference } from '@/lib/preferences/hooks';

import { DiaryTasks } from './DiaryTasks';

export function RootNavigator(): ReactElement {
  const { userId } = useDiary();
  const hasCompletedOnboarding = usePreference('hasCompletedOnboarding');
  const [shouldSignIn, setShouldSignIn] = useState(false);

  useEffect(() => {
    if (hasCompletedOnboarding && shouldSignIn) {
      router.push('/sign-in');
    }
  }, [hasCompletedOnboarding, shouldSignIn]);

  // Onboarding is not a route, so the link that launched the app opens once it is complete.
  if (!hasCompletedOnboarding) {
    return <OnboardingScreen onSignInChoice={setShouldSignIn} />;
  }
  return (
    <>
      {/* From iOS 26 a swipe anywhere goes back, which would take drags from wipes and maps. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <DiaryTasks key={userId} />
    </>
  );
}
