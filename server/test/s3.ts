import { randomBytes } from 'node:crypto';

import { AwsClient } from 'aws4fetch';

import type { S3Settings } from '../src/storage/s3Store.ts';

/** The address of a disposable S3 server. Tests and benchmarks use S3 only when it is set. */
export const TEST_S3_URL = process.env.TEST_S3_URL;

/** Creates a bucket on the server at TEST_S3_URL. */
export async function createTestBucket(): Promise<S3Settings> {
  const credentials = {
    region: 'us-east-1',
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
  };
  const bucketUrl = `${TEST_S3_URL}/leafback-test-${randomBytes(6).toString('hex')}`;
  const response = await new AwsClient({ ...credentials, service: 's3' }).fetch(bucketUrl, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`Creating ${bucketUrl} failed with status ${response.status}.`);
  return { bucketUrl, ...credentials };
}
