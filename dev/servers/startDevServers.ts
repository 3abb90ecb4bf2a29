import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { cacheSampleDiaryPhotos } from '../samples/getSamplePhoto';
import { startMailServer } from './mailServer';
import { startPreviewServer } from './previewServer';

const MAX_METRO_WORKERS = 2;

const portSchema = z.coerce.number().int().min(1).max(65_535);
const portsSchema = z.object({
  PREVIEW_PORT: portSchema.default(8080),
  METRO_PORT: portSchema.default(8081),
  SERVER_PORT: portSchema.default(3000),
  SMTP_PORT: portSchema.default(2525),
});

type Ports = z.infer<typeof portsSchema>;

/** Starts a Node process that ends with this one. */
function spawnNode(args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(process.execPath, args, { stdio: 'inherit', ...options });
  process.on('exit', () => child.kill());
  return child;
}

function startMetro(ports: Ports, env: NodeJS.ProcessEnv): void {
  const workerCount = Math.min(MAX_METRO_WORKERS, availableParallelism());
  const args = ['start', '--port', `${ports.METRO_PORT}`, '--max-workers', `${workerCount}`];
  const metro = spawnNode([require.resolve('expo/bin/cli'), ...args], { env });
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

/** The server creates and migrates its database, and says so if PostgreSQL is unreachable. */
function startLeafbackServer(ports: Ports, env: NodeJS.ProcessEnv): void {
  if (!existsSync('server/node_modules')) {
    console.warn('The server is off. For sign-in and backup, run: npm ci --prefix server');
    return;
  }
  spawnNode([require.resolve('tsx/cli'), 'watch', '--clear-screen=false', 'dev/main.ts'], {
    cwd: 'server',
    // Metro's keyboard commands need the terminal's input.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      PUBLIC_URL: `http://localhost:${ports.SERVER_PORT}`,
      LOG_LEVEL: 'warn',
      ...env,
      PORT: `${ports.SERVER_PORT}`,
      SMTP_URL: `smtp://127.0.0.1:${ports.SMTP_PORT}`,
    },
  });
}

/** Starts the preview, the SMTP server, the Leafback server and Metro, with the settings in `env`. */
export async function startDevServers(env: NodeJS.ProcessEnv, bundlePath: string): Promise<void> {
  const ports = portsSchema.parse(env);
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());
  await startPreviewServer({
    previewPort: ports.PREVIEW_PORT,
    metroPort: ports.METRO_PORT,
    serverPort: ports.SERVER_PORT,
    bundlePath,
    inbox: await startMailServer(ports.SMTP_PORT),
  });
  startLeafbackServer(ports, env);
  startMetro(ports, env);
  console.log(`Leafback preview: http://localhost:${ports.PREVIEW_PORT}`);
  await cacheSampleDiaryPhotos();
}
