import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEDIA_DIR } from '@coach/core/test/media';
import { afterAll, expect, test } from 'vitest';
import { readRecords, writeRecords } from '../catalogue-file';
import { readMoveTable } from '../moves/table';
import { run } from './command';
import { compose } from './compose';
import { ORDERS } from './orders';

const media = mkdtempSync(join(tmpdir(), 'compose-'));
const file = join(media, 'catalogue.json');
const shipped = readRecords(join(MEDIA_DIR, 'catalogue.json'));
const table = readMoveTable();
afterAll(() => rmSync(media, { recursive: true }));

const TYPED_BY_HAND = {
  id: 'garden',
  Title: 'Garden Flow',
  category: 'Yoga',
  level: 'beginner',
  durationSec: 900,
  equipment: [],
  tags: [],
  thumbUrl: 'films/garden.jpg',
  streamUrl: 'films/garden.mp4',
  note: 'Film again in spring',
};

test('every recipe composes, and the same way each time', () => {
  const firsts = ORDERS.filter((order, index) => order.recipe !== ORDERS[index - 1]?.recipe);
  const workouts = compose(firsts, [], table);
  expect(workouts).toHaveLength(firsts.length);
  expect(compose(firsts, [], table)).toEqual(workouts);
});

test('composing again adds what is missing and leaves every record as it was', () => {
  const [edited, ...others] = shipped.filter(({ id }) => id !== 'walk-i40a');
  const kept = [TYPED_BY_HAND, { ...edited, title: 'A Better Title' }, ...others];
  writeRecords(file, kept);

  run(['--media', media]);

  const after = readRecords(file);
  expect(JSON.stringify(after.slice(0, -1))).toBe(JSON.stringify(kept));
  expect(after.at(-1)).toMatchObject({ id: 'walk-i40a', level: 'intermediate', durationSec: 2400 });
});

test('a mistake in the file is named, and the file is not touched', () => {
  const text = JSON.stringify([{ ...TYPED_BY_HAND, level: 'expert' }]);
  writeFileSync(file, text);
  expect(() => run(['--media', media])).toThrow('Record 1 ("garden"), level');
  expect(readFileSync(file, 'utf8')).toBe(text);
});

test('a recipe that cannot be met says which workout and why', () => {
  const core = ORDERS.find(({ id }) => id === 'core-b10a')!;
  expect(() => compose([{ ...core, id: 'core-b60a', durationSec: 3600 }], [], table)).toThrow(
    /core-b60a.*cannot fill the time/,
  );
});
