import { describe, expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor } from '../../test/plans';
import { openCatalogue } from '../catalogue/catalogue';
import { traitsOf } from '../catalogue/traits';
import type { Video } from '../catalogue/video';
import { faultsIn } from './edits';
import { WEEKS } from './plan';
import { capsExplanation } from './reasons';

function withVideos(her: Diary, change: (videos: Video[]) => Video[], catalogueIsPartial = false) {
  const { catalogue, fit } = her.fitting;
  return her.open({
    fitting: {
      fit,
      catalogueIsPartial,
      catalogue: openCatalogue({ ...catalogue, videos: change(catalogue.videos) }),
    },
  });
}

test('pregnancy caps her plan at once and says so, and unticking it gives everything back', () => {
  const her = new Diary({ fitnessLevel: 'advanced', minutesPerSession: 60 }).train(5);
  const firstWeek = her.videos(1);

  her.refit({ limits: ['pregnant'] });
  expect(her.schedule.plan.difficultyFactor).toBe(1);
  expect(her.videos(1)).toEqual(firstWeek);
  expect(
    her.videos(2).filter(({ level, durationSec }) => level === 'advanced' || durationSec > 45 * 60),
  ).toEqual([]);
  expect(capsExplanation(her.schedule.plan, her.fitting.fit)).toBe(
    'While you’re pregnant, I keep to intermediate workouts, plan 45 minutes at most, add no extra reps and include pelvic-floor work every week.',
  );

  her.refit({ limits: [] });
  expect(her.schedule.plan.difficultyFactor).toBe(1.1);
  expect(faultsIn(her.schedule, her.fitting)).toEqual([]);
});

test('after birth the factor can fall but not rise', () => {
  const her = new Diary({}, { limits: ['postpartum'] });
  expect(her.train(3).schedule.plan.difficultyFactor).toBe(1);
  expect(her.train(9).schedule.plan.difficultyFactor).toBe(0.9);
});

test('pelvic-floor work moves to another day when she takes its day off', () => {
  const her = new Diary({}, { limits: ['pregnant'] });
  const pelvicFloorIds = () =>
    her
      .videos(2)
      .filter((video) => traitsOf(video, her.fitting.catalogue.moveById).pelvicFloor)
      .map(({ id }) => id);
  const [day] = her.schedule.days.filter(
    ({ week, videoId }) => week === 2 && videoId === pelvicFloorIds()[0],
  );
  her.edit(day, { type: 'rest' });
  expect(pelvicFloorIds()).not.toEqual([]);
});

test('workouts made for pregnancy or after birth are planned for nobody else', () => {
  const tags = new Diary(
    { age: 13, fitnessLevel: 'beginner', daysPerWeek: 6 },
    { limits: ['knees', 'wrists'] },
  )
    .videos()
    .flatMap((video) => video.tags);
  expect(tags.filter((tag) => /pregnan|birth/.test(tag))).toEqual([]);
});

test('her dumbbells come into every week, and go when she no longer has them', () => {
  const her = new Diary();
  const weeksWithDumbbells = () =>
    WEEKS.filter((week) => her.videos(week).some(({ equipment }) => equipment.includes('dumbbells')));
  her.refit({ equipment: ['dumbbells'] });
  expect(weeksWithDumbbells()).toEqual(WEEKS);
  her.refit({ equipment: [] });
  expect(weeksWithDumbbells()).toEqual([]);
});

describe('a video that leaves the catalogue', () => {
  test('is replaced on days to come, even ones she chose, and stays on done days', () => {
    const her = new Diary();
    const { videoId = '' } = her.schedule.days[0];
    her.log(aLogFor(her.schedule.days[0])).edit(her.schedule.days[7], { type: 'swap', videoId });
    withVideos(her, (videos) => videos.filter(({ id }) => id !== videoId));
    expect(her.schedule.days.filter((day) => day.videoId === videoId)).toMatchObject([{ status: 'done' }]);
    expect(her.videos(2).map(({ category }) => category)).toEqual([
      'strength',
      'cardio',
      'strength',
      'strength',
    ]);
  });

  test('is not taken for withdrawn while only the bundled catalogue is known', () => {
    const her = new Diary();
    const before = her.schedule;
    withVideos(her, (videos) => videos.filter(({ id }) => id !== before.days[1].videoId), true);
    expect(her.schedule).toBe(before);
  });
});

test('a film that she chose stays only while its editor says that it suits her limits', () => {
  const her = new Diary();
  const film: Video = { ...her.videos(1)[1], id: 'film', script: undefined, suits: ['knees'] };
  withVideos(her, (videos) => [...videos, film]).edit(her.schedule.days[1], {
    type: 'swap',
    videoId: 'film',
  });
  expect(her.refit({ limits: ['knees'] }).videos(1)).toContain(film);
  expect(her.refit({ limits: ['knees', 'wrists'] }).videos()).not.toContain(film);
});
