import { localDate } from '@coach/core/calendar/date';
import type { Schedule } from '@coach/core/plan/plan';
import { planRequest, type PlanRequest } from '@coach/core/plan/request';
import { withNewPlan } from '@coach/core/plan/succession';
import { templatePlan } from '@coach/core/plan/template';
import type { Fit } from '@coach/core/profile/fit';
import type { Profile } from '@coach/core/profile/profile';
import type { Records } from '@coach/core/records/records';
import { useEffect, useRef, useState } from 'react';
import { getCatalogue } from '@/media/catalogue';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { showToast } from '@/ui/toast';
import { askPlanner } from './ask-planner';
import { newStamp } from './stamp';

interface Answers {
  profile: Profile;
  fit: Fit;
}

/** Read afresh each time: she may change her answers in Settings while a plan is on its way. */
type AnswersOf = (records: Records) => Answers;

export interface Generation {
  status: 'idle' | 'working' | 'failed';
  start: (answers: Answers) => void;
  /** Starts from the answers that she has saved. */
  renew: (changes?: Partial<Profile>) => void;
  retry: () => void;
  takeStandardPlan: () => void;
  cancel: () => void;
}

const FALLBACK_NOTICES = {
  slow: 'The planner took too long, so I made you a standard plan.',
  invalid: 'The planner’s answer didn’t pass my checks, so I made you a standard plan.',
};

/** Makes her a plan. Her answers and the plan are saved together, and until then nothing of hers changes. */
export function useGeneration(onDone?: () => void): Generation {
  const { planGenerator } = useServices();
  const { records, change } = useRecordStore();
  const [attempt, setAttempt] = useState<{ status: 'working' | 'failed'; answersOf: AnswersOf }>();
  const waiting = useRef<AbortController>(undefined);
  useEffect(() => () => waiting.current?.abort(), []);

  function requestFor(answersOf: AnswersOf): PlanRequest {
    const today = localDate(new Date());
    const request = planRequest(answersOf(records()).profile, today, getCatalogue());
    const redraws = records().plans.filter(({ plan }) => plan.startDate === today).length;
    return redraws > 0 ? { ...request, redraws } : request;
  }

  function adopt(fresh: Schedule, answersOf: AnswersOf, notice?: string): void {
    const saved = change((current) => {
      const { profile, fit } = answersOf(current);
      const plans = withNewPlan(current.plans, fresh, profile.id, { catalogue: getCatalogue(), fit });
      return { profile, fit, plans };
    });
    setAttempt(undefined);
    if (!saved) return;
    if (notice) showToast(notice);
    onDone?.();
  }

  function fallBack(answersOf: AnswersOf, notice?: string): void {
    adopt(templatePlan(requestFor(answersOf), getCatalogue(), newStamp()), answersOf, notice);
  }

  async function generate(answersOf: AnswersOf): Promise<void> {
    waiting.current?.abort();
    waiting.current = new AbortController();
    const { signal } = waiting.current;
    setAttempt({ status: 'working', answersOf });

    const outcome = await askPlanner(planGenerator, requestFor(answersOf), getCatalogue(), signal);
    if (signal.aborted) return;
    if (outcome === 'unreachable') setAttempt({ status: 'failed', answersOf });
    else if (typeof outcome === 'string') fallBack(answersOf, FALLBACK_NOTICES[outcome]);
    else adopt(outcome, answersOf);
  }

  return {
    status: attempt?.status ?? 'idle',
    start: (answers) => void generate(() => answers),
    renew(changes) {
      const { profile } = records();
      if (profile)
        void generate((now) => ({ profile: { ...(now.profile ?? profile), ...changes }, fit: now.fit }));
    },
    retry: () => void (attempt && generate(attempt.answersOf)),
    takeStandardPlan: () => attempt && fallBack(attempt.answersOf),
    cancel() {
      waiting.current?.abort();
      setAttempt(undefined);
    },
  };
}
