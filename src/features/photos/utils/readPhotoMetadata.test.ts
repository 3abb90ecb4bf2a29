import fc from 'fast-check';
import sharp from 'sharp';

import expectedByFile from '@test/fixtures/import-cases/expected.json';
import { readFixture } from '@test/photoFixtures';

import { readPhotoMetadata } from './readPhotoMetadata';

function createImage() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } }).jpeg();
}

async function readExif(exif: Parameters<ReturnType<typeof createImage>['withExif']>[0]) {
  return readPhotoMetadata(await createImage().withExif(exif).toBuffer());
}

async function readXmp(attributes: string) {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/" ${attributes}/>
    </rdf:RDF></x:xmpmeta>`;
  return readPhotoMetadata(await createImage().withXmp(xmp).toBuffer());
}

it.each(Object.entries(expectedByFile))('reads %s', (fileName, { location, ...time }) => {
  expect(readPhotoMetadata(readFixture(fileName))).toEqual({
    ...time,
    location: location && {
      lat: expect.closeTo(location.lat, 5),
      lng: expect.closeTo(location.lng, 5),
    },
  });
});

it.each([
  ['2019-07-04 09:05:01', '2019-07-04T09:05:01'],
  ['2019/ 7/ 4  9:05', '2019-07-04T09:05:00'],
  ['2019:07:04 24:00:00', '2019-07-05T00:00:00'],
  ['2019:02:30 10:00:00', null],
  ['    :  :     :  :  ', null],
])('reads the capture date "%s" as %s', async (text, expected) => {
  expect((await readExif({ IFD2: { DateTimeOriginal: text } })).takenAtLocal).toBe(expected);
});

it('falls back to the date of digitisation', async () => {
  const metadata = await readExif({ IFD2: { DateTimeDigitized: '2019:07:04 09:05:01' } });

  expect(metadata.takenAtLocal).toBe('2019-07-04T09:05:01');
});

it('does not take the edit date for a capture date', async () => {
  expect((await readExif({ IFD0: { DateTime: '2019:07:04 09:05:01' } })).takenAtLocal).toBeNull();
});

it('does not take the offset of a later edit', async () => {
  const metadata = await readExif({
    IFD0: { DateTime: '2020:01:01 12:00:00' },
    IFD2: { DateTimeOriginal: '2019:07:04 09:05:01', OffsetTime: '+09:00' },
  });

  expect(metadata.utcOffsetMinutes).toBeNull();
});

it('reads XMP coordinates with seconds or with a sign', async () => {
  const { location } = await readXmp('exif:GPSLatitude="34,30,36S" exif:GPSLongitude="-58.4"');

  expect(location).toEqual({ lat: expect.closeTo(-34.51, 6), lng: -58.4 });
});

it('ignores a latitude beyond the pole', async () => {
  expect((await readXmp('exif:GPSLatitude="95,0N" exif:GPSLongitude="5,0E"')).location).toBeNull();
});

it('returns nulls for a file that is not an image', () => {
  expect(readPhotoMetadata(new TextEncoder().encode('not a photo'))).toEqual({
    takenAtLocal: null,
    utcOffsetMinutes: null,
    location: null,
  });
});

it('never throws on a damaged header', () => {
  const fileName = fc.constantFrom('new-years-eve.jpg', 'tagged.png', 'tagged.webp');
  const edits = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));

  fc.assert(
    fc.property(fileName, edits, fc.nat(2_000), (name, byteEdits, length) => {
      const bytes = readFixture(name).slice(0, length);
      byteEdits.forEach(([offset, value]) => (bytes[offset] = value));
      expect(() => readPhotoMetadata(bytes)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
