import { FPS } from '@coach/core/catalogue/move';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blinkAt } from './blink';
import { scheduleOf } from './keys';
import { timelineOf } from './timeline';
import type { Move } from './types';

const SWAY: Move = {
  name: 'Sway',
  camera: { yaw: 0, pitch: 0 },
  poses: { middle: { at: [0, 0.88, 0] }, side: { at: [0.08, 0.86, 0] }, tall: { at: [0.08, 0.87, 0] } },
  steps: [
    { to: 'side', seconds: 0.5, hold: 0.2 },
    { to: 'middle', seconds: 0.3 },
  ],
};

const hips = (move: Move, frame: number) => timelineOf(move).frame(frame).skeleton.pelvis.position;

describe('a timeline', () => {
  it('plays a timed move at the speed written', () => {
    expect(timelineOf(SWAY)).toMatchObject({ frameCount: FPS, loopStart: 0 });
  });

  it('makes any rep last exactly as long as the table says, keeping its proportions', () => {
    const span = fc.double({ min: 0.05, max: 4, noNaN: true });
    fc.assert(
      fc.property(
        span,
        span,
        fc.integer({ min: 1, max: 8 }),
        fc.boolean(),
        (out, back, seconds, alternates) => {
          const steps = [
            { to: 'side', seconds: out },
            { to: 'middle', seconds: back },
          ];
          const { frameCount, keys } = scheduleOf({ ...SWAY, steps, seconds, alternates });
          expect(frameCount).toBe(seconds * FPS);
          expect(keys.at(-1)?.frame).toBeCloseTo(frameCount);
          expect(keys[1].frame / keys[2].frame).toBeCloseTo(out / (out + back));
        },
      ),
    );
  });

  it('follows one side of an alternating move with its mirror image', () => {
    const move = { ...SWAY, alternates: true };
    expect(hips(move, 15).x).toBeCloseTo(0.08);
    expect(hips(move, 45).x).toBeCloseTo(-0.08);
  });

  it('closes an alternating loop that starts on one side', () => {
    const steps = [{ to: 'side', seconds: 1, mirrored: true }];
    const move = { ...SWAY, poses: { side: SWAY.poses.side }, steps, alternates: true };
    expect([0, 30, 60].map((frame) => hips(move, frame).x.toFixed(2))).toEqual(['0.08', '-0.08', '0.08']);
  });

  it('enters a held pose once, then breathes in it', () => {
    const move = { ...SWAY, held: true, inhale: 'tall', steps: [{ to: 'side', seconds: 2 }] };
    const { loopStart, frameCount, frame } = timelineOf(move);
    const chest = (index: number) => frame(index).skeleton.chest.rotation;
    expect([loopStart, frameCount]).toEqual([60, 180]);
    expect([60, 120, 180].map((index) => hips(move, index).y.toFixed(3))).toEqual([
      '0.860',
      '0.870',
      '0.860',
    ]);
    expect(chest(60).angleTo(chest(180))).toBeCloseTo(0, 5);
    expect(chest(60).angleTo(chest(120))).toBeGreaterThan(0.01);
  });

  it('names a pose that is never reached', () => {
    expect(() => timelineOf(SWAY).frameOf('tall')).toThrow('"Sway" never reaches a pose called "tall"');
  });

  it('never joins a loop in the middle of a blink', () => {
    for (let length = 10; length < 1000; length++) {
      const schedule = { keys: [], loopStart: 45, frameCount: 45 + length };
      expect([44, 45, 44 + length].map((frame) => blinkAt(schedule, frame))).toEqual([0, 0, 0]);
    }
  });
});
