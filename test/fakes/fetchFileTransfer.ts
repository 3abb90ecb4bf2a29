import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { FileTransfer } from '@/lib/platform';

export function createFetchFileTransfer(): FileTransfer {
  return {
    async upload({ url, headers, fileUri, signal }) {
      const body = fs.readFileSync(fileURLToPath(fileUri));
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    async download({ url, headers, fileUri, signal }) {
      const response = await fetch(url, { headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.status === 200) {
        const filePath = fileURLToPath(fileUri);
        fs.mkdirSync(path.dirname(filePath), { recursive: true });
        fs.writeFileSync(filePath, bytes);
      }
      return { status: response.status };
    },
  };
}
