import { expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor } from '../../test/plans';
import { traitsOf } from '../catalogue/traits';
import { editsFor, moveTargets } from './edits';
import { suggestionsFor } from './suggestions';

/** Her week is strength, cardio, rest, strength, rest, strength, rest. */
const dayOf = (her: Diary, index: number) => her.schedule.days[index];

test('a swapped day takes the new baseline, and adaptation changes only its targets', () => {
  const her = new Diary();
  const { videos, moveById } = her.fitting.catalogue;
  const [video] = videos.filter(({ category, level }) => category === 'strength' && level === 'beginner');
  const { baseline } = traitsOf(video, moveById);
  her.edit(dayOf(her, 22), { type: 'swap', videoId: video.id });
  expect(her.schedule.plan.manuallyEdited).toBe(true);
  expect(dayOf(her, 22)).toMatchObject({ baseline, targetReps: baseline?.reps });

  her.train(5).train(5).train(5);
  expect(dayOf(her, 22)).toMatchObject({
    videoId: video.id,
    targetReps: Math.round(1.3 * Number(baseline?.reps)),
  });
});

test('the first suggestion for a day breaks no rule', () => {
  const her = new Diary({}, { limits: ['knees'] });
  const [first] = suggestionsFor(her.schedule, dayOf(her, 1), her.fitting);
  expect(her.edit(dayOf(her, 1), { type: 'swap', videoId: first.id })).toBeUndefined();
  expect(dayOf(her, 1).videoId).toBe(first.id);
});

test('moving onto a workout swaps the two', () => {
  const her = new Diary();
  const [monday, tuesday] = her.schedule.days;
  her.edit(monday, { type: 'move', toDayId: tuesday.id });
  expect(dayOf(her, 0)).toMatchObject({ date: monday.date, videoId: tuesday.videoId, targetReps: undefined });
  expect(dayOf(her, 1)).toMatchObject({
    date: tuesday.date,
    videoId: monday.videoId,
    targetReps: monday.targetReps,
  });
});

test('an edit that breaks a rule gets a note and stands, and no other day pays for it', () => {
  const her = new Diary();
  const before = her.schedule.days;
  expect(her.edit(before[5], { type: 'move', toDayId: before[4].id })).toBe(
    'Week 1 works the same muscles two days running.',
  );
  expect(her.schedule.days.map(({ videoId }) => videoId)).toEqual(
    before
      .map(({ videoId }) => videoId)
      .with(4, before[5].videoId)
      .with(5, undefined),
  );
});

test('a missed workout moves only to a free day ahead, and is no longer missed', () => {
  const her = new Diary().wait(1);
  const [first] = moveTargets(her.schedule, dayOf(her, 0), her.today);
  her.edit(dayOf(her, 0), { type: 'move', toDayId: first.id });
  expect(her.schedule.days.slice(0, 3)).toMatchObject([
    { isRest: true, status: 'pending' },
    {},
    { isRest: false, status: 'pending' },
  ]);
});

test.each([
  { type: 'rest', isRest: true },
  { type: 'delete', isRest: false },
] as const)('$type takes a day out of the rate, and can be undone', ({ type, isRest }) => {
  const her = new Diary();
  const { videoId, targetReps } = dayOf(her, 10);
  her.edit(dayOf(her, 10), { type });
  expect(dayOf(her, 10)).toMatchObject({ isRest, videoId: undefined, targetReps: undefined });
  her.edit(dayOf(her, 10), { type: 'put_back' });
  expect(dayOf(her, 10)).toMatchObject({ isRest: false, videoId, targetReps });

  her.edit(dayOf(her, 0), { type });
  expect(her.train(5).schedule.plan.difficultyFactor).toBe(1.1);
});

test('skipping is no edit to the plan, and can be undone', () => {
  const her = new Diary().wait(1);
  her.edit(dayOf(her, 0), { type: 'skip' });
  expect([dayOf(her, 0).status, her.schedule.plan.manuallyEdited]).toEqual(['skipped', false]);
  her.edit(dayOf(her, 0), { type: 'unskip' });
  expect(dayOf(her, 0).status).toBe('missed');
});

test('done days and settled weeks are locked', () => {
  const her = new Diary().wait(7);
  her.log(aLogFor(dayOf(her, 7)));
  const before = her.schedule;
  for (const day of [dayOf(her, 0), dayOf(her, 7)]) {
    expect(editsFor(before, day, her.today)).toEqual([]);
    her.edit(day, { type: 'delete' });
    her.edit(dayOf(her, 8), { type: 'move', toDayId: day.id });
  }
  expect(her.schedule).toBe(before);
});
