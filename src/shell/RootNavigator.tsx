import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useDiary } from '@/lib/diary/hooks';

import { DiaryTasks } from './DiaryTasks';

export function RootNavigator(): ReactElement {
  const { userId } = useDiary();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <DiaryTasks key={userId} />
    </>
  );
}
