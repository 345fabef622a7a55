import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { databaseRoutes } from './database-routes';
import { ApiError, answerErrors, loggedError } from './errors';
import { healthRoute } from './health';
import { SOCKET_OPTIONS } from './live/socket-routes';
import { openCatalogueStore } from './media/catalogue-store';
import { catalogueRoute } from './media/catalogue-route';
import { mediaRoutes } from './media/routes';
import { publishOpenApi } from './openapi';
import type { Parts } from './parts';
import { planRoutes } from './plans/routes';
import { appLinkRoutes } from './web/app-links';
import { CORS, securityHeaders } from './web/headers';
import { webAppRoutes } from './web/web-app';

const BODY_BYTES = 16 * 1024;

export async function buildServer(parts: Parts): Promise<FastifyInstance> {
  const { config } = parts;
  const app = fastify({
    logger: { level: config.LOG_LEVEL, serializers: { err: loggedError } },
    // An address can hold an invite code, or tell which workouts she does.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY,
    bodyLimit: BODY_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: answerErrors('server_error'),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerErrors('server_error'));
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  await app.register(helmet, securityHeaders(config));
  await app.register(cors, CORS);
  await app.register(websocket, SOCKET_OPTIONS);
  await publishOpenApi(app);

  const catalogues = await openCatalogueStore(config.MEDIA_DIR, app.log);
  await app.register(healthRoute, { ...parts, catalogues });
  await app.register(catalogueRoute, { catalogues });
  await app.register(mediaRoutes, { mediaDir: config.MEDIA_DIR, catalogues });
  await app.register(planRoutes, { ...parts, catalogues });
  await app.register(databaseRoutes, { ...parts, catalogues });
  await app.register(appLinkRoutes, { config });
  if (config.WEB_DIR) await app.register(webAppRoutes, { webDir: config.WEB_DIR });
  return app;
}
