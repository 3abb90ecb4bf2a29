import exifr from 'exifr';
import fc from 'fast-check';
import sharp from 'sharp';

import { describeOrientation, readFixture } from '@test/photoFixtures';

import { readPhotoHeader, readPhotoMetadata } from './readPhotoMetadata';
import { writePhotoMetadata } from './writePhotoMetadata';

const METADATA = {
  takenAtLocal: '2024-12-31T23:30:00',
  utcOffsetMinutes: -210,
  location: { lat: -34.6, lng: -58.4 },
  photoId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
};
const NO_METADATA = { takenAtLocal: null, utcOffsetMinutes: null, location: null };

it('writes tags that another library reads', async () => {
  const jpeg = writePhotoMetadata(readFixture('no-offset.jpg'), METADATA);

  expect(await exifr.parse(Buffer.from(jpeg), { reviveValues: false })).toMatchObject({
    DateTimeOriginal: '2024:12:31 23:30:00',
    OffsetTimeOriginal: '-03:30',
    ImageUniqueID: METADATA.photoId,
    latitude: expect.closeTo(-34.6, 7),
    longitude: expect.closeTo(-58.4, 7),
  });
});

it('writes a photo id that the import recognises', () => {
  const jpeg = writePhotoMetadata(readFixture('no-offset.jpg'), METADATA);

  expect(readPhotoHeader(jpeg).photoId).toBe(METADATA.photoId);
});

it.each(['new-years-eve.jpg', 'xmp-only.jpg'])('removes the old date and place of %s', (name) => {
  const jpeg = writePhotoMetadata(readFixture(name), { ...METADATA, ...NO_METADATA });

  expect(readPhotoMetadata(jpeg)).toEqual(NO_METADATA);
});

it('drops a second image that follows the first', () => {
  const source = readFixture('no-offset.jpg');
  const withTrailer = Buffer.concat([source, readFixture('south-west.jpg')]);

  expect(writePhotoMetadata(withTrailer, METADATA)).toEqual(writePhotoMetadata(source, METADATA));
});

it.each([2, 3, 4, 5, 6, 7, 8])('keeps orientation %i', async (orientation) => {
  const jpeg = writePhotoMetadata(readFixture(`orientation-${orientation}.jpg`), METADATA);

  expect(await describeOrientation(jpeg)).toEqual({ width: 240, height: 320, isTopLeftRed: true });
});

it('keeps the pixels of a progressive JPEG with a colour profile', async () => {
  const source = await sharp(readFixture('no-offset.jpg'))
    .withIccProfile('p3')
    .jpeg({ progressive: true })
    .toBuffer();

  const pixels = await sharp(writePhotoMetadata(source, METADATA)).raw().toBuffer();

  expect(pixels.equals(await sharp(source).raw().toBuffer())).toBe(true);
});

it('round-trips any offset and position', () => {
  const source = readFixture('no-offset.jpg');
  const lat = fc
    .double({ min: -90, max: 90, noNaN: true })
    .filter((value) => Math.abs(value) > 1e-6);
  const location = fc.record({ lat, lng: fc.double({ min: -180, max: 180, noNaN: true }) });

  fc.assert(
    fc.property(fc.integer({ min: -720, max: 840 }), location, (utcOffsetMinutes, position) => {
      const jpeg = writePhotoMetadata(source, {
        ...METADATA,
        utcOffsetMinutes,
        location: position,
      });
      expect(readPhotoMetadata(jpeg)).toMatchObject({
        utcOffsetMinutes,
        location: { lat: expect.closeTo(position.lat, 7), lng: expect.closeTo(position.lng, 7) },
      });
    }),
    { seed: 1 },
  );
});

it('rejects a file that is not a JPEG', () => {
  expect(() => writePhotoMetadata(readFixture('tagged.png'), METADATA)).toThrow('start-of-image');
});
