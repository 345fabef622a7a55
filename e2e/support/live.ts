import type { Records } from '@coach/core/records/records';
import { aProfile } from '@coach/core/test/records';
import { expect, type Locator, type Page } from '@playwright/test';
import { newEmail } from '../../apps/server/test/client';
import type { Inbox } from '../../apps/server/test/inbox';
import { expectPlaying, videoTime } from './player';
import { seedRecords } from './records';

/** A live workout waits for the whole download, which takes a while on a busy machine. */
const DOWNLOAD = { timeout: 90_000 };

export const press = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

/** Gives her a profile, as if she had been through Onboarding. */
export function becomeTrainee(page: Page, displayName: string, more: Partial<Records> = {}): Promise<void> {
  return seedRecords(page, { profile: aProfile({ displayName }), ...more });
}

/** Fills in the sign-in form that is on screen, with the code from the real mail. Returns her address. */
export async function signIn(page: Page, inbox: Inbox, email = newEmail()): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await press(page, 'Send me a code');
  await page.getByRole('textbox', { name: 'Code from the e-mail' }).fill(await inbox.codeFor(email));
  await press(page, 'Sign in');
  return email;
}

export async function inviteCode(host: Page): Promise<string> {
  return (await host.getByRole('img', { name: /^Invite code/ }).textContent()) ?? '';
}

/** Signs in and opens a lobby. Returns its code. */
export async function openLobby(host: Page, inbox: Inbox, videoId: string): Promise<string> {
  await host.goto(`/live/host#${videoId}`);
  await signIn(host, inbox);
  return inviteCode(host);
}

/** Opens the link and signs in. Returns her address. */
export async function followInvite(guest: Page, inbox: Inbox, code: string): Promise<string> {
  await guest.goto(`/join/${code}`);
  return signIn(guest, inbox);
}

export async function startTogether(host: Page, guest: Page): Promise<void> {
  await host.getByRole('button', { name: 'Start together' }).click(DOWNLOAD);
  await Promise.all([expectPlaying(host), expectPlaying(guest)]);
}

export const partnerStatus = (page: Page, name: string): Locator => page.getByRole('status', { name });

export const expectPaused = (page: Page): Promise<void> =>
  expect(page.locator('video')).toHaveJSProperty('paused', true);

export async function expectInStep(host: Page, guest: Page, withinSec = 2): Promise<void> {
  async function gap(): Promise<number> {
    const [hostSec, guestSec] = await Promise.all([videoTime(host), videoTime(guest)]);
    return Math.abs(hostSec - guestSec);
  }
  await expect.poll(gap).toBeLessThan(withinSec);
}
