import { readFileSync } from 'node:fs';

import { expect, type Phone, SAMPLE_LIBRARY_TREES, SAMPLE_TREES, test } from './harness';
import { selectWholeLibrary } from './harness/selectWholeLibrary';

const FIXTURE_DIRECTORY = 'test/fixtures/import-cases';
const OAK = { ...SAMPLE_TREES[0], visits: [{ date: '2024-06-01' }] };

function press({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('reviews a library, adds it, and skips it the second time', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [OAK], path: '/trees' });
  const { page } = phone;
  await phone.addLibraryTrees(SAMPLE_LIBRARY_TREES);
  await phone.addLibraryFiles([`${FIXTURE_DIRECTORY}/zero-date.jpg`]);
  await phone.navigate('/import');
  await selectWholeLibrary(page, 9);
  await expect(page.getByText('We found 3 trees')).toBeVisible();

  await press(phone, /Name this tree 4 visits/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Weir willow');
  await press(phone, 'Done');
  await press(phone, 'See 4 photos of Weir willow');
  await page.getByRole('checkbox', { name: '2026-10-24' }).click();
  await press(phone, /^Move$/);
  await page.getByRole('dialog').getByRole('button', { name: 'Dad’s oak' }).click();
  await expect(page.getByText('Adds 2 visits')).toBeVisible();
  await press(phone, 'Drop pin');
  await press(phone, 'Use this spot');
  await press(phone, 'Add 9 photos');

  await expect(page.getByText('Added 9 photos')).toBeVisible();
  await press(phone, 'See your trees');
  await expect(page.getByRole('button', { name: 'Weir willow' })).toBeVisible();

  await phone.launch('/import');
  await selectWholeLibrary(page, 9);
  await expect(page.getByText('Skipped 9 duplicates.')).toBeVisible();
});

test('completes an import that was killed', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [OAK], path: '/trees' });
  const { page } = phone;
  const jpeg = readFileSync(`${FIXTURE_DIRECTORY}/no-offset.jpg`);
  for (let index = 0; index < 90; index += 1) {
    // A trailing byte gives each copy a hash of its own.
    await phone.addLibraryPhoto({ fileName: `${index}.jpg`, bytes: Buffer.from([...jpeg, index]) });
  }
  await phone.navigate(`/import?treeId=${await phone.getTreeId(OAK.name)}`);
  await selectWholeLibrary(page, 90);
  await page.waitForFunction(() => /Adding your photos\s*[1-9]/.test(document.body.innerText));

  await phone.launch();
  await selectWholeLibrary(page, 90);

  const added = await page.getByText(/^Added \d+ photos/).innerText();
  const addedCount = Number(/\d+/.exec(added));
  await expect(page.getByText(`Skipped ${90 - addedCount} duplicate`)).toBeVisible();
});

test('takes photos from the system picker to one pin when access is denied', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    path: '/import',
    device: { permissions: { photoLibrary: 'denied' } },
  });
  const fileChooser = phone.page.waitForEvent('filechooser');

  await press(phone, 'Pick photos instead');
  await (
    await fileChooser
  ).setFiles([
    `${FIXTURE_DIRECTORY}/zero-coordinates.jpg`,
    `${FIXTURE_DIRECTORY}/edited-later.jpg`,
  ]);

  await expect(phone.page.getByText('No location is saved in the photo')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Drop a pin' })).toHaveCount(1);
});
