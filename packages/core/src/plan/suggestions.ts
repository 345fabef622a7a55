import { levelRank } from '../catalogue/terms';
import type { Video } from '../catalogue/video';
import type { PlanDay, Schedule } from './plan';
import { herBrief, type Fitting } from './rules/brief';
import { lineupOf, withWorkout, workoutsIn } from './rules/candidate';
import { mixFaults } from './rules/hard-rules';

/** The workouts that suit her for a day and are not in its week yet. Those that keep the week sound come first. */
export function suggestionsFor({ plan, days }: Schedule, day: PlanDay, fitting: Fitting): Video[] {
  const brief = herBrief(plan, fitting);
  const lineup = lineupOf(days, fitting.catalogue);
  const taken = workoutsIn(lineup, day.week).map(({ video }) => video);
  const index = days.indexOf(day);

  const ranked = brief
    .poolOf(day.week)
    .filter(({ video }) => !taken.includes(video))
    .map((workout) => ({
      video: workout.video,
      faults: mixFaults(withWorkout(lineup, index, workout), day.week, brief).length,
      unlike: Number(workout.category !== lineup[index]?.category),
      level: levelRank(workout.video.level),
    }))
    .sort((a, b) => a.faults - b.faults || a.unlike - b.unlike || b.level - a.level);
  return ranked.map(({ video }) => video);
}
