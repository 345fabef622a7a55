import { defineConfig } from 'vitest/config';

const FOLDERS = '{packages/core,apps/server,apps/studio,dev}';
const shared = { setupFiles: ['packages/core/test/seed.ts'], testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...shared,
          name: 'unit',
          include: [`${FOLDERS}/**/*.test.ts`],
          exclude: ['**/node_modules/**', '**/*.ffmpeg.test.ts'],
        },
      },
      { test: { ...shared, name: 'ffmpeg', include: [`${FOLDERS}/**/*.ffmpeg.test.ts`] } },
    ],
  },
});
