import type { SampleTree } from '../../dev/samples/sampleTree';
import { expect, type Phone, SAMPLE_TREES, test } from '../harness';
import { importLandscapePhoto } from '../harness/importLandscapePhoto';

const TREE: SampleTree = { ...SAMPLE_TREES[0], visits: [{ date: '2026-08-09', headingDeg: 90 }] };

async function openRevisit(phone: Phone) {
  await phone.openTree(TREE.name);
  await phone.page.getByRole('button', { name: 'Revisit' }).click();
}

function findOverlay({ page }: Phone) {
  return page.getByRole('img', { name: 'Overlay of the photo from 9 August 2026' });
}

test('Revisit at 120° shows the overlay and the turn back to 90°', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [TREE], device: { headingDeg: 120 } });

  await openRevisit(phone);

  await expect(findOverlay(phone)).toHaveCSS('opacity', '0.3');
  await expect(phone.page.getByText('Turn 30° left')).toBeVisible();
});

test('preview and overlay cover the same 3:4 area of a tall screen', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [TREE] });

  await openRevisit(phone);

  const expectedBox = { x: 0, width: 390, height: 520 };
  await expect.poll(() => findOverlay(phone).boundingBox()).toMatchObject(expectedBox);
  const previewBox = await phone.page.locator('canvas').last().boundingBox();
  expect(previewBox).toEqual(await findOverlay(phone).boundingBox());
});

test('a landscape photo fills the frame, with a prompt to turn the phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: [TREE] });
  const { page } = phone;
  await importLandscapePhoto(phone, TREE.name);

  await openRevisit(phone);

  await expect(page.getByText('Turn your phone sideways')).toBeVisible();
  const overlayBox = await page.getByRole('img', { name: /^Overlay/ }).boundingBox();
  expect(overlayBox).toMatchObject({ width: 390, height: 520 });
  await phone.setState({ rollDeg: -90 });
  await expect(page.getByText('Turn your phone sideways')).toBeHidden();
});

test('a revisit that is killed before saving returns and can be finished', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: [TREE] });
  const { page } = phone;
  await openRevisit(phone);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Save visit' })).toBeVisible();

  await phone.launch();

  await expect(page.getByRole('heading', { name: 'Finish this visit' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Bare already');
  await page.getByRole('button', { name: 'Save visit' }).click();
  await expect(page).not.toHaveURL(/revisit/);
  await expect(page.getByText('Bare already')).toBeVisible();
});
