import type { Browser, BrowserContextOptions } from '@playwright/test';

import type { Preferences } from '@/lib/preferences';

import { DEVICE_STORAGE_KEY, FRAMELESS_COOKIE } from '../../dev/constants';
import { createPermissions, type DeviceState } from '../../dev/device/deviceState';
import type { SampleTree } from '../../dev/samples/sampleTree';
import { type DevicePatch, Phone } from './Phone';
import { FONT_SCALE, PREVIEW_URL, SCREEN_HEIGHT, SCREEN_WIDTH } from './settings';

export interface PhoneOptions {
  /** The route to start on. */
  path?: string;
  /** The diary's content, such as `SAMPLE_TREES`. */
  trees?: SampleTree[];
  /** A fresh install shows onboarding and has no permissions. Otherwise all are granted. */
  isFreshInstall?: boolean;
  device?: DevicePatch;
  preferences?: Partial<Preferences>;
  /** The clock runs on from this time. */
  time?: Date;
  /** Overrides, such as `timezoneId`, `locale` or `viewport`. */
  context?: BrowserContextOptions;
}

function buildLocalStorage(options: PhoneOptions): { name: string; value: string }[] {
  const { trees = [], isFreshInstall = false, device, preferences, time } = options;
  const state: Partial<DeviceState> = {
    pendingTrees: trees,
    clockOffsetMs: time === undefined ? 0 : time.getTime() - Date.now(),
    fontScale: FONT_SCALE,
    ...device,
    permissions: {
      ...createPermissions(isFreshInstall ? 'requestable' : 'granted'),
      ...device?.permissions,
    },
  };
  return [
    { name: DEVICE_STORAGE_KEY, value: JSON.stringify({ state, version: 0 }) },
    {
      name: 'preference:preferences',
      value: JSON.stringify({ hasCompletedOnboarding: !isFreshInstall, ...preferences }),
    },
  ];
}

/** Each phone is a browser context of its own, so phones share nothing but the server. */
export async function createPhone(browser: Browser, options: PhoneOptions): Promise<Phone> {
  const context = await browser.newContext({
    viewport: { width: SCREEN_WIDTH, height: SCREEN_HEIGHT },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: buildLocalStorage(options) }],
    },
    ...options.context,
  });
  await context.addCookies([{ name: FRAMELESS_COOKIE, value: '1', url: PREVIEW_URL }]);
  return new Phone(await context.newPage());
}
