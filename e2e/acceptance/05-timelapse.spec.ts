import sharp from 'sharp';

import { expect, test } from '../harness';
import { importTree } from '../harness/photoSeries';
import { readVideo, shareTimelapse, toPrimaryColor } from '../timelapse/timelapseSteps';

const COLORS = ['#f00', '#0f0', '#00f', '#ff0'];

function paintPhoto(background: string): Promise<Buffer> {
  return sharp({ create: { width: 600, height: 800, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

test('makes a 2 s MP4 of four visits at 0.5 s each, plays it and shares it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await importTree(phone, await Promise.all(COLORS.map(paintPhoto)));

  await page.getByRole('button', { name: 'Timelapse' }).click();
  await expect(page.getByText('4 visits · 2 s')).toBeVisible();
  const file = await shareTimelapse(phone);

  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
  const video = await readVideo(page, file.bytes, [0.4, 0.9, 1.4, 1.9]);
  expect(file.mimeType).toBe('video/mp4');
  expect(file.bytes.includes('avc1')).toBe(true);
  expect(video).toMatchObject({ duration: 2, width: 1080, height: 1440 });
  expect(video.frames.map((frame) => toPrimaryColor(frame.getColor(135, 180)))).toEqual(COLORS);
});
