import { expect, test } from 'vitest';
import type { Kit } from '../model/kit';
import { PALETTE } from '../model/palette';
import type { Move } from '../motion/types';
import { shotOf } from './shot';
import { toByte } from './tone';

const SIDE = 160;
const OPENING_ARMS: Move = {
  name: 'Test',
  camera: { yaw: 20, pitch: 8 },
  poses: {
    narrow: { hands: { aim: [0, -0.3, 1], elbow: 'down', palm: 'in', curl: 1 } },
    wide: { hands: { aim: [1, -0.3, 0.5], elbow: 'down', palm: 'front', curl: 1 } },
  },
  steps: [
    { to: 'wide', seconds: 1 },
    { to: 'narrow', seconds: 1 },
  ],
};

const shotWith = (kit: Kit) => shotOf({ ...OPENING_ARMS, ...kit }, { width: SIDE, height: SIDE });
const pixelsOf = (rgb: Uint8Array) =>
  Array.from({ length: SIDE * SIDE }, (_, n) => [...rgb.subarray(n * 3, n * 3 + 3)]);
const isOnEdge = (n: number) => [n % SIDE, Math.floor(n / SIDE)].some((at) => at === 0 || at === SIDE - 1);

test('a frame does not depend on the frames drawn before it', () => {
  const shot = shotWith({ dumbbells: 'pair' });
  const first = shot.render(30);
  expect(shot.render(7)).not.toEqual(first);
  expect(shot.render(30)).toEqual(first);
});

test.each<[string, Kit]>([
  ['mat', {}],
  ['chair', { chair: { at: [0.5, -0.5] } }],
  ['wall', { wall: { side: 'back', distance: 0.2 } }],
])('with a %s the edges of the picture are the flat stage colour', (_, kit) => {
  const edges = pixelsOf(shotWith(kit).render(30)).filter((_pixel, n) => isOnEdge(n));
  expect(new Set(edges.map(String))).toEqual(new Set([String(PALETTE.studio.map(toByte))]));
});

test('the band stretches as her hands part', () => {
  const shot = shotWith({ band: 'hands' });
  const bandLength = (frame: number) => {
    const columns = pixelsOf(shot.render(frame)).flatMap(([r, g, b], n) =>
      r > g && g - b > 65 ? n % SIDE : [],
    );
    return Math.max(...columns) - Math.min(...columns);
  };
  expect(bandLength(0)).toBeGreaterThan(0);
  expect(bandLength(30)).toBeGreaterThan(3 * bandLength(0));
});
