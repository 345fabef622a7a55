import { openCatalogue } from '@coach/core/catalogue/catalogue';
import { isWorkout } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import { givenAwayBy } from '@coach/core/live/discretion';
import { STANDARD_FIT, type Fit } from '@coach/core/profile/fit';
import type { Records } from '@coach/core/records/records';
import { shippedCatalogue } from '@coach/core/test/media';
import type { Page } from '@playwright/test';
import { becomeTrainee, followInvite, openLobby, startTogether } from './live';
import { libraryOf } from './small-library';
import { test as base } from './test';

export const PREGNANT: Fit = { ...STANDARD_FIT, limits: ['pregnant'] };

const shipped = shippedCatalogue();

/** A short one for anybody, some of whose moves a pregnant guest must not do. */
export const workout = shipped.videos
  .filter(isWorkout)
  .filter((video) => video.durationSec === 600 && !givenAwayBy(video, PREGNANT))
  .find((video) => cut(video, shipped, { fit: PREGNANT }).swaps.length > 0)!;

const standard = libraryOf(workout);
const replacements = cut(workout, shipped, { fit: PREGNANT }).swaps.map(({ to }) => to);
const json = { ...standard, moves: [...new Set([...standard.moves, ...replacements])] };
export const library = openCatalogue(json);

interface Fixtures {
  /** Another woman's browser, past Onboarding, with a library of that one workout. */
  phoneOf: (name: string, records?: Partial<Records>) => Promise<Page>;
  /** Signs both in, and returns once the workout plays for both. */
  train: (host: Page, guest: Page) => Promise<{ guestEmail: string }>;
}

export const test = base.extend<Fixtures>({
  phoneOf: ({ newContext }, provide) =>
    provide(async (name, records) => {
      const context = await newContext();
      await context.route('**/v1/catalogue', (route) => route.fulfill({ json }));
      const page = await context.newPage();
      await becomeTrainee(page, name, { fit: STANDARD_FIT, ...records });
      return page;
    }),
  train: ({ server: { inbox } }, provide) =>
    provide(async (host, guest) => {
      const guestEmail = await followInvite(guest, inbox, await openLobby(host, inbox, workout.id));
      await startTogether(host, guest);
      return { guestEmail };
    }),
});
