// Drizzle's migrator reads the file system, which the app cannot, so the app bundles this file.
import { writeFileSync } from 'node:fs';

import { EMBEDDED_SCRIPTS_PATH, serializeScripts } from './migrationScripts';

writeFileSync(EMBEDDED_SCRIPTS_PATH, serializeScripts());
