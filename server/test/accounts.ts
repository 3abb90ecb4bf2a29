import type { Dependencies } from '../src/dependencies.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { runSyncWrite } from '../src/modules/sync/write.ts';
import { findOrCreateUser, updateProfile } from '../src/modules/users/service.ts';

/** Creates a signed-in account without the email round trip. */
export async function createAccount(
  dependencies: Dependencies,
  email: string,
  displayName: string,
): Promise<{ id: string; email: string; token: string }> {
  const { db, clock } = dependencies;
  const { id } = await runSyncWrite(db, (write) => findOrCreateUser(write, email, clock.now()));
  await updateProfile(dependencies, id, { displayName });
  return { id, email, token: await createSession(db, id, clock.now()) };
}
