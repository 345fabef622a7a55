import { clipPath, type Clip } from '../catalogue/move';
import type { Timeline } from './timeline';

/** The different clips that a cut plays. */
export function clipsOf(timeline: Timeline): Clip[] {
  const clips = new Map<string, Clip>();
  for (const { shots } of timeline.segments) {
    for (const { clip } of shots) clips.set(clip.md5, clip);
  }
  return [...clips.values()];
}

export function hasClipsOf(timeline: Timeline, paths: ReadonlySet<string>): boolean {
  return clipsOf(timeline).every((clip) => paths.has(clipPath(clip)));
}
