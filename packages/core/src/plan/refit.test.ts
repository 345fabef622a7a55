import { describe, expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aFilm } from '../../test/films';
import { aLogFor } from '../../test/plans';
import { audiencesOf } from '../catalogue/audience';
import { openCatalogue } from '../catalogue/catalogue';
import type { Level } from '../catalogue/terms';
import { traitsOf } from '../catalogue/traits';
import type { Video } from '../catalogue/video';
import type { Fit, Limit } from '../profile/fit';
import { faultsIn } from './edits';
import { WEEKS } from './plan';
import { capsExplanation, capsWarning } from './reasons';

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

test('her limits never bring a film into her plan, since streaming it would give them away', () => {
  const her = new Diary();
  const asFilm = (video: Video): Video => ({ ...video, script: undefined, suits: ['pregnant'] });
  withVideos(her, (videos) => videos.map((video) => (audiencesOf(video).length > 0 ? asFilm(video) : video)));
  const planned = her.refit({ limits: ['pregnant'] }).videos();
  expect(planned.length).toBeGreaterThan(0);
  expect(planned.filter((video) => !video.script)).toEqual([]);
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

test.each([
  { limits: ['pregnant'] },
  { limits: ['knees', 'wrists'] },
  { equipment: ['dumbbells'] },
] as Partial<Fit>[])('%j, given and taken back, leaves her plan as it was', (fit) => {
  const her = new Diary({ fitnessLevel: 'advanced', daysPerWeek: 5 }).train(5);
  const before = her.schedule;
  expect(her.refit(fit).schedule).not.toEqual(before);
  expect(her.refit({ equipment: [], limits: [] }).schedule).toEqual(before);
});

test('past beginner, the gentle series are planned only for a woman who needs them', () => {
  const hasGentle = (her: Diary) => her.videos().some(({ tags }) => tags.includes('gentle'));
  expect(hasGentle(new Diary({}, { limits: ['no_jumping'] }))).toBe(false);
  expect(hasGentle(new Diary({}, { limits: ['knees', 'wrists'] }))).toBe(true);
  expect(hasGentle(new Diary({ age: 60 }))).toBe(true);
});

test.each([
  { age: 100, seated: 2 },
  { age: 74, seated: 0 },
])('at $age, a chair gives her $seated seated workouts of three', ({ age, seated }) => {
  const trainee = { age, fitnessLevel: 'beginner', daysPerWeek: 3, minutesPerSession: 20 } as const;
  const her = new Diary(trainee, { equipment: ['chair'] });
  const seatedIn = (week: number) => her.videos(week).filter(({ tags }) => tags.includes('seated')).length;
  expect(WEEKS.map(seatedIn)).toEqual(WEEKS.map(() => seated));
});

test('a workout beyond her caps says so', () => {
  const warning = (level: Level, minutes: number, ...limits: Limit[]) =>
    capsWarning(aFilm({ level, durationSec: minutes * 60 }), { equipment: [], limits });
  expect(warning('advanced', 50, 'pregnant')).toMatch(
    /^While you’re pregnant, this is harder and longer than/,
  );
  expect(warning('beginner', 40, 'postpartum')).toMatch(/^While you recover from birth, this is longer than/);
  expect(warning('intermediate', 45, 'pregnant')).toBeUndefined();
  expect(warning('advanced', 90, 'knees')).toBeUndefined();
});

test.each(['pregnant', 'postpartum'] as const)('half of her week is made for a woman who is %s', (limit) => {
  const her = new Diary({ minutesPerSession: 20 }, { limits: [limit] });
  const madeForHer = (week: number) => her.videos(week).filter(({ tags }) => tags.includes(limit)).length;
  expect(Math.min(...WEEKS.map(madeForHer))).toBeGreaterThanOrEqual(2);
});
