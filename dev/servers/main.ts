import { DEBUG_BUNDLE_PATH } from '../constants';
import { startDevServers } from './startDevServers';

startDevServers(process.env, DEBUG_BUNDLE_PATH).catch((error: Error) => {
  console.error(`Cannot start the preview: ${error.message}`);
  process.exit(1);
});
