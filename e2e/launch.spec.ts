import { localDate } from '@coach/core/calendar/date';
import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import { seedRecords } from './support/records';
import { expect, test } from './support/test';

// Her plan is dated by this machine's clock.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

test('Today is drawn before any schema is built', async ({ page }) => {
  const profile = aProfile();
  await seedRecords(page, {
    profile,
    plans: [aSchedule(shippedCatalogue(), profile, localDate(new Date()))],
  });
  await page.addInitScript(() => {
    // zod keeps its settings in a global, which it sets as it loads.
    Object.defineProperty(window, '__zod_globalConfig', {
      configurable: true,
      set(value) {
        Object.defineProperty(window, '__zod_globalConfig', { value });
        console.log(document.querySelector('main') ? 'zod came after' : 'zod came first');
      },
    });
  });
  const report = page.waitForEvent('console', (message) => message.text().startsWith('zod came'));
  await page.goto('/');
  expect((await report).text()).toBe('zod came after');
  await expect(page.getByRole('button', { name: 'Start' })).toBeEnabled();
});
