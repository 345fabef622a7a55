import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { tidyRecord } from '@coach/core/catalogue-file/tidy';
import { placeOf } from '@coach/core/catalogue-file/json';
import { videoSchema } from '@coach/core/catalogue/schemas';
import type { Video } from '@coach/core/catalogue/video';
import { catalogueFileIn, readRecords, writeRecords } from '../catalogue-file';
import { mediaDirOf } from '../cli/options';
import { readMoveTable } from '../moves/table';
import { compose } from './compose';
import { ORDERS } from './orders';

function videoOf(record: object, index: number): Video {
  const video = videoSchema.safeParse(tidyRecord(record));
  if (video.success) return video.data;
  const [{ path, message }] = video.error.issues;
  throw new Error(`${placeOf(index, record, path[0])}: ${message}`);
}

/** Adds the workouts that the recipes call for to the catalogue file, after the records that it has. */
export function run(args: string[]): void {
  const { values } = parseArgs({ args, options: { media: { type: 'string' } } });
  const file = catalogueFileIn(mediaDirOf(values.media));
  const records = existsSync(file) ? readRecords(file) : [];
  const added = compose(ORDERS, records.map(videoOf), readMoveTable());
  if (added.length > 0) writeRecords(file, [...records, ...added]);
  console.log(`Kept ${records.length} records and added ${added.length}.`);
}
