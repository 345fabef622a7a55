import type { FastifyCorsOptions } from '@fastify/cors';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyStaticOptions } from '@fastify/static';
import type { Config } from '../settings';

/** Any origin may call: there are no cookies, so a page has only the token that it was given. */
export const CORS: FastifyCorsOptions = {
  origin: '*',
  methods: ['GET', 'HEAD', 'POST', 'DELETE'],
  exposedHeaders: ['etag', 'content-range', 'accept-ranges', 'retry-after'],
  maxAge: 7200,
};

/** Leaves out the headers that break the app, or fill the console, on a plain-HTTP address on the LAN. */
export function securityHeaders(config: Config): FastifyHelmetOptions {
  // Films, the API and crash reports may each be on another host. Her cut and the stills are blobs.
  const anywhere = ['*', 'blob:', 'data:'];
  return {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: [...anywhere, 'ws:', 'wss:'],
        imgSrc: anywhere,
        mediaSrc: anywhere,
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: config.PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
  };
}

export const CACHE_BUT_ASK = 'public, no-cache';
const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';
const NAMED_BY_CONTENT = /[0-9a-f]{32}(@\dx)?\.\w+$/;

export function fileOptions(root: string): FastifyStaticOptions {
  return {
    root,
    index: false,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply) {
      const [path] = reply.request.url.split('?');
      reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? CACHE_FOR_GOOD : CACHE_BUT_ASK);
    },
  };
}
