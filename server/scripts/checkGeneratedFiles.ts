import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { MIGRATIONS_DIRECTORY } from '../src/db/migrate.ts';
import { buildOpenApiFiles } from './openApiFiles.ts';

/** drizzle-kit accepts only a relative output directory. */
const CACHE_DIRECTORY = 'node_modules/.cache';

/** Runs drizzle-kit on a copy of the migrations. It exits with 0 on errors, so its output decides. */
async function areMigrationsCurrent(): Promise<boolean> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'migrations-'));
  try {
    await cp(MIGRATIONS_DIRECTORY, outputDirectory, { recursive: true });
    const output = execFileSync(
      'drizzle-kit',
      ['generate', '--dialect=postgresql', '--schema=src/db/schema', `--out=${outputDirectory}`],
      { encoding: 'utf8' },
    );
    return output.includes('No schema changes');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

for (const { filePath, content } of await buildOpenApiFiles()) {
  if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`${filePath} is stale. Run \`npm run openapi\` in server/.`);
    process.exitCode = 1;
  }
}

if (!(await areMigrationsCurrent())) {
  console.error('migrations/ is stale. Run `npm run db:generate` in server/.');
  process.exitCode = 1;
}
