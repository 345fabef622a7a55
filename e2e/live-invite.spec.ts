import { audiencesOf } from '@coach/core/catalogue/audience';
import { shippedCatalogue } from '@coach/core/test/media';
import type { Page } from '@playwright/test';
import { press } from './support/controls';
import { becomeTrainee, followInvite, inviteCode, openLobby, pointCameraAt, signIn } from './support/live';
import { test as base, workout } from './support/live-test';
import { onboard } from './support/onboarding';
import { expect } from './support/test';

const test = base.extend<{ lobby: { host: Page; code: string } }>({
  lobby: async ({ phoneOf, server }, provide) => {
    const host = await phoneOf('Hana');
    await provide({ host, code: await openLobby(host, server.inbox, workout.id) });
  },
});

const expectSeated = (guest: Page) =>
  expect(guest.getByRole('main').getByText('Host', { exact: true })).toBeVisible();

async function typeCode(guest: Page, code: string) {
  await guest.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await press(guest, 'Join');
}

test('acceptance 11: an expired code shows "Invite not valid"', async ({
  lobby: { host, code },
  phoneOf,
  server,
}) => {
  await server.database.query(
    "update live_sessions set invite_expires_at = invite_expires_at - interval '15 minutes' where code = $1",
    [code],
  );
  const guest = await phoneOf('Gita');
  await guest.goto('/live');
  await press(guest, 'I have a code');
  await signIn(guest, server.inbox);
  await typeCode(guest, code);
  await expect(guest.getByText('Invite not valid')).toBeVisible();

  await test.step('a new invite works, however it is typed', async () => {
    await host.goto(`/live/host#${workout.id}`);
    const fresh = (await inviteCode(host)).toLowerCase();
    await typeCode(guest, ` ${fresh.slice(0, 3)} ${fresh.slice(3)} `);
    await expectSeated(guest);
  });
});

test('a link survives onboarding and sign-in, and a third woman finds the session full', async ({
  lobby: { host, code },
  page,
  phoneOf,
  server,
}) => {
  await expect(host.getByRole('button', { name: 'Start together' })).toBeDisabled();
  await expect(host.getByText('Waiting for your friend to join')).toBeVisible();
  await host.goto('about:blank');

  await page.goto(`/join/${code}`);
  await onboard(page);
  await signIn(page, server.inbox);
  await page.getByRole('textbox', { name: 'Your name' }).fill('<b>Gita</b>');
  await press(page, 'Continue');
  await expectSeated(page);

  await test.step('the host, whose app was closed while she sent the link, is led back', async () => {
    await host.goto('/');
    await expect(host.getByText('Your live session is still open')).toBeVisible();
    await press(host, 'Join');
    await expect(host.getByText('<b>Gita</b>')).toBeVisible();
  });

  const third = await phoneOf('Third');
  await followInvite(third, server.inbox, code);
  await expect(third.getByText('Session full')).toBeVisible();

  await test.step('the host removes her guest and gets a new code', async () => {
    await press(host, 'Remove <b>Gita</b>');
    await press(host, 'Remove');
    await expect(page.getByText('The host closed your place in this session')).toBeVisible();
    await expect.poll(() => inviteCode(host)).not.toBe(code);
  });
});

test('a recent partner is invited in the app, until she removes the host', async ({
  lobby: { host, code },
  phoneOf,
  server,
}) => {
  const guest = await phoneOf('Gita');
  await followInvite(guest, server.inbox, code);
  await expectSeated(guest);
  await press(host, 'Back');
  await press(host, 'Cancel session');
  await press(guest, 'Go to Today');
  await press(guest, 'Train with a friend');

  await host.goto(`/video#${workout.id}`);
  await press(host, 'Do live with a friend');
  await press(host, 'Invite Gita');
  await expect(guest.getByText('Hana invited you to train')).toBeVisible();
  await press(guest, 'Join');
  await expectSeated(guest);

  await guest.goto('/live');
  await press(guest, 'Remove Hana');
  await press(guest, 'Remove');
  await expect(guest.getByText('Recent partners')).toBeHidden();
  const partners = host.waitForResponse('**/v1/partners');
  await host.goto('/live');
  expect(await (await partners).json()).toEqual({ partners: [] });
});

test('a guest joins by scanning the QR code, and calls no other host to read it', async ({
  lobby: { host },
  phoneOf,
  server,
}) => {
  const qrCode = await host.getByRole('img', { name: 'QR code of the invite link' }).screenshot();
  const guest = await phoneOf('Gita');
  const elsewhere: string[] = [];
  await guest.route(
    (url) => url.origin !== server.url,
    (route) => elsewhere.push(route.request().url()) && route.abort(),
  );

  await guest.goto('/join');
  await signIn(guest, server.inbox);
  await pointCameraAt(guest, qrCode);
  await press(guest, 'Scan her QR code');
  await expectSeated(guest);
  expect(elsewhere).toEqual([]);
});

test('a session opened in a second tab can be taken back', async ({ lobby: { host, code } }) => {
  const tab = await host.context().newPage();
  await tab.goto(host.url());
  await press(host, 'Continue here');
  await expect(tab.getByText('You opened this session somewhere else')).toBeVisible();
  expect(await inviteCode(host)).toBe(code);
});

test('nobody learns of a pregnancy workout unless she says so', async ({ page, server }) => {
  const prenatal = shippedCatalogue().videos.find((video) => audiencesOf(video).includes('pregnant'))!;
  const sent: unknown[] = [];
  page.on('request', (request) => sent.push(request.url().split('#')[0], request.postData()));
  await becomeTrainee(page, 'Hana', { fit: { equipment: [], limits: ['pregnant'] } });

  await page.goto(`/live#${prenatal.id}`);
  await press(page, 'Invite a friend');
  await expect(page.getByText(`${prenatal.title} is made for pregnancy`)).toBeVisible();
  await page.reload();
  await press(page, 'Host this one instead');
  await signIn(page, server.inbox);
  await inviteCode(page);
  expect(String(sent)).toContain('videoId');
  expect(String(sent)).not.toMatch(/natal|pregnan/);

  await page.goto(`/video#${prenatal.id}`);
  await press(page, 'Do live with a friend');
  await press(page, `Host ${prenatal.title} anyway`);
  await inviteCode(page);
  expect(String(sent)).toContain(prenatal.id);
});
