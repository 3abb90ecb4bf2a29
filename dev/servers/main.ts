import { startDevServers } from './startDevServers';

startDevServers(process.env).catch((error: Error) => {
  console.error(`Cannot start the preview: ${error.message}`);
  process.exit(1);
});
