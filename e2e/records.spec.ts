import { readFile } from 'node:fs/promises';
import { aLog, aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import storeV1 from '../packages/core/test/fixtures/store-v1.json' with { type: 'json' };
import { readRecords, readStorage, seedRecords, seedStorage } from './support/records';
import { expect, test } from './support/test';

const log = aLog({ date: '2027-01-04' });

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-14T19:00:00Z' }));

async function download(page: Page, button: string): Promise<Buffer> {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  return readFile(await (await downloading).path());
}

async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup' }).click();
  await (await choosing).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

/** Uses up the browser's real quota, to the last character. */
function fillStorage(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (let more = 2 ** 23; more >= 1; more /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(more));
      } catch {
        // Too much, so try half.
      }
    }
  });
}

test('back up, delete all and restore brings every record back, and a bad file changes nothing', async ({
  page,
}) => {
  await seedStorage(page, storeV1);
  await page.goto('/settings');
  const backup = await download(page, 'Back up');
  const csv = await download(page, 'Export history as CSV');
  const before = await readRecords(page);
  expect(csv.toString()).toContain(`"${before.logs[0].date}","${before.logs[0].title}"`);

  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: /backup/i }).click();
  await chooseBackup(page, csv);
  await expect(page.getByRole('alert')).toContainText('isn’t a backup');
  await chooseBackup(page, backup.subarray(0, 2000));
  await expect(page.getByRole('alert')).toContainText('incomplete');
  expect(await readStorage(page)).toEqual({});

  await chooseBackup(page, backup);
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  expect(await readRecords(page)).toEqual(before);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await chooseBackup(page, backup);
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  expect(await readRecords(page)).toEqual(before);
});

test('a failed write is shown with her answer still on screen, and saves once there is room', async ({
  page,
}) => {
  await seedRecords(page, { profile: aProfile(), logs: [log] });
  await page.goto(`/log/${log.id}`);
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.fill('Felt strong');
  await fillStorage(page);
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('I couldn’t save that')).toBeVisible();
  await expect(notes).toHaveValue('Felt strong');
  expect((await readRecords(page)).logs).toEqual([log]);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page).toHaveURL('/progress');
  await expect(page.getByText('I couldn’t save that')).toBeHidden();
  expect((await readRecords(page)).logs).toMatchObject([{ notes: 'Felt strong' }]);
});

test('a damaged record is kept aside and the rest opens', async ({ page }) => {
  const damaged = '{"id":"cut-short","videoId":';
  await seedRecords(page, { profile: aProfile(), logs: [log] });
  await seedStorage(page, { 'logs/cut-short': damaged });
  await page.goto('/progress');

  await expect(page.getByRole('group', { name: 'Workout: 1' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('kept aside 1 saved record');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(Object.values(await readStorage(page))).toContain(damaged);
});

test('records from a newer app are left untouched', async ({ page }) => {
  const newer = { version: '2', profile: '{"birthYear":1990}' };
  await seedStorage(page, newer);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Update needed' })).toBeVisible();
  expect(await readStorage(page)).toEqual(newer);
});

test('two tabs see and keep each other’s changes', async ({ page, context }) => {
  await seedRecords(page, { profile: aProfile() });
  await page.goto('/settings');
  const other = await context.newPage();
  await other.goto('/settings');

  await other.getByRole('button', { name: 'Units' }).click();
  await other.getByRole('radio', { name: 'Pounds' }).click();
  await expect(page.getByRole('button', { name: 'Units lb' })).toBeVisible();
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await expect(other.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  expect((await readRecords(other)).preferences).toMatchObject({ units: 'lb', remindersOn: true });
});
