import { randomInt } from 'node:crypto';
import type { Video } from '@coach/core/catalogue/video';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@coach/core/live/invite-code';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { and, eq } from 'drizzle-orm';
import { dateAt, HOUR_MS, type Clock } from '../clock';
import type { Tables } from '../db/database';
import { liveSessions, partners, seats } from '../db/schema';
import { ApiError } from '../errors';
import type { Rows } from '../parts';
import type { Change } from './events';
import { withdrawInvites } from './invites';
import { isPair } from './partners';
import { lockSession, seatOf, type Person, type SessionRow } from './session-rows';

/** A session that nobody ends. */
const SESSION_LIFE_MS = 6 * HOUR_MS;

async function newInvite(tables: Tables, clock: Clock): Promise<{ code: string; inviteExpiresAt: Date }> {
  const character = (): string => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)];
  const code = Array.from({ length: INVITE_CODE_LENGTH }, character).join('');
  const taken = await tables.$count(liveSessions, eq(liveSessions.code, code));
  return taken ? newInvite(tables, clock) : { code, inviteExpiresAt: dateAt(clock, LIVE_TIMING.inviteMs) };
}

/** Returns the new session's id. */
export function hostSession({ db, clock }: Rows, host: Person, video: Video): Promise<string> {
  return db.transaction(async (tables) => {
    const [{ sessionId }] = await tables
      .insert(liveSessions)
      .values({
        ...(await newInvite(tables, clock)),
        hostId: host.accountId,
        videoId: video.id,
        durationSec: video.durationSec,
        video,
        createdAt: dateAt(clock),
        expiresAt: dateAt(clock, SESSION_LIFE_MS),
      })
      .returning({ sessionId: liveSessions.id });
    await tables.insert(seats).values({ sessionId, role: 'host', ...host });
    return sessionId;
  });
}

type HostsAct = (tables: Tables, session: SessionRow, clock: Clock) => Promise<Change>;

/** Does what only the host may do. Null when the session is over, or was never any of her business. */
export function asHost(
  { db, clock }: Rows,
  accountId: string,
  sessionId: string,
  act: HostsAct,
): Promise<Change | null> {
  return db.transaction(async (tables) => {
    const session = await lockSession(tables, clock, eq(liveSessions.id, sessionId));
    if (!session || !seatOf(session, accountId)) return null;
    if (session.hostId !== accountId) throw new ApiError('host_only');
    return act(tables, session, clock);
  });
}

/** Nothing is kept of who trained what, or when. */
export const endSession: HostsAct = async (tables, { id }) => {
  const invitees = await withdrawInvites(tables, id);
  await tables.delete(liveSessions).where(eq(liveSessions.id, id));
  return { sessions: [id], invitees };
};

/** The code changes so that she cannot come back, and a stranger does not stay on as a recent partner. */
export const removeGuest: HostsAct = async (tables, { id, hostId, guest }, clock) => {
  if (!guest) return {};
  await tables.delete(seats).where(and(eq(seats.sessionId, id), eq(seats.role, 'guest')));
  await tables.delete(partners).where(and(isPair(hostId, guest.accountId), eq(partners.firstSessionId, id)));
  const invite = await newInvite(tables, clock);
  await tables.update(liveSessions).set(invite).where(eq(liveSessions.id, id));
  return { sessions: [id], invitees: [hostId, guest.accountId] };
};
