import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';

import { EMBEDDED_SCRIPTS_PATH, MIGRATION_DIRECTORY, serializeScripts } from './migrationScripts';

/** drizzle-kit accepts only a relative output directory. */
const COPY_DIRECTORY = '.cache/migrations';

// drizzle-kit exits with 0 on errors too, so its output decides.
rmSync(COPY_DIRECTORY, { recursive: true, force: true });
cpSync(MIGRATION_DIRECTORY, COPY_DIRECTORY, { recursive: true });
const output = execFileSync(
  'drizzle-kit',
  [
    'generate',
    '--dialect=sqlite',
    '--schema=src/lib/db/schema/index.ts',
    `--out=${COPY_DIRECTORY}`,
  ],
  { encoding: 'utf8' },
);

const isSqlCurrent = output.includes('No schema changes');
if (!isSqlCurrent || readFileSync(EMBEDDED_SCRIPTS_PATH, 'utf8') !== serializeScripts()) {
  console.error(`${MIGRATION_DIRECTORY} is stale. Run \`npm run db:generate\`.`);
  process.exitCode = 1;
}
