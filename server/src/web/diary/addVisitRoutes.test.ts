import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { TestBrowser } from '../../../test/browser.ts';
import { buildPhoto, buildVisit } from '../../../test/changes.ts';
import { createJpeg } from '../../../test/jpeg.ts';
import { createSharedTree } from '../../../test/scenarios.ts';
import { pull, pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { ApiError } from '../../http/errors.ts';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const server = await createTestServer();
const untaggedJpeg = await createJpeg();

/** Stored sideways: it is 60×80 when upright. */
function createTaggedImage(format: 'jpeg' | 'png' | 'webp') {
  return sharp({ create: { width: 80, height: 60, channels: 3, background: '#5e9455' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: '2024:12:31 23:30:00', OffsetTimeOriginal: '-05:00' },
    })
    .toFormat(format)
    .toBuffer();
}

async function openForm() {
  const { tree, owner, keeper } = await createSharedTree(server);
  const url = `/diary/trees/${tree.id}/add-visit`;
  const browser = new TestBrowser(server, keeper);
  return {
    url,
    tree,
    owner,
    keeper,
    submit: (bytes: Buffer, fields = {}) =>
      browser.post(url, { photo: new File([bytes], '../IMG_1.jpg'), ...fields }),
    /** Returns what the owner's phone would pull. */
    async pullRecords() {
      const { changes } = await pull(owner);
      return {
        visits: changes.filter((record) => record.entity === 'visit'),
        photos: changes.filter((record) => record.entity === 'photo'),
      };
    },
  };
}

it("syncs the visit to the owner's phone, credited to its author", async () => {
  const { submit, pullRecords, keeper } = await openForm();

  await submit(untaggedJpeg, { note: 'In leaf\r\nagain' });

  expect(await pullRecords()).toMatchObject({
    visits: [{ authorId: keeper.id, groups: { note: { note: 'In leaf\nagain' } } }],
    photos: [{ remoteKey: expect.any(String), sourceHash: expect.any(String) }],
  });
});

it('stores a JPEG byte for byte', async () => {
  const { submit, pullRecords, owner } = await openForm();
  await submit(untaggedJpeg);
  const [photo] = (await pullRecords()).photos;

  const response = await owner.request('GET', `/photos/${photo.id}/original`);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(untaggedJpeg);
});

it("carries over the photo's position", async () => {
  const { submit, pullRecords } = await openForm();

  await submit(untaggedJpeg);

  expect((await pullRecords()).visits[0].groups.capture).toMatchObject({
    lat: expect.closeTo(51.50736, 5),
    lng: expect.closeTo(-0.12776, 5),
  });
});

it.each(['jpeg', 'png', 'webp'] as const)('takes a %s upright, with its date', async (format) => {
  const { submit, pullRecords } = await openForm();

  await submit(await createTaggedImage(format), { utcOffsetMinutes: '540' });

  const capture = { takenAtLocal: '2024-12-31T23:30:00', takenAt: '2025-01-01T04:30:00.000Z' };
  expect(await pullRecords()).toMatchObject({
    visits: [{ groups: { capture } }],
    photos: [{ width: 60, height: 80, remoteKey: expect.any(String) }],
  });
});

describe('the date', () => {
  it.each([
    ['the chosen day', '2025-06-01', '2025-06-01T12:00:00'],
    ["the photo's time on its own day", '2024-12-31', '2024-12-31T23:30:00'],
    ['the present for today', '2027-01-10', '2027-01-10T12:00:00'],
  ])('is %s', async (_name, date, takenAtLocal) => {
    const { submit, pullRecords } = await openForm();

    await submit(await createTaggedImage('jpeg'), { date });

    expect((await pullRecords()).visits[0].groups.capture).toMatchObject({
      takenAtLocal,
      isDateEstimated: false,
    });
  });

  it("is the browser's today, estimated, when nothing states one", async () => {
    const { submit, pullRecords } = await openForm();

    await submit(untaggedJpeg, { utcOffsetMinutes: '780' });

    expect((await pullRecords()).visits[0].groups.capture).toMatchObject({
      takenAtLocal: '2027-01-11T01:00:00',
      takenAt: '2027-01-10T12:00:00.000Z',
      isDateEstimated: true,
    });
  });
});

describe('bad input is explained, keeps the note and saves nothing', () => {
  it.each([
    ['HEIC', HEIC_HEADER, '', 'Export it as a JPEG'],
    ['an empty file', Buffer.alloc(0), '', 'We could not read this file'],
    ['a text file', Buffer.from('Not a photo'), '', 'We could not read this file'],
    ['a cut-off JPEG', untaggedJpeg.subarray(0, -1000), '', 'We could not read this file'],
    ['an SVG', Buffer.from('<svg width="9" height="9"/>'), '', 'We could not read this file'],
    ['a future date', untaggedJpeg, '2027-01-12', 'Choose today or an earlier day'],
    ['an impossible date', untaggedJpeg, '2026-02-30', 'Enter a real date'],
    ['a two-digit year', untaggedJpeg, '0026-02-03', 'Enter a real date'],
  ])('for %s', async (_name, bytes, date, expectedMessage) => {
    const { submit, pullRecords } = await openForm();

    const { text } = await submit(bytes, { date, note: 'A long note' });

    expect(text).toMatch(new RegExp(`${expectedMessage}.*A long note`));
    expect(await pullRecords()).toEqual({ visits: [], photos: [] });
  });
});

it('names the limit of a note that is too long', async () => {
  const { text } = await (await openForm()).submit(untaggedJpeg, { note: '🌳'.repeat(2001) });

  expect(text).toContain('Use at most 2,000 characters.');
});

it('names the limit of a file that is too large', async () => {
  const { status, text } = await (await openForm()).submit(Buffer.alloc(52 * 1024 * 1024));

  expect(status).toBe(413);
  expect(text).toContain('larger than 50 MB');
});

it('adds a photo once when the form is sent twice', async () => {
  const { submit, pullRecords } = await openForm();
  await submit(untaggedJpeg);

  const { text } = await submit(untaggedJpeg);

  expect(text).toContain('You have already added this photo');
  expect((await pullRecords()).visits).toHaveLength(1);
});

it('completes the same visit on a retry after a storage failure', async () => {
  const { submit, pullRecords } = await openForm();
  const failure = new ApiError('storage_unavailable', 'Down.');
  vi.spyOn(server.dependencies.objectStore, 'put').mockRejectedValueOnce(failure);
  expect((await submit(untaggedJpeg)).text).toContain('We could not store the photo');

  await submit(untaggedJpeg);

  expect(await pullRecords()).toMatchObject({
    visits: [{}],
    photos: [{ remoteKey: expect.any(String) }],
  });
});

it('keeps the note and heading of a visit whose upload the phone still owes', async () => {
  const { submit, pullRecords, keeper, tree } = await openForm();
  const visit = buildVisit(tree.id, { note: 'From the phone', headingDeg: 90 });
  await pushAccepted(keeper, visit, buildPhoto(visit.id, untaggedJpeg));

  await submit(untaggedJpeg);

  expect(await pullRecords()).toMatchObject({
    visits: [{ groups: { note: { note: 'From the phone' }, capture: { headingDeg: 90 } } }],
    photos: [{ remoteKey: expect.any(String) }],
  });
});

it('refuses a stranger', async () => {
  const { url } = await openForm();
  const stranger = new TestBrowser(server, await server.createUser());

  const { status } = await stranger.post(url, { photo: new File([untaggedJpeg], 'a.jpg') });

  expect(status).toBe(404);
});
