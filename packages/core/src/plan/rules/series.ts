import { audiencesOf } from '../../catalogue/audience';
import type { Level } from '../../catalogue/terms';
import type { Fit } from '../../profile/fit';
import { AGE, type Trainee } from '../../profile/profile';
import { capsOf } from '../caps';
import type { Candidate } from './candidate';

const WEIGHTS = ['dumbbells', 'band'];

const hasTag = ({ video }: Candidate, tag: string): boolean =>
  video.tags.some((each) => each.toLowerCase() === tag);
const includesWeights = (equipment: readonly string[]): boolean =>
  equipment.some((item) => WEIGHTS.includes(item));

/** The gentle series spare sore joints, and would bore a woman past beginner who has none. */
export function welcomesGentle({ age }: Trainee, { limits }: Fit, level: Level): boolean {
  return level === 'beginner' || age >= AGE.senior || limits.some((limit) => limit !== 'no_jumping');
}

/** A gentle workout stays only where nothing else could play its part. */
export function withoutGentle(pool: Candidate[]): Candidate[] {
  const others = pool.filter((workout) => !hasTag(workout, 'gentle'));
  const roles = new Set(others.map(({ role }) => role));
  return [...others, ...pool.filter(({ role }) => !roles.has(role))];
}

function shortOfHalf(workouts: Candidate[], test: (workout: Candidate) => boolean): number {
  return Math.max(0, Math.ceil(workouts.length / 2) - workouts.filter(test).length);
}

/**
 * Planners know nothing of her home or her health. This counts the days by which a week falls short of what is there
 * for her: half its strength with her weights, half seated late in life, half made for pregnancy or after birth.
 */
export function daysShortOfHerSeries(week: Candidate[], { age }: Trainee, fit: Fit): number {
  const { cause } = capsOf(fit);
  const toLift = includesWeights(fit.equipment) ? week.filter(({ category }) => category === 'strength') : [];
  const toSit = age >= AGE.seated && fit.equipment.includes('chair') ? week : [];
  return (
    shortOfHalf(toLift, ({ video }) => includesWeights(video.equipment)) +
    shortOfHalf(toSit, (workout) => hasTag(workout, 'seated')) +
    (cause ? shortOfHalf(week, ({ video }) => audiencesOf(video).includes(cause)) : 0)
  );
}
