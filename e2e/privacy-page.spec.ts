import { press } from './support/controls';
import { signIn } from './support/live';
import { expect, test } from './support/test';

test('without a profile she reads the privacy page and deletes her account there', async ({
  page,
  server,
}) => {
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'What the server sees' })).toBeVisible();

  await page.getByRole('button', { name: /^Sign in/ }).click();
  const email = await signIn(page, server.inbox);
  const accounts = () => server.database.query('select 1 from accounts where email = $1', [email]);
  await press(page, 'Delete account');
  expect(await accounts()).toHaveLength(1);

  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect(await accounts()).toEqual([]);
});
