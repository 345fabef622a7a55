import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { aSchedule, PLAN_START } from '../../test/plans';
import { paceOf, retargeted, withOpenPace } from '../plan/pace';
import { STANDARD_FIT } from '../profile/fit';
import { lengthsOn } from './lengths';

test('only a video that would count for her plan today leaves its listed length', () => {
  const catalogue = shippedCatalogue();
  const { plan, days } = aSchedule(catalogue);
  const eased = retargeted({ plan: withOpenPace(plan, { ...paceOf(plan), tenths: 8 }), days }, STANDARD_FIT);
  const lengthOf = lengthsOn(PLAN_START, [eased], catalogue, STANDARD_FIT);

  const changed = catalogue.videos.filter((video) => lengthOf(video) !== video.durationSec);
  expect(changed.map(({ id }) => id)).toEqual([days[0].videoId]);
  expect(lengthOf(changed[0])).toBeLessThan(changed[0].durationSec);
});
