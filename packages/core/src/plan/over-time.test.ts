import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor } from '../../test/plans';
import { anyFit, anyTrainee } from '../../test/trainees';
import { addDays } from '../calendar/date';
import { capsOf } from './caps';
import { faultsIn } from './edits';
import { openWeek } from './pace';
import { scheduleSchema } from './schemas';

const RUNS = { numRuns: 40 };

const pick = <T>(items: readonly T[], choice: number) => items[choice % items.length];
const effort = fc.integer({ min: 1, max: 10 });
const event = <Kind extends string, Fields extends object>(
  kind: Kind,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields).map((values) => ({ kind, ...(values as Fields) }));

const anyEvent = fc.oneof(
  event('wait', { days: fc.integer({ min: 1, max: 9 }) }),
  event('train', { effort }),
  event('log', { effort, completed: fc.boolean(), choice: fc.nat() }),
  event('delete_log', { choice: fc.nat() }),
  event('swap', { choice: fc.nat(), other: fc.nat() }),
  event('move', { choice: fc.nat(), other: fc.nat() }),
  event('edit', { choice: fc.nat(), type: fc.constantFrom('rest', 'delete', 'put_back', 'skip', 'unskip') }),
  event('refit', { fit: anyFit }),
  event('accept', {}),
);
type Event = typeof anyEvent extends fc.Arbitrary<infer Value> ? Value : never;
const anyLife = fc.array(anyEvent, { maxLength: 16, size: 'max' });

function live(her: Diary, happening: Event) {
  const { days } = her.schedule;
  switch (happening.kind) {
    case 'wait':
      return her.wait(happening.days);
    case 'train':
      return her.train(happening.effort);
    case 'log': {
      const { effort, completed, choice } = happening;
      const day = pick(
        days.filter(({ date, videoId }) => videoId && date <= her.today),
        choice,
      );
      return day && her.log(aLogFor(day, { effort, completed }));
    }
    case 'delete_log':
      return her.logs.length > 0 && her.deleteLog(pick(her.logs, happening.choice).id);
    case 'swap':
      return her.edit(pick(days, happening.choice), {
        type: 'swap',
        videoId: pick(her.fitting.catalogue.videos, happening.other).id,
      });
    case 'move':
      return her.edit(pick(days, happening.choice), {
        type: 'move',
        toDayId: pick(days, happening.other).id,
      });
    case 'edit':
      return her.edit(pick(days, happening.choice), { type: happening.type });
    case 'refit':
      return her.refit(happening.fit);
    case 'accept':
      return her.accept();
  }
}

/** Whatever is untrue of her plan that should always be true. */
function flawsOf(her: Diary) {
  const { plan, days } = scheduleSchema.parse(her.schedule);
  const tenths = Math.round(10 * plan.difficultyFactor);
  const flaws: string[] = [];
  const demand = (what: string, holds: boolean) => holds || flaws.push(what);

  demand(
    '28 days in a row',
    days.length === 28 && days.every(({ date }, index) => date === addDays(plan.startDate, index)),
  );
  demand(
    'a factor in whole tenths, within her cap',
    plan.difficultyFactor === tenths / 10 && tenths <= capsOf(her.fitting.fit).tenths,
  );
  demand('one active plan at most', her.plans.filter((each) => each.plan.status === 'active').length <= 1);
  for (const day of days) {
    const isLogged = her.logs.some(({ planDayId, completed }) => completed && planDayId === day.id);
    const due = isLogged ? 'done' : day.date < her.today ? 'missed' : 'pending';
    demand(
      `status of ${day.date}`,
      day.videoId ? day.status === due || (day.status === 'skipped' && !isLogged) : day.status === 'pending',
    );
    demand(`rest on ${day.date}`, !(day.isRest && day.videoId));
    if (day.status === 'pending' && day.videoId && day.baseline) {
      demand(`reps on ${day.date}`, day.targetReps === Math.floor((day.baseline.reps * tenths + 5) / 10));
    }
  }

  const isUntouched = (week: number) =>
    !days.some((day) => (day.edited || day.status === 'skipped') && [week, week - 1].includes(day.week));
  const ahead = faultsIn(her.schedule, her.fitting).filter(
    ({ week }) => week > openWeek(plan) && isUntouched(week),
  );
  return [...flaws, ...ahead.map(({ message }) => message)];
}

test('any logs, edits and absences leave a valid plan with her edits intact', () => {
  fc.assert(
    fc.property(anyTrainee, anyFit, anyLife, (trainee, fit, life) => {
      const her = new Diary(trainee, fit);
      const herChoices = () =>
        her.schedule.days
          .flatMap(({ edited, videoId, isRest }) => (edited ? `${videoId} ${isRest}` : []))
          .sort();
      for (const happening of life) {
        const before = herChoices();
        live(her, happening);
        expect(flawsOf(her)).toEqual([]);
        if (!['swap', 'move', 'edit'].includes(happening.kind)) expect(herChoices()).toEqual(before);
      }
    }),
    RUNS,
  );
});

test('opening the app daily and opening it once after a month settle alike', () => {
  fc.assert(
    fc.property(
      anyTrainee,
      anyFit,
      fc.array(anyEvent, { maxLength: 5 }),
      fc.integer({ min: 1, max: 35 }),
      (trainee, fit, life, away) => {
        const [daily, once] = [new Diary(trainee, fit), new Diary(trainee, fit)];
        for (const her of [daily, once]) for (const happening of life) live(her, happening);
        for (let day = 0; day < away; day++) daily.wait(1);
        expect(once.wait(away).plans).toEqual(daily.plans);
      },
    ),
    RUNS,
  );
});

test('settling a second time changes nothing', () => {
  fc.assert(
    fc.property(anyTrainee, anyFit, fc.array(anyEvent, { maxLength: 8 }), (trainee, fit, life) => {
      const her = new Diary(trainee, fit);
      for (const happening of life) {
        live(her, happening);
        const before = her.schedule;
        expect(her.open().schedule).toBe(before);
      }
    }),
    RUNS,
  );
});
