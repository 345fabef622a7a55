import type { Page } from '@playwright/test';
import { proxyTo } from '../apps/server/test/tcp-proxy';
import { button, press } from './support/controls';
import { inspect } from './support/inspect';
import {
  expectInStep,
  expectPaused,
  followInvite,
  inviteCode,
  partnerStatus,
  signIn,
  startTogether,
} from './support/live';
import { test, workout } from './support/live-test';
import { expectPlaying, seekTo, videoTime } from './support/player';
import { startAnotherProcess } from './support/server';
import { expect } from './support/test';

test.use({ downloads: 'all' });
test.slow();

/** Passes her room's socket through the test, which can then read and lose messages by their type. */
async function tapWire(page: Page) {
  const wire = { sent: [] as string[], loses: [] as string[], lost: [] as string[] };
  await page.routeWebSocket(/\/rooms\//, (phone) => {
    const room = phone.connectToServer();
    const typeOf = (text: string | Buffer): string => JSON.parse(String(text)).type;
    phone.onMessage((text) => {
      wire.sent.push(typeOf(text));
      if (!wire.loses.includes(typeOf(text))) room.send(text);
    });
    room.onMessage((text) => {
      if (wire.loses.includes(typeOf(text))) wire.lost.push(typeOf(text));
      else phone.send(text);
    });
  });
  return wire;
}

test('a session outlives lost messages, a dead connection and reloads', async ({ phoneOf, train }) => {
  const [host, guest] = [await phoneOf('Host'), await phoneOf('Guest')];
  const wire = await tapWire(guest);
  const hostsWire = await tapWire(host);
  await train(host, guest);

  await test.step('a heartbeat repairs a pause that never arrived', async () => {
    wire.loses = ['cmd'];
    await press(host, 'Pause');
    await expectPaused(guest);
    await press(host, 'Play');
    await expectPlaying(guest);
  });

  await test.step('a send is retried three times, then the connection counts as lost', async () => {
    wire.loses = ['rep', 'state', 'ack'];
    await guest.getByRole('button', { name: /Tap to count/ }).click();
    await expect(guest.getByText('Connection lost')).toBeVisible();
    expect(wire.sent.filter((type) => type === 'rep').length).toBeLessThanOrEqual(4);
  });

  await test.step('a new socket that never brings its snapshot is given up too', async () => {
    await expect.poll(() => wire.lost).toContain('state');
    wire.loses = [];
    await expect(host.getByRole('group', { name: 'Guest: 1' })).toBeVisible();
  });

  await seekTo(host, 0.5);
  // A page that unloads pauses first. A crash says nothing, so the guest plays on.
  hostsWire.loses = ['cmd'];
  for (const [name, page] of Object.entries({ guest, host })) {
    await test.step(`the ${name} reloads and is back in step`, async () => {
      await page.reload();
      await expectPlaying(page);
      await expectInStep(host, guest);
      expect(await videoTime(page)).toBeGreaterThan(295);
    });
  }
  hostsWire.loses = [];
  await expect(guest.getByRole('button', { name: /You: 1/ })).toBeVisible();

  await test.step('a host who reloads in a pause is still paused', async () => {
    await press(host, 'Pause');
    await expectPaused(guest);
    await host.reload();
    await expect(button(host, 'Play')).toBeVisible();
    await expect(partnerStatus(guest, 'Host: Paused')).toBeVisible();
  });

  await test.step('a guest who finds the host minutes behind can keep her own place', async () => {
    wire.loses = ['cmd'];
    await seekTo(host, 0.1);
    await expectInStep(host, guest);
    await press(guest, 'Continue solo');
    await expect(guest).toHaveURL(/\/player/);
    await expect.poll(() => videoTime(guest)).toBeGreaterThan(295);
  });
});

test('a session across two servers outlives the database going away and a killed process', async ({
  phoneOf,
  server,
}) => {
  const toDatabase = await proxyTo(server.database.url);
  const settings = { DATABASE_URL: toDatabase.url, SMTP_URL: server.inbox.url };
  let hostsServer = await startAnotherProcess(settings);
  try {
    const [host, guest] = [await phoneOf('Host'), await phoneOf('Guest')];
    await host.goto(`${hostsServer.url}/live/host#${workout.id}`);
    await signIn(host, server.inbox);
    await followInvite(guest, server.inbox, await inviteCode(host));
    await startTogether(host, guest);
    const tap = () => host.getByRole('button', { name: /Tap to count/ }).click();

    toDatabase.cut();
    await tap();
    await expect(partnerStatus(guest, 'Host: Disconnected')).toBeVisible();
    await expectPlaying(guest);
    toDatabase.mend();
    await expect(guest.getByRole('group', { name: 'Host: 1' })).toBeVisible();

    await hostsServer.stop('SIGKILL');
    await inspect('live-connection-lost', host.getByText('Connection lost'));
    await expectPlaying(host);
    await tap();
    await press(host, 'Pause');
    hostsServer = await startAnotherProcess({ ...settings, PORT: new URL(hostsServer.url).port });
    await expectPaused(guest);
    await expectInStep(host, guest, 0.1);
    await expect(guest.getByRole('group', { name: 'Host: 2' })).toBeVisible();
    await expect(partnerStatus(guest, 'Host: Paused')).toBeVisible();
  } finally {
    await Promise.all([hostsServer.stop('SIGKILL'), toDatabase.close()]);
  }
});
