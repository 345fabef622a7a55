import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockOffset, withProbe, type Probe } from './clock';

function probesOver(legs: number[][], offset: number) {
  return legs.reduce<Probe[]>((probes, [up, down], index) => {
    const clientTime = index * 2000;
    return withProbe(probes, { clientTime, serverTime: clientTime + up + offset }, clientTime + up + down);
  }, []);
}

test('slow, lopsided probes do not move the estimate', () => {
  const legs = [
    [900, 30],
    [30, 30],
    [40, 40],
    [20, 1500],
    [35, 35],
  ];
  expect(clockOffset(probesOver(legs, -243_000))).toBe(-243_000);
});

test('the estimate is within half the jitter, however far apart the clocks are', () => {
  const leg = fc.integer({ min: 25, max: 125 });
  fc.assert(
    fc.property(fc.array(fc.tuple(leg, leg), { minLength: 1 }), fc.integer(), (legs, offset) => {
      expect(Math.abs(clockOffset(probesOver(legs, offset)) - offset)).toBeLessThanOrEqual(50.001);
    }),
  );
});

test('old probes are forgotten, so a clock that slept is found again', () => {
  let probes = probesOver([[1, 1]], 0);
  for (let n = 0; n < 16; n++) probes = withProbe(probes, { clientTime: n, serverTime: n + 5050 }, n + 100);
  expect(clockOffset(probes)).toBe(5000);
});
