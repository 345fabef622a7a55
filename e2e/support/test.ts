import { test as base, expect, type BrowserContext } from '@playwright/test';
import { startBackend, type Backend } from '../../apps/server/test/backend';
import { BUILT } from '../../apps/server/test/server-process';

export { expect };

const HELD_BACK = { none: '**/media/{stills,clips}/*', stills: '**/media/clips/*', all: undefined };

interface Fixtures {
  /** How far the background download gets. It costs more than most tests do, so each asks for what it needs. */
  downloads: keyof typeof HELD_BACK;
  /** Opens another woman's browser. */
  newContext: () => Promise<BrowserContext>;
  watch: (context: BrowserContext) => Promise<BrowserContext>;
}

export const test = base.extend<Fixtures, { server: Backend }>({
  server: [
    async ({}, provide) => {
      // What `npm run build` made, unless WEB_DIR names another export: then the server runs from source.
      const WEB_DIR = process.env.WEB_DIR;
      const server = await (WEB_DIR ? startBackend({ WEB_DIR }) : startBackend({}, BUILT));
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  downloads: ['none', { option: true }],

  watch: async ({ downloads }, provide) => {
    const heldBack = HELD_BACK[downloads];
    const uncaught: string[] = [];
    await provide(async (context) => {
      context.on('weberror', (event) => uncaught.push(event.error().stack || event.error().message));
      if (heldBack) await context.route(heldBack, () => {});
      return context;
    });
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },
  context: async ({ context, watch }, provide) => provide(await watch(context)),

  newContext: async ({ browser, watch }, provide) => {
    const opened: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      opened.push(context);
      return watch(context);
    });
    await Promise.all(opened.map((context) => context.close()));
  },
});
