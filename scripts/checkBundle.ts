// Checks what a phone build would contain, without the Android or iOS SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const PLATFORMS = ['android', 'ios'];
const TOOLING_PATH_PATTERN = /^\/(bench|dev|e2e|scripts|server|test)\/|^\/src\/.*\.test\.tsx?$/;
/** hermes-compiler ships no Linux binary for Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** These turn on every optional part of app.config.ts, except Sentry's upload. */
const BUILD_SETTINGS = {
  API_URL: 'https://leafback.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};

const EXPECTED_NATIVE_TEXTS = {
  'android/app/src/main/AndroidManifest.xml': [
    'android:allowBackup="false"',
    'android:host="leafback.example" android:pathPrefix="/join/"',
    'android.permission.ACCESS_MEDIA_LOCATION"/>',
    'android.permission.RECORD_AUDIO" tools:node="remove"',
    BUILD_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY,
  ],
  'ios/Leafback/Info.plist': [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    BUILD_SETTINGS.GOOGLE_MAPS_IOS_API_KEY,
  ],
  'ios/Leafback/Leafback.entitlements': ['applinks:leafback.example'],
};

function runExpo(args: string[], cwd: string): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: { ...process.env, ...BUILD_SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkNativeProjects(directory: string): void {
  // Prebuild rewrites package.json, so it runs on a copy.
  for (const name of ['app.config.ts', 'package.json', 'assets/images']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(directory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], directory);

  for (const [filePath, expectedTexts] of Object.entries(EXPECTED_NATIVE_TEXTS)) {
    const content = fs.readFileSync(path.join(directory, filePath), 'utf8');
    for (const text of expectedTexts) {
      assert.ok(content.includes(text), `${filePath} lacks ${text}`);
    }
  }
  console.log('The config plugins generate both native projects.');
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runExpo(
    ['export', '-p', platform, '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs],
    PROJECT_DIRECTORY,
  );

  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  assert.ok(sources.includes('/src/native/index.ts'), `The ${platform} bundle lacks src/native/`);
  const toolingSources = sources.filter((source) => TOOLING_PATH_PATTERN.test(source));
  assert.deepEqual(toolingSources, [], `The ${platform} bundle contains development code`);

  const megabyteCount = (fs.statSync(bundlePath).size / 1_000_000).toFixed(1);
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${sources.length} modules, ${megabyteCount} MB of ${format}.`);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'leafback-prebuild-'));
try {
  checkNativeProjects(temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(PROJECT_DIRECTORY, 'dist', platform));
}
