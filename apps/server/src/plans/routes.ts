import { randomUUID } from 'node:crypto';
import { planFaults } from '@coach/core/plan/judge';
import { planRequestSchema } from '@coach/core/plan/request';
import { scheduleSchema } from '@coach/core/plan/schemas';
import { searchPlan } from '@coach/core/plan/search';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { dateAt, MINUTE_MS } from '../clock';
import { ApiError, FAILURES, tooManyTries } from '../errors';
import type { WithCatalogues } from '../media/catalogue-store';
import type { Parts } from '../parts';
import { chatModel } from './chat';
import { modelPlanner } from './model-planner';

/** A request lists every video that the phone knows. */
const BODY_BYTES = 1024 * 1024;
/** For both tries together, which leaves the answer time to arrive within the app's 20 seconds. */
const MODEL_DEADLINE_MS = 17_000;

export const planRoutes: FastifyPluginAsyncZod<Parts & WithCatalogues> = async (
  app,
  { clock, config, catalogues },
) => {
  const limits = { mostCalls: config.AI_MAX_CALLS, deadlineMs: MODEL_DEADLINE_MS };
  const planner = config.AI_BASE_URL ? modelPlanner(chatModel(config), limits, app.log) : searchPlan;

  // Counted in this process's memory, because plans must work without the database.
  await app.register(rateLimit, {
    max: config.PLANS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
  });

  app.post(
    '/v1/plans',
    {
      bodyLimit: BODY_BYTES,
      schema: {
        summary: 'Make a four-week plan',
        body: planRequestSchema,
        response: { 200: scheduleSchema, ...FAILURES },
      },
    },
    async ({ body }) => {
      const { catalogue } = await catalogues.current();
      const stamp = { id: randomUUID(), createdAt: dateAt(clock).toISOString() };
      const schedule = await planner(body, catalogue, stamp);
      if (planFaults(schedule, body, catalogue).length > 0) throw new ApiError('no_plan');
      return schedule;
    },
  );
};
