import { expect, it } from 'vitest';
import type { Checkpoint } from '../records/checkpoint';
import { workoutLogSchema } from '../records/log';
import { logOf, playedUnderHalf } from './outcome';

const checkpoint: Checkpoint = {
  id: 'workout-1',
  videoId: 'v1',
  startedAt: '2027-01-14T23:50:00.000Z',
  date: '2027-01-14',
  positionSec: 1800,
  playedSec: 899.6,
  cut: {},
  liveSessionId: 'session-1',
};

it('judges half by the seconds played, not by the place reached', () => {
  expect(playedUnderHalf(checkpoint, 1800)).toBe(true);
  expect(playedUnderHalf({ ...checkpoint, playedSec: 900 }, 1800)).toBe(false);
});

it('logs the seconds played, on the date that the workout started', () => {
  expect(
    workoutLogSchema.parse(logOf(checkpoint, 'Late Flow', { completed: true, effort: 7 }, 'day-4')),
  ).toEqual({
    id: 'workout-1',
    videoId: 'v1',
    title: 'Late Flow',
    planDayId: 'day-4',
    liveSessionId: 'session-1',
    startedAt: '2027-01-14T23:50:00.000Z',
    date: '2027-01-14',
    durationSec: 900,
    completed: true,
    effort: 7,
  });
});
