import { DAYS_IN_WEEK } from '../../calendar/date';
import type { Catalogue } from '../../catalogue/catalogue';
import { isDemanding, type Category } from '../../catalogue/terms';
import { traitsOf, type Traits } from '../../catalogue/traits';
import type { Video } from '../../catalogue/video';

/** A video, with what the plan's rules ask about it. */
export interface Candidate extends Traits {
  video: Video;
  category: Category;
  role: Role;
}

/** The part that a workout plays in a week. */
export type Role = 'full_body' | 'upper' | 'lower' | 'core' | 'cardio' | 'recovery';

/** What she does on each day of a plan, from its first. Null is a day off. */
export type Lineup<T = Candidate> = readonly (T | null)[];

function roleOf(category: Category, { regions }: Traits): Role {
  if (!isDemanding(category)) return 'recovery';
  if (category === 'cardio') return 'cardio';
  if (regions.includes('upper')) return regions.includes('lower') ? 'full_body' : 'upper';
  return regions.includes('lower') ? 'lower' : 'core';
}

export function candidateOf(video: Video, catalogue: Catalogue): Candidate {
  const traits = traitsOf(video, catalogue.moveById);
  return { video, category: video.category, role: roleOf(video.category, traits), ...traits };
}

/** A day whose video is not in the catalogue comes out as a day off. */
export function lineupOf(days: readonly { videoId?: string }[], catalogue: Catalogue): Lineup {
  return days.map(({ videoId = '' }) => {
    const video = catalogue.videoById.get(videoId);
    return video ? candidateOf(video, catalogue) : null;
  });
}

/** Yoga and stretching stand in for each other. */
export function sameKind(a: Candidate, b: Candidate): boolean {
  return a.category === b.category || a.role === b.role;
}

export const weekAt = (index: number): number => Math.floor(index / DAYS_IN_WEEK) + 1;

export function workoutsIn<T>(lineup: Lineup<T>, week?: number): T[] {
  const days = week === undefined ? lineup : lineup.slice((week - 1) * DAYS_IN_WEEK, week * DAYS_IN_WEEK);
  return days.filter((workout) => workout !== null);
}

export function withWorkout(lineup: Lineup, index: number, workout: Candidate): Lineup {
  const changed = [...lineup];
  changed[index] = workout;
  return changed;
}
