import type { Level } from '../../catalogue/terms';
import type { Fit } from '../../profile/fit';
import { AGE, type Trainee } from '../../profile/profile';
import type { Candidate } from './candidate';

const WEIGHTS = ['dumbbells', 'band'];
const SEATED_FROM_AGE = 75;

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
 * Planners assume a bare floor. This counts the days by which a week falls short of using what she has: her weights on
 * half of its strength days and, late in life, her chair on half of all its days.
 */
export function daysShortOfHerKit(week: Candidate[], { age }: Trainee, { equipment }: Fit): number {
  const toLift = includesWeights(equipment) ? week.filter(({ category }) => category === 'strength') : [];
  const toSit = age >= SEATED_FROM_AGE && equipment.includes('chair') ? week : [];
  return (
    shortOfHalf(toLift, ({ video }) => includesWeights(video.equipment)) +
    shortOfHalf(toSit, (workout) => hasTag(workout, 'seated'))
  );
}
