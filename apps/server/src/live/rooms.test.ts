import { FINAL_CLOSE_CODES, SOCKET_LIMITS } from '@coach/core/live/socket';
import { afterAll, describe, expect, test } from 'vitest';
import { call } from '../../test/client';
import { enterRoom, pairUp, rejoin } from '../../test/live';
import type { PhoneSocket } from '../../test/phone-socket';
import { PATIENTLY, serverForFile } from '../../test/suite';
import { startTestServer } from '../../test/test-server';

const server = await serverForFile();
const second = await startTestServer({ MEDIA_DIR: server.media.dir }, server.database);
afterAll(() => second.stop());

const { url } = server;
const sentAt = server.clock.now();

/** Messages keep their order, so whatever she sent before this one has arrived or never will. */
async function drain(from: PhoneSocket, to: PhoneSocket) {
  from.send({ type: 'react', emoji: 'phew' });
  await to.next('react');
}

describe.each([
  ['on one server', url],
  ['across two servers', second.url],
])('%s', (_name, guestUrl) => {
  const pair = () => pairUp(server, url, guestUrl);

  test("the host's commands reach the guest in order, numbered and acknowledged", async () => {
    const { host, guest } = await pair();
    const commands = Array.from({ length: 60 }, (_, positionSec) => {
      return { type: 'cmd', action: 'seek', positionSec, sentAt } as const;
    });
    commands.forEach((command, id) => host.send({ ...command, id }));

    let lastSeq = 0;
    for (const [id, command] of commands.entries()) {
      const { seq, ...relayed } = await guest.next('cmd');
      expect(relayed).toEqual(command);
      expect(seq).toBeGreaterThan(lastSeq);
      expect(await host.next('ack')).toEqual({ type: 'ack', id });
      lastSeq = seq;
    }
    expect(host.unread).toEqual([]);
  });

  test('counts, reactions and status go both ways', async () => {
    const { host, guest } = await pair();
    const messages = [
      { type: 'rep', count: 12 },
      { type: 'react', emoji: 'clap' },
      { type: 'react', emoji: 'clap' },
      { type: 'status', status: 'paused' },
    ] as const;
    for (const message of messages) for (const socket of [host, guest]) socket.send(message);
    for (const socket of [host, guest]) {
      const last = await socket.next('status');
      expect([...socket.unread, last]).toEqual(messages);
    }
  });

  test('a late retry is acknowledged and does not undo a newer command', async () => {
    const { host, guest } = await pair();
    const pause = { type: 'cmd', action: 'pause', positionSec: 60, sentAt, id: 1 } as const;
    for (const message of [pause, { ...pause, action: 'play', id: 2 } as const, pause]) host.send(message);
    for (const id of [1, 2, 1]) expect((await host.next('ack')).id).toBe(id);
    await drain(host, guest);
    expect(guest.unread).toMatchObject([{ action: 'pause' }, { action: 'play' }]);
  });

  test("a guest's commands are ignored", async () => {
    const { id, gita, host, guest } = await pair();
    guest.send({ type: 'cmd', action: 'play', positionSec: 99, sentAt, id: 1 });
    guest.send({ type: 'sync', playing: true, positionSec: 99, sentAt });
    await drain(guest, host);
    expect([host.unread, guest.unread]).toEqual([[], []]);
    const snapshot = await (await enterRoom(guestUrl, gita, id)).next('state');
    expect(snapshot).toMatchObject({ playback: null, session: { state: 'waiting', positionSec: 0 } });
  });

  test("a pause that never arrived is repaired by the host's next heartbeat", async () => {
    const { id, gita, host, guest } = await pair();
    host.send({ type: 'cmd', action: 'play', positionSec: 0, sentAt: sentAt - 61_000 });
    const play = await guest.next('cmd');
    host.send({ type: 'sync', playing: false, positionSec: 60, sentAt });
    const heartbeat = await guest.next('sync');
    expect(heartbeat).toMatchObject({ playing: false, positionSec: 60 });
    expect(heartbeat.seq).toBeGreaterThan(play.seq);
    await expect.poll(async () => (await rejoin(guestUrl, gita, id)).session.positionSec, PATIENTLY).toBe(60);
  });

  test('a guest who comes back finds her count, and what she missed', async () => {
    const { id, gita, host, guest } = await pair();
    guest.send({ type: 'rep', count: 9 });
    guest.raw.close();
    await host.next('leave');
    host.send({ type: 'cmd', action: 'play', positionSec: 0, sentAt });
    host.send({ type: 'cmd', action: 'seek', positionSec: 300, sentAt, id: 1 });
    await host.next('ack');

    const back = await enterRoom(guestUrl, gita, id);
    expect((await back.next('state')).count).toBe(9);
    expect(await back.next('sync')).toMatchObject({ playing: true, positionSec: 300, sentAt });
    expect((await host.next('join')).partner).toEqual({ displayName: 'Gita', status: 'active', count: 9 });
  });

  test("the host's new socket replaces her old one with no leave, and the numbers keep rising", async () => {
    const { id, hana, host, guest } = await pair();
    host.send({ type: 'sync', playing: true, positionSec: 5, sentAt });
    const before = await guest.next('sync');

    const again = await enterRoom(guestUrl, hana, id);
    expect(await host.closed).toBe(FINAL_CLOSE_CODES.replaced);
    again.send({ type: 'cmd', action: 'pause', positionSec: 6, sentAt });
    expect((await guest.next('cmd')).seq).toBeGreaterThan(before.seq);
    expect(guest.unread.map(({ type }) => type)).toEqual(['join']);
  });

  test('ending the session closes both sockets for good', async () => {
    const { id, hana, gita, host, guest } = await pair();
    expect(await call(url, `DELETE /v1/live/${id}`, hana)).toEqual({ status: 204 });
    for (const { closed } of [host, guest]) expect(await closed).toBe(FINAL_CLOSE_CODES.ended);
    await expect(rejoin(guestUrl, gita, id)).rejects.toThrow('session_over');
    expect(await call(url, `DELETE /v1/live/${id}`, hana)).toEqual({ status: 204 });
  });

  test('signing out closes her socket, and the host carries on', async () => {
    const { gita, host, guest } = await pair();
    await call(url, 'POST /v1/auth/logout', gita);
    expect(await guest.closed).toBe(FINAL_CLOSE_CODES.signed_out);
    expect(await host.next('leave')).toEqual({ type: 'leave' });
  });

  test("deleting the host's account ends the session, and the guest's frees her seat", async () => {
    const [one, other] = [await pair(), await pair()];
    await call(url, 'DELETE /v1/account', one.hana);
    expect(await one.host.closed).toBe(FINAL_CLOSE_CODES.signed_out);
    expect(await one.guest.closed).toBe(FINAL_CLOSE_CODES.ended);
    await call(url, 'DELETE /v1/account', other.gita);
    expect((await other.host.next('state')).partner).toBeNull();
  });
});

test('a snapshot holds the whole session', async () => {
  const { id, gita, host } = await pairUp(server, url);
  host.send({ type: 'cmd', action: 'play', positionSec: 50, sentAt: sentAt - 10_000 });
  host.send({ type: 'rep', count: 4, id: 1 });
  await host.next('ack');
  expect(await (await enterRoom(url, gita, id)).next('state')).toMatchObject({
    session: { id, state: 'active', positionSec: 60, guestId: gita.accountId },
    playback: { playing: true, positionSec: 50, sentAt: sentAt - 10_000 },
    partner: { displayName: 'Hana', status: 'active', count: 4 },
    serverTime: sentAt,
  });
});

test('the position does not run on after the host has left', async () => {
  const { id, gita, host, guest } = await pairUp(server, url);
  host.send({ type: 'cmd', action: 'play', positionSec: 50, sentAt: sentAt - 600_000 });
  host.raw.close();
  await guest.next('leave');
  expect((await (await enterRoom(url, gita, id)).next('state')).session.positionSec).toBe(50);
});

test("a probe is answered with the server's time", async () => {
  const { guest } = await pairUp(server, url);
  guest.send({ type: 'ping', clientTime: 12.5 });
  expect(await guest.next('pong')).toEqual({ type: 'pong', clientTime: 12.5, serverTime: sentAt });
});

const CLAP = '{"type":"react","emoji":"clap"}';

test.each([
  ['text that is not JSON', ['{"type":'], 1008],
  ['null', ['null'], 1008],
  ['a message that only the server may send', ['{"type":"leave"}'], 1008],
  ['free text as a reaction', ['{"type":"react","emoji":"call me"}'], 1008],
  ['a count that is out of range', ['{"type":"rep","count":1e99}'], 1008],
  ['an oversized message', [CLAP.padEnd(SOCKET_LIMITS.messageBytes + 1)], 1009],
  ['a flood', Array<string>(2000).fill(CLAP), 1008],
])('%s closes her socket and harms no other room', async (_name, texts, code) => {
  const [rough, calm] = [await pairUp(server, url), await pairUp(server, url)];
  for (const text of texts) rough.guest.raw.send(text);
  expect(await rough.guest.closed).toBe(code);
  await rough.host.next('leave');
  expect(rough.host.unread.length).toBeLessThan(texts.length / 2);

  await drain(calm.host, calm.guest);
  expect([calm.host.unread, calm.guest.unread]).toEqual([[], []]);
});

test('fields that are no part of a message do not reach the partner', async () => {
  const { host, guest } = await pairUp(server, url);
  const relayed = new Promise((resolve) =>
    host.raw.once('message', (data: Buffer) => resolve(data.toString())),
  );
  guest.raw.send('{"type":"react","emoji":"clap","note":"call me","id":3}');
  expect(await relayed).toBe(CLAP);
});
