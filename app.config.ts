import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.leafback.diary';
const LINK_PATH_PREFIXES = ['/s/', '/join/'];

// Native resources cannot read src/shared/constants/theme.ts, so its values are repeated here.
const LIGHT_BACKGROUND = '#F6F2E9';
const DARK_BACKGROUND = '#141915';
const PRIMARY = '#2C4A39';

const PERMISSION_TEXTS = {
  camera: 'Leafback uses the camera to photograph your trees and line up each revisit.',
  location: 'Leafback uses your location to pin a tree and lead you back to the same spot.',
  motion: 'Leafback uses the compass and level to help you face the same way as last time.',
  photos: 'Leafback shows your photos so you can add them with their date and place.',
  savePhotos: 'Leafback saves the photos you export to your library.',
};

const apiUrl = new URL(process.env.API_URL || 'http://localhost:3000');
// Both systems verify app links over HTTPS only.
const linkHosts = apiUrl.protocol === 'https:' ? [apiUrl.hostname] : [];
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;

// The Sentry plugin uploads source maps, and fails a release build without credentials.
const sentryPlugins: NonNullable<ExpoConfig['plugins']> = process.env.SENTRY_AUTH_TOKEN
  ? [
      [
        '@sentry/react-native/expo',
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Leafback',
  slug: 'leafback',
  version: '0.1.0',
  scheme: 'leafback',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: false,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    // Auto Backup would upload the diary, with every tree's position, without the user's choice.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: PRIMARY,
      foregroundImage: './assets/images/android-icon-foreground.png',
      monochromeImage: './assets/images/android-icon-monochrome.png',
    },
    // Without it, Android 12 and later deliver about five orientation samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and the native template declare these, and Leafback uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    ['expo-router', { root: './src/app' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        photosPermission: PERMISSION_TEXTS.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PERMISSION_TEXTS.photos,
        savePhotosPermission: PERMISSION_TEXTS.savePhotos,
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: PERMISSION_TEXTS.motion,
      },
    ],
    ['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY }],
    // The library's backup rules would leave the diary out of a phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-web-browser',
    ...sentryPlugins,
  ],
  updates: { enabled: false },
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiUrl: apiUrl.origin,
    sentryDsn: process.env.SENTRY_DSN || undefined,
    hasGoogleMapsKey: {
      android: androidGoogleMapsApiKey !== undefined,
      ios: iosGoogleMapsApiKey !== undefined,
    },
  },
};

export default config;
