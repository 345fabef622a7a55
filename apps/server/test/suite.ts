import { afterAll } from 'vitest';
import { createMediaStore, type SmallMediaStore } from './media-store';
import type { GivenSettings } from './server-process';
import { startTestServer, type TestServer } from './test-server';

/** One server with a small media store, for all the tests of a file. */
export async function serverForFile(
  settings: GivenSettings = {},
): Promise<TestServer & { media: SmallMediaStore }> {
  const media = await createMediaStore();
  const server = await startTestServer({ MEDIA_DIR: media.dir, ...settings });
  afterAll(async () => {
    await server.stop();
    await media.remove();
  });
  return { ...server, media };
}

/** For `expect.poll`, on a machine that may be very busy. */
export const PATIENTLY = { timeout: 60_000, interval: 100 };

export const times = <T>(count: number, make: (index: number) => Promise<T>): Promise<T[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
