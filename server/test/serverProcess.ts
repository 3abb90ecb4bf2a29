import { spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

/** Node's arguments for running the server from source, or as `npm run build` compiled it. */
const ENTRY_ARGUMENTS = { source: ['--import=tsx', 'src/main.ts'], build: ['dist/main.js'] };

const ERROR_LEVEL = 50;

interface LogEntry {
  level: number;
  msg: string;
  port?: number;
  route?: string;
  status?: number;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code, or to null when a signal killed the process. */
  exitCode: Promise<number | null>;
  /** Resolves with the next log entry that has this message. */
  waitForLog(message: string): Promise<LogEntry>;
}

/** Starts the production entry on a free loopback port, with `settings` as its whole environment. */
export async function startServerProcess(
  settings: Record<string, string>,
  entry: keyof typeof ENTRY_ARGUMENTS = 'source',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    env: { NODE_ENV: 'test', HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += String(chunk)));
  const logEvents = new EventEmitter();
  createInterface({ input: child.stdout }).on('line', (line) => {
    const logEntry = JSON.parse(line) as LogEntry;
    if (logEntry.level >= ERROR_LEVEL) console.error(line);
    logEvents.emit(logEntry.msg, logEntry);
  });

  async function waitForLog(message: string): Promise<LogEntry> {
    const [logEntry] = (await once(logEvents, message)) as [LogEntry];
    return logEntry;
  }

  const started = await Promise.race([waitForLog('listening'), exitCode]);
  if (started === null || typeof started === 'number') {
    throw new Error(`The server exited with code ${started}: ${errorOutput}`);
  }
  return { url: `http://127.0.0.1:${started.port}`, child, exitCode, waitForLog };
}
