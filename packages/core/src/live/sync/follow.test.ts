import fc from 'fast-check';
import { expect, test } from 'vitest';
import { follow, FOLLOW_TICK_MS, NEW_FOLLOWER } from './follow';

/** A host, and a guest whose player takes `seekMs` for each seek and runs at `speed`. */
function pair({ seekMs = 100, speed = 1, guestSec = 100 } = {}) {
  const host = { playing: true, positionSec: 100 };
  const guest = { positionSec: guestSec, busyUntil: 0, seeks: 0, playedMs: 0, rates: new Set() };
  let follower = NEW_FOLLOWER;
  let now = 0;

  function tick() {
    const seen = { buffering: now < guest.busyUntil, positionSec: guest.positionSec };
    const step = follow(follower, { now, host: { ...host }, guest: seen, durationSec: 3600 });
    const { playing, rate, seekSec } = step.orders;
    follower = step.follower;
    guest.rates.add(rate);
    if (seekSec !== undefined)
      Object.assign(guest, { positionSec: seekSec, busyUntil: now + seekMs, seeks: guest.seeks + 1 });
    if (playing && now >= guest.busyUntil) {
      guest.positionSec += (FOLLOW_TICK_MS / 1000) * rate * speed;
      guest.playedMs += FOLLOW_TICK_MS;
    }
    if (host.playing) host.positionSec += FOLLOW_TICK_MS / 1000;
    now += FOLLOW_TICK_MS;
  }

  function run(ms: number) {
    for (const end = now + ms; now < end;) tick();
    return Math.abs(host.positionSec - guest.positionSec);
  }

  function stall(ms: number) {
    guest.busyUntil = now + ms;
    run(ms);
  }

  return { host, guest, run, stall };
}

test('a guest in step is left alone', () => {
  const { guest, run } = pair({ guestSec: 99.98 });
  run(60_000);
  expect([guest.seeks, ...guest.rates]).toEqual([0, 1]);
});

test.each([99.8, 100.2])('a small drift from %d is worked off without a seek', (guestSec) => {
  const { guest, run } = pair({ guestSec });
  expect(run(5000)).toBeLessThanOrEqual(0.01);
  expect(guest.seeks).toBe(0);
});

test('the time that a play takes to reach her is made up within two seconds', () => {
  const { guest, run } = pair({ guestSec: 99.7 });
  expect(run(2000)).toBeLessThan(0.06);
  expect(guest.seeks).toBe(0);
});

test('one seek brings her back within a second of a stall', () => {
  const { guest, run, stall } = pair({ seekMs: 300 });
  stall(1200);
  expect(run(800)).toBeLessThan(0.06);
  expect(guest.seeks).toBe(1);
});

test('a pause stops her on the frame of the host', () => {
  const { host, guest, run } = pair({ guestSec: 100.15 });
  host.playing = false;
  expect(run(5000)).toBe(0);
  expect([guest.seeks, guest.playedMs]).toEqual([1, 0]);
});

test('when the host finishes, a guest who is a frame behind finishes too', () => {
  const { host, guest, run } = pair({ guestSec: 3599.98 });
  Object.assign(host, { playing: false, positionSec: 3600 });
  run(1000);
  expect(guest.positionSec).toBe(3600);
});

test('a host who skips again and again is followed at once each time', () => {
  const { host, run } = pair();
  for (const skip of [45, 45, -80, 45, 45]) {
    host.positionSec += skip;
    expect(run(800)).toBeLessThan(0.06);
  }
});

test('whatever the gap and however slow her seeks, up to 5 s, three of them put her in step', () => {
  const gaps = fc.double({ min: -90, max: 90, noNaN: true });
  fc.assert(
    fc.property(gaps, fc.integer({ min: 0, max: 5000 }), (gap, seekMs) => {
      const { guest, run } = pair({ seekMs, guestSec: 100 + gap });
      expect(run(30_000)).toBeLessThanOrEqual(0.026);
      expect(guest.seeks).toBeLessThanOrEqual(3);
    }),
  );
});

test.each([{ seekMs: 12_000 }, { speed: 0.6 }])(
  'a phone that can never keep up (%j) still plays most of the time',
  (phone) => {
    const { guest, run } = pair(phone);
    run(600_000);
    expect(guest.seeks).toBeLessThan(25);
    expect(guest.playedMs).toBeGreaterThan(360_000);
  },
);
