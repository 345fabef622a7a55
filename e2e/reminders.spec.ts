import { NO_RECORDS } from '@coach/core/records/records';
import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule } from '@coach/core/test/plans';
import { aLog, aProfile, aReminder } from '@coach/core/test/records';
import { openTab, press } from './support/controls';
import { setNotificationPermission, watchNotifications } from './support/notifications';
import { onboard } from './support/onboarding';
import { changeDay } from './support/plan';
import { readStorage, seedRecords } from './support/records';
import { expect, test } from './support/test';

const MONDAY = '2027-01-04';
const DAILY_AT_SIX = {
  profile: aProfile(),
  preferences: { ...NO_RECORDS.preferences, remindersOn: true },
  reminders: [0, 1, 2, 3, 4, 5, 6].map((weekday) => aReminder(weekday, '18:00')),
};

test.beforeEach(({ page }) => page.clock.install({ time: `${MONDAY}T17:45:00Z` }));

test('acceptance 9: with permission denied, the banner shows and nothing is scheduled', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  const shown = await watchNotifications(page);
  await seedRecords(page, DAILY_AT_SIX);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Notifications Turned off' }).click();

  await expect(page.getByText('Notifications are turned off')).toBeVisible();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await page.clock.fastForward('16:00');
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByRole('heading', { name: 'Allow notifications' })).toBeVisible();
  expect(await shown.titles()).toEqual([]);
  await expect(page.getByText('Time to move')).toBeHidden();
});

test('she sets a time, sees it on Today, is reminded, and a tap opens Today', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  const shown = await watchNotifications(page);
  await onboard(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await page.getByRole('button', { name: 'Times 4 days, 18:00' }).click();
  await expect(page.getByText('only while the app is open')).toBeVisible();
  await page.getByLabel('Friday time').fill('18:30');
  await page.getByRole('button', { name: 'Use 18:30 for all my days' }).click();
  await expect(page.getByText('Next: Today, 18:30')).toBeVisible();

  await page.clock.fastForward('46:00');
  await expect(page.getByRole('alert')).toContainText('Time to move');
  expect(await shown.titles()).toEqual(['Time to move']);
  await shown.tapLast();
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('button', { name: /Next reminder (Tomorrow|Wednesday), 18:30/ })).toBeVisible();
});

test('a reminder moves with its workout, until she takes the days into her own hands', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await seedRecords(page, { ...DAILY_AT_SIX, reminders: [], plans: [aSchedule(shippedCatalogue())] });
  await page.goto('/plan');
  await changeDay(page, 'Tuesday 5 January', 'Make it a rest day');
  await changeDay(page, 'Monday 4 January', 'Move to another day');
  await page.getByRole('dialog').getByRole('button', { name: 'Wednesday 6 January' }).click();
  await openTab(page, 'Today');
  await page.getByRole('button', { name: 'Next reminder Wednesday, 18:00' }).click();

  await expect(page.getByRole('switch', { name: 'Follow my plan' })).toBeChecked();
  await page.getByRole('switch', { name: 'Tuesday' }).click();
  await expect(page.getByText('Next: Tomorrow, 18:00')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Follow my plan' })).not.toBeChecked();
});

test('a day that is already done gets no reminder', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  const shown = await watchNotifications(page);
  await seedRecords(page, { ...DAILY_AT_SIX, logs: [aLog({ date: MONDAY })] });
  await page.goto('/reminders');
  await expect(page.getByText('Next: Tomorrow, 18:00')).toBeVisible();

  await page.clock.fastForward('16:00');
  expect(await shown.titles()).toEqual([]);
  await page.clock.fastForward('24:00:00');
  await expect.poll(shown.titles).toEqual(['Time to move']);
});

test('acceptance 12: Delete all my data returns to Onboarding, and no reminders remain', async ({
  page,
  context,
}) => {
  await setNotificationPermission(page, 'granted');
  const shown = await watchNotifications(page);
  await seedRecords(page, { ...DAILY_AT_SIX, logs: [aLog({ date: '2027-01-01' })] });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Times' }).click();
  await expect(page.getByText('Next: Today, 18:00')).toBeVisible();
  await press(page, 'Back');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('textbox', { name: 'Age' })).toHaveValue('');
  await expect(page).toHaveURL('/onboarding');
  await page.clock.fastForward('16:00');
  expect(await shown.titles()).toEqual([]);
  expect(await readStorage(page)).toEqual({});
});
