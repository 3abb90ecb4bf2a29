import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useStore } from 'zustand';

import { usePlatform } from '@/lib/platform/hooks';

import { type Preferences, preferencesStore, updatePreferences } from './preferences';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(preferencesStore, (preferences) => preferences[key]);
}

export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { preferenceStore } = usePlatform();
  return useMutation({ mutationFn: (patch) => updatePreferences(preferenceStore, patch) });
}

export function useUnits(): NonNullable<Preferences['units']> {
  const [locale] = useLocales();
  return usePreference('units') ?? (locale.measurementSystem === 'us' ? 'imperial' : 'metric');
}
