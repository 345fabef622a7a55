import type { Page } from '@playwright/test';
import { press } from './controls';

interface Answers {
  age?: number;
  level?: string;
  goal?: string;
  days?: number;
  minutes?: number;
  /** The equipment and limits to tick, by their labels. */
  fit?: string[];
}

/** Answers all four steps and presses Generate. Opens the app first unless the page is already on it. */
export async function onboard(page: Page, answers: Answers = {}): Promise<void> {
  const { age = 30, level = 'Intermediate', goal = 'Toning', days = 4, minutes = 30, fit = [] } = answers;
  const choose = (group: string, option: string | number) =>
    page
      .getByRole('radiogroup', { name: group })
      .getByRole('radio', { name: String(option) })
      .click();

  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('textbox', { name: 'Age' }).fill(String(age));
  await choose('Fitness level', level);
  await press(page, 'Continue');
  await choose('Goal', goal);
  await press(page, 'Continue');
  await choose('Days per week', days);
  await choose('Minutes per session', minutes);
  await press(page, 'Continue');
  for (const label of fit) await page.getByRole('checkbox', { name: label }).check();
  await press(page, 'Generate my plan');
}
