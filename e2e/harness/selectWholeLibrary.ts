import type { Page } from '@playwright/test';

/** Selects all `photoCount` photos of the import grid, and continues. */
export async function selectWholeLibrary(page: Page, photoCount: number): Promise<void> {
  await page.getByRole('checkbox', { name: `All ${photoCount} photo` }).click();
  await page.getByRole('button', { name: `${photoCount} photo` }).click();
}
