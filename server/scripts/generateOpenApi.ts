import { writeFile } from 'node:fs/promises';

import { buildOpenApiFiles } from './openApiFiles.ts';

for (const { filePath, content } of await buildOpenApiFiles()) {
  await writeFile(filePath, content);
}
