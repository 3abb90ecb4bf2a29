import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/lib/platform';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  themeMode: z.enum(['system', 'light', 'dark']).default('system'),
  defaultReminderDays: z.int().positive().nullable().default(null),
  /** `null` follows the device's region. */
  units: z.enum(['metric', 'imperial']).nullable().default(null),
  treeSortOrder: z.enum(['dueDate', 'lastVisit', 'name']).default('lastVisit'),
  isBackupWifiOnly: z.boolean().default(false),
  isCrashReportingEnabled: z.boolean().default(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesStore = createStore<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences(storage: KeyValueStore): Promise<void> {
  const json = await storage.getItem(STORAGE_KEY);
  preferencesStore.setState(preferencesSchema.parse(JSON.parse(json ?? '{}')));
}

/** Applies `patch` at once, then stores it. */
export async function updatePreferences(
  storage: KeyValueStore,
  patch: Partial<Preferences>,
): Promise<void> {
  preferencesStore.setState(patch);
  await storage.setItem(STORAGE_KEY, JSON.stringify(preferencesStore.getState()));
}
