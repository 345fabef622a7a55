import { expect, test } from 'vitest';
import { hear, hostPosition } from './room';

const lobby = { session: { id: 's', state: 'waiting' }, playback: null, partner: null };
const after = (...messages) => messages.reduce(hear, lobby);
const cmd = (seq, action, positionSec) => ({ type: 'cmd', action, positionSec, sentAt: 1000, seq });

test('the first play starts the session, and the position runs on from when it was sent', () => {
  const room = after(cmd(1, 'play', 10));
  expect(room.session.state).toBe('active');
  expect(hostPosition(room.playback, 3500)).toBe(12.5);
});

test('a seek keeps a paused video paused and a playing one playing', () => {
  expect(hostPosition(after(cmd(1, 'pause', 5), cmd(2, 'seek', 60)).playback, 3000)).toBe(60);
  expect(hostPosition(after(cmd(1, 'play', 5), cmd(2, 'seek', 60)).playback, 3000)).toBe(62);
});

test('a heartbeat repairs a pause that never arrived', () => {
  const heartbeat = { type: 'sync', playing: false, positionSec: 60, sentAt: 2000, seq: 3 };
  expect(after(cmd(1, 'play', 0), heartbeat).playback).toMatchObject({ playing: false, positionSec: 60 });
});

test('a late command or an older snapshot does not undo a newer one', () => {
  const stale = { playing: true, positionSec: 0, sentAt: 0, seq: 1 };
  const room = after(cmd(5, 'pause', 60), cmd(4, 'play', 10), { ...lobby, type: 'state', playback: stale });
  expect(room.playback).toMatchObject({ playing: false, positionSec: 60 });
});

test('a partner keeps her name and count while she is away', () => {
  const join = { type: 'join', partner: { displayName: 'Guest', status: 'active', count: 0 } };
  const room = after(join, { type: 'rep', count: 12 }, { type: 'leave' });
  expect(room.partner).toEqual({ displayName: 'Guest', status: 'disconnected', count: 12 });
});
