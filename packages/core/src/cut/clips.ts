import type { Clip } from '../catalogue/move';
import type { Timeline } from './timeline';

/** The different clips that a cut plays. */
export function clipsOf(timeline: Timeline): Clip[] {
  const clips = new Map<string, Clip>();
  let last: Clip | undefined;
  for (const segment of timeline.segments) {
    for (const { clip } of segment.shots) {
      if (clip !== last) clips.set(clip.md5, clip);
      last = clip;
    }
  }
  return [...clips.values()];
}
