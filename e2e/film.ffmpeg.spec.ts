import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEDIA_DIR } from '@coach/core/test/media';
import { aProfile } from '@coach/core/test/records';
import { startBackend } from '../apps/server/test/backend';
import { expectPlaying, pictureOf, saveWorkout, seekTo, storedMedia } from './support/player';
import { readRecords, seedRecords } from './support/records';
import { test as base, expect } from './support/test';

const test = base.extend<{ media: string }>({
  media: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'coach-media-'));
    cpSync(MEDIA_DIR, folder, { recursive: true, dereference: true });
    await provide(folder);
    rmSync(folder, { recursive: true });
  },
  baseURL: async ({ media }, provide) => {
    const server = await startBackend({ MEDIA_DIR: media, WEB_DIR: process.env.WEB_DIR });
    await provide(server.url);
    await server.stop();
  },
});

function addFilm(footage: string, media: string) {
  const shoot = '-v error -f lavfi -i testsrc=s=320x180:r=5:d=120 -f lavfi -i sine=d=120:r=8000 -c:v mjpeg';
  execFileSync('ffmpeg', [...shoot.split(' '), footage]);
  const record = ['--title', 'Filmed by the Lake', '--category', 'yoga', '--level', 'beginner'];
  execFileSync('npm', ['run', 'studio', '--', 'add-film', footage, ...record, '--media', media]);
}

test('a filmed video goes from its file to the Player, and can be downloaded and removed', async ({
  page,
  context,
  media,
}, info) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await seedRecords(page, { profile: aProfile() });
  await page.goto('/library');
  addFilm(info.outputPath('lake.mov'), media);
  await page.reload();

  await page.getByLabel('Search').first().fill('lake filmed');
  const card = page.getByRole('link', { name: /^Filmed by the Lake/ });
  await expect(card.locator('img')).toHaveAttribute('src', /^blob:/);
  await card.click();

  await test.step('it streams by Range, after a Retry if need be', async () => {
    await page.route('**/media/films/*.mp4', (route) => route.abort());
    await button('Start').click();
    await expect(page.getByText("Couldn't load video")).toBeVisible();
    await page.unrouteAll();
    const streaming = page.waitForResponse('**/media/films/*.mp4');
    await button('Retry').click();
    expect((await streaming).status()).toBe(206);
    await expectPlaying(page);
    const picture = await pictureOf(page);
    await expect.poll(() => pictureOf(page)).not.toBe(picture);
    await expect(button('Show controls')).toBeVisible();
    await page.goBack();
  });

  await test.step('once downloaded, it plays and is logged offline', async () => {
    await button('Download').click();
    await expect(page.getByText('Saved to play offline.')).toBeVisible();
    await context.setOffline(true);
    await button('Start').click();
    await expectPlaying(page);
    await page.keyboard.press('Space');
    await seekTo(page, 1);
    await saveWorkout(page);
    await context.setOffline(false);
  });

  const [log] = (await readRecords(page)).logs;
  expect(log.title).toBe('Filmed by the Lake');
  await page.goto(`/video#${log.videoId}`);
  await button('Remove download').click();
  await expect
    .poll(async () => (await storedMedia(page)).filter((path) => path.startsWith('films/')))
    .toEqual([]);
});
