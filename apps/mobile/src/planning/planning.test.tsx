import { planRequest } from '@coach/core/plan/request';
import { aSchedule, PLAN_START } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getCatalogue } from '@/media/catalogue';
import type { PlanGenerator } from '@/services/plan-generator';
import { ServicesContext, type Services } from '@/services/services';
import { openRecordStore } from '@/store/record-store';
import { RecordStoreContext } from '@/store/use-records';
import { localPlanGenerator } from '../../dev/stand-ins/plan-generator';
import { memoryStorage } from '../../test/memory-storage';
import { askPlanner } from './ask-planner';
import { useGeneration } from './use-generation';
import { usePlanKeeper } from './use-plan-keeper';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 4, 9) }));
afterEach(() => jest.useRealTimers());

describe('asking the planner', () => {
  const request = planRequest(aProfile(), PLAN_START, getCatalogue());
  const ask = (generate: PlanGenerator['generate']) =>
    askPlanner({ generate }, request, getCatalogue(), new AbortController().signal);

  test('takes a good second answer after a bad first', async () => {
    const planners = [{ generate: () => Promise.resolve('nonsense') }, localPlanGenerator()];
    const outcome = await ask(
      (...call) => planners.shift()?.generate(...call) ?? Promise.reject(new Error('A third try')),
    );
    expect(outcome).toMatchObject({ plan: { startDate: PLAN_START } });
  });

  test('allows 20 seconds for both tries together', async () => {
    const slowNonsense: PlanGenerator['generate'] = (_, signal) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve('nonsense'), 15_000);
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    const settled = jest.fn();
    void ask(slowNonsense).then(settled);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(settled).toHaveBeenCalledWith('slow');
  });
});

describe('the plan keeper', () => {
  function keep() {
    const store = openRecordStore(memoryStorage());
    store.change(() => ({ plans: [aSchedule(getCatalogue())] }));
    renderHook(usePlanKeeper, {
      wrapper: ({ children }) => <RecordStoreContext value={store}>{children}</RecordStoreContext>,
    });
    return { store, monday: () => store.records().plans[0]?.days[0] };
  }

  test('settles when the app comes back, though a phone ran no timer meanwhile', () => {
    const listen = jest.spyOn(AppState, 'addEventListener');
    const { monday } = keep();
    jest.setSystemTime(new Date(2027, 0, 5, 7));
    expect(monday()?.status).toBe('pending');

    act(() => listen.mock.lastCall?.[1]('active'));
    expect(monday()?.status).toBe('missed');
  });

  test('refits as soon as her fit changes', () => {
    const { store, monday } = keep();
    act(() => void store.change(() => ({ fit: { equipment: [], limits: ['postpartum'] } })));
    expect(getCatalogue().videoById.get(monday()?.videoId ?? '')?.level).toBe('beginner');
  });
});

test('a health answer that she gives while a plan is on its way is kept, and shapes that plan', async () => {
  const store = openRecordStore(memoryStorage());
  store.change(() => ({ profile: aProfile() }));
  const services = { planGenerator: localPlanGenerator() } as Services;
  const { result } = renderHook(() => useGeneration(), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <RecordStoreContext value={store}>{children}</RecordStoreContext>
      </ServicesContext>
    ),
  });

  await act(async () => {
    result.current.renew();
    store.change(() => ({ fit: { equipment: [], limits: ['postpartum'] } }));
    await jest.advanceTimersByTimeAsync(0);
  });
  const { fit, plans } = store.records();
  expect(fit.limits).toEqual(['postpartum']);
  expect(getCatalogue().videoById.get(plans[0]?.days[0]?.videoId ?? '')?.level).toBe('beginner');
});
