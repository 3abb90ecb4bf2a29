import { ConfigError, parseConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { runServer } from './server.ts';

try {
  await runServer(parseConfig(process.env));
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else createLogger('error').fatal({ error }, 'server failed');
  process.exit(1);
}
