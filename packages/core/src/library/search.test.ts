import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aFilm } from '../../test/films';
import { shippedCatalogue } from '../../test/media';
import { openCatalogue } from '../catalogue/catalogue';
import type { Script } from '../catalogue/script';
import { filterVideos, NO_FILTERS, type Filters } from './filters';
import { searchVideos } from './search';

const shipped = shippedCatalogue();
const scriptOf = (...ids: string[]): Script => [
  { part: 'main', style: 'flow', steps: ids.map((id) => [id, 30]) },
];

const catalogue = openCatalogue({
  ...shipped,
  videos: [
    aFilm({
      id: 'jumps',
      title: 'Lift Off',
      category: 'cardio',
      durationSec: 1169,
      tags: ['high impact'],
      script: scriptOf('jumping_jack', 'side_lunge', 'plank_jack'),
    }),
    aFilm({
      id: 'arms',
      title: 'Top Half',
      category: 'strength',
      durationSec: 1170,
      tags: ['no jumping', 'low impact'],
      script: scriptOf('push_up', 'forearm_side_plank', 'high_wall_sit'),
    }),
    aFilm({
      id: 'film',
      title: 'Détente du matin',
      durationSec: 2400,
      level: 'advanced',
      tags: ['Planks', 'Йога'],
      suits: ['knees'],
    }),
    aFilm({ id: 'legs', title: 'Runner’s Plank Stretch', category: 'stretching', equipment: ['band'] }),
  ],
});

test.each([
  ['  MATIN   detente ', ['film']],
  ['de\u0301tente', ['film']],
  ['йога', ['film']],
  ["runner's", ['legs']],
  ['stretches for runners', ['legs']],
  ['pushups', ['arms']],
  ['push up', ['arms']],
  ['advanced yoga workout', ['film']],
  ['40min', ['film']],
  ['no equipment', ['jumps', 'arms', 'film']],
  ['no jumping', ['arms']],
  ['jumping', ['jumps']],
  ['high impact', ['jumps', 'arms']],
  ['plank', ['legs', 'film', 'jumps', 'arms']],
  ['plank side', ['arms', 'jumps']],
  ['lank', []],
  ['(.*', ['jumps', 'arms', 'film', 'legs']],
  ['💪', []],
])('a search for "%s" finds %j', (query, ids) => {
  expect(searchVideos(catalogue, query).map(({ id }) => id)).toEqual(ids);
});

test('every workout is found by its title, in any case and order, and as it is being typed', () => {
  const typed = fc.constantFrom(...shipped.videos.map(({ title }) => title)).chain((title) => {
    const words = title.split(' ');
    return fc.tuple(
      fc.constant(title),
      fc.shuffledSubarray(words, { minLength: words.length }),
      fc.nat(title.length),
    );
  });
  fc.assert(
    fc.property(typed, ([title, words, length]) => {
      const queries = [words.join(' ').toUpperCase(), title.slice(0, length)];
      return queries.every((query) => searchVideos(shipped, query).some((video) => video.title === title));
    }),
    { numRuns: 300 },
  );
});

test.each<[Partial<Filters>, string[]]>([
  [{ categories: ['cardio', 'yoga'] }, ['jumps', 'film']],
  [{ duration: 'under_20' }, ['jumps', 'legs']],
  [{ duration: '20_to_39' }, ['arms']],
  [{ duration: '40_and_over', level: 'advanced', query: 'plank' }, ['film']],
  [{ duration: '40_and_over', level: 'beginner' }, []],
  [{ suitsHer: true }, ['arms', 'film']],
])('the filters %j leave %j', (filters, ids) => {
  const fit = { equipment: [], limits: ['knees' as const] };
  const found = filterVideos(catalogue, { ...NO_FILTERS, ...filters }, fit, (video) => video.durationSec);
  expect(found.map(({ id }) => id)).toEqual(ids);
});
