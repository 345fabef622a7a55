import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyRecords } from '../../test/any-records';
import { Diary } from '../../test/diary';
import { aLogFor } from '../../test/plans';
import { aLog, aProfile, recordsWith, sketchedPlan } from '../../test/records';
import { totalsOf } from '../progress/totals';
import type { Records } from './records';
import { restore } from './restore';

const restored = (here: Records, backup: Records) => recordsWith(restore(here, backup).records);

const monday = aLog({ date: '2027-01-04', planDayId: 'old-day-0' });
const backup = recordsWith({
  profile: aProfile(),
  plans: [sketchedPlan('2027-01-04', 'D.P.P..', 'old')],
  logs: [monday],
});

test('restoring twice is the same as restoring once', () => {
  fc.assert(
    fc.property(anyRecords, anyRecords, (here, other) => {
      const once = restored(here, other);
      expect(restored(once, other)).toEqual(once);
      expect(restore(once, other)).toMatchObject({ addedLogs: 0, correctedLogs: 0 });
    }),
    { numRuns: 300 },
  );
});

test('no log, later edit or limit is lost, and one plan at most is active', () => {
  fc.assert(
    fc.property(anyRecords, anyRecords, (here, other) => {
      const { logs, fit, plans } = restore(here, other).records;
      for (const { id, editedAt = '' } of [...here.logs, ...other.logs]) {
        const copies = logs.filter((log) => log.id === id);
        expect(copies.map((copy) => (copy.editedAt ?? '') >= editedAt)).toEqual([true]);
      }
      expect(fit.limits).toEqual(expect.arrayContaining(here.fit.limits));
      expect(plans.filter(({ plan }) => plan.status === 'active').length).toBeLessThanOrEqual(1);
    }),
  );
});

test('an older backup leaves her newer profile, plan and logs as they are', () => {
  const here = recordsWith({
    profile: aProfile({ goal: 'endurance' }),
    plans: [sketchedPlan('2027-01-04', 'D.D.P..', 'old')],
    logs: [
      { ...monday, effort: 9, editedAt: '2027-01-05T09:00:00.000Z' },
      aLog({ date: '2027-01-06', planDayId: 'old-day-2' }),
    ],
  });
  expect(restored(here, backup)).toEqual(here);
});

test('on a new phone the backup replaces the plan that she made to get in', () => {
  const here = recordsWith({
    profile: aProfile({ id: 'new' }),
    plans: [sketchedPlan('2027-01-07', 'P.P.P..')],
  });
  expect(restored(here, backup)).toEqual(backup);
});

test('once she has trained on the new phone, the old plan becomes history', () => {
  const here = recordsWith({
    profile: aProfile({ id: 'new' }),
    plans: [sketchedPlan('2027-01-07', 'D.P.P..', 'fresh')],
    logs: [aLog({ date: '2027-01-07', planDayId: 'fresh-day-0' })],
  });
  expect(restored(here, backup).plans.map(({ plan, days }) => [plan.id, plan.status, days.length])).toEqual([
    ['old', 'replaced', 1],
    ['fresh', 'active', 7],
  ]);
});

test('a log that comes back makes its day done again', () => {
  const here = recordsWith({
    profile: aProfile(),
    plans: [sketchedPlan('2027-01-04', 'M.D.P..', 'old')],
    logs: [aLog({ date: '2027-01-06', planDayId: 'old-day-2' })],
  });
  expect(restored(here, backup).plans).toEqual([sketchedPlan('2027-01-04', 'D.D.P..', 'old')]);
});

test('a later correction to “stopped early” takes its day back', () => {
  const corrected = {
    ...backup,
    logs: [{ ...monday, completed: false, editedAt: '2027-01-05T09:00:00.000Z' }],
  };
  expect(restored(backup, corrected).plans[0].days[0].status).toBe('missed');
});

test('a workout that she finished on the other phone is no longer under way on this one', () => {
  const checkpoint = { ...monday, positionSec: 60, playedSec: 60, cut: {} };
  expect(restored({ ...backup, logs: [], checkpoint }, backup).checkpoint).toBeNull();
});

describe('with two devices', () => {
  const recordsOf = ({ profile, plans, logs }: Diary) => recordsWith({ profile, plans, logs });

  test('a plan that ran out on the one she never uses costs her nothing', () => {
    const phone = new Diary().train(7).train(7).train(7).train(7).regenerate().train(7);
    const tablet = new Diary({ id: 'tablet' }, {}, '2027-01-06');
    tablet.log(aLogFor(tablet.schedule.days[0])).wait(33);
    const totals = { workouts: 21, completionRate: 1, streak: 21 };
    expect(totalsOf(restored(recordsOf(phone), recordsOf(tablet)))).toEqual(totals);
    expect(totalsOf(restored(recordsOf(tablet), recordsOf(phone)))).toEqual(totals);
  });

  test('a done day that opened a new plan on one of them counts once', () => {
    const [phone, tablet] = [new Diary(), new Diary()].map((her) =>
      her.wait(1).log(aLogFor(her.schedule.days[1])),
    );
    phone.wait(2).log(aLogFor(phone.schedule.days[3]));
    expect(totalsOf(restored(recordsOf(phone), recordsOf(tablet.regenerate()))).streak).toBe(2);
  });

  test('a next plan that only the backup has becomes her plan', () => {
    const her = new Diary().train(5).wait(21);
    const here = recordsOf(her);
    expect(restored(here, recordsOf(her.regenerate())).plans).toEqual(her.plans);
  });
});
