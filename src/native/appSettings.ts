import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extraSchema = z.object({
  apiUrl: z.url(),
  sentryDsn: z.string().optional(),
  hasGoogleMapsKey: z.object({ android: z.boolean(), ios: z.boolean() }),
});

export interface AppSettings {
  apiUrl: string;
  sentryDsn: string | undefined;
  hasGoogleMapsKey: boolean;
}

/** Returns the values that app.config.ts read from the environment at build time. */
export function readAppSettings(): AppSettings {
  const { apiUrl, sentryDsn, hasGoogleMapsKey } = extraSchema.parse(Constants.expoConfig?.extra);
  return {
    apiUrl,
    sentryDsn,
    hasGoogleMapsKey: Platform.OS === 'ios' ? hasGoogleMapsKey.ios : hasGoogleMapsKey.android,
  };
}
