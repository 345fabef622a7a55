import { clipPath, stillPath } from '@coach/core/catalogue/move';
import { isWorkout, type Video, type Workout } from '@coach/core/catalogue/video';
import { clipsOf } from '@coach/core/cut/clips';
import { cut } from '@coach/core/cut/cut';
import { STANDARD_FIT, type Fit } from '@coach/core/profile/fit';
import type { Records } from '@coach/core/records/records';
import { aFilm } from '@coach/core/test/films';
import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule, PLAN_START } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import type { Page, Route } from '@playwright/test';
import { button, press } from './support/controls';
import { expectPlaying, waitForMedia } from './support/player';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

const catalogue = shippedCatalogue();
const workouts = catalogue.videos.filter(isWorkout);
const lunges = workouts.find(({ description }) => /The moves include.* reverse lunge/.test(description))!;

const cards = (page: Page) => page.getByRole('link', { name: /, \d+ min, / });
const expectCount = (page: Page, count: number) =>
  expect(page.getByText(new RegExp(`^${count} workouts?$`))).toBeVisible();
const hasMove = ({ script = [] }: Video, id: string) =>
  script.some(({ steps }) => steps.some(([move]) => move === id));

async function open(page: Page, path: string, records: Partial<Records> = {}) {
  await seedRecords(page, { profile: aProfile(), fit: STANDARD_FIT, ...records });
  await page.goto(path);
}

/** Lets only these clips download. The others fail, so that they hold up none. */
async function allowClips(page: Page, paths: string[]) {
  await page.route('**/media/clips/*', (route) =>
    paths.some((path) => route.request().url().endsWith(path))
      ? route.continue()
      : route.fulfill({ status: 404 }),
  );
}

test('acceptance 3: filtering by yoga, beginner and under 20 minutes, and clearing the filters', async ({
  page,
}) => {
  await open(page, '/library');
  await expectCount(page, catalogue.videos.length);

  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await press(page, 'Any level');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await press(page, 'Any duration');
  await page.getByRole('radio', { name: 'Under 20 min' }).click();

  const matching = catalogue.videos.filter(
    (video) => video.category === 'yoga' && video.level === 'beginner' && video.durationSec < 1200,
  );
  await expectCount(page, matching.length);
  // The list draws only what is in view, so the window grows to show all of it.
  await page.setViewportSize({ width: 1000, height: 2400 });
  await expect
    .poll(() => cards(page).evaluateAll((all) => all.map((card) => card.ariaLabel).sort()))
    .toEqual(
      matching.map(({ title, durationSec }) => `${title}, Yoga, ${durationSec / 60} min, Beginner`).sort(),
    );

  await press(page, 'Clear filters');
  await expectCount(page, catalogue.videos.length);
  await expect(page.getByRole('link', { name: /, Strength, / }).first()).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(100);
});

test('search finds moves whatever their case, accents and order, and says when nothing matches', async ({
  page,
}) => {
  await open(page, '/library');
  const search = page.getByRole('searchbox');
  await search.pressSequentially('PÍGEON advanced');
  await expectCount(page, workouts.filter((workout) => hasMove(workout, 'pigeon')).length);

  await search.fill('trampoline');
  await expect(page.getByRole('heading', { name: 'No workouts match' })).toBeVisible();
  await press(page, 'Clear filters');
  await expect(search).toHaveValue('');
  await expectCount(page, catalogue.videos.length);
});

test('acceptance 8: a favourite outlasts a restart, and is gone once removed', async ({ page }) => {
  const [{ title }] = workouts;
  const row = page.getByRole('link', { name: new RegExp(`^${title}\\b`) });
  await open(page, '/library');
  await row.click();
  await press(page, 'Add to favourites');

  await page.goto('/library');
  await press(page, 'Favourites');
  await press(page, `Remove ${title} from favourites`);
  await expect(row).toBeHidden();
  await press(page, 'Undo');

  const { x, y, width } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 40, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
  expect((await readRecords(page)).favourites).toEqual([]);

  await press(page, 'Open the Library');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a filmed video says that it cannot be changed for her', async ({ page }) => {
  const { moves, rests } = catalogue;
  await page.route('**/v1/catalogue', (route) =>
    route.fulfill({ json: { moves, rests, videos: [aFilm({ suits: ['knees'] })] } }),
  );
  await open(page, '/video#film', { fit: { equipment: [], limits: ['knees', 'pregnant'] } });
  await expect(
    page.getByText('It isn’t marked as suitable for pregnancy, so I keep it out of your plan.'),
  ).toBeVisible();
  await expect(page.getByText('tells our server which one you chose')).toBeVisible();
});

test('the Library takes in a catalogue that arrives while another screen covers it', async ({ page }) => {
  const asked = new Promise<Route>((hold) => void page.route('**/v1/catalogue', hold));
  await open(page, '/library');
  await press(page, 'Favourites');
  await expect(cards(page)).toHaveCount(0);

  const downloading = page.waitForRequest('**/media/stills/*');
  await (await asked).continue();
  await downloading;
  await press(page, 'Open the Library');
  await expect(cards(page).first()).toBeVisible();
});

test('a Library card’s facts follow its title of one line without a gap', async ({ page }) => {
  await open(page, '/library');
  const card = page.getByRole('link', { name: /^Gloves Off,/ });
  const title = (await card.getByText('Gloves Off').boundingBox())!;
  const facts = (await card.getByText(/ min · /).boundingBox())!;
  expect(facts.y - title.y).toBeLessThan(30);
});

test('Video Detail gives the whole description of a workout that she does as it is', async ({ page }) => {
  await open(page, `/video#${lunges.id}`);
  await expect(page.getByText(lunges.description, { exact: true })).toBeVisible();
});

test('neither Plan nor Video Detail describes a move that was swapped out for her', async ({ page }) => {
  const [purpose] = lunges.description.split(' The moves include');
  const { plan, days } = aSchedule(catalogue);
  const chosen = days.with(0, { ...days[0], videoId: lunges.id, edited: true });
  await page.clock.install({ time: `${PLAN_START}T09:00:00Z` });
  await page.setViewportSize({ width: 1280, height: 900 });
  const fit: Fit = { ...STANDARD_FIT, limits: ['knees'] };
  await open(page, '/plan', { fit, plans: [{ plan, days: chosen }] });
  await expect(page.getByText(purpose, { exact: true })).toBeVisible();

  await page.goto(`/video#${lunges.id}`);
  await expect(page.getByText('In place of reverse lunge').first()).toBeVisible();
  await expect(page.getByText(purpose, { exact: true })).toBeVisible();
});

test.describe(() => {
  test.use({ downloads: 'stills' });

  test('Video Detail says what was swapped and why, and shows a move moving', async ({ page }) => {
    const workout = workouts.find((each) => each.category === 'strength' && hasMove(each, 'reverse_lunge'))!;
    const fit = { equipment: [], limits: ['knees' as const] };
    const { swaps } = cut(workout, catalogue, { fit });
    const { from, to } = swaps.find((swap) => swap.to.mode === 'reps')!;
    await allowClips(page, [clipPath(to.take.loop)]);
    await open(page, `/video#${workout.id}`, { fit });

    await expect(page.getByText(/^\d moves? swapped for your knees\.$/)).toBeVisible();
    await expect(page.getByText('Reverse lunge', { exact: true })).toHaveCount(0);
    await page
      .getByRole('button', { name: `${to.name} In place of ${from.name}` })
      .first()
      .click();
    await expect(page.getByRole('dialog').getByRole('listitem')).toContainText(to.instructions);
    await expectPlaying(page);
  });

  test('offline, the Library shows its banner and just what will play, with thumbnails', async ({
    page,
    context,
  }) => {
    const pathsOf = (workout: Workout) =>
      clipsOf(cut(workout, catalogue, { fit: STANDARD_FIT })).map(clipPath);
    const longest = workouts.find(
      ({ category, durationSec }) => category === 'yoga' && durationSec === 3600,
    )!;
    const saved = pathsOf(longest);
    const playable = workouts.filter((workout) => pathsOf(workout).every((path) => saved.includes(path)));
    await allowClips(page, saved);
    await open(page, '/library');
    await expect(page.getByRole('progressbar', { name: 'Saving workouts to play offline' })).toBeVisible();
    await waitForMedia(page, [...saved, ...catalogue.moves.map(({ still }) => stillPath(still))]);

    await context.setOffline(true);
    await expect(page.getByText('You’re offline')).toBeVisible();
    await expectCount(page, playable.length);
    const card = page.getByRole('link', { name: new RegExp(`^${playable[0].title},`) });
    await expect
      .poll(() => card.locator('img').evaluate((still: HTMLImageElement) => still.naturalWidth))
      .toBeGreaterThan(0);

    await card.click();
    await expect(button(page, 'Do live with a friend')).toBeDisabled();
    await expect(page.getByText('Needs internet')).toBeVisible();
    await expect(button(page, 'Start')).toBeEnabled();

    await context.setOffline(false);
    await expect(button(page, 'Do live with a friend')).toBeEnabled();
    await press(page, 'Back');
    await expectCount(page, catalogue.videos.length);
  });
});
