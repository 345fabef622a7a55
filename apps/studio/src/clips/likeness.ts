import type { Vec } from '../math';
import { blinkAt } from '../motion/blink';
import type { Timeline } from '../motion/timeline';
import { BONES, pointOn } from '../skeleton';

/** The numbers that decide one frame's picture: her eyelids, and in metres three points on every bone. */
type Likeness = number[];

const LANDMARKS: Vec[] = [
  [0, 0, 0],
  [0, 0.1, 0],
  [0, 0, 0.1],
];
/** About a sixth of a pixel. */
const UNSEEN_METRES = 0.0003;

export function likenessesOf(timeline: Timeline): Likeness[] {
  return Array.from({ length: timeline.frameCount }, (_, index) => {
    const { skeleton } = timeline.frame(index);
    const likeness = [blinkAt(timeline, index)];
    for (const bone of BONES) {
      for (const landmark of LANDMARKS) pointOn(skeleton[bone], landmark).toArray(likeness, likeness.length);
    }
    return likeness;
  });
}

const looksAlike = (a: Likeness, b: Likeness): boolean =>
  a.every((value, i) => Math.abs(value - b[i]) < UNSEEN_METRES);

/** Every frame's picture in order. A breath out is the breath in reversed, so many are drawn only once. */
export function* picturesOf<Picture>(
  timeline: Timeline,
  draw: (frame: number) => Picture,
): Generator<Picture> {
  const likenesses = likenessesOf(timeline);
  const originals: number[] = [];
  for (const [frame, likeness] of likenesses.entries()) {
    originals.push(originals.find((earlier) => looksAlike(likenesses[earlier], likeness)) ?? frame);
  }
  const kept = new Map<number, Picture>();
  for (const [frame, original] of originals.entries()) {
    const picture = kept.get(original) ?? draw(original);
    if (originals.includes(original, frame + 1)) kept.set(original, picture);
    else kept.delete(original);
    yield picture;
  }
}
