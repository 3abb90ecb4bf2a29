import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

export interface ServerAccount {
  id: string;
  email: string;
  token: string;
}

/** Starts the real server on its own PostgreSQL database. Await each call before the next. */
export async function startRealServer() {
  const child = fork('test/controlledServer.ts', { cwd: 'server', execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function receiveResult<Result>(): Promise<Result> {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (typeof message !== 'object' || message === null) {
      throw new Error(`The server exited with code ${message}`);
    }
    if (message.error !== undefined) {
      throw new Error(message.error);
    }
    return message.result;
  }

  function runCommand<Result = void>(...command: string[]): Promise<Result> {
    child.send(command);
    return receiveResult();
  }

  return {
    url: await receiveResult<string>(),
    createAccount: (displayName = 'Jo') =>
      runCommand<ServerAccount>('createAccount', `${randomUUID()}@example.com`, displayName),
    addMember: (treeId: string, userId: string) => runCommand('addMember', treeId, userId),
    removeMember: (treeId: string, userId: string) => runCommand('removeMember', treeId, userId),
    /** Runs the daily purge as if 31 days had passed. */
    purgeDeletions: () => runCommand('purgeDeletions'),
    backUpDatabase: () => runCommand('backUpDatabase'),
    restoreDatabase: () => runCommand('restoreDatabase'),
    /** Starts a second server process on the same data, and returns its URL. */
    startReplica: () => runCommand<string>('startReplica'),
    killReplicaDuringWrite: () => runCommand('killReplicaDuringWrite'),
    listFiles: () => runCommand<string[]>('listFiles'),
    /** Reads all trees, visits and photos with plain SELECTs, and discards them. */
    selectAllRows: () => runCommand('selectAllRows'),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
