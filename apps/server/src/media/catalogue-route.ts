import { catalogueDataSchema } from '@coach/core/catalogue/schemas';
import compress from '@fastify/compress';
import type { FastifyPluginAsync } from 'fastify';
import { FAILURES } from '../errors';
import { CACHE_BUT_ASK } from '../web/headers';
import type { WithCatalogues } from './catalogue-store';
import { hasCopy } from './etag';

export const catalogueRoute: FastifyPluginAsync<WithCatalogues> = async (app, { catalogues }) => {
  await app.register(compress);

  app.get(
    '/v1/catalogue',
    { schema: { summary: 'Every video and move', response: { 200: catalogueDataSchema, ...FAILURES } } },
    async (request, reply) => {
      const { json, etag } = await catalogues.current();
      reply.headers({ etag, 'cache-control': CACHE_BUT_ASK });
      if (hasCopy(request, etag)) return reply.code(304).send();
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
};
