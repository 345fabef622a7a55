import type { Catalogue } from '../catalogue/catalogue';
import { hashText, seededRandom, shuffled, type Random } from '../random';
import { buildSchedule, type Stamp } from './build';
import { WEEKS, type Schedule } from './plan';
import { traineeOf, type PlanRequest } from './request';
import { plannersBrief, type Brief } from './rules/brief';
import { sameKind, weekAt, withWorkout, type Candidate, type Lineup } from './rules/candidate';
import { scoreOf } from './rules/soft-rules';
import { weekFaults } from './rules/week-faults';
import { templateLineup } from './template';

const STEPS = 500;
/** The loss of score that the first step may accept. It shrinks to nothing by the last. */
const FIRST_LEEWAY = 0.5;

interface Choice {
  index: number;
  workouts: Candidate[];
}

/** The workouts that could take each day's place. A step keeps every day's kind, so they are found once. */
function choicesFor(lineup: Lineup, brief: Brief): Choice[] {
  return lineup.flatMap((workout, index) =>
    workout
      ? { index, workouts: brief.poolOf(weekAt(index)).filter((other) => sameKind(other, workout)) }
      : [],
  );
}

/** Gives one day another workout of its kind. If a second day has that workout, the two may trade. */
function varied(lineup: Lineup, { index, workouts }: Choice, random: Random): Lineup | undefined {
  const before = lineup[index];
  const others = workouts.filter((other) => other !== before);
  const after = others[Math.floor(random() * others.length)];
  if (!before || !after) return undefined;

  const changed = withWorkout(lineup, index, after);
  const holder = lineup.indexOf(after);
  return holder >= 0 && random() < 0.7 ? withWorkout(changed, holder, before) : changed;
}

/** Threshold accepting: a walk through plans that break no hard rule, ever less willing to go downhill. */
function improved(start: Lineup, brief: Brief, random: Random, steps: number): Lineup {
  const choices = shuffled(choicesFor(start, brief), random);
  let current = { lineup: start, score: scoreOf(start, brief) };
  let best = current;

  for (let step = 0; step < steps; step++) {
    const choice = choices[step % choices.length];
    const lineup = choice && varied(current.lineup, choice, random);
    if (!lineup) continue;
    const score = scoreOf(lineup, brief);
    // Far more steps fail on their score than on a hard rule, so the score is asked first.
    if (score <= current.score - FIRST_LEEWAY * (1 - step / steps)) continue;
    if (WEEKS.some((week) => weekFaults(lineup, week, brief.trainee).length > 0)) continue;
    current = { lineup, score };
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
  const random = seededRandom(
    hashText(JSON.stringify([traineeOf(request), request.startDate, request.redraws])),
  );
  return buildSchedule(improved(templateLineup(request, brief), brief, random, steps), request, stamp, 'ai');
}
