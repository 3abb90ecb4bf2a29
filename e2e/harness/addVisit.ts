import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Takes a photo from the open Tree Page, and saves it as a visit. */
export async function addVisit({ page }: Phone, note: string): Promise<void> {
  await page.getByRole('button', { name: 'Revisit' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByLabel('Note (optional)').fill(note);
  await page.getByRole('button', { name: 'Save visit' }).click();
  await expect(page.getByLabel('Note (optional)')).toBeHidden();
}
