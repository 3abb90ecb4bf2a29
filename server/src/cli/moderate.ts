import { parseConfig } from '../config.ts';
import { createDependencies, type Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import {
  dismissReports,
  listReports,
  takeDown,
  undoTakedown,
} from '../modules/moderation/reports.ts';
import { targetSchema } from '../modules/moderation/schemas.ts';

const USAGE = `Usage:
  npm run moderate -- list
  npm run moderate -- <take-down | restore | dismiss> <story | visit | person> <id>`;

const ACTIONS = new Map([
  ['take-down', takeDown],
  ['restore', undoTakedown],
  ['dismiss', dismissReports],
]);

async function runCommand(
  dependencies: Dependencies,
  [command = '', targetType, targetId]: string[],
): Promise<void> {
  if (command === 'list') {
    // JSON escapes the control characters that a reporter's note could send to the terminal.
    for (const report of await listReports(dependencies)) console.log(JSON.stringify(report));
    return;
  }

  const action = ACTIONS.get(command);
  const target = targetSchema.safeParse({ targetType, targetId }).data;
  if (!action || !target) throw new ApiError('invalid_request', USAGE);
  await action(dependencies, target);
  console.log('Done.');
}

const dependencies = createDependencies(parseConfig(process.env));
try {
  await runCommand(dependencies, process.argv.slice(2));
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await dependencies.db.$client.end();
}
