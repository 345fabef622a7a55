import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { checkRecords } from '@coach/core/catalogue-file/check';
import { parseRecords } from '@coach/core/catalogue-file/json';
import { movesFileSchema } from '@coach/core/catalogue/move';
import type { Video } from '@coach/core/catalogue/video';

export const catalogueFileIn = (mediaDir: string): string => join(mediaDir, 'catalogue.json');

/** npm runs the studio in the project's root, but she names files from where she stands. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export const mediaDirOf = (option: string | undefined): string =>
  option ? typedPath(option) : resolve('media');

function refuse({ problems }: { problems: string[] }): never {
  throw new Error(problems.join('\n'));
}

/** The videos as the server would read them with `added` at the end of the file. Throws every mistake at once. */
export function checkedVideos(mediaDir: string, ...added: object[]): Video[] {
  const parsed = parseRecords(readFileSync(catalogueFileIn(mediaDir), 'utf8'));
  if ('problems' in parsed) refuse(parsed);

  const { moves } = movesFileSchema.parse(JSON.parse(readFileSync(join(mediaDir, 'moves.json'), 'utf8')));
  const files = readdirSync(mediaDir, { recursive: true, encoding: 'utf8' });
  const checked = checkRecords([...parsed.records, ...added], { moves, files });
  return 'problems' in checked ? refuse(checked) : checked.videos;
}
