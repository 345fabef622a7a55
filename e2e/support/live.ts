import type { Records } from '@coach/core/records/records';
import { aProfile } from '@coach/core/test/records';
import { expect, type Locator, type Page } from '@playwright/test';
import { newEmail } from '../../apps/server/test/client';
import type { Inbox } from '../../apps/server/test/inbox';
import { button, press } from './controls';
import { DOWNLOAD_MS, expectPlaying, videoTime } from './player';
import { seedRecords } from './records';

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

/** Gives her browser a camera that sees this picture. */
export async function pointCameraAt(page: Page, picture: Buffer): Promise<void> {
  await page.evaluate(
    (bytes) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const seen = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
        const canvas = Object.assign(document.createElement('canvas'), { width: 492, height: 492 });
        setInterval(() => canvas.getContext('2d')!.drawImage(seen, 0, 0, 492, 492), 100);
        return canvas.captureStream();
      };
    },
    [...picture],
  );
}

export async function startTogether(host: Page, guest: Page): Promise<void> {
  await button(host, 'Start together').click({ timeout: DOWNLOAD_MS });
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
