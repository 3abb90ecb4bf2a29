import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app.ts';
import type { Config } from './config.ts';
import { assertMigrated } from './db/migrate.ts';
import { createDependencies } from './dependencies.ts';
import { startScheduler } from './jobs/scheduler.ts';
import { MINUTE_MS } from './time.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Longer than the 60 s of common load balancers, so that they close an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Lets the largest photo arrive over a link of 250 kbit/s. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

/** Stops accepting connections and waits for requests in flight, up to SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Serves requests and runs the scheduled jobs until SIGTERM or SIGINT, then shuts down. */
export async function runServer(config: Config): Promise<void> {
  const dependencies = createDependencies(config);
  const { db, logger } = dependencies;

  await assertMigrated(db);
  const scheduler = await startScheduler(dependencies);

  const handleRequest = getRequestListener(createApp(dependencies).fetch);
  const timeouts = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS };
  const server = createServer(timeouts, (request, response) => {
    void handleRequest(request, response);
  });
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ host: config.HOST, port: (server.address() as AddressInfo).port }, 'listening');

  await stopSignal;
  logger.info('shutting down');
  await Promise.all([closeHttpServer(server), scheduler.stop({ timeout: SHUTDOWN_TIMEOUT_MS })]);
  await db.$client.end();
}
