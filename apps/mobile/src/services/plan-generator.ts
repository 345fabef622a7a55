import type { PlanRequest } from '@coach/core/plan/request';

export interface PlanGenerator {
  /**
   * Resolves with the planner's answer, which the app checks before it believes a word of it. Rejects when
   * the planner cannot be reached, refuses, or `signal` ends the wait.
   */
  generate(request: PlanRequest, signal: AbortSignal): Promise<unknown>;
}
