import { writeBackup } from '@coach/core/records/backup';
import { NO_RECORDS, RECORDS_VERSION, type Records } from '@coach/core/records/records';
import { aFilm } from '@coach/core/test/films';
import { shippedCatalogue } from '@coach/core/test/media';
import { aLogFor, aSchedule, workoutDays } from '@coach/core/test/plans';
import { aProfile, recordsWith } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { buttonWith, chooseBackup, heading, openTab, press } from './support/controls';
import { inspect, inspectSheet, TOUR_PICTURES } from './support/inspect';
import { library, PREGNANT, test, workout } from './support/live-test';
import { setNotificationPermission } from './support/notifications';
import { changeDay } from './support/plan';
import { expectPlaying, seekTo } from './support/player';
import { seedRecords, seedStorage } from './support/records';
import { crashLibrary, holdRequests } from './support/trouble';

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

const REMINDED = { preferences: { ...NO_RECORDS.preferences, remindersOn: true } };

async function open(page: Page, path: string, records: Partial<Records> = {}) {
  await page.clock.install({ time: '2027-01-14T13:00:00Z' });
  await seedRecords(page, { ...MID_PLAN, ...records });
  await page.goto(path);
}

// Storing every still would take longer than the checks, and changes no layout.
test.use({ downloads: TOUR_PICTURES ? 'stills' : 'none' });

test('accessible, with nothing clipped: Onboarding', async ({ page }) => {
  const failPlanner = await holdRequests(page, '**/v1/plans', (route) => route.abort());
  await page.goto('/');
  await inspect('onboarding-welcome', heading(page, 'Hello'));
  await page.getByRole('textbox', { name: 'Age' }).fill('12');
  await inspect('onboarding-too-young', page.getByText('13'));
  await page.getByRole('textbox', { name: 'Age' }).fill('67');
  await inspect('onboarding-senior', page.getByText('consult a professional'));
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
  await inspect('onboarding-waiting', heading(page, 'Making your plan'));
  failPlanner();
  await inspect('onboarding-failure', buttonWith(page, 'Retry'));
});

test('accessible, with nothing clipped: a first launch by invite, and one that fails', async ({ page }) => {
  await page.goto('/join/K7M25V');
  await inspect('onboarding-invited', heading(page, 'Hello'));
  await page.addInitScript(() => Reflect.deleteProperty(Storage.prototype, 'getItem'));
  await page.reload();
  await inspect('trouble-app', heading(page, 'Something went wrong'));
});

test('accessible, with nothing clipped: Today', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await open(page, '/', REMINDED);
  await inspect('today', buttonWith(page, 'Make it up'));
  await page.clock.fastForward('05:01:00');
  await inspect('today-reminder', page.getByRole('alert'));
  await press(page, 'Got it');
  await setNotificationPermission(page, 'denied');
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
  await buttonWith(page, 'Change Saturday').click();
  await inspect('plan-menu', page.getByRole('dialog'));
  await inspectSheet(page, 'plan-swap', 'Swap workout');
  await buttonWith(page, 'Change Saturday').click();
  await inspectSheet(page, 'plan-move', 'Move to another day');
  await inspectSheet(page, 'plan-regenerate', 'Regenerate');
  await changeDay(page, 'Saturday 16 January', 'Delete');
  await inspect('plan-edited', buttonWith(page, 'Add a workout'));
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
  await inspect('library-video', buttonWith(page, 'Start'));
  await inspectSheet(page, 'library-move', /\d+ (sec|reps)/);
  await press(page, 'Back');
  await context.setOffline(true);
  await inspect('library-offline', heading(page, 'No workouts match'));
  await press(page, 'Clear filters');
  await inspect('library-nothing-saved', heading(page, 'Nothing is saved yet'));
  await press(page, 'Favourites');
  await inspect('library-favourites', buttonWith(page, 'Remove'));
  await buttonWith(page, 'Remove').click();
  await inspect('empty-favourites', heading(page, 'No favourites yet'));
});

test('accessible, with nothing clipped: Progress', async ({ page }) => {
  const logs = workoutDays(schedule).slice(0, 7);
  await open(page, '/', { logs: logs.map((day) => aLogFor(day, { effort: 7 - day.week })) });
  await inspect('today-done', page.getByText('Done for today'));
  await openTab(page, 'Progress');
  await inspect('progress', page.getByRole('img', { name: 'Average effort' }).locator('path'));
  await inspectSheet(page, 'progress-figures', 'Week by week');
  await buttonWith(page, /Effort \d/).click();
  await inspect('progress-log', buttonWith(page, 'Save changes'));
  await inspectSheet(page, 'progress-delete', 'Delete workout');
  await page.getByRole('radio', { name: '8 Tough' }).click();
  await press(page, 'Back');
  await inspect('progress-discard', page.getByRole('dialog'));
  await press(page, 'Discard');
  await press(page, 'Add an earlier workout');
  await inspect('progress-new-log', page.getByRole('textbox'));
  await buttonWith(page, /\d+ min · [A-Z]/).click();
  await inspect('progress-new-log-form', buttonWith(page, 'Save workout'));
});

test('accessible, with nothing clipped: Settings', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  await open(page, '/settings', REMINDED);
  await inspect('settings', heading(page, 'Settings'));
  const pages = { Profile: 'Profile', 'Make it fit': 'Make it fit', Times: 'Reminders', Privacy: 'Privacy' };
  for (const [row, title] of Object.entries(pages)) {
    await buttonWith(page, row).click();
    await inspect(`settings-${title}`, page.getByRole('heading', { name: title, level: 1 }));
    await press(page, 'Back');
  }
  await buttonWith(page, 'Times').click();
  await inspectSheet(page, 'settings-allow', 'Open settings');
  await press(page, 'Back');
  await buttonWith(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Endurance' }).click();
  await press(page, 'Save');
  await inspect('settings-new-plan', heading(page, 'Profile saved'));
  await press(page, 'Keep my plan');
  await inspectSheet(page, 'settings-units', 'Units');
  await inspectSheet(page, 'settings-delete', 'Delete all my data');

  await press(page, 'Restore');
  await chooseBackup(page, Buffer.from('Not a backup'));
  await inspect('settings-restore', page.getByText('Nothing has changed'));
  await chooseBackup(page, Buffer.from(writeBackup(recordsWith(MID_PLAN), new Date())));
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
  await openTab(page, 'Plan');
  await inspect('empty-plan', heading(page, 'No plan yet'));
  await openTab(page, 'Progress');
  await inspect('empty-progress', heading(page, 'Finish a workout'));

  await openTab(page, 'Library');
  await page.getByRole('link', { name: aFilm().title }).click();
  await inspect('film', buttonWith(page, 'Download'));
  const failFilm = await holdRequests(page, `**${aFilm().streamUrl}`, (route) => route.abort());
  await press(page, 'Download');
  await inspect('film-download', page.getByRole('progressbar', { name: 'Downloading' }));
  await press(page, 'Cancel');
  await press(page, 'Start');
  await inspect('film-player', page.getByRole('slider'));
  failFilm();
  await inspect('film-failure', buttonWith(page, 'Retry'));
});

test('accessible, with nothing clipped: what is missing, damaged or broken', async ({ page }) => {
  await seedStorage(page, { 'logs/cut-short': '{"id":' });
  await open(page, '/log/gone');
  await inspect('trouble-damaged', page.getByRole('alert'));
  await press(page, 'Dismiss');
  await inspect('trouble-no-log', buttonWith(page, 'Go to Progress'));

  await page.goto('/video#gone');
  await inspect('trouble-no-workout', heading(page, 'isn’t available'));
  await press(page, 'Open the Library');
  await crashLibrary(page);
  await inspect('trouble-error', heading(page, 'Something went wrong'));

  await seedStorage(page, { version: String(RECORDS_VERSION + 1) });
  await page.reload();
  await inspect('trouble-update', heading(page, 'Update needed'));
});

test('accessible, with nothing clipped: a workout left open, and one that will not load', async ({
  page,
}) => {
  const failDownload = await holdRequests(page, '**/media/{stills,clips}/*', (route) => route.abort());
  const left = { id: 'left', videoId: workout.id, date: '2027-01-14', startedAt: '2027-01-14T12:00:00.000Z' };
  await open(page, '/', { checkpoint: { ...left, positionSec: 400, playedSec: 400, cut: {} } });
  await inspect('today-resume', buttonWith(page, 'Resume'));
  await press(page, 'Start');
  await inspect('player-unfinished', heading(page, 'Before you start'));
  await press(page, 'Log it');
  await inspect('player-count-it', heading(page, "Count as today's workout?"));
  await press(page, 'Leave without saving');
  await inspect('player-leave', page.getByRole('dialog'));
  await press(page, 'Discard workout');

  await press(page, 'Start');
  await inspect('player-download', page.getByText('Getting the moves ready'));
  failDownload();
  await inspect('player-failure', buttonWith(page, 'Retry'));
});

test.describe(() => {
  test.use({ downloads: 'all' });

  test('accessible, with nothing clipped: the Player', async ({ phoneOf }) => {
    const page = await phoneOf('Alexandra', { fit: PREGNANT });
    await page.goto(`/player#${workout.id}`);
    await expectPlaying(page);
    await press(page, 'Pause');
    await inspect('player-start', buttonWith(page, 'Play'));
    await seekTo(page, 0.42);
    await inspect('player', page.getByRole('timer'));
    await inspectSheet(page, 'player-signs', 'Signs to stop');
    await press(page, 'End workout');
    await page.getByRole('radio', { name: '7 Hard' }).click();
    await inspect('player-after', buttonWith(page, 'Save workout'));
    await inspectSheet(page, 'player-carry-on', 'Back to workout');
  });
});
