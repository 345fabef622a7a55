import type { Segment, Timeline } from '../cut/timeline';

/** Any more would be too narrow to see on a phone. */
const MOST_CHAPTERS = 12;

function lengthsBy(segments: Segment[], keyOf: (segment: Segment) => string): number[] {
  const lengths = new Map<string, number>();
  for (const segment of segments)
    lengths.set(keyOf(segment), (lengths.get(keyOf(segment)) ?? 0) + segment.durationSec);
  return [...lengths.values()];
}

/** The seconds in each piece of the progress bar: a piece for each round or, in a long workout, for each block. */
export function chapterLengths({ segments }: Timeline): number[] {
  const rounds = lengthsBy(segments, ({ block, round }) => `${block} ${round}`);
  return rounds.length <= MOST_CHAPTERS ? rounds : lengthsBy(segments, ({ block }) => `${block}`);
}
