import type { Credentials } from '@coach/core/account/sign-in';
import { ACCOUNT_SOCKET_PATH, FINAL_CLOSE_CODES } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { afterAll, expect, test } from 'vitest';
import { call } from '../../test/client';
import { host, join, newAccount } from '../../test/live';
import { FILM } from '../../test/media-store';
import { openSocket } from '../../test/phone-socket';
import { serverForFile, times } from '../../test/suite';
import { startTestServer } from '../../test/test-server';

const server = await serverForFile();
const { url } = server;
// Her account socket is on another server than the one that the host calls.
const second = await startTestServer({ MEDIA_DIR: server.media.dir }, server.database);
afterAll(() => second.stop());

const listen = ({ token }: Credentials) => openSocket(second.url, ACCOUNT_SOCKET_PATH, token);

async function oldFriends() {
  const [hana, gita] = await times(2, () => newAccount(server));
  await join(url, gita, (await host(url, hana)).session.code);
  const { session } = await host(url, hana);
  const invite = (partnerId = gita.accountId) =>
    call(url, `POST /v1/live/${session.id}/invites`, { ...hana, body: { partnerId } });
  return { hana, gita, session, invite };
}

test('after one session each sees the other by her chosen name alone', async () => {
  const { hana, gita } = await oldFriends();
  const lastJoinedAt = new Date(server.clock.now()).toISOString();
  expect((await call(url, 'GET /v1/partners', hana)).body).toEqual({
    partners: [{ id: gita.accountId, displayName: 'Gita', lastJoinedAt }],
  });
  expect((await call(url, 'GET /v1/partners', gita)).body).toEqual({
    partners: [{ id: hana.accountId, displayName: 'Hana', lastJoinedAt }],
  });
});

test("an invite reaches a partner's open app", async () => {
  const { hana, gita, session, invite } = await oldFriends();
  const socket = await listen(gita);
  expect((await socket.next('invites')).invites).toEqual([]);
  expect(await invite()).toEqual({ status: 204 });
  expect((await socket.next('invites')).invites).toEqual([
    {
      sessionId: session.id,
      code: session.code,
      hostId: hana.accountId,
      hostName: 'Hana',
      videoId: FILM.id,
      videoTitle: FILM.title,
      expiresAt: session.expiresAt,
    },
  ]);
});

type Friends = Awaited<ReturnType<typeof oldFriends>>;

test.each<[string, (friends: Friends) => Promise<unknown>]>([
  ['she joins', ({ gita, session }) => join(url, gita, session.code)],
  ['somebody else joins', async ({ session }) => join(url, await newAccount(server), session.code)],
  ['she turns it down', ({ gita, session }) => call(url, `DELETE /v1/invites/${session.id}`, gita)],
  ['she removes the partner', ({ gita, hana }) => call(url, `DELETE /v1/partners/${hana.accountId}`, gita)],
  ['the host ends the session', ({ hana, session }) => call(url, `DELETE /v1/live/${session.id}`, hana)],
  ['the host deletes her account', ({ hana }) => call(url, 'DELETE /v1/account', hana)],
])('an invite waits for her to open the app, and goes when %s', async (_name, act) => {
  const friends = await oldFriends();
  await friends.invite();
  const socket = await listen(friends.gita);
  expect((await socket.next('invites')).invites).toHaveLength(1);
  await act(friends);
  expect((await socket.next('invites')).invites).toEqual([]);
});

test('neither a stranger nor a removed partner can be invited', async () => {
  const { hana, gita, invite } = await oldFriends();
  await call(url, `DELETE /v1/partners/${hana.accountId}`, gita);
  for (const { accountId } of [gita, hana, await newAccount(server)]) {
    expect((await invite(accountId)).body).toMatchObject({ error: 'unknown_partner' });
  }
});

test('an old friend who is removed from one session stays a partner', async () => {
  const { hana, gita, session, invite } = await oldFriends();
  await join(url, gita, session.code);
  await call(url, `DELETE /v1/live/${session.id}/guest`, hana);
  expect(await invite()).toEqual({ status: 204 });
});

test.each(['POST /v1/auth/logout', 'DELETE /v1/account'])('%s closes her socket', async (route) => {
  const account = await newAccount(server);
  const socket = await listen(account);
  await call(url, route, account);
  expect(await socket.closed).toBe(FINAL_CLOSE_CODES.signed_out);
});

test('an eleventh socket of one account closes her first', async () => {
  const account = await newAccount(server);
  const first = await listen(account);
  await times(10, () => listen(account));
  expect(await first.closed).toBe(FINAL_CLOSE_CODES.replaced);
});

test('an expired invite is not shown', async () => {
  const { gita, invite } = await oldFriends();
  await invite();
  second.clock.advance(LIVE_TIMING.inviteMs);
  expect((await (await listen(gita)).next('invites')).invites).toEqual([]);
});
