import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import type { Backend } from '../../apps/server/test/backend';
import { startServer } from './server';

export { expect };

const HELD_BACK = { none: '**/media/{stills,clips}/*', stills: '**/media/clips/*', all: undefined };

interface Fixtures {
  /** How far the background download gets. It costs more than most tests do, so each asks for what it needs. */
  downloads: keyof typeof HELD_BACK;
  /** Opens another woman's browser. */
  newContext: (options?: BrowserContextOptions) => Promise<BrowserContext>;
  /** Holds back its downloads, and fails the test on an uncaught error in any of its pages. */
  watch: (context: BrowserContext) => Promise<BrowserContext>;
}

export const test = base.extend<Fixtures, { server: Backend }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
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
    await provide(async (options) => {
      const context = await browser.newContext(options);
      opened.push(context);
      return watch(context);
    });
    await Promise.all(opened.map((context) => context.close()));
  },
});
