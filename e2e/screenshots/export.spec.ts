import { captureScreen, expect, type Phone, SAMPLE_TREES, test } from '../harness';

function pressButton({ page }: Phone, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureWithText({ page }: Phone, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

async function chooseArchive(phone: Phone, buffer: Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await pressButton(phone, 'Restore an archive');
  const chooser = await fileChooser;
  await captureWithText(phone, 'Getting ready', 'progress');
  await chooser.setFiles({ name: 'diary.zip', mimeType: 'application/zip', buffer });
}

test('export, archive and recently deleted', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(6, 9), path: '/export' });
  await captureWithText(phone, 'from 3 trees', 'gallery');

  await phone.setState({ permissions: { gallerySave: 'denied' } });
  await pressButton(phone, 'Export to gallery');
  await captureWithText(phone, 'isn’t allowed', 'gallery-denied');

  await phone.setState({ permissions: { gallerySave: 'granted' }, freeByteCount: 150_000_000 });
  await pressButton(phone, 'Export to gallery');
  await captureWithText(phone, 'low on storage', 'gallery-low-storage');

  await phone.setState({ freeByteCount: 1_000_000_000 });
  await pressButton(phone, 'Export to gallery');
  await captureWithText(phone, '5 photos exported', 'gallery-done');

  await phone.navigate('/settings/archive');
  await captureWithText(phone, 'Your whole diary', 'archive');
  await chooseArchive(phone, Buffer.from('not an archive'));
  await captureWithText(phone, 'isn’t a Leafback archive', 'archive-refused');
  await pressButton(phone, 'Save archive');
  await captureWithText(phone, 'Your archive is ready', 'archive-saved');
  const archive = await phone.waitForSharedFile();

  await phone.navigate('/settings/deleted');
  await captureWithText(phone, 'Nothing deleted', 'deleted-empty');
  await phone.openTree('Castle locust');
  await pressButton(phone, 'Tree options');
  await pressButton(phone, 'Delete tree');
  await phone.page.getByRole('textbox').fill('Castle locust');
  await phone.page
    .getByRole('button', { name: /^Delete/ })
    .last()
    .click();
  await expect(phone.page.getByText('Tree deleted')).toBeVisible();
  await phone.navigate('/settings/deleted');
  await captureWithText(phone, '30 days left', 'deleted');

  const newPhone = await openPhone({ path: '/export' });
  await captureWithText(newPhone, 'No photos to export', 'gallery-empty');
  await newPhone.navigate('/settings/archive');
  await captureWithText(newPhone, 'Nothing to save yet', 'archive-empty');
  await chooseArchive(newPhone, archive.bytes);
  await captureWithText(newPhone, 'Diary restored', 'archive-restored');
});

test('export that is stopped, and with a missing photo', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(6, 9), path: '/export' });
  const { page } = phone;

  // Holding back the third photo keeps the count on screen.
  const releaseRead = await page.evaluateHandle(() => {
    const readBlob = Blob.prototype.arrayBuffer;
    let release = () => {};
    const gate = new Promise<void>((resolve) => (release = resolve));
    Blob.prototype.arrayBuffer = async function () {
      await (window.device.getState().libraryItems.length === 2 && gate);
      return readBlob.call(this);
    };
    return release;
  });
  await pressButton(phone, 'Export to gallery');
  await captureWithText(phone, '2 of 5 photos', 'gallery-counting');
  await pressButton(phone, 'Cancel');
  await releaseRead.evaluate((release) => release());
  await captureWithText(phone, 'Export stopped', 'gallery-stopped');

  await page.evaluate(() => window.device.deleteOneOriginal());
  await phone.navigate('/settings');
  await pressButton(phone, 'Export photos');
  await pressButton(phone, 'Export to gallery');
  await captureWithText(phone, 'can’t be found', 'gallery-missing');
  await pressButton(phone, 'Leave out');
  await captureWithText(phone, '4 photos exported', 'gallery-left-out');
});
