import { ACCOUNT_SOCKET_PATH, FINAL_CLOSE_CODES } from '@coach/core/live/socket';
import { describe, test, vi, type TestContext } from 'vitest';
import { call } from '../../test/client';
import { enterRoom, pairUp, rejoin } from '../../test/live';
import { openSocket, type PhoneSocket } from '../../test/phone-socket';
import { startServerProcess } from '../../test/server-process';
import { PATIENTLY, serverForFile } from '../../test/suite';
import { proxyTo } from '../../test/tcp-proxy';
import { startTestServer } from '../../test/test-server';

const server = await serverForFile();
const { url, database } = server;
const MEDIA_DIR = server.media.dir;

// Other processes go by the real time.
const catchUp = ({ clock }: { clock: typeof server.clock }) => clock.advance(Date.now() - clock.now());
catchUp(server);
const sentAt = server.clock.now();

async function anotherProcess({ onTestFinished }: TestContext) {
  const other = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: server.inbox.url,
    MEDIA_DIR,
  });
  onTestFinished(async () => void (await other.stop('SIGKILL')));
  return other;
}

async function anotherServer({ onTestFinished }: TestContext) {
  const other = await startTestServer({ MEDIA_DIR }, database);
  onTestFinished(() => other.stop());
  catchUp(other);
  return other;
}

/** Sends a heartbeat, as the host does each second, and gives the last position that the guest has heard. */
function beat(host: PhoneSocket, guest: PhoneSocket, positionSec: number) {
  host.send({ type: 'sync', playing: false, positionSec, sentAt });
  return guest.unread.findLast((message) => message.type === 'sync')?.positionSec;
}

// Most of these wait for a real time limit, so they wait together.
describe.concurrent('the workout outlives', () => {
  test("the killing of the host's process", async (context) => {
    const { expect } = context;
    const doomed = await anotherProcess(context);
    const { id, hana, host, guest } = await pairUp(server, doomed.url, url);
    host.send({ type: 'rep', count: 21 });
    host.send({ type: 'cmd', action: 'play', positionSec: 120, sentAt });
    const play = await guest.next('cmd');
    await expect.poll(async () => (await rejoin(url, hana, id)).session.state, PATIENTLY).toBe('active');

    await doomed.stop('SIGKILL');
    await guest.next('leave');
    const back = await enterRoom(url, hana, id);
    expect(await back.next('state')).toMatchObject({
      count: 21,
      playback: { playing: true, positionSec: 120 },
    });
    await guest.next('join');
    back.send({ type: 'cmd', action: 'pause', positionSec: 130, sentAt });
    expect((await guest.next('cmd')).seq).toBeGreaterThan(play.seq);
  });

  test("the killing of the guest's process", async (context) => {
    const doomed = await anotherProcess(context);
    const { id, gita, host } = await pairUp(server, url, doomed.url);
    await doomed.stop('SIGKILL');
    host.send({ type: 'cmd', action: 'pause', positionSec: 60, sentAt, id: 1 });
    await host.next('ack');

    const { playback } = await (await enterRoom(url, gita, id)).next('state');
    context.expect(playback).toMatchObject({ playing: false, positionSec: 60 });
  });

  test('a shutdown, which stores everything and tells phones to come back', async (context) => {
    const { expect } = context;
    const leaving = await anotherProcess(context);
    const { id, hana, host, guest } = await pairUp(server, leaving.url, url);
    host.send({ type: 'rep', count: 33, id: 1 });
    await host.next('ack');

    expect(await leaving.stop('SIGTERM')).toBe(0);
    expect(await host.closed).toBe(1012);
    await guest.next('leave');
    expect((await (await enterRoom(url, hana, id)).next('state')).count).toBe(33);
  });

  test.for(['cut', 'silence'] as const)('a database connection that meets a %s', async (fault, context) => {
    const { expect } = context;
    const stranded = await anotherServer(context);
    const apart = await pairUp(server, stranded.url, url);
    const together = await pairUp(server, stranded.url);
    const ended = await pairUp(server, url, stranded.url);

    stranded.toDatabase[fault]();
    apart.host.send({ type: 'cmd', action: 'pause', positionSec: 60, sentAt, id: 1 });
    apart.guest.send({ type: 'rep', count: 5 });
    await apart.host.next('ack');
    await expect.poll(() => beat(together.host, together.guest, 30), PATIENTLY).toBe(30);
    await call(url, `DELETE /v1/live/${ended.id}`, ended.hana);
    await expect(rejoin(stranded.url, apart.hana, apart.id)).rejects.toThrow('unavailable');
    await Promise.all([apart.host.next('leave'), apart.guest.next('leave')]);

    stranded.toDatabase.mend();
    await expect.poll(() => beat(apart.host, apart.guest, 60), PATIENTLY).toBe(60);
    expect((await apart.host.next('join')).partner).toMatchObject({ status: 'active', count: 5 });
    expect(await ended.guest.closed).toBe(FINAL_CLOSE_CODES.ended);
    const stored = async () => (await rejoin(url, apart.gita, apart.id)).session.positionSec;
    await expect.poll(stored, PATIENTLY).toBe(60);
  });

  test('a socket that goes silent, while a quiet one that is alive stays', async (context) => {
    const wifi = await proxyTo(url);
    context.onTestFinished(() => wifi.close());
    const { hana, host } = await pairUp(server, url, wifi.url);
    const inbox = await openSocket(url, ACCOUNT_SOCKET_PATH, hana.token);
    const wakesRadio = vi.fn();
    inbox.raw.on('ping', wakesRadio);
    wifi.silence();
    await host.next('leave');
    host.send({ type: 'rep', count: 1, id: 1 });
    context.expect(await host.next('ack')).toEqual({ type: 'ack', id: 1 });
    context.expect(wakesRadio).not.toHaveBeenCalled();
  });
});
