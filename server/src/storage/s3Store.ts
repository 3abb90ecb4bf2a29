import { AwsClient } from 'aws4fetch';

import { throwStorageError, type ObjectStore } from './objectStore.ts';

const RESPONSE_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 2;

export interface S3Settings {
  /** Path-style (`https://host/bucket`) or virtual-hosted (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Store({ bucketUrl, ...credentials }: S3Settings): ObjectStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  /** The timeout ends with the response headers: a body streams at the pace of its reader. */
  async function sendRequest(key: string, init: RequestInit): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
    try {
      return await client.fetch(`${baseUrl}/${key}`, { ...init, signal: controller.signal });
    } catch (error) {
      throwStorageError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  /** Consumes the body, and throws unless the response is a success or reports a missing key. */
  async function checkResponse(response: Response): Promise<void> {
    const body = await response.text().catch(throwStorageError);
    const errorCode = /<Code>(\w+)<\/Code>/.exec(body)?.[1];
    if (!response.ok && errorCode !== 'NoSuchKey') {
      throwStorageError(new Error(`S3 answered ${response.status} with code ${errorCode}`));
    }
  }

  return {
    async put(key, bytes) {
      const headers = { 'Content-Type': 'image/jpeg' };
      const body = bytes as Uint8Array<ArrayBuffer>;
      await checkResponse(await sendRequest(key, { method: 'PUT', headers, body }));
    },

    async get(key) {
      const headers = { 'Accept-Encoding': 'identity' };
      const response = await sendRequest(key, { method: 'GET', headers });
      if (response.ok && response.body) {
        const body = response.body as ReadableStream<Uint8Array>;
        return { body, byteCount: Number(response.headers.get('Content-Length')) };
      }
      await checkResponse(response);
      return null;
    },

    async delete(key) {
      await checkResponse(await sendRequest(key, { method: 'DELETE' }));
    },
  };
}
