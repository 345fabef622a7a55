import { INVITE_ALPHABET } from '@coach/core/live/invite-code';
import { ACCOUNT_SOCKET_PATH, FINAL_CLOSE_CODES, roomPath } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { describe, expect, onTestFinished, test } from 'vitest';
import { call } from '../../test/client';
import { enterRoom, host, join, newAccount, pairUp, rejoin, tryToJoin } from '../../test/live';
import { FILM } from '../../test/media-store';
import { openSocket } from '../../test/phone-socket';
import { serverForFile, times } from '../../test/suite';
import { HOUR_MS } from '../clock';
import { purgeExpired } from '../db/purge';

const server = await serverForFile();
const { url, clock } = server;

const NOT_VALID = { status: 404, body: { error: 'invite_not_valid', message: 'Invite not valid' } };
const FULL = { status: 409, body: { error: 'session_full', message: 'Session full' } };

async function lobby() {
  const [hana, gita] = await times(2, () => newAccount(server));
  const { session, ticket } = await host(url, hana);
  return { hana, gita, session, ticket };
}

describe('joining', () => {
  test('takes a code as typed, or a link', async () => {
    const { hana, gita, session } = await lobby();
    expect(session.code).toMatch(new RegExp(`^[${INVITE_ALPHABET}]{6}$`));
    const expected = {
      role: 'guest',
      session: { ...session, hostId: hana.accountId, guestId: gita.accountId },
    };
    expect(await join(url, gita, ` ${session.code.toLowerCase()} `)).toMatchObject(expected);
    expect(await join(url, gita, `https://coach.example/join/${session.code}`)).toMatchObject(expected);
  });

  test('50 at once seats one guest', async () => {
    const { session } = await lobby();
    const accounts = await times(50, () => newAccount(server));
    const answers = await Promise.all(accounts.map((account) => tryToJoin(url, account, session.code)));
    expect(answers.filter(({ status }) => status !== 200)).toEqual(Array(49).fill(FULL));
  });

  test('with her own code gives the host her own seat', async () => {
    const { hana, gita, session } = await lobby();
    expect((await join(url, hana, session.code)).role).toBe('host');
    expect((await join(url, gita, session.code)).role).toBe('guest');
  });

  test('is refused for a wrong code and, after 15 minutes, for the right one', async () => {
    const { hana, gita, session } = await lobby();
    expect(await tryToJoin(url, gita, '222222')).toEqual(NOT_VALID);
    expect(await tryToJoin(url, gita, 'hello?')).toEqual(NOT_VALID);
    clock.advance(LIVE_TIMING.inviteMs);
    expect(await tryToJoin(url, gita, session.code)).toEqual(NOT_VALID);
    await expect(rejoin(url, hana, session.id)).rejects.toThrow('session_over');
  });

  test('checks member, then expired, then full', async () => {
    const { gita, session } = await lobby();
    const third = await newAccount(server);
    clock.advance(LIVE_TIMING.inviteMs - 1);
    await join(url, gita, session.code);
    expect(await tryToJoin(url, third, session.code)).toEqual(FULL);
    clock.advance(HOUR_MS);
    expect(await tryToJoin(url, third, session.code)).toEqual(NOT_VALID);
    expect((await join(url, gita, session.code)).role).toBe('guest');
    await expect(rejoin(url, third, session.id)).rejects.toThrow('session_over');
  });

  test('is limited to ten wrong guesses, even in parallel, and right ones are free', async () => {
    const { hana, gita, session } = await lobby();
    const answers = await times(20, () => tryToJoin(url, gita, '222222'));
    expect(answers.filter(({ status }) => status === 404)).toHaveLength(10);
    expect((await tryToJoin(url, gita, session.code)).status).toBe(429);
    for (let joined = 0; joined < 12; joined++) await join(url, hana, session.code);
  });

  test('works while the host is away sending the invite', async () => {
    const { hana, gita, session } = await lobby();
    const before = await enterRoom(url, hana, session.id);
    expect((await before.next('state')).partner).toBeNull();
    before.raw.terminate();

    await join(url, gita, session.code);
    await enterRoom(url, gita, session.id);
    const after = await enterRoom(url, hana, session.id);
    expect((await after.next('state')).partner).toEqual({ displayName: 'Gita', status: 'active', count: 0 });
  });

  test('gives the workout as it was when the session began', async () => {
    const { gita, session } = await lobby();
    await server.media.write('catalogue.json', JSON.stringify([{ ...FILM, durationSec: 600 }]));
    onTestFinished(() => server.media.write('catalogue.json', JSON.stringify([FILM])));
    expect((await host(url, gita)).video.durationSec).toBe(600);
    expect((await join(url, gita, session.code)).video).toEqual(FILM);
  });
});

test.each([
  [{ videoId: 'withdrawn', displayName: 'Hana' }, 'unknown_video'],
  [{ videoId: FILM.id, displayName: ' \u0000 ' }, 'bad_request'],
  [{ videoId: FILM.id, displayName: 'H'.repeat(31) }, 'bad_request'],
])('hosting with %j is refused as %s', async (body, error) => {
  const { token } = await newAccount(server);
  expect((await call(url, 'POST /v1/live', { token, body })).body).toMatchObject({ error });
});

test('hosting and joining need an account', async () => {
  const stranger = { token: 'made-up', accountId: '' };
  await expect(host(url, stranger)).rejects.toThrow('signed_out');
  expect((await tryToJoin(url, stranger, (await lobby()).session.code)).status).toBe(401);
});

describe('a ticket is refused before the upgrade', () => {
  const REFUSED = 'Unexpected server response: 401';

  test('once it has expired', async () => {
    const { session, ticket } = await lobby();
    clock.advance(LIVE_TIMING.ticketMs);
    await expect(openSocket(url, roomPath(session.id), ticket)).rejects.toThrow(REFUSED);
  });

  test('for another room, even one of her own', async () => {
    const { hana, ticket } = await lobby();
    const other = await host(url, hana);
    await expect(openSocket(url, roomPath(other.session.id), ticket)).rejects.toThrow(REFUSED);
  });

  test('after she has signed out', async () => {
    const { hana, session, ticket } = await lobby();
    await call(url, 'POST /v1/auth/logout', hana);
    await expect(openSocket(url, roomPath(session.id), ticket)).rejects.toThrow(REFUSED);
  });

  test('in place of a token, and the other way round', async () => {
    const { hana, session, ticket } = await lobby();
    await expect(openSocket(url, ACCOUNT_SOCKET_PATH, ticket)).rejects.toThrow(REFUSED);
    await expect(openSocket(url, roomPath(session.id), hana.token)).rejects.toThrow(REFUSED);
  });
});

test('only the host ends a session or removes its guest', async () => {
  const { id, gita } = await pairUp(server, url);
  expect((await call(url, `DELETE /v1/live/${id}`, gita)).status).toBe(403);
  expect((await call(url, `DELETE /v1/live/${id}/guest`, gita)).status).toBe(403);
  await call(url, `DELETE /v1/live/${id}`, await newAccount(server));
  expect((await rejoin(url, gita, id)).session.state).toBe('waiting');
});

test('a removed guest has no way back in, and another can take the seat', async () => {
  const { id, code, hana, gita, ...sockets } = await pairUp(server, url);
  const { ticket } = await rejoin(url, gita, id);
  sockets.guest.send({ type: 'rep', count: 7 });
  await sockets.host.next('rep');
  await call(url, `DELETE /v1/live/${id}/guest`, hana);

  expect(await sockets.guest.closed).toBe(FINAL_CLOSE_CODES.removed);
  expect(await tryToJoin(url, gita, code)).toEqual(NOT_VALID);
  await expect(openSocket(url, roomPath(id), ticket)).rejects.toThrow('404');
  expect((await call(url, 'GET /v1/partners', gita)).body).toEqual({ partners: [] });

  const { session, partner } = await sockets.host.next('state');
  expect(partner).toBeNull();
  const next = await newAccount(server);
  await join(url, next, session.code);
  await enterRoom(url, next, id);
  expect((await sockets.host.next('join')).partner).toMatchObject({ status: 'active', count: 0 });
});

test('a lobby that nobody joined in time is closed when its rows are next read', async () => {
  const { hana, session } = await lobby();
  const socket = await enterRoom(url, hana, session.id);
  clock.advance(LIVE_TIMING.inviteMs);
  // A reconnection reads them at once, which spares the test the half-minute round.
  server.toDatabase.cut();
  server.toDatabase.mend();
  expect(await socket.closed).toBe(FINAL_CLOSE_CODES.expired);
});

test('a session that nobody ends is over after six hours, and purged', async () => {
  const { gita, session } = await lobby();
  await join(url, gita, session.code);
  clock.advance(6 * HOUR_MS);
  await expect(rejoin(url, gita, session.id)).rejects.toThrow('session_over');
  await purgeExpired(server);
  expect(await server.database.query('table seats')).toEqual([]);
});
