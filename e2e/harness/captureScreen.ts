import { basename } from 'node:path';

import { type Page, test } from '@playwright/test';

/** A screen with a spinner or a video never settles. */
const MAX_CAPTURE_COUNT = 8;

async function waitForImagesAndFonts(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
  );
}

/** Sheets and fades are driven by JavaScript, so the only sign of their end is a still picture. */
async function captureSettledScreen(page: Page, path: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    await waitForImagesAndFonts(page);
    const current = await page.screenshot({ path, animations: 'disabled' });
    if (previous?.equals(current)) {
      return;
    }
    previous = current;
  }
}

/** Writes screenshots/<spec name>/<name>-light.png and -dark.png. */
export async function captureScreen(
  page: Page,
  name: string,
  colorSchemes: ('dark' | 'light')[] = ['dark', 'light'],
): Promise<void> {
  const directory = `screenshots/${basename(test.info().file, '.spec.ts')}`;
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await captureSettledScreen(page, `${directory}/${name}-${colorScheme}.png`);
  }
}
