import { writeFileSync } from 'node:fs';

import { buildPageFile, PAGE_PATH } from './mediaWorkerPage';

writeFileSync(PAGE_PATH, buildPageFile());
