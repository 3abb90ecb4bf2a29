// Writes the licence texts that the app shows. With --check, it fails if they are stale instead.
import { readFileSync, writeFileSync } from 'node:fs';

import { buildLicenseFile, LICENSE_FILE_PATH } from './licenseFile';

async function packLicenses(): Promise<void> {
  const text = await buildLicenseFile();
  if (!process.argv.includes('--check')) {
    writeFileSync(LICENSE_FILE_PATH, text);
  } else if (readFileSync(LICENSE_FILE_PATH, 'utf8') !== text) {
    console.error(`${LICENSE_FILE_PATH} is stale. Run \`npm run licenses:pack\`.`);
    process.exitCode = 1;
  }
}

void packLicenses();
