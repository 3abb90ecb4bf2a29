import type { TestProject } from 'vitest/node';

import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../dev/databases.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { generateDatabaseUrl } from './database.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseName', getDatabaseName(databaseUrl));
  return () => dropDatabase(databaseUrl);
}
