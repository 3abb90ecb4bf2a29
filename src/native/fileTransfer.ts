import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';

import type { FileTransfer } from '@/lib/platform';

import { createParentDirectory, deleteIfPresent } from './fileSystem';

/** expo-file-system reports a status outside 2xx only in its error message. */
const STATUS_MESSAGE_PATTERN = /response has status:? (\d{3})/;

export const fileTransfer: FileTransfer = {
  async upload({ url, headers, fileUri, signal }) {
    const { status, body } = await new File(fileUri).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.BINARY_CONTENT,
      // A background session waits for a connection instead of failing, which would stall the queue.
      sessionType: 'foreground',
      headers,
      signal,
    });
    return { status, body };
  },

  async download({ url, headers, fileUri, signal }) {
    // Android streams into the destination, so a lost connection would leave half a photo there.
    const partialUri = Paths.join(Paths.cache, `download-${randomUUID()}`);
    try {
      const file = await File.downloadFileAsync(url, new File(partialUri), { headers, signal });
      const destination = new File(fileUri);
      createParentDirectory(destination);
      await file.move(destination, { overwrite: true });
      return { status: 200 };
    } catch (error) {
      deleteIfPresent(new File(partialUri));
      const status = STATUS_MESSAGE_PATTERN.exec(String(error))?.[1];
      if (status === undefined) {
        throw error;
      }
      return { status: Number(status) };
    }
  },
};
