import { writeBackup } from '@coach/core/records/backup';
import { NO_RECORDS, type Records } from '@coach/core/records/records';
import { aFilm } from '@coach/core/test/films';
import { shippedCatalogue } from '@coach/core/test/media';
import { aLogFor, aSchedule, workoutDays } from '@coach/core/test/plans';
import { aProfile, recordsWith } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { inspect, LARGE_TEXT, showOn, TOUR_PICTURES } from './support/inspect';
import { layoutFaults } from './support/layout-faults';
import { followInvite, inviteCode, press, signIn, startTogether } from './support/live';
import { library, PREGNANT, test, workout } from './support/live-test';
import { setNotificationPermission } from './support/notifications';
import { expectPlaying, seekTo } from './support/player';
import { seedRecords } from './support/records';
import { expect } from './support/test';

test.slow();

const schedule = aSchedule(shippedCatalogue());
/** On the Thursday of week 2, she has done all but Tuesday's workout. */
const MID_PLAN = {
  profile: aProfile({ displayName: 'Alexandra' }),
  fit: { equipment: [], limits: ['knees'] },
  plans: [schedule],
  logs: workoutDays(schedule)
    .slice(0, 5)
    .map((day) => aLogFor(day)),
} satisfies Partial<Records>;

async function open(page: Page, path: string, records: Partial<Records> = {}) {
  await page.clock.install({ time: '2027-01-14T13:00:00Z' });
  await seedRecords(page, { ...MID_PLAN, ...records });
  await page.goto(path);
}

const heading = (page: Page, name: string) => page.getByRole('heading', { name });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function inspectSheet(page: Page, name: string, opener: string | RegExp) {
  await button(page, opener).click();
  await inspect(name, page.getByRole('dialog'));
  await press(page, 'Close');
}

// Storing every still would take longer than the checks, and changes no layout.
test.use({ downloads: TOUR_PICTURES ? 'stills' : 'none' });

test('accessible, with nothing clipped: Onboarding', async ({ page }) => {
  await page.route('**/v1/plans', (route) => route.abort());
  await page.goto('/');
  await inspect('onboarding-welcome', heading(page, 'Hello'));
  await page.getByRole('textbox', { name: 'Age' }).fill('67');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await press(page, 'Continue');
  await page.getByRole('radio', { name: 'Toning' }).click();
  await inspect('onboarding-goal', heading(page, 'your goal'));
  await press(page, 'Continue');
  await page.getByRole('switch').check();
  await inspect('onboarding-week', heading(page, 'Shape your week'));
  await page.getByRole('switch').uncheck();
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).check();
  await inspect('onboarding-fit', heading(page, 'Make it fit'));
  await press(page, 'Generate my plan');
  await inspect('onboarding-failure', button(page, 'Retry'));
});

test('accessible, with nothing clipped: Today', async ({ page }) => {
  await open(page, '/');
  await inspect('today', button(page, 'Make it up'));
  await page.clock.fastForward('24:00:00');
  await inspect('today-rest', heading(page, 'Rest day'));
  await page.clock.fastForward(10 * 86_400_000);
  await inspect('today-offer', heading(page, 'Welcome back'));
  await page.clock.fastForward(10 * 86_400_000);
  await inspect('today-recap', page.getByText('Minutes moved'));
});

test('accessible, with nothing clipped: Plan', async ({ page }) => {
  await open(page, '/plan');
  await inspect('plan', page.getByText('Missed'));
  await button(page, 'Change Saturday').click();
  await inspect('plan-menu', page.getByRole('dialog'));
  await inspectSheet(page, 'plan-swap', 'Swap workout');
  await button(page, 'Change Saturday').click();
  await inspectSheet(page, 'plan-move', 'Move to another day');
  await inspectSheet(page, 'plan-regenerate', 'Regenerate');
});

test('accessible, with nothing clipped: the Library', async ({ page, context }) => {
  await open(page, '/library');
  await inspect('library', page.getByRole('link'));
  await press(page, 'Any duration');
  await inspect('library-filter', page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await page.getByRole('searchbox').fill('reverse lunge');
  await page.getByRole('link').first().click();
  await press(page, 'Add to favourites');
  await inspect('library-video', button(page, 'Start'));
  await inspectSheet(page, 'library-move', /\d+ (sec|reps)/);
  await press(page, 'Back');
  await context.setOffline(true);
  await inspect('library-offline', heading(page, 'No workouts match'));
  await press(page, 'Favourites');
  await inspect('library-favourites', button(page, 'Remove'));
});

test('accessible, with nothing clipped: Progress', async ({ page }) => {
  const logs = workoutDays(schedule).slice(0, 7);
  await open(page, '/', { logs: logs.map((day) => aLogFor(day, { effort: 7 - day.week })) });
  await inspect('today-done', page.getByText('Done for today'));
  await openTab(page, 'Progress');
  await inspect('progress', page.getByRole('img', { name: 'Average effort' }).locator('path'));
  await inspectSheet(page, 'progress-figures', 'Week by week');
  await button(page, /Effort \d/).click();
  await inspect('progress-log', button(page, 'Save changes'));
  await press(page, 'Back');
  await press(page, 'Add an earlier workout');
  await inspect('progress-new-log', page.getByRole('textbox'));
});

test('accessible, with nothing clipped: Settings', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  await open(page, '/settings', { preferences: { ...NO_RECORDS.preferences, remindersOn: true } });
  await inspect('settings', heading(page, 'Settings'));
  const pages = { Profile: 'Profile', 'Make it fit': 'Make it fit', Times: 'Reminders', Privacy: 'Privacy' };
  for (const [row, title] of Object.entries(pages)) {
    await button(page, row).click();
    await inspect(`settings-${title}`, page.getByRole('heading', { name: title, level: 1 }));
    await press(page, 'Back');
  }
  await inspectSheet(page, 'settings-units', 'Units');
  await inspectSheet(page, 'settings-delete', 'Delete all my data');

  await button(page, 'Sign in').click();
  await page.getByRole('textbox').fill('alexandra.featherstonehaugh@example.com');
  await inspectSheet(page, 'settings-code', 'Send me a code');

  await press(page, 'Restore');
  await inspect('settings-restore', button(page, 'Choose a backup'));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a backup')]);
  const buffer = Buffer.from(writeBackup(recordsWith(MID_PLAN), new Date()));
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await inspect('settings-backup', page.getByText('Workouts to add'));
});

test('accessible, with nothing clipped: empty screens and a filmed video', async ({ page }) => {
  const { moves, rests } = library;
  await page.route('**/v1/catalogue', (route) =>
    route.fulfill({ json: { moves, rests, videos: [aFilm()] } }),
  );
  await open(page, '/nowhere', { plans: [], logs: [] });
  await inspect('empty-not-found', heading(page, 'Page not found'));
  await press(page, 'Go to Today');
  await inspect('empty-today', heading(page, 'No plan yet'));
  await openTab(page, 'Progress');
  await inspect('empty-progress', heading(page, 'Finish a workout'));

  await openTab(page, 'Library');
  await page.getByRole('link', { name: aFilm().title }).click();
  await inspect('film', button(page, 'Download'));
  await press(page, 'Start');
  await inspect('film-failure', button(page, 'Retry'));
});

test('accessible, with nothing clipped: a workout that will not load', async ({ phoneOf }) => {
  const page = await phoneOf('Alexandra');
  await page.route('**/media/{stills,clips}/*', (route) => route.abort());
  await page.goto(`/player#${workout.id}`);
  await inspect('player-failure', button(page, 'Retry'));
});

test('text follows the font size that she set in her browser', async ({ page }) => {
  await page.goto('/');
  const text = page.getByText('Tell me a little about you');
  await expect(text).toHaveCSS('font-size', '16px');
  await showOn(page, LARGE_TEXT);
  await expect(text).toHaveCSS('font-size', '32px');
});

test('the layout check finds a small control, a nameless one and text that does not fit', async ({
  page,
}) => {
  await page.setContent(`<body style="background: white">
    <button style="width: 43px; height: 44px">Go</button>
    <div tabindex="0"></div>
    <p style="width: 20px; overflow: hidden">Stretching</p>
    <p style="width: 20px; overflow-wrap: anywhere">Endurance</p>`);
  expect(await page.evaluate(layoutFaults)).toEqual([
    '"Go" is 43 by 44',
    '<div tabindex="0"></div> has no name',
    '"Stretching" overflows',
    '"Endurance" is broken in two',
  ]);
});

test.describe(() => {
  test.use({ downloads: 'all' });

  test('accessible, with nothing clipped: the Player', async ({ phoneOf }) => {
    const page = await phoneOf('Alexandra', { fit: PREGNANT });
    await page.goto(`/player#${workout.id}`);
    await expectPlaying(page);
    await press(page, 'Pause');
    await inspect('player-start', button(page, 'Play'));
    await seekTo(page, 0.42);
    await inspect('player', page.getByRole('timer'));
    await inspectSheet(page, 'player-signs', 'Signs to stop');
    await press(page, 'End workout');
    await page.getByRole('radio', { name: '7 Hard' }).click();
    await inspect('player-after', button(page, 'Save workout'));
  });

  test('accessible, with nothing clipped: training with a friend', async ({ phoneOf, server: { inbox } }) => {
    const [host, guest] = [await phoneOf('Alexandra'), await phoneOf('Oluwaseun')];
    await host.goto(`/live#${workout.id}`);
    await inspect('live', button(host, 'I have a code'));
    await press(host, 'Invite a friend');
    await inspect('live-sign-in', heading(host, 'Sign in'));
    await signIn(host, inbox);
    await inspect('live-lobby', host.getByRole('img', { name: 'QR code' }));

    await followInvite(guest, inbox, 'AAAAAA');
    await inspect('live-join', guest.getByText('Invite not valid'));
    await guest.getByRole('textbox').fill(await inviteCode(host));
    await press(guest, 'Join');
    await inspect('live-waiting', guest.getByText('Waiting for Alexandra'));

    await startTogether(host, guest);
    await press(host, 'Pause');
    await seekTo(host, 0.42);
    await press(guest, 'High five');
    await inspect('live-session', host.getByRole('timer'));
  });
});
