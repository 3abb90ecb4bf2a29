import { toByteArray } from 'base64-js';

import { MediaError } from './protocol';

/** Returns the upright image, which the caller closes. */
export async function decodeJpeg(jpegBase64: string): Promise<ImageBitmap> {
  const bytes = toByteArray(jpegBase64) as Uint8Array<ArrayBuffer>;
  try {
    return await createImageBitmap(new Blob([bytes], { type: 'image/jpeg' }));
  } catch (error) {
    throw new MediaError('undecodable', `Cannot decode ${bytes.length} bytes: ${String(error)}`);
  }
}
