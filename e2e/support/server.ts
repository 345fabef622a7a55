import { startBackend, type Backend } from '../../apps/server/test/backend';
import {
  BUILT,
  startServerProcess,
  type GivenSettings,
  type ServerProcess,
} from '../../apps/server/test/server-process';

// What `npm run build` made, unless WEB_DIR names another export: then the server runs from source.
const WEB_DIR = process.env.WEB_DIR;
const NODE_ARGS = WEB_DIR ? undefined : BUILT;

/** The web app's server, with a database and a mail server of its own. */
export const startServer = (settings: GivenSettings = {}): Promise<Backend> =>
  startBackend({ WEB_DIR, ...settings }, NODE_ARGS);

/** One more process, for the database and the mail server that its settings name. */
export const startAnotherProcess = (settings: GivenSettings): Promise<ServerProcess> =>
  startServerProcess({ WEB_DIR, ...settings }, NODE_ARGS);
