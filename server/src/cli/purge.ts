import { parseConfig } from '../config.ts';
import { createDependencies } from '../dependencies.ts';
import { runPurge } from '../modules/purge/service.ts';

const dependencies = createDependencies(parseConfig(process.env));
try {
  await runPurge(dependencies);
} finally {
  await dependencies.db.$client.end();
}
