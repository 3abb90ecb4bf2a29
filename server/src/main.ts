import { ConfigError, parseConfig } from './config.ts';
import { runServer } from './server.ts';

try {
  await runServer(parseConfig(process.env));
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
