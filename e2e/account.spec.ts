import { aLog } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { openTab, press } from './support/controls';
import { becomeTrainee, signIn } from './support/live';
import { readRecords } from './support/records';
import { expect, test } from './support/test';

const signInRow = (page: Page) => page.getByRole('button', { name: /^Sign in To train/ });
const linkedAccount = async (page: Page) => (await readRecords(page)).profile!.accountId;

test.beforeEach(async ({ page }) => {
  await becomeTrainee(page, 'Hana', { logs: [aLog()] });
  await page.goto('/settings');
  await signInRow(page).click();
});

test('she signs in with an address and a code as people type them, and signs out', async ({
  page,
  server,
}) => {
  const tokens = () =>
    server.database.query(
      "select a.id from tokens t join accounts a on a.id = account_id where email = 'typed@example.com'",
    );
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(' Typed@Example.com ');
  await press(page, 'Send me a code');
  const code = await server.inbox.codeFor('typed@example.com');
  const field = page.getByRole('textbox', { name: 'Code from the e-mail' });

  await field.fill(code === '000000' ? '111111' : '000000');
  await field.press('Enter');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)} `);
  await field.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await tokens()).toEqual([{ id: await linkedAccount(page) }]);

  await page.reload();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(signInRow(page)).toBeVisible();
  await expect.poll(tokens).toEqual([]);
  expect(await linkedAccount(page)).toBeUndefined();
});

test('"Delete account" removes her from the server and keeps her workouts', async ({ page, server }) => {
  const email = await signIn(page, server.inbox);
  await press(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(signInRow(page)).toBeVisible();
  expect(await server.database.query('select 1 from accounts where email = $1', [email])).toEqual([]);
  expect((await readRecords(page)).logs).toEqual([aLog()]);
});

test('a server that is down gives "Sign-in unavailable", and solo use goes on', async ({ page }) => {
  await page.route('**/v1/**', (route) => route.abort());
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('nobody@example.com');
  await press(page, 'Send me a code');
  await expect(page.getByText('Sign-in unavailable')).toBeVisible();

  await press(page, 'Close');
  await openTab(page, 'Progress');
  await expect(page.getByText('Steady Strength')).toBeVisible();
});
