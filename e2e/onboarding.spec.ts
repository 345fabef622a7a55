import { writeBackup } from '@coach/core/records/backup';
import { aProfile, recordsWith } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { chooseBackup, heading, press, pressBrowserBack } from './support/controls';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

const age = (page: Page) => page.getByRole('textbox', { name: 'Age' });

test('on a first visit the browser asks before its Back takes her off the site', async ({ page }) => {
  await page.goto('/');
  await age(page).click();
  await age(page).pressSequentially('34');

  const asking = page.waitForEvent('dialog');
  const goingBack = pressBrowserBack(page);
  const question = await asking;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await goingBack;
  await expect(age(page)).toHaveValue('34');
});

test('from Today, Back asks only once she has changed an answer', async ({ page }) => {
  await seedRecords(page, { profile: aProfile() });
  await page.goto('/');
  await press(page, 'Make my plan');
  await expect(age(page)).toBeVisible();
  await pressBrowserBack(page);

  await press(page, 'Make my plan');
  for (let step = 1; step < 4; step++) await press(page, 'Continue');
  const pregnant = page.getByRole('checkbox', { name: 'Pregnant' });
  await pregnant.check();
  await pressBrowserBack(page);
  await press(page, 'Keep editing');
  await expect(pregnant).toBeChecked();

  await pressBrowserBack(page);
  await press(page, 'Discard');
  await expect(heading(page, 'No plan yet')).toBeVisible();
  expect((await readRecords(page)).fit.limits).toEqual([]);
});

test('her answers wait while she reads Privacy, and give way to a backup without a question', async ({
  page,
}) => {
  await page.goto('/');
  await age(page).pressSequentially('34');
  await press(page, 'Privacy');
  await expect(heading(page, 'What the server sees')).toBeVisible();
  await pressBrowserBack(page);
  await expect(age(page)).toHaveValue('34');

  await press(page, 'Restore from a backup');
  await chooseBackup(page, Buffer.from(writeBackup(recordsWith({ profile: aProfile() }), new Date())));
  await press(page, 'Restore');
  await expect(heading(page, 'No plan yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
