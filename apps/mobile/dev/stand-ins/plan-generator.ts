import { templatePlan } from '@coach/core/plan/template';
import { getCatalogue } from '@/media/catalogue';
import { newStamp } from '@/planning/stamp';
import type { PlanGenerator } from '@/services/plan-generator';

/** Plans from the template, with no server. */
export function localPlanGenerator(): PlanGenerator {
  return { generate: (request) => Promise.resolve(templatePlan(request, getCatalogue(), newStamp())) };
}
