import sharp from 'sharp';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
      exif:GPSLatitude="51,30.4416N" exif:GPSLongitude="0,7.6656W" />
  </rdf:RDF>
</x:xmpmeta>`;

/** Creates a JPEG whose EXIF and XMP hold the position 51.50736, -0.12776. */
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
    .withXmp(XMP)
    .jpeg()
    .toBuffer();
}
