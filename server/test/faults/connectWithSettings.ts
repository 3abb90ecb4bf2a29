import { onTestFinished } from 'vitest';

import { createApp } from '../../src/app.ts';
import type { Config } from '../../src/config.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { buildRequestInit, type TestClient } from '../client.ts';
import type { TestServer } from '../testServer.ts';

/**
 * Returns a client of a second app that shares the database of `server`, and has real adapters
 * built from `overrides`.
 */
export function connectWithSettings(
  server: TestServer,
  overrides: Partial<Config>,
  token?: string,
): TestClient {
  const { config, logger, clock } = server.dependencies;
  const dependencies = { ...createDependencies({ ...config, ...overrides }, logger), clock };
  onTestFinished(() => dependencies.db.$client.end());

  const app = createApp(dependencies);
  const bindings = { incoming: { socket: { remoteAddress: '192.0.2.1' } } };
  return {
    request: async (method, url, options) =>
      app.request(url, buildRequestInit(method, token, options), bindings),
  };
}
