import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { getSessionUserId, loadSession, useSession } from '@/features/session';
import { type Diary, openDiary } from '@/lib/diary';
import { usePlatform } from '@/lib/platform/hooks';
import { loadPreferences } from '@/lib/preferences';
import { usePreference } from '@/lib/preferences/hooks';
import { fonts } from '@/shared/constants/theme';

export interface Launch {
  /** `undefined` until the app can show its first screen. */
  diary: Diary | undefined;
  error: Error | null;
  retry: () => void;
}

/** Loads the fonts, preferences and session, then opens the diary of the session's user. */
export function useLaunch(): Launch {
  const platform = usePlatform();
  const userId = getSessionUserId(useSession());
  const isCrashReportingEnabled = usePreference('isCrashReportingEnabled');
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.serif]: Newsreader_500Medium,
    [fonts.serifItalic]: Newsreader_400Regular_Italic,
  });

  const settingsQuery = useQuery({
    queryKey: ['launch', 'settings'],
    queryFn: () => Promise.all([loadPreferences(platform.preferenceStore), loadSession(platform)]),
    staleTime: 'static',
  });
  const areSettingsLoaded = settingsQuery.isSuccess;

  const diaryQuery = useQuery({
    queryKey: ['launch', 'diary', userId],
    queryFn: () => openDiary(platform, userId),
    enabled: areSettingsLoaded,
    structuralSharing: false,
    // The navigator stays mounted while another account's diary opens.
    placeholderData: keepPreviousData,
  });
  const error = settingsQuery.error ?? diaryQuery.error;

  useEffect(() => {
    platform.crashReporter.setEnabled(areSettingsLoaded && isCrashReportingEnabled);
  }, [platform, areSettingsLoaded, isCrashReportingEnabled]);

  useEffect(() => {
    if (error !== null) {
      platform.crashReporter.reportError(error);
    }
  }, [platform, error]);

  return {
    // If a font fails to load, the system font replaces it.
    diary: areFontsLoaded || fontError !== null ? diaryQuery.data : undefined,
    error,
    retry: () => void (areSettingsLoaded ? diaryQuery : settingsQuery).refetch(),
  };
}
