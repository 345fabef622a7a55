import { clipPath, FPS } from '@coach/core/catalogue/move';
import type { Workout } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import type { Timeline } from '@coach/core/cut/timeline';
import { captionsOf } from '@coach/core/playback/captions';
import { momentAt, movesOf } from '@coach/core/playback/moment';
import { STANDARD_FIT } from '@coach/core/profile/fit';
import { aProfile } from '@coach/core/test/records';
import { shippedWorkout } from '@coach/core/test/workouts';
import type { Page } from '@playwright/test';
import { button, press } from './support/controls';
import { expectPlaying, pictureOf, seekTo, videoTime } from './support/player';
import { readRecords, seedRecords, seedStorage } from './support/records';
import { serveLibraryOf } from './support/small-library';
import { expect, test } from './support/test';

test.use({ downloads: 'all' });

const strength = shippedWorkout('strength', 10);
const title = (page: Page) => page.getByRole('heading', { level: 1 });

async function open(page: Page, workout: Workout) {
  const catalogue = await serveLibraryOf(page, workout);
  await seedRecords(page, { profile: aProfile(), fit: STANDARD_FIT });
  await page.goto(`/player#${workout.id}`);
  return { catalogue, timeline: cut(workout, catalogue, { fit: STANDARD_FIT }) };
}

/** Checks that the paused Player names the timeline's move, and shows the very frame of its clip. */
async function expectOnScreen(page: Page, timeline: Timeline) {
  const positionSec = await videoTime(page);
  const moment = momentAt(timeline, positionSec);
  await expect(title(page)).toHaveText(captionsOf(moment).title);

  const frames = moment.segment.shots.flatMap(({ clip, frames: length }) =>
    Array.from({ length }, (_, frame) => ({
      src: `/media/${clipPath(clip)}`,
      currentTime: (frame + 0.5) / FPS,
    })),
  );
  const frame = frames[Math.floor((positionSec - moment.segment.startSec) * FPS)];
  await expect(async () => expect(await pictureOf(page)).toBe(await pictureOf(page, frame))).toPass();
}

test('Chromium agrees with the timeline of a 60-minute cut', async ({ page }) => {
  const { timeline } = await open(page, shippedWorkout('cardio', 60));
  await expectPlaying(page);
  await press(page, 'Pause');
  expect(await page.locator('video').evaluate((video: HTMLVideoElement) => video.duration)).toBe(3600);

  for (const share of [0.96, 0.27, 0.61]) {
    await seekTo(page, share);
    expect(Math.abs((await videoTime(page)) - share * 3600)).toBeLessThan(15);
    await expectOnScreen(page, timeline);
  }
  await press(page, 'Next move');
  await expectOnScreen(page, timeline);
});

test('Easier carries on from the same place, and so does a killed app, with the same cut', async ({
  page,
  context,
}) => {
  const { catalogue, timeline } = await open(page, strength);
  const { startSec, move, easier } = movesOf(timeline).find(
    (segment) => segment.part === 'main' && segment.easier,
  )!;
  await expectPlaying(page);
  await press(page, 'Pause');
  await seekTo(page, (startSec + 12) / timeline.durationSec);
  const leftAtSec = await videoTime(page);

  const file = await page.locator('video').getAttribute('src');
  await press(page, 'Easier');
  await expect(page.locator('video')).not.toHaveAttribute('src', file!);
  await expect.poll(() => videoTime(page)).toBeCloseTo(leftAtSec, 1);
  await expectOnScreen(page, cut(strength, catalogue, { fit: STANDARD_FIT, easedMoves: [move.id] }));

  await press(page, 'Play');
  await expect
    .poll(async () => (await readRecords(page)).checkpoint?.positionSec)
    .toBeGreaterThan(leftAtSec + 2);
  await page.close();

  const relaunched = await context.newPage();
  await relaunched.goto('/');
  const { checkpoint } = await readRecords(relaunched);
  const firstSeek = relaunched.evaluate(
    () =>
      new Promise<number>((resolve) =>
        document.addEventListener(
          'seeking',
          ({ target }) => resolve((target as HTMLVideoElement).currentTime),
          true,
        ),
      ),
  );
  await press(relaunched, 'Resume');
  expect(await firstSeek).toBeCloseTo(checkpoint!.positionSec, 0);
  await expectPlaying(relaunched);
  await press(relaunched, 'Pause');
  await seekTo(relaunched, leftAtSec / timeline.durationSec);
  await expect(relaunched.getByRole('main').getByText(easier!.name).first()).toBeVisible();
});

test('a keyboard works the Player, and the coach speaks until she is muted', async ({ page }) => {
  const said: string[] = [];
  await page.exposeFunction('hear', (text: string) => said.push(text));
  await page.addInitScript('speechSynthesis.speak = ({ text }) => hear(text)');
  const moves = movesOf((await open(page, strength)).timeline);
  await expectPlaying(page);
  await expect.poll(() => said.join()).toContain(moves[0].move.name);

  await press(page, 'Mute spoken cues');
  await page.keyboard.press('Space');
  await expect(button(page, 'Play')).toBeVisible();
  said.length = 0;
  await seekTo(page, (moves[0].startSec + 5) / strength.durationSec);
  await page.keyboard.press('ArrowRight');
  expect(await videoTime(page)).toBe(moves[1].startSec);
  await page.keyboard.press('ArrowLeft');
  await expect(title(page)).toHaveText(moves[0].move.name);

  await page.setViewportSize({ width: 844, height: 390 });
  expect(await videoTime(page), 'turning the phone keeps her place').toBe(moves[0].startSec);
  await page.keyboard.press('Space');
  await expectPlaying(page);
  expect(said).toEqual([]);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('radio', { name: 'Stopped early' })).toBeChecked();
  await press(page, 'Back to workout');
  await expectPlaying(page);

  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: /^7/ }).click();
  await press(page, 'Back to workout');
  await press(page, 'Cancel');
  await expect(page.getByRole('radio', { name: /^7/ }), 'her answer outlasts the question').toBeChecked();
  await press(page, 'Back to workout');
  await press(page, 'Carry on');
  await expectPlaying(page);
});

test('a failed load offers Retry, and an early Start shows the download', async ({ page }) => {
  let answer: () => void;
  const slowNetwork = new Promise<void>((resolve) => (answer = resolve));
  let isDown = true;
  await page.route('**/media/clips/*', (route) =>
    isDown ? route.abort() : slowNetwork.then(() => route.continue()),
  );
  await page.exposeFunction('networkReturns', () => (isDown = false));
  await open(page, strength);
  await expect(page.getByText("Couldn't load video")).toBeVisible();

  // The app also retries by itself, so the network returns only with her tap.
  await page.evaluate('addEventListener("pointerdown", () => networkReturns(), true)');
  await press(page, 'Retry');
  await expect(page.getByRole('progressbar', { name: 'Downloading the moves' })).toBeVisible();
  answer!();
  await expectPlaying(page);
});

test('Start plays what was stitched while she read about it', async ({ page }) => {
  await serveLibraryOf(page, strength);
  await seedRecords(page, { profile: aProfile(), fit: STANDARD_FIT });
  await page.addInitScript(`
    window.stitches = 0;
    Blob = class extends Blob {
      constructor(parts, options) {
        super(parts, options);
        if (this.type === 'video/mp4') stitches++;
      }
    };`);
  await page.goto(`/video#${strength.id}`);
  await expect.poll(() => page.evaluate('stitches')).toBe(1);
  await press(page, 'Start');
  await expectPlaying(page);
  expect(await page.evaluate('stitches')).toBe(1);
});

test('a damaged checkpoint never blocks launch', async ({ page }) => {
  await serveLibraryOf(page, strength);
  await seedRecords(page, { profile: aProfile() });
  await seedStorage(page, { checkpoint: `{"videoId":"${strength.id}","positionSec":"la` });
  await page.goto(`/player?resume=1#${strength.id}`);
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(button(page, 'Resume')).toBeHidden();
});
