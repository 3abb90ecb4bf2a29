import type { Platform, RenderJpegOptions } from '@/lib/platform';

/** Returns the image as an upright JPEG without metadata, and leaves no temporary file. */
export async function readRenderedJpeg(
  { fileSystem, imageProcessor }: Platform,
  sourceUri: string,
  options: RenderJpegOptions,
): Promise<Uint8Array> {
  const { uri } = await imageProcessor.renderJpeg(sourceUri, options);
  try {
    const reader = await fileSystem.openReader(uri);
    return await reader.read(0, reader.byteCount).finally(() => reader.close());
  } finally {
    await fileSystem.deleteTemporaryFile(uri);
  }
}
