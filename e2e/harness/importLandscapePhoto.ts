import { expect } from '@playwright/test';

import { paintTreePhoto } from '../../dev/painter';
import type { Phone } from './Phone';

/** Adds a visit of 20 October 2026 with a 4:3 photo and no heading to the tree `treeName`. */
export async function importLandscapePhoto(phone: Phone, treeName: string): Promise<void> {
  const { page } = phone;
  const jpeg = await paintTreePhoto({
    seed: 1,
    species: 'oak',
    takenAtLocal: '2026-10-20T11:00:00',
    growth: 0.8,
    width: 800,
    height: 600,
  });
  await phone.addLibraryPhoto({ fileName: 'landscape.jpg', bytes: Buffer.from(jpeg) });
  await phone.navigate(`/import?treeId=${await phone.getTreeId(treeName)}`);
  await page.getByRole('checkbox', { name: /landscape\.jpg/ }).click();
  await page.getByRole('button', { name: 'Add 1 photo' }).click();
  await expect(page).not.toHaveURL(/import/);
}
