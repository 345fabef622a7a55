import { randomUUID } from 'node:crypto';
import type { Records } from '@coach/core/records/records';
import { aProfile } from '@coach/core/test/records';
import { expect, type Page } from '@playwright/test';
import type { Inbox } from '../../apps/server/test/inbox';
import { expectPlaying } from './player';
import { seedRecords } from './records';

/** A live workout waits for the whole download, which takes a while on a busy machine. */
const DOWNLOAD = { timeout: 90_000 };

export const press = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

/** Gives her a profile, as if she had been through Onboarding. */
export function becomeTrainee(page: Page, displayName: string, more: Partial<Records> = {}): Promise<void> {
  return seedRecords(page, { profile: aProfile({ displayName }), ...more });
}

/** Fills in the sign-in form that is on screen, with the code from the real mail. Returns her new address. */
export async function signIn(page: Page, inbox: Inbox): Promise<string> {
  const email = `${randomUUID()}@example.com`;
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
  await host.goto(`/live/host/${videoId}`);
  await signIn(host, inbox);
  return inviteCode(host);
}

export async function followInvite(guest: Page, inbox: Inbox, code: string): Promise<void> {
  await guest.goto(`/join/${code}`);
  await signIn(guest, inbox);
}

export async function startTogether(host: Page, guest: Page): Promise<void> {
  await host.getByRole('button', { name: 'Start together' }).click(DOWNLOAD);
  await Promise.all([expectPlaying(host), expectPlaying(guest)]);
}
