import { expect, test } from 'vitest';
import { positionAt } from '../playback';
import { entryPoint, hear, withSnapshot } from './room';

const lobby = { session: { id: 's', state: 'waiting' }, playback: null, partner: null };
const after = (...messages) => messages.reduce(hear, lobby);
const cmd = (seq, action, positionSec) => ({ type: 'cmd', action, positionSec, sentAt: 1000, seq });

test('the first play starts the session, and the position runs on from when it was sent', () => {
  const room = after(cmd(1, 'play', 10));
  expect(room.session.state).toBe('active');
  expect(positionAt(room.playback, 3500)).toBe(12.5);
});

test('a seek keeps a paused video paused and a playing one playing', () => {
  expect(positionAt(after(cmd(1, 'pause', 5), cmd(2, 'seek', 60)).playback, 3000)).toBe(60);
  expect(positionAt(after(cmd(1, 'play', 5), cmd(2, 'seek', 60)).playback, 3000)).toBe(62);
});

test('a heartbeat repairs a pause that never arrived', () => {
  const heartbeat = { type: 'sync', playing: false, positionSec: 60, sentAt: 2000, seq: 3 };
  expect(after(cmd(1, 'play', 0), heartbeat).playback).toMatchObject({ playing: false, positionSec: 60 });
});

test('a late command or an older snapshot does not undo a newer one', () => {
  const stale = { playing: true, positionSec: 0, sentAt: 0, seq: 1 };
  const room = after(cmd(5, 'pause', 60), cmd(4, 'play', 10), {
    ...lobby,
    type: 'state',
    playback: stale,
    partner: { status: 'active' },
  });
  expect(room.playback).toMatchObject({ playing: false, positionSec: 60 });
});

test('a partner keeps her name and count while she is away', () => {
  const join = { type: 'join', partner: { displayName: 'Guest', status: 'active', count: 0 } };
  const room = after(join, { type: 'rep', count: 12 }, { type: 'leave' });
  expect(room.partner).toEqual({ displayName: 'Guest', status: 'disconnected', count: 12 });
});

test('a guest who played on for minutes keeps her place when the host turns out to have stopped', () => {
  const stopped = { type: 'sync', playing: false, positionSec: 70, sentAt: 301_000, seq: 2 };
  expect(after(cmd(1, 'play', 60), stopped).setBack).toEqual({ fromSec: 360 });
  expect(after(cmd(1, 'play', 60), { ...stopped, positionSec: 350 }).setBack).toBeUndefined();
  expect(after(cmd(1, 'play', 600), cmd(2, 'seek', 70)).setBack).toBeUndefined();
});

test.each([
  ['joins a partner who played on', 'active', true, 100, 58, { positionSec: 160, playing: true }],
  ['waits at a pause', 'disconnected', false, 100, 58, { positionSec: 60, playing: false }],
  [
    'misses nothing if her partner left too',
    'disconnected',
    true,
    100,
    58,
    { positionSec: 58, playing: true },
  ],
  ['misses nothing if her partner stopped', 'paused', true, 100, 58, { positionSec: 58, playing: true }],
  ['keeps the rest of a workout that ran out', 'active', true, 900, 58, { positionSec: 58, playing: true }],
  [
    'finds the place on another phone',
    'disconnected',
    true,
    100,
    undefined,
    { positionSec: 61, playing: true },
  ],
])('she who comes back %s', (_name, status, playing, awaySec, ownSec, expected) => {
  const room = withSnapshot(undefined, {
    session: { state: 'active', positionSec: 61 },
    playback: { playing, positionSec: 60, sentAt: 0, seq: 1 },
    partner: { status },
  });
  expect(entryPoint(room, { serverTime: awaySec * 1000, durationSec: 600, ownSec })).toEqual(expected);
});
