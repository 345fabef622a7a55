import { aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { seedRecords } from './support/records';
import { expect, test } from './support/test';

const NO_DSN = 'crashReporter)(void 0)';

/** Gives the bundle what a build with this DSN would hold. A second build would take minutes. */
async function buildWith(page: Page, dsn: string) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const code = await response.text();
    expect(code).toContain(NO_DSN);
    await route.fulfill({ response, body: code.replace(NO_DSN, `crashReporter)("${dsn}")`) });
  });
}

test('with a DSN the app opens, and a failing screen is reported with nothing of hers', async ({
  page,
  server,
}) => {
  await buildWith(page, `${server.url.replace('//', '//key@')}/1`);
  await page.route('**/api/1/envelope/**', (route) => route.fulfill({ json: {} }));
  await seedRecords(page, {
    profile: aProfile({ displayName: 'Zuleika' }),
    fit: { equipment: [], limits: ['pregnant'] },
  });
  await page.goto('/library');
  const search = page.getByRole('searchbox');
  await search.focus();

  const sent = page.waitForRequest('**/api/1/envelope/**');
  await page.evaluate(() => {
    // Searching calls this, with what she typed.
    Reflect.set(String.prototype, 'normalize', function (this: string) {
      throw new TypeError(`${this} at ${location.href}`);
    });
  });
  await search.fill('Zuleika is pregnant');

  const report = await sent;
  const [, , event] = report.postData()!.split('\n');
  const [{ type, stacktrace }] = JSON.parse(event).exception.values;
  expect([type, stacktrace.frames.at(-1).filename]).toEqual([
    'TypeError',
    expect.stringMatching(/^app:\/\/\/index-\w+\.js$/),
  ]);
  expect(event).not.toMatch(/zuleika|pregnant|library|https?:/i);
  expect((await report.allHeaders()).referer).toBeUndefined();
});
