import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MIGRATION_DIRECTORY = 'src/lib/db/migrations';
export const EMBEDDED_SCRIPTS_PATH = path.join(MIGRATION_DIRECTORY, 'scripts.json');

/** Returns the SQL migrations, in order, as the text of a JSON array. */
export function serializeScripts(): string {
  const scripts = readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'));
  return `${JSON.stringify(scripts, null, 2)}\n`;
}
