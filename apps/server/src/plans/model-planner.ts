import type { Catalogue } from '@coach/core/catalogue/catalogue';
import type { Stamp } from '@coach/core/plan/build';
import { planFaults } from '@coach/core/plan/judge';
import type { Schedule } from '@coach/core/plan/plan';
import type { PlanRequest } from '@coach/core/plan/request';
import { searchPlan } from '@coach/core/plan/search';
import { planFromPicks, shortlists } from '@coach/core/plan/shortlist';
import { templatePlan } from '@coach/core/plan/template';
import type { FastifyBaseLogger } from 'fastify';
import type { Chat, ChatReply } from './chat';
import { readPicks, type Fault } from './picks';
import { answerSchemaFor, promptFor } from './prompt';

const TRIES = 2;
/** A runaway answer, quoted back in full, would leave a small model no room for its second. */
const QUOTED_CHARACTERS = 1500;

type Planner = (request: PlanRequest, catalogue: Catalogue, stamp: Stamp) => Promise<Schedule>;

/** Code fixes the calendar and the shortlists, the model picks, and the rules judge. */
export function modelPlanner(
  chat: Chat,
  limits: { mostCalls: number; deadlineMs: number },
  log: Pick<FastifyBaseLogger, 'warn'>,
): Planner {
  let callsInFlight = 0;

  async function ask(
    request: PlanRequest,
    catalogue: Catalogue,
    stamp: Stamp,
  ): Promise<Schedule | undefined> {
    const deadline = AbortSignal.timeout(limits.deadlineMs);
    const days = shortlists(request, catalogue);
    const messages = promptFor(request, days, catalogue);

    function judge(reply: ChatReply): Schedule | Fault {
      const picks = readPicks(reply, days);
      if ('kind' in picks) return picks;
      const schedule = planFromPicks(picks, request, catalogue, stamp);
      const faults = planFaults(schedule, request, catalogue);
      const details = faults.map(({ week, message }) => `Week ${week}: ${message}`);
      return details.length > 0 ? { kind: 'broken rule', details } : schedule;
    }

    for (let tried = 0; tried < TRIES; tried++) {
      const reply = await chat(messages, answerSchemaFor(days), deadline);
      const outcome = judge(reply);
      if ('plan' in outcome) return outcome;

      log.warn({ fault: outcome.kind }, "The model's plan was refused");
      const complaint = outcome.details.join('\n').slice(0, QUOTED_CHARACTERS);
      messages.push(
        { role: 'assistant', content: reply.text.slice(0, QUOTED_CHARACTERS) || '(nothing)' },
        { role: 'user', content: `That answer cannot be used.\n${complaint}\nAnswer again, in full.` },
      );
    }
  }

  return async (request, catalogue, stamp) => {
    const template = templatePlan(request, catalogue, stamp);
    // The shortlists come from the template, so when that breaks a rule no picks can keep it.
    const hopeless = planFaults(template, request, catalogue).length > 0;
    if (hopeless || callsInFlight >= limits.mostCalls) return searchPlan(request, catalogue, stamp);

    callsInFlight += 1;
    try {
      return (await ask(request, catalogue, stamp)) ?? template;
    } catch (err) {
      log.warn({ err }, 'The model did not answer');
      return template;
    } finally {
      callsInFlight -= 1;
    }
  };
}
