import { readFile } from 'node:fs/promises';
import { aLog, aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import storeV1 from '../packages/core/test/fixtures/store-v1.json' with { type: 'json' };
import { chooseBackup, openTab, pressBrowserBack } from './support/controls';
import { onboard } from './support/onboarding';
import { readRecords, readStorage, seedRecords, seedStorage } from './support/records';
import { expect, test } from './support/test';

const log = aLog({ date: '2027-01-04' });

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-14T19:00:00Z' }));

async function download(page: Page, name: string): Promise<Buffer> {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  return readFile(await (await downloading).path());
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

  await openTab(page, 'Settings');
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

test('a browser that blocks site data is not taken to have saved her answers', async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied for this document.', 'SecurityError');
      },
    });
  });
  await onboard(page);

  await expect(page.getByRole('alert')).toContainText('I couldn’t save that. Allow cookies and site data');
  await expect(page.getByRole('button', { name: 'Generate my plan' })).toBeVisible();
});

test('the browser’s Back and a reload ask before they drop her edits', async ({ page }) => {
  await seedRecords(page, { profile: aProfile(), logs: [log] });
  await page.goto('/progress');
  await page.getByRole('button', { name: log.title }).click();
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.pressSequentially('Strong');

  await pressBrowserBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(`/log/${log.id}`);

  const declining = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate(() => location.reload());
  await declining;
  await expect(notes).toHaveValue('Strong');

  await pressBrowserBack(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/progress');
  await expect(notes).toBeHidden();
  expect((await readRecords(page)).logs).toEqual([log]);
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

test('two tabs keep each other’s changes, and both forget her when she deletes her data', async ({
  page,
  context,
}) => {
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

  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(other.getByRole('textbox', { name: 'Age' })).toHaveValue('');
  expect(await readStorage(other)).toEqual({});
});
