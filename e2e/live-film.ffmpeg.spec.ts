import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Backend } from '../apps/server/test/backend';
import { createMediaStore, FILM } from '../apps/server/test/media-store';
import { press } from './support/controls';
import {
  becomeTrainee,
  expectInStep,
  expectPaused,
  followInvite,
  openLobby,
  partnerStatus,
  startTogether,
} from './support/live';
import { expectPlaying, saveWorkout, seekTo } from './support/player';
import { readRecords } from './support/records';
import { startServer } from './support/server';
import { test as base, expect } from './support/test';

const FOOTAGE = `-f lavfi -i testsrc=s=160x90:r=2 -f lavfi -i anullsrc=r=8000:cl=mono -t ${FILM.durationSec}`;
const ENCODING = '-pix_fmt yuv420p -preset ultrafast -g 4 -movflags +faststart -v error -y';

const test = base.extend<{ cinema: Backend }>({
  cinema: async ({}, provide) => {
    const media = await createMediaStore();
    execFileSync('ffmpeg', [...`${FOOTAGE} ${ENCODING}`.split(' '), join(media.dir, 'films/sunrise.mp4')]);
    const server = await startServer({ MEDIA_DIR: media.dir });
    await provide(server);
    await Promise.all([server.stop(), media.remove()]);
  },
  baseURL: ({ cinema }, provide) => provide(cinema.url),
});
test.slow();

test('two friends follow a filmed video to its end, with no clips downloaded', async ({
  page: host,
  newContext,
  cinema: { inbox },
}) => {
  const guest = await (await newContext()).newPage();
  await becomeTrainee(host, 'Host');
  await becomeTrainee(guest, 'Guest', { fit: { equipment: [], limits: ['pregnant'] } });
  await followInvite(guest, inbox, await openLobby(host, inbox, FILM.id));
  await startTogether(host, guest);

  const warning = 'This one is filmed';
  await expect(guest.getByText(warning)).toBeVisible();
  await expect(host.getByText(warning)).toBeHidden();

  await seekTo(host, 0.5);
  await press(host, 'Pause');
  await expectPaused(guest);
  await expectInStep(host, guest, 0.1);
  await press(host, 'Play');
  await expectPlaying(guest);

  await test.step('a pause by her system is a break, which the app does not fight', async () => {
    const catchUp = guest.getByRole('button', { name: 'Catch up' });
    await expect(async () => {
      await guest.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
      await expect(catchUp).toBeVisible({ timeout: 3000 });
    }).toPass({ timeout: 30_000 });
    await expect(partnerStatus(host, 'Guest: Paused')).toBeVisible();
    await catchUp.click();
    await expectPlaying(guest);
    await expectInStep(host, guest);
  });

  await seekTo(host, 0.995);
  for (const page of [host, guest]) {
    await saveWorkout(page);
    expect((await readRecords(page)).logs).toMatchObject([
      { title: FILM.title, liveSessionId: expect.any(String) },
    ]);
  }
});
