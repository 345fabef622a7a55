import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { planInAnswer } from '@coach/core/plan/judge';
import type { Schedule } from '@coach/core/plan/plan';
import type { PlanRequest } from '@coach/core/plan/request';
import { withDeadline } from '@/services/deadline';
import type { PlanGenerator } from '@/services/plan-generator';
import { newStamp } from './stamp';

/** For both tries together. */
const DEADLINE_MS = 20_000;
const TRIES = 2;

type PlannerProblem = 'unreachable' | 'slow' | 'invalid';

/** A checked plan, or why there is none. Her fit plays no part, so not even a retry can give it away. */
export function askPlanner(
  generator: PlanGenerator,
  request: PlanRequest,
  catalogue: Catalogue,
  stop: AbortSignal,
): Promise<Schedule | PlannerProblem> {
  return withDeadline(DEADLINE_MS, stop, async (signal) => {
    try {
      for (let tried = 0; tried < TRIES; tried++) {
        const answer = await generator.generate(request, signal);
        const schedule = planInAnswer(answer, request, catalogue, newStamp());
        if (schedule) return schedule;
      }
      return 'invalid';
    } catch {
      return signal.aborted ? 'slow' : 'unreachable';
    }
  });
}
