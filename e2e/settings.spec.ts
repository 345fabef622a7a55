import { aProfile } from '@coach/core/test/records';
import { buttonWith, openTab, press } from './support/controls';
import { signIn } from './support/live';
import { onboard } from './support/onboarding';
import { storedMedia } from './support/player';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

test('a new name is just saved, a new goal brings the offer of a new plan, and a new limit holds', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Settings');

  await buttonWith(page, 'Profile').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await press(page, 'Save');

  await buttonWith(page, 'Make it fit').click();
  await page.getByRole('checkbox', { name: 'Sensitive wrists' }).click();
  await press(page, 'Back');
  await press(page, 'Discard');
  await buttonWith(page, 'Make it fit').click();
  await page.getByRole('checkbox', { name: 'Sensitive knees' }).click();
  await press(page, 'Save');

  await buttonWith(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Endurance' }).click();
  await press(page, 'Save');
  await press(page, 'Make a new plan');

  await expect(page).toHaveURL('/plan');
  expect(await readRecords(page)).toMatchObject({
    profile: { displayName: 'Maya', goal: 'endurance' },
    fit: { limits: ['knees'] },
    plans: [{ plan: { status: 'replaced' } }, { plan: { status: 'active', goal: 'endurance' } }],
  });
});

test.describe(() => {
  test.use({ downloads: 'stills' });

  test('offline, Delete all my data says that her account remains, and wipes her token and downloads', async ({
    page,
    context,
    server,
  }) => {
    await seedRecords(page, { profile: aProfile() });
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Sign in' }).click();
    const email = await signIn(page, server.inbox);
    await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
    await expect.poll(() => storedMedia(page)).not.toEqual([]);

    await context.setOffline(true);
    await page.getByRole('button', { name: 'Delete all my data' }).click();
    await expect(page.getByText('your account stays on the server')).toBeVisible();
    await page.getByRole('button', { name: 'Delete my account first' }).click();
    await expect(page.getByRole('alert')).toContainText('Your account was not deleted');
    await page.getByRole('button', { name: 'Delete everything' }).click();

    await expect(page).toHaveURL('/onboarding');
    await expect.poll(() => storedMedia(page)).toEqual([]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
  });
});
