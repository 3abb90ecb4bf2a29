import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { pushChanges } from '../sync/push/pushChanges.ts';
import type { Change } from '../sync/recordSchemas.ts';

/** Writes as a phone would, so that every member receives the changes. Throws if one is refused. */
export async function pushOwnChanges(
  dependencies: Dependencies,
  userId: string,
  changes: Change[],
): Promise<void> {
  const { results } = await pushChanges(dependencies, userId, { changes });
  const rejection = results.find(({ status }) => status !== 'ok');
  if (!rejection) return;
  const code = rejection.status === 'invalid' ? 'invalid_request' : 'not_found';
  throw new ApiError(code, `The push was refused with status ${rejection.status}.`);
}
