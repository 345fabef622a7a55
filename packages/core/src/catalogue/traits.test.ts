import { expect, test } from 'vitest';
import { aFilm } from '../../test/films';
import { shippedCatalogue } from '../../test/media';
import { suitabilityOf } from '../cut/suitability';
import type { Fit } from '../profile/fit';
import { traitsOf } from './traits';
import type { Video } from './video';

const { moveById, videoById } = shippedCatalogue();
const traits = (id: string) => traitsOf(videoById.get(id)!, moveById);

function aCircuit(...ids: string[]): Video {
  const steps = ids.map((id): [string, number] => [id, 36]);
  return aFilm({
    category: 'strength',
    script: [{ part: 'main', style: 'sets', rounds: 2, reps: 12, steps }],
  });
}

test('a workout has the traits of its moves, and the pelvic floor is no region', () => {
  expect(
    traitsOf(aCircuit('sumo_squat', 'calf_raise', 'standing_pelvic_floor_lift'), moveById),
  ).toMatchObject({
    regions: ['lower'],
    baseline: { sets: 2, reps: 12 },
    highImpact: false,
    balance: true,
    pelvicFloor: true,
  });
  expect(traits('intervals-a30a')).toMatchObject({ regions: [], highImpact: true, cardioStyle: 'intervals' });
  expect(traits('walk-a30a')).toMatchObject({
    highImpact: false,
    cardioStyle: 'steady',
    baseline: undefined,
  });
});

test('effort rises from stretching to jumping', () => {
  const efforts = ['stretch-b30a', 'morning-b30a', 'walk-b30a', 'quiet-i30a', 'intervals-a30a'].map(
    (id) => traits(id).effort,
  );
  expect(efforts).toEqual([...new Set(efforts)].sort((a, b) => a - b));
});

test('a film has the traits of its tags, however they were typed', () => {
  const film = aFilm({ category: 'strength', tags: ['Upper-Body', ' pelvic_floor '] });
  expect(traitsOf(film, moveById)).toMatchObject({
    regions: ['upper'],
    pelvicFloor: true,
    highImpact: false,
  });
  expect(traitsOf(aFilm({ category: 'strength' }), moveById).regions).toEqual(['upper', 'lower', 'core']);
});

const suitability = (video: Video, fit: Partial<Fit>) =>
  suitabilityOf(video, moveById, { equipment: [], limits: [], ...fit });

test('a workout suits her until it loses over a third of its main moves', () => {
  const workout = aCircuit('sumo_squat', 'wall_push_up', 'calf_raise');
  expect(suitability(workout, { limits: ['knees', 'pregnant'] })).toMatchObject({
    suits: true,
    limits: ['knees'],
  });
  expect(suitability(workout, { limits: ['knees', 'wrists'] })).toMatchObject({
    suits: false,
    lostShare: 2 / 3,
  });
});

test('a film suits her only if it is marked for each of her limits and she has its equipment', () => {
  const film = aFilm({ suits: ['knees'], equipment: ['mat', 'band'] });
  expect(suitability(film, { limits: ['knees'], equipment: ['band'] }).suits).toBe(true);
  expect(suitability(film, { limits: ['knees', 'pregnant'], equipment: ['band'] })).toMatchObject({
    suits: false,
    limits: ['pregnant'],
  });
  expect(suitability(film, {})).toMatchObject({ suits: false, missingEquipment: ['band'] });
});
