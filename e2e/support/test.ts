import { test as base, expect, type BrowserContext } from '@playwright/test';
import { startBackend, type Backend } from '../../apps/server/test/backend';
import { BUILT } from '../../apps/server/test/server-process';

export { expect };

interface Fixtures {
  /** Whether the clips' background download goes through. Only tests that play a workout need it. */
  clips: boolean;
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
  clips: [false, { option: true }],

  watch: async ({ clips }, provide) => {
    const uncaught: string[] = [];
    await provide(async (context) => {
      context.on('weberror', (event) => uncaught.push(event.error().stack || event.error().message));
      if (!clips) await context.route('**/media/clips/*', () => {});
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
