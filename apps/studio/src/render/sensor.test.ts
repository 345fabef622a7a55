import { expect, test } from 'vitest';
import { Sensor } from './sensor';

/** How many spots a single pixel gets when triangle 0 covers its left half and triangle 1 its right. */
function spotCount(colours: number[], rightNearness: number) {
  const left = [1, -9, 1, -9, 1, 1, 1, 9, 1];
  const right = [1, -9, rightNearness, 1, 9, rightNearness, 9, 1, rightNearness];
  const screen = Float32Array.of(...left, ...right);
  const sensor = new Sensor({ width: 1, height: 1 });
  return sensor.expose(screen, Uint32Array.of(0, 1, 2, 3, 4, 5), Int8Array.from(colours)).count;
}

test('a plain pixel is shaded once', () => {
  expect(spotCount([2, 2], 1)).toBe(1);
});

test.each([
  ['an edge between colours', [2, 3], 1],
  ['patterned paint', [-1, -1], 1],
  ['one limb in front of another', [2, 2], 0.99],
])('%s gets every sample', (_, colours, rightNearness) => {
  expect(spotCount(colours, rightNearness)).toBe(4);
});
