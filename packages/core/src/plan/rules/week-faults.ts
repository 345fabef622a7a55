import { DAYS_IN_WEEK } from '../../calendar/date';
import type { Level } from '../../catalogue/terms';
import { AGE, type Trainee } from '../../profile/profile';
import { workoutsIn, type Candidate, type Lineup } from './candidate';
import type { FaultKind } from './fault';

/** All that the rules about a week's shape need to know of a workout. */
export type Load = Pick<Candidate, 'category' | 'regions' | 'highImpact'>;

const MOST_DAYS: Record<Level, { strength: number; demanding: number; highImpact: number }> = {
  beginner: { strength: 3, demanding: 4, highImpact: 0 },
  intermediate: { strength: 4, demanding: 5, highImpact: 2 },
  advanced: { strength: 5, demanding: 5, highImpact: 3 },
};
const MOST_TEEN_STRENGTH_DAYS = 3;

function daysOffGoal({ goal, daysPerWeek }: Trainee, strength: number, cardio: number): number {
  if (goal !== 'toning') return strength - cardio;
  return daysPerWeek >= 3 && cardio === 0 ? 1 : cardio + 1 - strength;
}

/** Rules 1 and 4 to 7. A fault is listed once for each day by which it is out, so that mending shows. */
export function weekFaults(lineup: Lineup<Load>, week: number, trainee: Trainee): FaultKind[] {
  const faults: FaultKind[] = [];
  const report = (kind: FaultKind, times = 1): void => {
    for (let time = 0; time < times; time++) faults.push(kind);
  };

  const workouts = workoutsIn(lineup, week);
  const strength = workouts.filter(({ category }) => category === 'strength').length;
  const cardio = workouts.filter(({ category }) => category === 'cardio').length;
  const most = MOST_DAYS[trainee.fitnessLevel];
  const leastStrength = trainee.daysPerWeek >= 4 || trainee.goal === 'toning' ? 2 : 1;

  report('too_few_workouts', trainee.daysPerWeek - workouts.length);
  report('too_many_workouts', workouts.length - trainee.daysPerWeek);
  report('too_little_strength', leastStrength - strength);
  report('too_much_strength', strength - (trainee.age < AGE.adult ? MOST_TEEN_STRENGTH_DAYS : most.strength));
  report('off_goal', daysOffGoal(trainee, strength, cardio));
  report('too_demanding', strength + cardio - most.demanding);
  report('too_much_jumping', workouts.filter(({ highImpact }) => highImpact).length - most.highImpact);
  if (!workouts.some(({ regions }) => regions.includes('upper'))) report('no_upper_body');
  if (!workouts.some(({ regions }) => regions.includes('lower'))) report('no_lower_body');

  for (let index = (week - 1) * DAYS_IN_WEEK; index < week * DAYS_IN_WEEK; index++) {
    const day = lineup[index];
    const dayBefore = index > 0 && lineup[index - 1];
    if (!day || !dayBefore) continue;
    if (day.regions.some((region) => dayBefore.regions.includes(region))) report('no_recovery');
    if (day.highImpact && dayBefore.highImpact) report('jumping_two_days');
  }
  return faults;
}
