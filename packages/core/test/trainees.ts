import fc from 'fast-check';
import { LEVELS } from '../src/catalogue/terms';
import { EQUIPMENT, LIMITS, type Fit } from '../src/profile/fit';
import { AGE, GOALS, MINUTES_PER_SESSION, type Trainee } from '../src/profile/profile';

export const anyTrainee: fc.Arbitrary<Trainee> = fc
  .record({
    age: fc.integer(AGE),
    fitnessLevel: fc.constantFrom(...LEVELS),
    goal: fc.constantFrom(...GOALS),
    minutesPerSession: fc.integer(MINUTES_PER_SESSION),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2, maxLength: 6 }),
    choosesWeekdays: fc.boolean(),
  })
  .map(({ weekdays, choosesWeekdays, ...rest }) => ({
    ...rest,
    daysPerWeek: weekdays.length,
    weekdays: choosesWeekdays ? weekdays : undefined,
  }));

export const anyFit: fc.Arbitrary<Fit> = fc.record({
  equipment: fc.subarray([...EQUIPMENT]),
  limits: fc.oneof(fc.subarray([...LIMITS], { maxLength: 1 }), fc.subarray([...LIMITS])),
});
