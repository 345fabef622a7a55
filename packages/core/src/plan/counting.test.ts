import { expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor } from '../../test/plans';
import { aLog } from '../../test/records';
import { dayFor } from './counting';

const monday = new Diary().schedule.days[0];
const videoId = monday.videoId ?? '';
const statusOf = (her: Diary) => her.plans[0].days[0].status;
const matchFor = (her: Diary, id: string) => dayFor(her.plans, id, her.today);

test('the planned video counts for its day however she reached it, and another only if she says so', () => {
  const her = new Diary();
  expect(matchFor(her, videoId)).toMatchObject({ day: monday, ask: false });
  expect(matchFor(her, 'another')).toMatchObject({ day: monday, ask: true });
  expect(statusOf(new Diary().log(aLog({ videoId })))).toBe('done');
  expect(statusOf(new Diary().log(aLog({ videoId: 'another' })))).toBe('pending');
  expect(statusOf(new Diary().log(aLog({ videoId: 'another', planDayId: monday.id })))).toBe('done');
});

test('nothing counts for a rest day or a done one', () => {
  expect(matchFor(new Diary().wait(2), 'another')).toBeUndefined();
  expect(matchFor(new Diary().log(aLogFor(monday)), videoId)).toBeUndefined();
});

test('a missed day can be made up within its week only', () => {
  expect(statusOf(new Diary().wait(6).log(aLog({ videoId, date: '2027-01-10' })))).toBe('done');
  expect(statusOf(new Diary().wait(9).log(aLogFor(monday, { date: '2027-01-13' })))).toBe('missed');
});

test('a workout added for an earlier date counts for that date, even in a settled week', () => {
  const her = new Diary().wait(9).log(aLog({ videoId }));
  expect([statusOf(her), her.schedule.plan.difficultyFactor]).toEqual(['done', 0.9]);
});

test('a day follows its log through corrections', () => {
  const her = new Diary().log(aLogFor(monday, { completed: false }));
  expect(statusOf(her)).toBe('pending');
  expect(statusOf(her.wait(1).log(aLogFor(monday)))).toBe('done');
  expect(statusOf(her.log(aLogFor(monday, { date: '2027-01-02' })))).toBe('missed');
  expect(her.logs).toMatchObject([{ planDayId: undefined }]);
});

test('a day stays done until the last of its logs is deleted', () => {
  const her = new Diary().log(aLogFor(monday, { id: 'one' })).log(aLogFor(monday, { id: 'two' }));
  expect(statusOf(her.deleteLog('one'))).toBe('done');
  expect(statusOf(her.deleteLog('two'))).toBe('pending');
});

test('a make-up keeps its day when its log is corrected under a newer plan', () => {
  const her = new Diary()
    .wait(2)
    .log(aLogFor(monday, { date: '2027-01-06' }))
    .regenerate();
  expect(statusOf(her.log({ ...her.logs[0], effort: 8 }))).toBe('done');
});
