import type { FastifyPluginAsync } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { MINUTE_MS } from './clock';
import { purgeExpired } from './db/purge';
import { answerErrors } from './errors';
import { openHub } from './live/hub';
import { partnerRoutes } from './live/partner-routes';
import { sessionRoutes } from './live/session-routes';
import { socketRoutes } from './live/socket-routes';
import type { WithCatalogues } from './media/catalogue-store';
import type { Parts } from './parts';

const PURGE_EVERY_MS = 10 * MINUTE_MS;

/** Accounts and live sessions: all that needs the database, and all that is logged. */
export const databaseRoutes: FastifyPluginAsync<Parts & WithCatalogues> = async (app, parts) => {
  app.setErrorHandler(answerErrors('unavailable'));
  app.addHook('onRequest', async ({ headers }, reply) => {
    // Many HTTP clients label every request as JSON, a logout with no body too.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    reply.header('cache-control', 'no-store');
    await parts.db.migrated();
  });
  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });

  const hub = openHub(parts, app.log);
  const purging = setInterval(() => {
    purgeExpired(parts).catch((err: unknown) => app.log.warn({ err }, 'Expired rows were not purged'));
  }, PURGE_EVERY_MS);
  app.addHook('preClose', async () => {
    clearInterval(purging);
    await hub.close();
  });

  await app.register(accountRoutes, { ...parts, hub });
  await app.register(sessionRoutes, { ...parts, hub });
  await app.register(partnerRoutes, { ...parts, hub });
  await app.register(socketRoutes, { ...parts, hub });
};
