import type { Credentials } from '@coach/core/account/sign-in';
import { admissionSchema, type Admission } from '@coach/core/live/session';
import { roomPath } from '@coach/core/live/socket';
import { issueToken } from '../src/accounts/tokens';
import type { Rows } from '../src/parts';
import { call, newEmail, type Answer } from './client';
import { FILM } from './media-store';
import { openSocket, type PhoneSocket } from './phone-socket';

/** Skips the mail, which has tests of its own. */
export const newAccount = (rows: Rows): Promise<Credentials> => issueToken(rows, newEmail());

function admitted({ status, body }: Answer): Admission {
  if (status !== 200) throw new Error(`Not admitted: ${JSON.stringify(body)}`);
  return admissionSchema.parse(body);
}

export const host = (url: string, { token }: Credentials): Promise<Admission> =>
  call(url, 'POST /v1/live', { token, body: { videoId: FILM.id, displayName: 'Hana' } }).then(admitted);

export const tryToJoin = (url: string, { token }: Credentials, code: string): Promise<Answer> =>
  call(url, 'POST /v1/live/join', { token, body: { code, displayName: 'Gita' } });

export const join = (url: string, account: Credentials, code: string): Promise<Admission> =>
  tryToJoin(url, account, code).then(admitted);

export const rejoin = (url: string, { token }: Credentials, sessionId: string): Promise<Admission> =>
  call(url, `POST /v1/live/${sessionId}/rejoin`, { token }).then(admitted);

/** Opens the room with a fresh ticket, as a phone does each time. */
export async function enterRoom(url: string, account: Credentials, sessionId: string): Promise<PhoneSocket> {
  const { ticket } = await rejoin(url, account, sessionId);
  return openSocket(url, roomPath(sessionId), ticket);
}

interface Pair {
  id: string;
  code: string;
  hana: Credentials;
  gita: Credentials;
  host: PhoneSocket;
  guest: PhoneSocket;
}

/** Hana hosts and Gita joins. Each has heard of the other, and has no message unread. */
export async function pairUp(rows: Rows, hostUrl: string, guestUrl = hostUrl): Promise<Pair> {
  const [hana, gita] = [await newAccount(rows), await newAccount(rows)];
  const { id, code } = (await host(hostUrl, hana)).session;
  await join(guestUrl, gita, code);
  const sockets = { host: await enterRoom(hostUrl, hana, id), guest: await enterRoom(guestUrl, gita, id) };

  await sockets.host.next('join');
  sockets.host.send({ type: 'react', emoji: 'clap' });
  await sockets.guest.next('react');
  for (const { unread } of Object.values(sockets)) unread.length = 0;
  return { id, code, hana, gita, ...sockets };
}
