import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Video } from '@coach/core/catalogue/video';
import { MEDIA_DIR } from '@coach/core/test/media';

export const FILM: Video = {
  id: 'sunrise-flow',
  title: 'Sunrise Flow',
  description: '',
  category: 'yoga',
  level: 'beginner',
  durationSec: 900,
  equipment: ['mat'],
  tags: [],
  thumbUrl: '/media/films/sunrise.webp',
  streamUrl: '/media/films/sunrise.mp4',
};
export const FILM_BYTES = '0123456789';

export interface SmallMediaStore {
  dir: string;
  write(path: string, contents: string): Promise<void>;
  remove(): Promise<void>;
}

/** A media store that a test may change. It lists one film. */
export async function createMediaStore(): Promise<SmallMediaStore> {
  const dir = await mkdtemp(join(tmpdir(), 'coach-media-'));
  const write = (path: string, contents: string): Promise<void> => writeFile(join(dir, path), contents);
  await mkdir(join(dir, 'films'));
  await copyFile(join(MEDIA_DIR, 'moves.json'), join(dir, 'moves.json'));
  await write('films/sunrise.mp4', FILM_BYTES);
  await write('films/sunrise.webp', 'a picture');
  await write('catalogue.json', JSON.stringify([FILM]));
  return { dir, write, remove: () => rm(dir, { recursive: true }) };
}
