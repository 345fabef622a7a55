import type { Page } from '@playwright/test';

interface Shown {
  /** The titles of the system notifications that the page has shown. */
  titles: () => Promise<string[]>;
  tapLast: () => Promise<void>;
}

type Watched = typeof window & { shownNotifications: Notification[] };

/** Sets the browser's own notification permission, as she would in its settings. */
export async function setNotificationPermission(page: Page, setting: 'granted' | 'denied'): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const { browserContextId } = (await browser.send('Target.getTargetInfo')).targetInfo;
  await browser.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting,
    browserContextId,
  });
}

export async function watchNotifications(page: Page): Promise<Shown> {
  await page.addInitScript(() => {
    const shown: Notification[] = ((window as Watched).shownNotifications = []);
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        shown.push(this);
      }
    };
  });
  return {
    titles: () => page.evaluate(() => (window as Watched).shownNotifications.map(({ title }) => title)),
    tapLast: () =>
      page.evaluate(
        () => void (window as Watched).shownNotifications.at(-1)?.dispatchEvent(new Event('click')),
      ),
  };
}
