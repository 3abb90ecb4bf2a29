import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';

import pg from 'pg';

import { RELEASE_BUNDLE_PATH } from '../../dev/constants';
import { startDevServers } from '../../dev/servers/startDevServers';
import { FIRST_PORT } from './settings';

const DATABASE_NAME = `leafback_e2e_${FIRST_PORT}`;
const PHOTO_DIRECTORY = resolve(`.cache/e2e-photos-${FIRST_PORT}`);

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

async function deletePreviousRun(): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
  await client.end();
  await rm(PHOTO_DIRECTORY, { recursive: true, force: true });
}

void deletePreviousRun().then(() =>
  startDevServers(
    {
      ...process.env,
      PREVIEW_PORT: `${FIRST_PORT}`,
      METRO_PORT: `${FIRST_PORT + 1}`,
      SERVER_PORT: `${FIRST_PORT + 2}`,
      SMTP_PORT: `${FIRST_PORT + 3}`,
      PUBLIC_URL: `http://localhost:${FIRST_PORT + 2}`,
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      PHOTO_DIRECTORY,
      S3_BUCKET_URL: '',
      S3_ACCESS_KEY_ID: '',
      S3_SECRET_ACCESS_KEY: '',
      // Metro then neither watches files nor uses the internet.
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    RELEASE_BUNDLE_PATH,
  ),
);
