import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { planRequestSchema } from '@coach/core/plan/request';
import { searchPlan } from '@coach/core/plan/search';
import { File } from 'expo-file-system';
import { getCatalogue } from '@/media/catalogue';

export const SERVER = 'https://coach.test';
const MEDIA_DIR = process.env.MEDIA_DIR ?? join(__dirname, '../../../media');

const mediaFile = (path: string) => readFileSync(join(MEDIA_DIR, path));
const mediaJson = (path: string) => JSON.parse(mediaFile(path).toString());

const ANSWERS: Record<string, (body: string) => object> = {
  [`${SERVER}/v1/catalogue`]: () => ({
    ...mediaJson('moves.json'),
    videos: mediaJson('catalogue.json').filter((video: object) => 'script' in video),
  }),
  [`${SERVER}/v1/plans`]: (body) =>
    searchPlan(planRequestSchema.parse(JSON.parse(body)), getCatalogue(), {
      id: 'plan-1',
      createdAt: new Date().toISOString(),
    }),
};

/** Answers in the server's place, with its planner and its media. Sockets cannot run on a fake clock. */
export function connectToServer() {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, init) => Response.json(ANSWERS[String(url)](String(init?.body))));

  // expo-file-system's test double keeps files in memory, but makes up their downloads and hashes.
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    const file = destination as File;
    file.write(mediaFile(url.replace(`${SERVER}/media/`, '')));
    return file;
  });
  Object.defineProperty(File.prototype, 'md5', {
    configurable: true,
    get(this: File) {
      return createHash('md5').update(this.bytesSync()).digest('hex');
    },
  });
}
