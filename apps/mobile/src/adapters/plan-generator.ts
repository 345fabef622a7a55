import type { PlanGenerator } from '@/services/plan-generator';
import { ServerError } from '@/services/server-error';
import { callServer } from './http';

export function httpPlanGenerator(serverUrl: string): PlanGenerator {
  return {
    async generate(request, signal) {
      try {
        return await callServer(`${serverUrl}/v1/plans`, { method: 'POST', body: request, signal });
      } catch (error) {
        // Broken JSON is a bad answer, which earns a second try, and not a failure to get one.
        if (error instanceof ServerError && error.code === 'malformed') return undefined;
        throw error;
      }
    },
  };
}
