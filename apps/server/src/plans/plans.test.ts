import { planFaults } from '@coach/core/plan/judge';
import type { Schedule } from '@coach/core/plan/plan';
import { planRequest } from '@coach/core/plan/request';
import { scheduleSchema } from '@coach/core/plan/schemas';
import { searchPlan } from '@coach/core/plan/search';
import { templatePlan } from '@coach/core/plan/template';
import { shippedCatalogue } from '@coach/core/test/media';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { call } from '../../test/client';
import { completion, startModelServer, type ModelAnswer, type ModelRequest } from '../../test/model-server';
import { startTestServer } from '../../test/test-server';
import { chatModel } from './chat';
import { modelPlanner } from './model-planner';

const model = await startModelServer();
const server = await startTestServer({
  AI_BASE_URL: `${model.url}/`,
  AI_MODEL: 'small',
  AI_API_KEY: 'key',
  AI_MAX_CALLS: '1',
});
afterAll(() => Promise.all([server.stop(), model.close()]));

const catalogue = shippedCatalogue();
const HER = {
  age: 30,
  fitnessLevel: 'intermediate',
  goal: 'toning',
  daysPerWeek: 4,
  minutesPerSession: 30,
} as const;
const request = planRequest(HER, '2027-03-01', catalogue);
const STAMP = { id: 'plan', createdAt: '2027-03-01T09:00:00.000Z' };

const post = (body: object) => call(server.url, 'POST /v1/plans', { body });
const askForPlan = async (body: object = request) => scheduleSchema.parse((await post(body)).body);
const workoutsOf = ({ days }: Schedule) => days.flatMap(({ videoId }) => videoId ?? []);

type Picks = Record<string, unknown>;

function lastChoices({ response_format }: ModelRequest): Picks {
  const days = Object.entries(response_format.json_schema.schema.properties);
  return Object.fromEntries(days.map(([day, choices]) => [day, choices.enum.at(-1)]));
}

function picking(change: (picks: Picks) => Picks): ModelAnswer {
  return (response, asked) => completion(JSON.stringify(change(lastChoices(asked))))(response, asked);
}
const GOOD = picking((picks) => picks);

test("the model's picks become her plan", async () => {
  model.willAnswer(GOOD);
  const schedule = await askForPlan();
  expect(schedule.plan.source).toBe('ai');
  expect(workoutsOf(schedule)).toEqual(Object.values(lastChoices(model.requests[0])));
  expect(workoutsOf(schedule)).toHaveLength(16);
  expect(model.requests).toMatchObject([
    { path: '/v1/chat/completions', authorization: 'Bearer key', model: 'small' },
  ]);
});

test('the model is told her five answers and a shortlist, whatever else was sent', async () => {
  model.willAnswer(GOOD);
  await askForPlan({ ...request, displayName: 'Hana', limits: ['pregnant'] });
  const [, { content }] = model.requests[0].messages;
  expect(JSON.parse(content.split('\n')[0])).toEqual(HER);
  expect(JSON.stringify(model.requests)).not.toMatch(/Hana|pregnant|2027/);
  expect(catalogue.videos.filter(({ id }) => content.includes(id)).length).toBeLessThanOrEqual(60);
});

describe.each<[string, ModelAnswer, string]>([
  ['invalid JSON', completion('Here is your plan!'), 'not a valid JSON object'],
  ['a refusal', completion(null), 'not a valid JSON object'],
  ['a page in place of a reply', (response) => response.end('<html>'), 'not a valid JSON object'],
  ['a truncated reply', completion('{"week1_day1": "', 'length'), 'cut short'],
  [
    'an unknown id',
    picking((picks) => ({ ...picks, week2_day1: 'made-up' })),
    'week2_day1: "made-up" is not',
  ],
  ['a missing day', picking((picks) => ({ ...picks, week2_day1: undefined })), 'week2_day1: null is not'],
  ['a broken hard rule', picking((picks) => ({ ...picks, week3_day2: picks.week3_day1 })), 'Week 3: '],
])('%s', (_name, bad, complaint) => {
  test('gets a retry that names the fault', async () => {
    model.willAnswer(bad, GOOD);
    const schedule = await askForPlan();
    expect([schedule.plan.source, planFaults(schedule, request, catalogue)]).toEqual(['ai', []]);
    expect(model.requests[1].messages.at(-1)?.content).toContain(complaint);
  });

  test('twice gives the template, with no third try', async () => {
    model.willAnswer(bad, bad, GOOD);
    const schedule = await askForPlan();
    expect(schedule.plan.source).toBe('template');
    expect(workoutsOf(schedule)).toEqual(workoutsOf(templatePlan(request, catalogue, STAMP)));
    expect(model.requests).toHaveLength(2);
  });
});

test.each<[string, ModelAnswer]>([
  ['refuses the key', (response) => response.writeHead(401).end('{}')],
  ['is overloaded', (response) => response.writeHead(503).end()],
  ['hangs up', (response) => response.destroy()],
])('a model server that %s gives the template at once', async (_name, failure) => {
  model.willAnswer(failure, GOOD);
  expect((await askForPlan()).plan.source).toBe('template');
  expect(model.requests).toHaveLength(1);
});

test('while the model is busy the built-in planner answers', async () => {
  const asked = new Promise<Parameters<ModelAnswer>>((resolve) =>
    model.willAnswer((...held) => resolve(held)),
  );
  const first = askForPlan();
  const held = await asked;

  expect(workoutsOf(await askForPlan())).toEqual(workoutsOf(searchPlan(request, catalogue, STAMP)));
  expect(model.requests).toHaveLength(1);
  GOOD(...held);
  expect((await first).plan.source).toBe('ai');
});

test.each([
  [{ age: 12 }, 400, /^age: /],
  [{ weekdays: [1, 1, 2, 3] }, 400, /^weekdays: /],
  [{ videos: [{ id: 'unheard-of', level: 'beginner' }] }, 422, /^No plan/],
])('%j is refused without asking the model', async (change, status, message) => {
  model.willAnswer(GOOD);
  const refusal = { status, body: { message: expect.stringMatching(message) as string } };
  expect(await post({ ...request, ...change })).toMatchObject(refusal);
  expect(model.requests).toEqual([]);
});

test.each<[string, ModelAnswer]>([
  ['says nothing', () => undefined],
  ['stops in mid-reply', (response) => response.write('{"choices":')],
])('a model that %s gives the template at the deadline', async (_name, stall) => {
  model.willAnswer(stall, stall);
  const log = { warn: vi.fn() };
  const plan = modelPlanner(chatModel(server.config), { mostCalls: 1, deadlineMs: 200 }, log);
  expect((await plan(request, catalogue, STAMP)).plan.source).toBe('template');
  expect(log.warn.mock.calls).toMatchObject([
    [{ err: { name: 'TimeoutError' } }, 'The model did not answer'],
  ]);
});
