import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';
import { importLandscapePhoto } from '../harness/importLandscapePhoto';

const [TREE] = SAMPLE_TREES;

test('Revisit', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [TREE], device: { headingDeg: 100, pitchDeg: -8 } });
  const { page } = phone;
  await phone.openTree(TREE.name, '/revisit');
  await expect(page.getByText('Turn 10° left')).toBeVisible();
  await captureScreen(page, 'turn');

  await phone.setState({ headingDeg: 90, pitchDeg: 0 });
  await page.getByRole('button', { name: 'Show grid' }).click();
  await expect(page.getByText('Lined up')).toBeVisible();
  await captureScreen(page, 'lined-up');

  await page.getByRole('button', { name: 'Choose the photo to line up with' }).click();
  await captureScreen(page, 'choose-photo');
  await page.getByRole('radio').nth(2).click();

  await phone.setState({ rollDeg: -90 });
  await expect(page.getByText('Hold your phone upright')).toBeVisible();
  await captureScreen(page, 'sideways');

  await phone.setState({ rollDeg: 0 });
  await expect(page.getByText('Lined up')).toBeVisible();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('What did you notice?')).toBeVisible();
  await captureScreen(page, 'note');

  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Acorns are forming.');
  await page.getByRole('button', { name: 'Retake' }).click();
  await captureScreen(page, 'discard');

  await phone.launch();
  await expect(page.getByText('Finish this visit')).toBeVisible();
  await captureScreen(page, 'recovered');

  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await captureScreen(page, 'leave');
});

test('Revisit after a landscape import', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [{ ...TREE, visits: [TREE.visits[0]] }] });
  await importLandscapePhoto(phone, TREE.name);
  await phone.openTree(TREE.name, '/revisit');
  await expect(phone.page.getByText('Turn your phone sideways')).toBeVisible();
  await expect(phone.page.getByText('Added 1 photo')).toBeHidden();
  await captureScreen(phone.page, 'landscape');
});

test('New tree', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/add/camera' });
  const { page } = phone;
  await expect(page.getByText('Location found')).toBeVisible();
  await captureScreen(page, 'new-tree');

  await phone.setState({ permissions: { location: 'denied' }, freeByteCount: 0 });
  await phone.launch();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText(/out of storage/)).toBeVisible();
  await captureScreen(page, 'no-location-and-full-disk');

  await phone.setState({ permissions: { camera: 'denied' } });
  await phone.launch();
  await expect(page.getByText('Leafback needs the camera')).toBeVisible();
  await captureScreen(page, 'denied');
});
