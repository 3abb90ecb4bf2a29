import type { Logger } from 'pino';

import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/client.ts';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import { createDirectoryStore } from './storage/directoryStore.ts';
import type { ObjectStore } from './storage/objectStore.ts';
import { createS3Store } from './storage/s3Store.ts';
import type { Clock } from './time.ts';

/** Everything that services need from outside. Handlers read it from `c.var.dependencies`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  db: Database;
  objectStore: ObjectStore;
  mailer: Mailer;
  rateLimiter: RateLimiter;
}

function createObjectStore(config: Config): ObjectStore {
  const {
    S3_BUCKET_URL: bucketUrl,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;
  if (bucketUrl && accessKeyId && secretAccessKey) {
    return createS3Store({ bucketUrl, region, accessKeyId, secretAccessKey });
  }
  return createDirectoryStore(config.PHOTO_DIRECTORY);
}

/** Connects lazily. The caller ends the connection pool with `db.$client.end()`. */
export function createDependencies(
  config: Config,
  logger: Logger = createLogger(config.LOG_LEVEL),
): Dependencies {
  const db = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    db,
    objectStore: createObjectStore(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    rateLimiter: createRateLimiter(db, config),
  };
}
