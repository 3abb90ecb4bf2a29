import { type RealServer, startRealServer } from './realServer';

const START_TIMEOUT_MS = 120_000;

/** Runs one server for the test file. The returned object is filled before the first test. */
export function setUpRealServer(): RealServer {
  const server = {} as RealServer;
  beforeAll(async () => void Object.assign(server, await startRealServer()), START_TIMEOUT_MS);
  afterAll(() => server.stop());
  return server;
}
