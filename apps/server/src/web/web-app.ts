import { extname } from 'node:path';
import compress from '@fastify/compress';
import files from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { fileOptions } from './headers';

const SERVERS_OWN = /^(v1|media|\.well-known)(\/|$)/;

/** Whether the app's router should get this path. Any other is a file or a 404, never HTML with a 200. */
export const isPage = (path: string): boolean => extname(path).length <= 1 && !SERVERS_OWN.test(path);

export const webAppRoutes: FastifyPluginAsync<{ webDir: string }> = async (app, { webDir }) => {
  await app.register(compress);
  await app.register(files, { ...fileOptions(webDir), serve: false });

  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, ({ params }, reply) => {
    const path = params['*'];
    return reply.sendFile(isPage(path) ? 'index.html' : path);
  });
};
