import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { checkCatalogueFile } from '@coach/core/catalogue-file/check';
import { openCatalogue, type Catalogue } from '@coach/core/catalogue/catalogue';
import { movesFileSchema } from '@coach/core/catalogue/schemas';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../errors';
import { oneAtATime } from '../one-at-a-time';

/** One good reading of the media store. */
interface Edition {
  catalogue: Catalogue;
  json: Buffer;
  etag: string;
}

interface CatalogueStore {
  /** What the files say now or, while they have a mistake in them, the last good edition. */
  current(): Promise<Edition>;
  isUpToDate(): Promise<boolean>;
}

export interface WithCatalogues {
  catalogues: CatalogueStore;
}

const SOURCES = ['catalogue.json', 'moves.json'];

async function readEdition(mediaDir: string): Promise<Edition | { problems: string[] }> {
  const [videosText, movesText] = await Promise.all(
    SOURCES.map((name) => readFile(join(mediaDir, name), 'utf8')),
  );
  const movesFile = movesFileSchema.parse(JSON.parse(movesText));
  const files = await readdir(mediaDir, { recursive: true });
  const checked = checkCatalogueFile(videosText, { moves: movesFile.moves, files });
  if ('problems' in checked) return checked;

  const data = { ...movesFile, videos: checked.videos };
  const json = Buffer.from(JSON.stringify(data));
  // Weak, as the bytes differ by compression.
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  return { catalogue: openCatalogue(data), json, etag };
}

/** Looks at the files whenever it is asked, which also works on shared volumes that send no change events. */
export async function openCatalogueStore(
  mediaDir: string,
  log: Pick<FastifyBaseLogger, 'info' | 'error'>,
): Promise<CatalogueStore> {
  let edition: Edition | undefined;
  let upToDate = false;
  let lastSeen = { sources: '', listing: '' };

  const versionOf = (name: string): Promise<string> =>
    stat(join(mediaDir, name)).then(({ ino, size, ctimeMs }) => `${ino} ${size} ${ctimeMs}`, String);

  async function reloadIfChanged(): Promise<void> {
    const sources = (await Promise.all(SOURCES.map(versionOf))).join();
    if (upToDate && sources === lastSeen.sources) return;
    // The mistake may have been a film that had not been copied yet.
    const listing = await readdir(mediaDir, { recursive: true }).then(String, String);
    if (sources === lastSeen.sources && listing === lastSeen.listing) return;
    lastSeen = { sources, listing };

    const read = await readEdition(mediaDir).catch((error: unknown) => ({ problems: [String(error)] }));
    upToDate = !('problems' in read);
    if ('problems' in read) {
      const served = edition ? 'The last good one stays in service' : 'Phones keep the copy that they have';
      log.error(read, `The catalogue has mistakes in it. ${served}`);
    } else {
      edition = read;
      log.info({ videos: read.catalogue.videos.length }, 'Read the catalogue');
    }
  }

  const look = oneAtATime(reloadIfChanged);
  await look();
  return {
    async current() {
      await look();
      if (!edition) throw new ApiError('unavailable', 'The catalogue is unavailable');
      return edition;
    },
    async isUpToDate() {
      await look();
      return upToDate;
    },
  };
}
