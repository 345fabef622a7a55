import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEDIA_DIR, shippedCatalogue } from '@coach/core/test/media';
import { aSchedule, PLAN_START, workoutDays } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import { button, press } from './support/controls';
import { dayCards, storedSchedule } from './support/plan';
import { expectPlaying, pictureOf, saveWorkout, seekTo, storedMedia, waitForMedia } from './support/player';
import { seedRecords } from './support/records';
import { startServer } from './support/server';
import { test as base, expect } from './support/test';

const FILM_ID = 'filmed-by-the-lake';
const TITLE = 'Filmed by the Lake';
const FILM_FILE = '**/media/films/*.mp4';

const test = base.extend<{ media: string }>({
  media: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'coach-media-'));
    cpSync(MEDIA_DIR, folder, { recursive: true, dereference: true });
    await provide(folder);
    rmSync(folder, { recursive: true });
  },
  baseURL: async ({ media }, provide) => {
    const server = await startServer({ MEDIA_DIR: media });
    await provide(server.url);
    await server.stop();
  },
});

function addFilm(footage: string, media: string) {
  const shoot = '-v error -f lavfi -i testsrc=s=320x180:r=5:d=120 -f lavfi -i sine=d=120:r=8000 -c:v mjpeg';
  execFileSync('ffmpeg', [...shoot.split(' '), footage]);
  const record = ['--title', TITLE, '--category', 'yoga', '--level', 'beginner'];
  execFileSync('npm', ['run', 'studio', '--', 'add-film', footage, ...record, '--media', media]);
}

function withdrawFilm(media: string) {
  const file = join(media, 'catalogue.json');
  const records = JSON.parse(readFileSync(file, 'utf8')) as { id: string }[];
  writeFileSync(file, JSON.stringify(records.filter(({ id }) => id !== FILM_ID)));
}

test.use({ downloads: 'stills' });

test('a filmed video goes from its file to the Player, is downloaded, and is withdrawn', async ({
  page,
  context,
  media,
}, info) => {
  const storedFilms = async () => (await storedMedia(page)).filter((path) => path.startsWith('films/'));
  await page.clock.setSystemTime(`${PLAN_START}T12:00:00Z`);
  await seedRecords(page, { profile: aProfile() });

  await test.step('it reaches her Library while the server runs', async () => {
    await page.goto('/library');
    await waitForMedia(page, ['catalogue/v1.json']);
    addFilm(info.outputPath('lake.mov'), media);
    await page.reload();
    await page.getByRole('searchbox').fill('lake filmed');
    const card = page.getByRole('link', { name: TITLE });
    await expect(card.locator('img')).toHaveAttribute('src', /^blob:/);
    await card.click();
  });

  await test.step('it streams by Range, after a Retry if need be', async () => {
    await page.route(FILM_FILE, (route) => route.abort());
    await press(page, 'Start');
    await expect(page.getByText("Couldn't load video")).toBeVisible();
    await page.unrouteAll();
    const streaming = page.waitForResponse(FILM_FILE);
    await press(page, 'Retry');
    expect((await streaming).status()).toBe(206);
    await expectPlaying(page);
    const picture = await pictureOf(page);
    await expect.poll(() => pictureOf(page)).not.toBe(picture);
    await expect(button(page, 'Show controls')).toBeVisible();
    await page.keyboard.press('Escape');
    await press(page, 'Leave without saving');
  });

  await test.step('a download can be cancelled, retried and removed', async () => {
    await page.goto(`/video#${FILM_ID}`);
    await page.route(FILM_FILE, () => {});
    await press(page, 'Download');
    await press(page, 'Cancel');
    await page.route(FILM_FILE, (route) => route.abort());
    await press(page, 'Download');
    await expect(page.getByText('The download stopped.')).toBeVisible();
    await page.unrouteAll();
    await press(page, 'Retry');
    await press(page, 'Remove download');
    await expect.poll(storedFilms).toEqual([]);
  });

  await test.step('once downloaded, it plays and is logged offline after a restart', async () => {
    await press(page, 'Download');
    await expect(page.getByText('Saved to play offline.')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Remove download')).toBeVisible();
    await context.setOffline(true);
    await press(page, 'Start');
    await expectPlaying(page);
    await page.keyboard.press('Space');
    await seekTo(page, 1);
    await saveWorkout(page);
    await context.setOffline(false);
  });

  await test.step('once withdrawn, it leaves her plan and her device but not her history', async () => {
    const schedule = aSchedule(shippedCatalogue());
    const [day] = workoutDays(schedule, 2);
    const days = schedule.days.map((each) =>
      each === day ? { ...day, videoId: FILM_ID, edited: true } : each,
    );
    const planned = async () => (await storedSchedule(page)).days.find(({ id }) => id === day.id)?.videoId;
    await seedRecords(page, { plans: [{ ...schedule, days }] });
    await page.goto('/plan');
    await page.getByRole('tab', { name: 'Week 2' }).click();
    await expect(dayCards(page).first()).toContainText(TITLE);

    withdrawFilm(media);
    await page.goto('/progress');
    await expect.poll(storedFilms).toEqual([]);
    expect(shippedCatalogue().videos.map(({ id }) => id)).toContain(await planned());
    await expect(page.getByText(TITLE)).toBeVisible();
  });
});
