import { localDate } from '@coach/core/calendar/date';
import type { Schedule } from '@coach/core/plan/plan';
import { planRequest, type PlanRequest } from '@coach/core/plan/request';
import { withNewPlan } from '@coach/core/plan/succession';
import { templatePlan } from '@coach/core/plan/template';
import type { Fit } from '@coach/core/profile/fit';
import type { Profile } from '@coach/core/profile/profile';
import { useEffect, useRef, useState } from 'react';
import { getCatalogue } from '@/media/catalogue';
import { useServices } from '@/services/services';
import { useChangeRecords } from '@/store/use-records';
import { showToast } from '@/ui/toast';
import { askPlanner } from './ask-planner';
import { newStamp } from './stamp';

interface Answers {
  profile: Profile;
  fit: Fit;
}

export interface Generation {
  status: 'idle' | 'working' | 'failed';
  start: (answers: Answers) => void;
  retry: () => void;
  takeStandardPlan: () => void;
  cancel: () => void;
}

const FALLBACK_NOTICES = {
  slow: 'The planner took too long, so I made you a standard plan.',
  invalid: 'The planner’s answer didn’t pass my checks, so I made you a standard plan.',
};

const requestFor = ({ profile }: Answers): PlanRequest =>
  planRequest(profile, localDate(new Date()), getCatalogue());
const standardPlan = (answers: Answers): Schedule =>
  templatePlan(requestFor(answers), getCatalogue(), newStamp());

/** Makes her a plan. Her answers and the plan are saved together, and until then nothing of hers changes. */
export function useGeneration(onDone?: () => void): Generation {
  const { planGenerator } = useServices();
  const change = useChangeRecords();
  const [attempt, setAttempt] = useState<{ status: 'working' | 'failed'; answers: Answers }>();
  const waiting = useRef<AbortController>(undefined);
  useEffect(() => () => waiting.current?.abort(), []);

  function adopt(fresh: Schedule, { profile, fit }: Answers, notice?: string): void {
    const fitting = { catalogue: getCatalogue(), fit };
    const saved = change(({ plans }) => ({
      profile,
      fit,
      plans: withNewPlan(plans, fresh, profile.id, fitting),
    }));
    setAttempt(undefined);
    if (!saved) return;
    if (notice) showToast(notice);
    onDone?.();
  }

  async function generate(answers: Answers): Promise<void> {
    waiting.current?.abort();
    waiting.current = new AbortController();
    const { signal } = waiting.current;
    setAttempt({ status: 'working', answers });

    const outcome = await askPlanner(planGenerator, requestFor(answers), getCatalogue(), signal);
    if (signal.aborted) return;
    if (outcome === 'unreachable') setAttempt({ status: 'failed', answers });
    else if (typeof outcome === 'string') adopt(standardPlan(answers), answers, FALLBACK_NOTICES[outcome]);
    else adopt(outcome, answers);
  }

  return {
    status: attempt?.status ?? 'idle',
    start: (answers) => void generate(answers),
    retry: () => void (attempt && generate(attempt.answers)),
    takeStandardPlan: () => attempt && adopt(standardPlan(attempt.answers), attempt.answers),
    cancel() {
      waiting.current?.abort();
      setAttempt(undefined);
    },
  };
}
