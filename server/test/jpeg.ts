import sharp from 'sharp';

/** Creates a JPEG whose EXIF holds the position 51.50736, -0.12776. */
export function createJpeg(width = 600, height = 800): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#5e9455' } })
    .withExif({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 26496/1000',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 39936/1000',
      },
    })
    .jpeg()
    .toBuffer();
}
