import { stillPath } from '@coach/core/catalogue/move';
import { isWorkout } from '@coach/core/catalogue/video';
import files from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../errors';
import { fileOptions } from '../web/headers';
import type { WithCatalogues } from './catalogue-store';
import { sendRange } from './send-range';
import { workoutFiles } from './workout-files';

const params = z.object({ id: z.string() });

export const mediaRoutes: FastifyPluginAsyncZod<WithCatalogues & { mediaDir: string }> = async (
  app,
  { mediaDir, catalogues },
) => {
  const workoutFile = workoutFiles(mediaDir);
  await app.register(files, { ...fileOptions(mediaDir), serve: false });

  app.get<{ Params: { '*': string } }>(
    '/media/*',
    { schema: { summary: 'A clip, still or film, whole or by Range' } },
    (request, reply) => reply.sendFile(request.params['*']),
  );

  app.get(
    '/media/moves/:id.webp',
    { schema: { summary: "A move's still", params } },
    async (request, reply) => {
      const { catalogue } = await catalogues.current();
      const move = catalogue.moveById.get(request.params.id);
      if (!move) throw new ApiError('not_found');
      return reply.sendFile(stillPath(move.still));
    },
  );

  app.get(
    '/media/workouts/:id.mp4',
    { schema: { summary: "A workout's standard cut, whole or by Range", params } },
    async (request, reply) => {
      const { catalogue } = await catalogues.current();
      const video = catalogue.videoById.get(request.params.id);
      if (!video || !isWorkout(video)) throw new ApiError('unknown_video');
      return sendRange(request, reply, await workoutFile(video, catalogue));
    },
  );
};
