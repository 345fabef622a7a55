import { onboard } from './support/onboarding';
import { readRecords } from './support/records';
import { expect, test } from './support/test';

test('a new name is just saved, a new goal brings the offer of a new plan, and a new limit holds', async ({
  page,
}) => {
  const press = (name: string) => page.getByRole('button', { name }).click();
  await onboard(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await press('Profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await press('Save');

  await press('Make it fit');
  await page.getByRole('checkbox', { name: 'Sensitive wrists' }).click();
  await press('Back');
  await press('Discard');
  await press('Make it fit');
  await page.getByRole('checkbox', { name: 'Sensitive knees' }).click();
  await press('Save');

  await press('Profile');
  await page.getByRole('radio', { name: 'Endurance' }).click();
  await press('Save');
  await press('Make a new plan');

  await expect(page).toHaveURL('/plan');
  expect(await readRecords(page)).toMatchObject({
    profile: { displayName: 'Maya', goal: 'endurance' },
    fit: { limits: ['knees'] },
    plans: [{ plan: { status: 'replaced' } }, { plan: { status: 'active', goal: 'endurance' } }],
  });
});
