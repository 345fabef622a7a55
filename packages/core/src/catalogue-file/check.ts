import { z } from 'zod';
import { videoSchema } from '../catalogue/schemas';
import type { Video } from '../catalogue/video';
import { isRecord, parseRecords, placeOf } from './json';
import { mediaUrlFinder } from './media-url';
import { tidyRecord } from './tidy';

/** What the records may refer to. */
interface MediaStore {
  moves: readonly { id: string }[];
  /** Every path in the media folder, relative to it. */
  files: readonly string[];
}

type Checked = { videos: Video[] } | { problems: string[] };

type Mistake = [field: PropertyKey | undefined, what: string];

const LONGEST_SEC = 4 * 60 * 60;
const SECONDS = `must be a whole number of seconds from 1 to ${LONGEST_SEC}, such as 900 for 15 minutes`;

const recordSchema = z.strictObject({
  ...videoSchema.shape,
  // An id becomes part of addresses and file names.
  id: z.string().regex(/^[\w-]{1,80}$/, 'must be 1 to 80 of the letters a to z, digits, - and _'),
  durationSec: z.int(SECONDS).min(1, SECONDS).max(LONGEST_SEC, SECONDS),
});

const KINDS: Record<string, string> = {
  string: 'text in double quotes',
  array: 'a list in square brackets',
  object: 'a record in curly brackets',
};

const inPlainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'is missing';
  if (issue.code === 'too_small' && issue.origin === 'string') return 'is empty';
  if (issue.code === 'invalid_type') return `must be ${KINDS[issue.expected] ?? 'a whole number'}`;
  if (issue.code === 'invalid_value') {
    return `${JSON.stringify(issue.input)} is not one of ${issue.values.join(', ')}`;
  }
};

function mistakesIn(issue: z.core.$ZodIssue): Mistake[] {
  if (issue.code !== 'unrecognized_keys') return [[issue.path[0], issue.message]];
  return issue.keys.map((key) => [key, 'is not a field of a record: check its spelling']);
}

function unknownMoves(video: Video, moveIds: ReadonlySet<string>): Mistake[] {
  const scripted = new Set(video.script?.flatMap((block) => block.steps.map(([id]) => id)));
  const named: [string, string][] = [...scripted].map((id) => ['script', id]);
  if (video.coverMoveId) named.push(['coverMoveId', video.coverMoveId]);
  return named.filter(([, id]) => !moveIds.has(id)).map(([field, id]) => [field, `there is no move "${id}"`]);
}

/** Every mistake in a list of records, each with its record and field, or else the videos. */
export function checkRecords(records: readonly unknown[], store: MediaStore): Checked {
  const moveIds = new Set(store.moves.map(({ id }) => id));
  const findUrl = mediaUrlFinder([...store.files, ...store.moves.map(({ id }) => `moves/${id}.webp`)]);
  const firstWithId = new Map<string, number>();
  const videos: Video[] = [];

  function repeatedId(record: unknown, index: number): Mistake[] {
    if (!isRecord(record) || typeof record.id !== 'string') return [];
    const first = firstWithId.get(record.id.toLowerCase()) ?? index;
    firstWithId.set(record.id.toLowerCase(), first);
    return first === index ? [] : [['id', `record ${first + 1} has the same id`]];
  }

  function resolveFiles(video: Video): Mistake[] {
    // An animated workout's stream is stitched when it is asked for.
    const fields = video.script ? (['thumbUrl'] as const) : (['thumbUrl', 'streamUrl'] as const);
    return fields.flatMap((field): Mistake[] => {
      const url = findUrl(video[field]);
      if (!url) return [[field, `there is no file "${video[field]}" in the media folder`]];
      video[field] = url;
      return [];
    });
  }

  function read(record: unknown): Mistake[] {
    const { data: video, error } = recordSchema.safeParse(record, { error: inPlainWords });
    if (!video) return error.issues.flatMap(mistakesIn);
    videos.push(video);
    return [...resolveFiles(video), ...unknownMoves(video, moveIds)];
  }

  const problems = records.map(tidyRecord).flatMap((record, index) => {
    const mistakes = [...repeatedId(record, index), ...read(record)];
    return mistakes.map(([field, what]) => `${placeOf(index, record, field)}: ${what}`);
  });
  return problems.length > 0 ? { problems } : { videos };
}

/** Reads the text of `media/catalogue.json`, which a content editor may have changed by hand. */
export function checkCatalogueFile(text: string, store: MediaStore): Checked {
  const parsed = parseRecords(text);
  return 'problems' in parsed ? parsed : checkRecords(parsed.records, store);
}
