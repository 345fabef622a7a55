import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkRecords } from '@coach/core/catalogue-file/check';
import { isRecord, parseRecords, placeOf } from '@coach/core/catalogue-file/json';
import { movesFileSchema } from '@coach/core/catalogue/schemas';
import type { Video } from '@coach/core/catalogue/video';
import { writeWhole } from './write-whole';

export const catalogueFileIn = (mediaDir: string): string => join(mediaDir, 'catalogue.json');

function refuse({ problems }: { problems: string[] }): never {
  throw new Error(problems.join('\n'));
}

function entriesIn(file: string): unknown[] {
  const parsed = parseRecords(readFileSync(file, 'utf8'));
  return 'problems' in parsed ? refuse(parsed) : parsed.records;
}

/** The videos as the server would read them with `added` at the end of the file. Throws every mistake at once. */
export function checkedVideos(mediaDir: string, ...added: object[]): Video[] {
  const entries = entriesIn(catalogueFileIn(mediaDir));
  const { moves } = movesFileSchema.parse(JSON.parse(readFileSync(join(mediaDir, 'moves.json'), 'utf8')));
  const files = readdirSync(mediaDir, { recursive: true, encoding: 'utf8' });
  const checked = checkRecords([...entries, ...added], { moves, files });
  return 'problems' in checked ? refuse(checked) : checked.videos;
}

/** The records of a catalogue file just as they were written, with any fields that we do not know. */
export function readRecords(file: string): Record<string, unknown>[] {
  return entriesIn(file).map((record, index) => {
    if (!isRecord(record)) throw new Error(`${placeOf(index, record)} is not a record in curly brackets`);
    return record;
  });
}

function fieldText([name, value]: [string, unknown]): string {
  const start = `    ${JSON.stringify(name)}: `;
  if (name !== 'script' || !Array.isArray(value)) return start + JSON.stringify(value);
  return `${start}[\n${value.map((block) => `      ${JSON.stringify(block)}`).join(',\n')}\n    ]`;
}

function recordText(record: object): string {
  const fields = Object.entries(record).filter(([, value]) => value !== undefined);
  return `  {\n${fields.map(fieldText).join(',\n')}\n  }`;
}

/** Writes a line for each field and each block, for editing by hand. */
export function writeRecords(file: string, records: readonly object[]): void {
  writeWhole(file, `[\n${records.map(recordText).join(',\n')}\n]\n`);
}
