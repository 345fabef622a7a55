import { STANDARD_FIT } from '@coach/core/profile/fit';
import { aProfile } from '@coach/core/test/records';
import { shippedWorkout } from '@coach/core/test/workouts';
import { waitForMedia } from './support/player';
import { seedRecords } from './support/records';
import { libraryOf } from './support/small-library';
import { expect, test } from './support/test';

const workout = shippedWorkout('yoga', 10);
const updated = JSON.stringify(libraryOf({ ...workout, title: 'New From the Server' }));

const GOOD = { contentType: 'application/json', body: updated };
const SIGN_IN_PAGE = { contentType: 'text/html', body: '<!doctype html><title>Sign in to the Wi-Fi</title>' };
const TRUNCATED = { ...GOOD, body: updated.slice(0, -100) };

test('the catalogue goes updated, cached, bundled, and a bad reply replaces nothing', async ({ page }) => {
  async function launchWith(reply: typeof GOOD, title: string) {
    await page.goto('about:blank');
    await page.route('**/v1/catalogue', (route) => route.fulfill(reply));
    // The app turns to its downloads only once it has dealt with the reply.
    const download = page
      .waitForResponse('**/v1/catalogue')
      .then(() => page.waitForRequest('**/media/stills/*'));
    await page.goto(`/video#${workout.id}`);
    await download;
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }

  await page.route('**/media/stills/*', (route) => route.abort());
  await seedRecords(page, { profile: aProfile(), fit: STANDARD_FIT });
  await launchWith(SIGN_IN_PAGE, workout.title);
  await launchWith(GOOD, 'New From the Server');
  await waitForMedia(page, ['catalogue/v1.json']);
  await launchWith(SIGN_IN_PAGE, 'New From the Server');
  await launchWith(TRUNCATED, 'New From the Server');
});
