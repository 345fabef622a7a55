import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Video } from '@coach/core/catalogue/video';
import { catalogueFileIn, checkedVideos, readRecords, writeRecords } from '../catalogue-file';
import { wholeNumber } from '../cli/options';
import { probe, takeThumbnail, transcode } from './ffmpeg';
import { readOptions, USAGE } from './options';

/** Lets her fields be checked before the minutes that converting takes. */
const NOT_YET_MADE = { durationSec: 1, thumbUrl: 'https://example.com', streamUrl: 'https://example.com' };
/** ffmpeg reports success for a file that breaks off, with whatever it could read. */
const MOST_LOST_SEC = 2;

/** Phones and CDNs keep a file by its name, so the name must change with the contents. Returns its address. */
async function publish(file: string, id: string, mediaDir: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(file), hash);
  const name = `${id}-${hash.digest('hex')}${extname(file)}`;
  await mkdir(join(mediaDir, 'films'), { recursive: true });
  await copyFile(file, join(mediaDir, 'films', name));
  return `/media/films/${name}`;
}

export async function run(args: string[]): Promise<void> {
  const options = readOptions(args);
  if (!options) return console.log(USAGE);
  const { source, mediaDir, thumbAt, fields } = options;

  const [draft] = checkedVideos(mediaDir, { ...fields, ...NOT_YET_MADE }).slice(-1);
  const footage = await probe(source);
  const lastSecond = Math.floor(footage.seconds) - 1;
  const thumbSec = thumbAt ? wholeNumber('--thumb-at', thumbAt, 0, lastSecond) : footage.seconds / 3;

  const scratch = await mkdtemp(join(tmpdir(), 'coach-film-'));
  const [film, thumbnail] = [join(scratch, 'film.mp4'), join(scratch, 'thumbnail.jpg')];
  try {
    console.log(`Converting "${draft.title}". This can take as long as the film lasts.`);
    await transcode(source, footage, film);
    const durationSec = Math.round((await probe(film)).seconds);
    if (durationSec < footage.seconds - MOST_LOST_SEC) {
      throw new Error(`${source} breaks off after ${durationSec} seconds. Copy or export it again.`);
    }
    await takeThumbnail(film, thumbSec, thumbnail);

    const record: Video = {
      ...draft,
      durationSec,
      thumbUrl: await publish(thumbnail, draft.id, mediaDir),
      streamUrl: await publish(film, draft.id, mediaDir),
    };
    // The file may have changed meanwhile.
    checkedVideos(mediaDir, record);
    const catalogueFile = catalogueFileIn(mediaDir);
    writeRecords(catalogueFile, [...readRecords(catalogueFile), record]);
    console.log(`Added ${record.id}, ${durationSec} seconds long, to ${catalogueFile}.`);
  } finally {
    await rm(scratch, { recursive: true });
  }
}
