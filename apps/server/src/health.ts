import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { WithCatalogues } from './media/catalogue-store';
import type { Parts } from './parts';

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
    async () => ({ database: await db.answers(), catalogue: await catalogues.isUpToDate() }),
  );
  done();
};
