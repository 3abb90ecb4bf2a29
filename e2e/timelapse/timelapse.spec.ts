import { expect, SAMPLE_TREES, test } from '../harness';
import {
  importTree,
  MEDIA_TIMEOUT,
  paintHandHeldSeries,
  readOrientationPhotos,
} from '../harness/photoSeries';
import { type Frame, readVideo, shareTimelapse, toPrimaryColor } from './timelapseSteps';

const BROOK_MAPLES = SAMPLE_TREES.filter(({ name }) => name === 'The brook maples');

/** Returns a time for each photo at which its crossfade is over. */
function listPhotoTimes(photoCount: number): number[] {
  return Array.from({ length: photoCount }, (_, index) => 0.5 * index + 0.4);
}

function findTrunkX(frame: Frame, y: number): number {
  const columns = Array.from({ length: frame.width }, (_, x) => x).filter(
    (x) => toPrimaryColor(frame.getColor(x, y)) === '#f00',
  );
  return (columns[0] + columns.at(-1)) / 2;
}

function hasBlankCorner(frame: Frame): boolean {
  return [0, frame.width - 1].some((x) =>
    [0, frame.height - 1].some((y) => Math.max(...frame.getColor(x, y)) < 25),
  );
}

test('keeps the trunk steady through hand-held photos, and flags a close-up', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await importTree(phone, paintHandHeldSeries());
  await phone.page.getByRole('button', { name: 'Timelapse' }).click();
  await expect(phone.page.getByText('1 photo isn’t lined up')).toBeVisible(MEDIA_TIMEOUT);

  const file = await shareTimelapse(phone);

  const { frames } = await readVideo(phone.page, file.bytes, listPhotoTimes(13));
  const trunkXs = frames
    .slice(0, 12)
    .flatMap((frame) => [findTrunkX(frame, 10), findTrunkX(frame, 300)]);
  expect(Math.max(...trunkXs) - Math.min(...trunkXs)).toBeLessThanOrEqual(2);
  expect(frames.filter(hasBlankCorner)).toEqual([]);
  expect(findTrunkX(frames[12], 10)).toBeCloseTo(67, -0.5);
});

test('shows photos of every EXIF orientation upright, and carries no location', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await importTree(phone, readOrientationPhotos());
  await phone.page.getByRole('button', { name: 'Timelapse' }).click();

  const file = await shareTimelapse(phone);

  const video = await readVideo(phone.page, file.bytes, listPhotoTimes(7));
  expect(video).toMatchObject({ width: 1080, height: 1440 });
  expect(video.frames.map((frame) => toPrimaryColor(frame.getColor(15, 15)))).toEqual(
    Array(7).fill('#f00'),
  );
  expect(file.bytes.toString('latin1')).not.toMatch(/udta|ISO6709|Exif/);
});

test('makes a video after a cancelled one', async ({ openPhone }) => {
  const phone = await openPhone({ trees: BROOK_MAPLES });
  const { page } = phone;
  await phone.openTree('The brook maples', '/timelapse');
  await page.getByRole('button', { name: 'Make timelapse' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Timelapse cancelled')).toBeVisible();

  const file = await shareTimelapse(phone);

  expect((await readVideo(page, file.bytes, [])).duration).toBe(2.5);
});
