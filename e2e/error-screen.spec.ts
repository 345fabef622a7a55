import { aLog, aProfile } from '@coach/core/test/records';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';
import { crashLibrary } from './support/trouble';

test('a screen that fails offers a way on, and her records stay', async ({ page }) => {
  const hers = { profile: aProfile(), logs: [aLog()] };
  const errorScreen = page.getByRole('heading', { name: 'Something went wrong' });
  await seedRecords(page, hers);
  await page.goto('/library');
  await crashLibrary(page);
  await expect(errorScreen).toBeVisible();

  await page.getByRole('button', { name: 'Go to Today' }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(errorScreen).toBeHidden();
  expect(await readRecords(page)).toMatchObject(hers);
});
