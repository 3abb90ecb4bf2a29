import type { FileTransfer } from '@/lib/platform';

import { readFile, writeFile } from '../device/fileStorage';

export const fetchFileTransfer: FileTransfer = {
  async upload({ url, headers, fileUri, signal }) {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: await readFile(fileUri),
      signal,
    });
    return { status: response.status, body: await response.text() };
  },
  async download({ url, headers, fileUri, signal }) {
    const response = await fetch(url, { headers, signal });
    if (response.status === 200) {
      await writeFile(fileUri, await response.blob());
    }
    return { status: response.status };
  },
};
