import type { Page, Route } from '@playwright/test';

/** Leaves these requests unanswered. The function that it returns settles them, and any later ones. */
export async function holdRequests(page: Page, url: string, settle: (route: Route) => Promise<void>) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => settle(route)));
  return () => release();
}

/** Makes the Library throw as it renders. Its search needs `normalize`, and nothing on Today does. */
export async function crashLibrary(page: Page): Promise<void> {
  const search = page.getByRole('searchbox');
  await search.focus();
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await search.fill('pilâtes');
}
