import exifr from 'exifr';

import type { SampleTree } from '../../dev/samples/sampleTree';
import { expect, test } from '../harness';

const TREES: SampleTree[] = [
  {
    name: 'Oak',
    lat: 51.4432,
    lng: -2.6421,
    visits: [{ date: '2024-04-21' }, { date: '2026-10-30' }],
  },
  { name: 'Jacaranda', lat: -34.6, lng: -58.4, visits: [{ date: '2024-11-15' }] },
  { name: 'Ginkgo', lat: 35.6745, lng: 139.7195, visits: [{ date: '2025-11-28' }] },
];

async function readTags(jpeg: Buffer) {
  const tags = await exifr.parse(jpeg, { reviveValues: false });
  return [tags.DateTimeOriginal, tags.latitude.toFixed(4), tags.longitude.toFixed(4)];
}

test('exports every photo of three trees with its date and location tags', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    trees: TREES,
    path: '/settings',
    device: { network: 'offline' },
  });

  await phone.page.getByRole('button', { name: 'Export photos' }).click();
  await phone.page.getByRole('button', { name: 'Export to gallery' }).click();

  await expect(phone.page.getByText('4 photos exported')).toBeVisible();
  const files = await phone.readGalleryFiles();
  expect(await Promise.all(files.map(({ bytes }) => readTags(bytes)))).toEqual([
    ['2024:04:21 11:20:00', '51.4432', '-2.6421'],
    ['2024:11:15 11:20:00', '-34.6000', '-58.4000'],
    ['2025:11:28 11:20:00', '35.6745', '139.7195'],
    ['2026:10:30 11:20:00', '51.4432', '-2.6421'],
  ]);
});
