import { currentSchedule } from '@coach/core/plan/days';
import type { Schedule } from '@coach/core/plan/plan';
import type { Locator, Page } from '@playwright/test';
import { readRecords } from './records';

export async function storedSchedule(page: Page): Promise<Schedule> {
  const schedule = currentSchedule((await readRecords(page)).plans);
  if (!schedule) throw new Error('No plan is stored');
  return schedule;
}

/** The seven days of the week that Plan is showing. */
export const dayCards = (page: Page): Locator =>
  page.getByRole('list', { name: /^Week/ }).getByRole('listitem');

/** Chooses from a day's menu. `date` is as Plan says it: "Monday 4 January". */
export async function changeDay(page: Page, date: string, choice: string): Promise<void> {
  await page.getByRole('button', { name: `Change ${date}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}
