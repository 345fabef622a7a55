import { levelRank } from '../../catalogue/terms';
import { capsOf } from '../caps';
import { WEEKS } from '../plan';
import type { Brief } from './brief';
import { workoutsIn, type Candidate, type Lineup } from './candidate';
import { faultOf, type Fault, type FaultKind } from './fault';
import { misfitOf } from './pool';
import { weekFaults } from './week-faults';

function isTooEasy({ video, role, highImpact }: Candidate, week: number, brief: Brief): boolean {
  const levelsBelow = levelRank(brief.levelOf(week)) - levelRank(video.level);
  const sparesHerJumps = levelsBelow === 1 && role === 'cardio' && !highImpact;
  if (levelsBelow === 0 || role === 'recovery' || sparesHerJumps) return false;
  return !brief.poolOf(week).some((other) => other.video === video);
}

/** What is wrong with a workout in that week, whatever the other days hold. */
export function workoutFault(workout: Candidate, week: number, brief: Brief): FaultKind | undefined {
  const misfit = misfitOf(workout.video, brief.levelOf(week), brief);
  return misfit ?? (isTooEasy(workout, week, brief) ? 'too_easy' : undefined);
}

/** What is wrong with the way a week's workouts go together. */
export function mixFaults(lineup: Lineup, week: number, brief: Brief): Fault[] {
  const kinds = weekFaults(lineup, week, brief.trainee);
  if (capsOf(brief.fit).cause && !workoutsIn(lineup, week).some(({ pelvicFloor }) => pelvicFloor)) {
    kinds.push('no_pelvic_floor');
  }
  return kinds.map((kind) => faultOf(kind, week));
}

/** Every hard rule that the lineup breaks. */
export function faultsOf(lineup: Lineup, brief: Brief): Fault[] {
  return WEEKS.flatMap((week) => [
    ...workoutsIn(lineup, week).flatMap((workout) => {
      const kind = workoutFault(workout, week, brief);
      return kind ? faultOf(kind, week, workout.video) : [];
    }),
    ...mixFaults(lineup, week, brief),
  ]);
}
