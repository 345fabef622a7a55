import { describe, expect, it } from 'vitest';
import { blinkAt } from '../motion/blink';
import { timelineOf } from '../motion/timeline';
import { loadMove } from '../moves/load';
import { picturesOf } from './likeness';

/** Each "picture" is the number of the frame that was drawn for it. */
async function film(id: string) {
  const timeline = timelineOf((await loadMove(id)).animation);
  const drawn: number[] = [];
  const draw = (frame: number) => {
    drawn.push(frame);
    return frame;
  };
  return { timeline, drawn, shown: [...picturesOf(timeline, draw)] };
}

describe('reusing pictures', () => {
  it('draws less than half of a breath, and no frame twice', async () => {
    const { drawn, shown } = await film('rest_standing');
    expect(shown).toHaveLength(120);
    expect(drawn.length).toBeLessThan(60);
    expect(new Set(drawn).size).toBe(drawn.length);
  });

  it('stands a picture in only for a frame that looks the same', async () => {
    const { timeline, shown } = await film('standing_w_squeeze');
    const fingertip = (frame: number) => timeline.frame(frame).skeleton.finger3L.position;
    shown.forEach((original, frame) => {
      expect(fingertip(original).distanceTo(fingertip(frame))).toBeLessThan(0.001);
      expect(blinkAt(timeline, original)).toBe(blinkAt(timeline, frame));
    });
  });
});
