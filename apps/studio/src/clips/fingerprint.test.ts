import { describe, expect, it } from 'vitest';
import type { Move } from '../motion/types';
import { loadMove } from '../moves/load';
import { fingerprintOf } from './fingerprint';

const march = await loadMove('march_in_place');
const original = fingerprintOf(march);
const { poses } = march.animation;

const changed = (change: Partial<Move>) =>
  fingerprintOf({ ...march, animation: { ...march.animation, ...change } });

describe("a move's fingerprint", () => {
  it('ignores its words and poses that are never shown', () => {
    expect(fingerprintOf({ ...march, cues: [], instructions: [] })).toBe(original);
    expect(changed({ name: 'Walk on the spot', poses: { ...poses, unused: {} } })).toBe(original);
  });

  it.each<[string, Partial<Move>]>([
    ['a pose', { poses: { ...poses, up: { ...poses.up, head: { turn: 3 } } } }],
    ['the tempo', { seconds: 2 }],
    ['the camera', { camera: { yaw: 1, pitch: 1 } }],
    ['the kit', { dumbbells: 'pair' }],
  ])('changes with %s', (_, change) => {
    expect(changed(change)).not.toBe(original);
  });

  it('changes with the pose of the still', () => {
    expect(fingerprintOf({ ...march, stillPose: 'down' })).not.toBe(original);
  });
});
