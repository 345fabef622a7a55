import { withLog, workoutLogSchema } from '@coach/core/records/log';
import { NO_RECORDS } from '@coach/core/records/records';
import { anyRecords } from '@coach/core/test/any-records';
import { aLog, aProfile, sketchedPlan } from '@coach/core/test/records';
import fc from 'fast-check';
import backupV1 from '../../../../packages/core/test/fixtures/backup-v1.json';
import storeV1 from '../../../../packages/core/test/fixtures/store-v1.json';
import { memoryStorage } from '../../test/memory-storage';
import { openRecordStore } from './record-store';

const [monday, tuesday, wednesday] = [
  aLog({ date: '2027-01-04' }),
  aLog({ date: '2027-01-05' }),
  aLog({ date: '2027-01-06' }),
];
const open = (texts: Map<string, string>) => openRecordStore(memoryStorage(texts));

function usedStorage() {
  const texts = new Map<string, string>();
  open(texts).change(() => ({ profile: aProfile(), logs: [monday] }));
  return texts;
}

test('a version 1 store opens with nothing lost', () => {
  const store = open(new Map(Object.entries(storeV1)));
  expect(store.state.getState()).toMatchObject({ records: backupV1.records, unreadable: [] });
});

test('after any changes, a fresh launch reads what is in memory', () => {
  fc.assert(
    fc.property(fc.array(anyRecords, { minLength: 1, maxLength: 3 }), (steps) => {
      const texts = new Map<string, string>();
      const store = open(texts);
      for (const records of steps) expect(store.change(() => records)).toBe(true);
      expect(store.records()).toEqual(steps.at(-1));
      expect(open(texts).records()).toEqual(steps.at(-1));
    }),
    { numRuns: 40, seed: 1 },
  );
});

test('saving a log writes that log and no other record', () => {
  const storage = memoryStorage(usedStorage());
  const write = jest.spyOn(storage, 'write');
  openRecordStore(storage).change(({ logs }) => ({ logs: withLog(logs, tuesday), profile: aProfile() }));
  expect(write.mock.calls.map(([key]) => key)).toEqual([
    'version',
    `logs/${tuesday.id}`,
    'checksum',
    'revision',
  ]);
});

test.each(['version', `logs/${tuesday.id}`, 'plans/new', 'profile', 'checksum', 'revision'])(
  'a write that fails at %s leaves memory and storage as they were',
  (failing) => {
    const texts = usedStorage();
    const before = new Map(texts);
    const store = openRecordStore({
      ...memoryStorage(texts),
      write(key, text) {
        if (key === failing) throw new Error('Storage is full');
        texts.set(key, text);
      },
    });
    const records = store.records();
    const changes = {
      logs: [tuesday],
      plans: [sketchedPlan('2027-01-04', 'P', 'new')],
      profile: aProfile({ age: 31 }),
    };

    expect(store.change(() => changes)).toBe(false);
    expect(texts).toEqual(before);
    expect(store.records()).toBe(records);
    expect(store.state.getState().hasFailedSave).toBe(true);
  },
);

test('a record that could never be read back is not written', () => {
  const texts = usedStorage();
  expect(open(texts).change(() => ({ logs: [{ ...monday, durationSec: NaN }] }))).toBe(false);
  expect(open(texts).records().logs).toEqual([monday]);
});

test('a launch does not check again what was checked as it was saved', () => {
  const texts = usedStorage();
  open(texts).change(() => ({ logs: [wednesday, { ...monday, effort: 9 }] }));
  open(texts).change(({ logs }) => ({ logs: logs.slice(1) }));
  const parse = jest.spyOn(workoutLogSchema, 'parse');
  expect(open(texts).records().logs).toEqual([{ ...monday, effort: 9 }]);
  expect(parse).not.toHaveBeenCalled();

  texts.delete('checksum');
  open(texts);
  expect(parse).toHaveBeenCalledTimes(1);
  parse.mockRestore();
});

describe('an unreadable record', () => {
  const damaged = () =>
    usedStorage().set('profile', '{"id":"profile-1","ag').set('logs/odd', '{"effort":11}');
  const keptAside = (texts: Map<string, string>) =>
    [...texts].filter(([key]) => key.startsWith('aside/')).map(([, text]) => text);

  test('leaves the rest to open', () => {
    expect(open(damaged()).state.getState()).toMatchObject({
      records: { profile: null, logs: [monday] },
      unreadable: ['profile', 'logs/odd'],
    });
  });

  test('is found when the damage leaves it good JSON, and still after other saves', () => {
    const key = `logs/${monday.id}`;
    const texts = usedStorage().set(key, JSON.stringify({ ...monday, effort: 0 }));
    expect(open(texts).state.getState()).toMatchObject({ records: { logs: [] }, unreadable: [key] });
    open(texts).change(() => ({ logs: [tuesday] }));
    expect(open(texts).state.getState()).toMatchObject({ records: { logs: [tuesday] }, unreadable: [key] });
  });

  test('is copied aside before a new one takes its place', () => {
    const texts = damaged();
    open(texts).change(() => ({ profile: aProfile(), logs: [] }));
    expect(keptAside(texts)).toEqual(['{"id":"profile-1","ag']);
    expect(texts.get('logs/odd')).toBe('{"effort":11}');
  });

  test('is reported until she has seen it', () => {
    const texts = damaged();
    open(texts).setUnreadableAside();
    expect(keptAside(texts)).toHaveLength(2);
    expect(open(texts).state.getState().unreadable).toEqual([]);
  });

  test('that was her profile is made again from her plan', () => {
    const texts = new Map(Object.entries(storeV1)).set('profile', '{"id":');
    const { profile, fit, plans } = backupV1.records;
    const expected = { profile: { id: profile.id, age: 30, weekdays: [1, 2, 4, 6] }, fit, plans };
    expect(open(texts).records()).toMatchObject(expected);
    open(texts).setUnreadableAside();
    expect(open(texts).records()).toMatchObject(expected);
    expect(keptAside(texts)).toEqual(['{"id":']);
  });

  test('goes with everything else when she deletes her data', () => {
    const texts = damaged();
    const store = open(texts);
    store.erase();
    expect(texts.size).toBe(0);
    expect(store.state.getState()).toMatchObject({ records: NO_RECORDS, unreadable: [] });
  });
});

test('records from a newer app are neither read nor written', () => {
  const texts = usedStorage().set('version', '2');
  const before = new Map(texts);
  const store = open(texts);
  expect(store.change(() => ({ profile: aProfile({ age: 40 }) }))).toBe(false);
  expect(store.state.getState()).toMatchObject({ isFromNewerApp: true, records: NO_RECORDS });
  expect(texts).toEqual(before);
});

test('two tabs build on each other’s changes', () => {
  const texts = usedStorage();
  const [first, second] = [open(texts), open(texts)];
  const { profile } = first.records();
  first.change(({ logs, preferences }) => ({
    logs: withLog(logs, wednesday),
    preferences: { ...preferences, units: 'lb' },
  }));
  second.change(({ logs, preferences }) => ({
    logs: withLog(logs, tuesday),
    preferences: { ...preferences, voiceMuted: true },
  }));
  first.catchUp();

  expect(first.records()).toMatchObject({
    logs: [wednesday, tuesday, monday],
    preferences: { units: 'lb', voiceMuted: true },
  });
  expect(second.records()).toEqual(first.records());
  expect(first.records().profile).toBe(profile);
});

test('a second tab that hears of each removal keeps nothing once she has deleted her data', () => {
  const texts = new Map(Object.entries(storeV1).reverse());
  const other = open(texts);
  const remove = (key: string) => {
    texts.delete(key);
    other.catchUp();
  };
  openRecordStore({
    ...memoryStorage(texts),
    remove,
    clear: () => [...texts.keys()].forEach(remove),
  }).erase();
  expect(other.records()).toEqual(NO_RECORDS);
});
