import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { WithCatalogues } from './media/catalogue-store';
import type { Parts } from './parts';

/** A load balancer must not take a silent database for a dead process. */
const DATABASE_WAIT_MS = 800;

const healthSchema = z.object({
  database: z.boolean().describe('Whether the database answers. Only accounts and live sessions need it'),
  catalogue: z.boolean().describe('False while the catalogue file has a mistake in it'),
});

export const healthRoute: FastifyPluginCallbackZod<Parts & WithCatalogues> = (
  app,
  { db, catalogues },
  done,
) => {
  app.get(
    '/health',
    { schema: { summary: 'Answers 200 while the process serves', response: { 200: healthSchema } } },
    async () => ({
      database: await Promise.race([db.answers(), sleep(DATABASE_WAIT_MS, false)]),
      catalogue: await catalogues.isUpToDate(),
    }),
  );
  done();
};
