import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { LIMITS, STANDARD_FIT, type Fit } from '../profile/fit';
import { givenAwayBy, neutralTwinOf } from './discretion';

const catalogue = shippedCatalogue();
const EVERY_LIMIT: Fit = { equipment: [], limits: [...LIMITS] };
const telling = catalogue.videos.filter((video) => givenAwayBy(video, EVERY_LIMIT));

test('no workout whose id or title speaks of pregnancy, birth or sore knees passes unasked', () => {
  const words = /natal|pregnan|birth|bump|baby|for two|knee.friendly/i;
  const named = catalogue.videos.filter(({ id, title }) => words.test(`${id} ${title}`));
  expect(named.length).toBeGreaterThan(20);
  expect(named.filter((video) => !telling.includes(video)).map(({ title }) => title)).toEqual([]);
});

test.each([
  [{ title: 'Antenatal Pilates', tags: [] }, STANDARD_FIT, 'pregnant'],
  [{ title: 'Nap Time', tags: ['After-Birth'] }, STANDARD_FIT, 'postpartum'],
  [{ title: 'Kind Legs', tags: ['sore knees'] }, EVERY_LIMIT, 'knees'],
  [{ title: 'Kind Legs', tags: ['sore knees'] }, STANDARD_FIT, undefined],
  [{ title: 'High Knees', tags: ['intervals'] }, EVERY_LIMIT, undefined],
])('%j with %j gives away %s', (record, fit, hint) => {
  expect(givenAwayBy({ ...catalogue.videos[0], ...record }, fit)).toBe(hint);
});

test('each has a twin of the same kind and length that gives nothing away', () => {
  for (const video of telling) {
    const twin = neutralTwinOf(video, catalogue);
    expect(twin, video.id).toMatchObject({ category: video.category, durationSec: video.durationSec });
    expect(givenAwayBy(twin, EVERY_LIMIT)).toBeUndefined();
  }
});
