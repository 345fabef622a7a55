import { shippedCatalogue } from '@coach/core/test/media';
import { aLog } from '@coach/core/test/records';
import type { Locator, Page } from '@playwright/test';
import { button, buttonWith } from './support/controls';
import { becomeTrainee, expectPaused } from './support/live';
import { test, workout } from './support/live-test';
import { expectPlaying, videoTime } from './support/player';
import { readRecords } from './support/records';
import { expect } from './support/test';

const LAPTOP = { width: 1280, height: 800 };
const MOST_STOPS = 60;

test.use({ viewport: LAPTOP });

/** What is wrong with where the focus is, if anything. Past the page's last control it is the browser's own. */
function focusFault(): string | undefined {
  const focused = document.activeElement!;
  if (focused === document.body) return undefined;
  const name = focused.ariaLabel ?? focused.textContent.slice(0, 40);
  const front = document.querySelector('[aria-modal]') ?? document.body;
  if (!front.contains(focused) || focused.closest('[aria-hidden="true"]')) return `"${name}" is behind`;

  const { top, bottom } = focused.getBoundingClientRect();
  if (bottom < 0 || top > innerHeight) return `"${name}" is out of view`;
  const hasRing = [focused, focused.parentElement!]
    .map((element) => getComputedStyle(element))
    .some(({ outlineStyle, outlineWidth }) => outlineStyle !== 'none' && outlineWidth !== '0px');
  return hasRing ? undefined : `"${name}" has no ring`;
}

async function tab(page: Page) {
  await page.keyboard.press('Tab');
  await expect.poll(() => page.evaluate(focusFault)).toBeUndefined();
}

async function tabTo(control: Locator) {
  await control.waitFor();
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await tab(control.page());
  }
  await expect(control).toBeFocused();
}

async function use(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('by keyboard alone she makes a plan and changes it, and a sheet gives the focus back', async ({
  page,
}) => {
  await page.goto('/');
  await tabTo(page.getByRole('textbox', { name: 'Age' }));
  await page.keyboard.type('30');
  await use(page.getByRole('radio', { name: 'Beginner' }), 'Space');
  await use(buttonWith(page, 'Continue'));
  await expect(page.getByRole('main')).toBeFocused();
  await use(page.getByRole('radio', { name: 'Endurance' }));
  await use(buttonWith(page, 'Continue'));
  await use(buttonWith(page, 'Continue'), 'Space');
  await use(page.getByRole('checkbox', { name: 'No jumping' }), 'Space');
  await use(buttonWith(page, 'Generate my plan'));

  const menu = buttonWith(page, /^Change /);
  await use(menu);
  await expect(page.getByRole('dialog')).toBeVisible();
  for (let stops = 0; stops < 10; stops++) await tab(page);
  await page.keyboard.press('Escape');
  await expect(menu).toBeFocused();
  await use(menu);
  await use(buttonWith(page, 'Make it a rest day'));

  await use(page.getByRole('tab', { name: 'Settings' }));
  await use(buttonWith(page, 'Units'));
  await use(page.getByRole('radio', { name: 'Pounds' }), 'Space');
  expect(await readRecords(page)).toMatchObject({
    profile: { fitnessLevel: 'beginner', goal: 'endurance' },
    fit: { limits: ['no_jumping'] },
    plans: [{ plan: { manuallyEdited: true } }],
    preferences: { units: 'lb' },
  });
});

test('Tab goes through the Library in order, and Back returns to the card that she opened', async ({
  page,
}) => {
  const cards = shippedCatalogue()
    .videos.slice(0, 40)
    .map(({ title }) => page.getByRole('link', { name: new RegExp(`^${title},`) }));
  await becomeTrainee(page, 'Maya');
  await page.goto('/library');
  await tabTo(cards[0]);
  for (const card of cards.slice(1)) {
    await card.waitFor();
    await tab(page);
    await expect(card).toBeFocused();
  }

  await page.keyboard.press('Enter');
  await use(buttonWith(page, 'Back'));
  await expect(cards.at(-1)!).toBeFocused();
});

test.describe(() => {
  test.use({ downloads: 'all' });

  test('by keyboard alone she plays a workout, seeks, logs it and reads her charts', async ({ phoneOf }) => {
    const page = await phoneOf('Maya', { logs: [aLog()] });
    await page.goto(`/video#${workout.id}`);
    await use(button(page, 'Start'));
    await expectPlaying(page);
    await page.keyboard.press('Space');
    await expectPaused(page);

    await tabTo(page.getByRole('slider'));
    for (const key of ['ArrowRight', 'ArrowUp']) {
      const before = await videoTime(page);
      await page.keyboard.press(key);
      await expect.poll(() => videoTime(page)).toBeGreaterThan(before);
    }
    await page.keyboard.press('Escape');
    await use(page.getByRole('radio', { name: '7 Hard' }), 'Space');
    await use(buttonWith(page, 'Save workout'));

    await use(page.getByRole('tab', { name: 'Progress' }));
    await use(buttonWith(page, 'Week by week'));
    await expect(page.getByRole('dialog')).toContainText('This week');
    await page.keyboard.press('Escape');
    await use(buttonWith(page, 'Effort 7'));
    await tabTo(buttonWith(page, 'Save changes'));
  });
});
