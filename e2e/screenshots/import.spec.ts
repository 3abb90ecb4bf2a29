import { captureScreen, expect, SAMPLE_LIBRARY_TREES, SAMPLE_TREES, test } from '../harness';
import { selectWholeLibrary } from '../harness/selectWholeLibrary';

test('library, review and result', async ({ openPhone }) => {
  test.slow();
  const oak = { ...SAMPLE_TREES[0], visits: SAMPLE_TREES[0].visits.slice(0, 1) };
  const phone = await openPhone({ trees: [oak], path: '/trees' });
  const { page } = phone;
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const sameWeek = ['2026-11-02', '2026-11-04', '2026-11-05', '2026-11-07'].map((date) => ({
    date,
  }));
  await phone.addLibraryTrees([
    ...SAMPLE_LIBRARY_TREES,
    { ...oak, visits: [...oak.visits, ...sameWeek] },
  ]);
  await phone.addLibraryPhoto(
    { fileName: 'IMG_0412.jpg', bytes: Buffer.alloc(0) },
    new Date('2019-05-01'),
  );
  await phone.addLibraryFiles(['test/fixtures/import-cases/zero-date.jpg']);
  await phone.navigate('/import');
  await page.getByRole('checkbox', { name: '2026-11-04' }).click();
  await captureScreen(page, '01-library');

  await selectWholeLibrary(page, 15);
  await expect(page.getByText(/^We found/)).toBeVisible();
  await captureScreen(page, '02-review');

  await press(/Name this tree 4 visits/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Weir willow');
  await captureScreen(page, '03-rename');
  await press('Done');

  await press('New: options for Weir willow');
  await captureScreen(page, '04-menu');
  await press('Split or move photos');
  await page.getByRole('checkbox', { name: '2026-10-24' }).click();
  await captureScreen(page, '05-group-photos');
  await press(/^Move$/);
  await captureScreen(page, '06-destination');
  await press('A new tree');

  await page.getByRole('button', { name: 'Drop pin' }).scrollIntoViewIfNeeded();
  await captureScreen(page, '07-no-place');
  await press(/^Add \d+ photos/);
  await press('Leave out');
  await captureScreen(page, '08-left-out');

  // Holding back the thumbnails keeps the progress on screen.
  const releaseDecoder = await page.evaluateHandle(() => {
    const decode = window.createImageBitmap;
    let release = () => {};
    const gate = new Promise<void>((resolve) => (release = resolve));
    let callCount = 0;
    window.createImageBitmap = async (source: ImageBitmapSource) => {
      callCount += 1;
      await (callCount > 5 && gate);
      return decode(source);
    };
    return release;
  });
  await press(/^Add \d+ photos/);
  await expect(page.getByText(/^[1-9] of \d+$/)).toBeVisible();
  await captureScreen(page, '09-progress');
  await releaseDecoder.evaluate((release) => release());
  await expect(page.getByText(/^Added \d+ photos/)).toBeVisible();
  await captureScreen(page, '10-result');
});

test('permissions', async ({ openPhone }) => {
  const phone = await openPhone({
    path: '/import',
    device: { permissions: { photoLibrary: 'requestable' } },
  });
  await expect(phone.page.getByText('Bring in your photos')).toBeVisible();
  await captureScreen(phone.page, '11-request');

  await phone.setState({ permissions: { photoLibrary: 'denied' } });
  await phone.launch();
  await expect(phone.page.getByText('Photo access is off')).toBeVisible();
  await captureScreen(phone.page, '12-denied');

  await phone.setState({ permissions: { photoLibrary: 'limited' } });
  await phone.launch();
  await expect(phone.page.getByText('No photos here yet')).toBeVisible();
  await captureScreen(phone.page, '13-limited-empty');
});
