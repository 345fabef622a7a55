import type { Catalogue } from '../catalogue/catalogue';
import { hashText, seededRandom, shuffled, type Random } from '../random';
import { buildSchedule, type Stamp } from './build';
import { WEEKS, type Schedule } from './plan';
import { traineeOf, type PlanRequest } from './request';
import { plannersBrief, type Brief } from './rules/brief';
import { sameKind, weekAt, withWorkout, type Lineup } from './rules/candidate';
import { scoreOf } from './rules/soft-rules';
import { weekFaults } from './rules/week-faults';
import { templateLineup } from './template';

const STEPS = 500;
/** The loss of score that the first step may accept. It shrinks to nothing by the last. */
const FIRST_LEEWAY = 0.5;

/** Gives one day another workout of its kind. If a second day has that workout, the two may trade. */
function varied(lineup: Lineup, index: number, brief: Brief, random: Random): Lineup {
  const before = lineup[index];
  if (!before) return lineup;
  const others = brief.poolOf(weekAt(index)).filter((other) => other !== before && sameKind(other, before));
  const after = others[Math.floor(random() * others.length)];
  if (!after) return lineup;

  const changed = withWorkout(lineup, index, after);
  const holder = lineup.indexOf(after);
  return holder >= 0 && random() < 0.7 ? withWorkout(changed, holder, before) : changed;
}

/** Threshold accepting: a walk through plans that break no hard rule, ever less willing to go downhill. */
function improved(start: Lineup, brief: Brief, random: Random, steps: number): Lineup {
  const workoutDays = shuffled(
    start.flatMap((workout, index) => (workout ? index : [])),
    random,
  );
  let current = { lineup: start, score: scoreOf(start, brief) };
  let best = current;

  for (let step = 0; step < steps; step++) {
    const lineup = varied(current.lineup, workoutDays[step % workoutDays.length] ?? 0, brief, random);
    if (WEEKS.some((week) => weekFaults(lineup, week, brief.trainee).length > 0)) continue;
    const score = scoreOf(lineup, brief);
    if (score > current.score - FIRST_LEEWAY * (1 - step / steps)) current = { lineup, score };
    if (current.score > best.score) best = current;
  }
  return best.lineup;
}

/** The built-in planner: a search from the template for the best score, seeded from the request. */
export function searchPlan(
  request: PlanRequest,
  catalogue: Catalogue,
  stamp: Stamp,
  steps = STEPS,
): Schedule {
  const brief = plannersBrief(request, catalogue);
  const random = seededRandom(hashText(JSON.stringify([traineeOf(request), request.startDate])));
  return buildSchedule(improved(templateLineup(request, brief), brief, random, steps), request, stamp, 'ai');
}
