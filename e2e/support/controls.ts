import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });

/** The first whose name has these words in it. */
export const buttonWith = (page: Page, words: string | RegExp): Locator =>
  page.getByRole('button', { name: words }).first();

export const heading = (page: Page, words: string): Locator => page.getByRole('heading', { name: words });

export const press = (page: Page, name: string): Promise<void> => button(page, name).click();

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();

export async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a backup')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

/** `page.goBack` would wait for a navigation that may never come. */
export async function pressBrowserBack(page: Page): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
