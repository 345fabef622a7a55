import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { PHONE } from './browser';
import { buttonWith, press } from './controls';
import { layoutFaults } from './layout-faults';

declare const window: { axe: typeof axe };

interface Display {
  width: number;
  height: number;
  /** The browser's font-size setting. */
  fontSize?: number;
}

/** A folder for pictures of every screen, to go through by eye. */
export const TOUR_PICTURES = process.env.TOUR_PICTURES;

export const LARGE_TEXT: Display = { width: 320, height: 640, fontSize: 32 };
const TIGHT = { narrow: { width: 320, height: 568 }, 'large-text': LARGE_TEXT };
const ROOMY = {
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  laptop: { width: 1280, height: 800 },
};
const DISPLAYS: Record<string, Display> = TOUR_PICTURES ? { ...TIGHT, ...ROOMY } : TIGHT;

/**
 * Resolves after two real frames in a row in which the page has not changed. A test's fake clock would answer
 * `requestAnimationFrame` before the browser had told the app of its new size, so an observer marks the frames.
 */
async function settled(): Promise<void> {
  const MOST_FRAMES = 30;
  let stillFrames = 0;
  const changes = new MutationObserver(() => (stillFrames = 0));
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frames = 0; stillFrames < 2 && frames < MOST_FRAMES; frames++) {
    await new Promise((resolve) => {
      const frame = new IntersectionObserver(() => resolve(frame.disconnect()));
      frame.observe(document.body);
    });
    stillFrames++;
  }
  changes.disconnect();
}

export async function showOn(page: Page, { fontSize = 16, ...viewport }: Display): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
  await page.setViewportSize(viewport);
  await page.evaluate(settled);
}

async function axeFaults(page: Page, options: axe.RunOptions = {}): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (chosen) => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], preload: false, ...chosen });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id} ${html} ${failureSummary}`));
  }, options);
}

/** A chart or a list hears of its new width through a timer, so a fault counts only if it is still there later. */
async function lastingLayoutFaults(page: Page): Promise<string[]> {
  if ((await page.evaluate(layoutFaults)).length === 0) return [];
  await page.waitForTimeout(1000);
  await page.evaluate(settled);
  return page.evaluate(layoutFaults);
}

/** Checks the screen that `landmark` appears on: with axe in light and dark, and its layout on each display. */
export async function inspect(name: string, landmark: Locator): Promise<void> {
  const page = landmark.page();
  const faults = new Set<string>();

  async function note(display: string, found: string[]): Promise<void> {
    for (const fault of found) faults.add(`${display}: ${fault}`);
    if (TOUR_PICTURES) await page.screenshot({ path: join(TOUR_PICTURES, display, `${name}.jpg`) });
  }

  await landmark.first().waitFor();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(settled);
  await note('dark', await axeFaults(page, { runOnly: ['color-contrast'] }));
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(settled);
  await note('light', [...(await axeFaults(page)), ...(await lastingLayoutFaults(page))]);

  for (const [display, size] of Object.entries(DISPLAYS)) {
    await showOn(page, size);
    await note(display, await lastingLayoutFaults(page));
  }
  await showOn(page, PHONE.viewport);
  expect.soft([...faults], name).toEqual([]);
}

/** Opens a sheet, checks it and closes it. */
export async function inspectSheet(page: Page, name: string, opener: string | RegExp): Promise<void> {
  await buttonWith(page, opener).click();
  await inspect(name, page.getByRole('dialog'));
  await press(page, 'Close');
}
