import type { Admission } from '@coach/core/live/session';
import { eq, sql } from 'drizzle-orm';
import { validTokenIds, type Caller } from '../accounts/tokens';
import { liveSessions, seats } from '../db/schema';
import { ApiError } from '../errors';
import type { Parts, Rows } from '../parts';
import type { Change } from './events';
import { withdrawInvites } from './invites';
import { rememberPartners } from './partners';
import {
  findSessions,
  inviteHasExpired,
  liveSessionOf,
  lockSession,
  seatOf,
  stateOf,
  type Person,
  type SeatRow,
  type SessionRow,
} from './session-rows';
import { issueTicket } from './tickets';

/** All that a room needs to know of a new socket. */
export interface Entry {
  caller: Caller;
  session: SessionRow;
  seat: SeatRow;
}

/** Checks in this order: member, invalid or expired, full. */
export function seatGuest(
  { db, clock }: Rows,
  guest: Person,
  code: string,
): Promise<{ sessionId: string; change: Change }> {
  return db.transaction(async (tables) => {
    const session = await lockSession(tables, clock, eq(liveSessions.code, code));
    if (session && seatOf(session, guest.accountId)) {
      if (stateOf(session, clock.now()) !== 'expired') return { sessionId: session.id, change: {} };
    }
    if (!session || inviteHasExpired(session, clock.now())) throw new ApiError('invite_not_valid');
    if (session.guest) throw new ApiError('session_full');

    const sessionId = session.id;
    // Above every socket so far, so that a removed guest's last write cannot land on this seat.
    await tables
      .insert(seats)
      .values({ sessionId, role: 'guest', connection: session.connections + 1, ...guest });
    await rememberPartners(tables, clock, session, guest);
    return {
      sessionId,
      change: { sessions: [sessionId], invitees: await withdrawInvites(tables, sessionId) },
    };
  });
}

async function findSeat({ db, clock }: Rows, caller: Caller, sessionId: string): Promise<Entry> {
  const [session] = await findSessions(db.tables, clock, eq(liveSessions.id, sessionId));
  const seat = session && seatOf(session, caller.accountId);
  if (!seat || stateOf(session, clock.now()) === 'expired') throw new ApiError('session_over');
  return { caller, session, seat };
}

export async function admit(parts: Parts, caller: Caller, sessionId: string): Promise<Admission> {
  const [pinned] = await parts.db.tables
    .select({ video: liveSessions.video })
    .from(liveSessions)
    .where(eq(liveSessions.id, sessionId));
  const { session, seat } = await findSeat(parts, caller, sessionId);
  return {
    session: liveSessionOf(session, parts.clock.now()),
    ticket: await issueTicket(parts, caller, session.id),
    role: seat.role,
    video: pinned.video,
  };
}

/** Numbers a member's new socket. The seats that this process holds may be ahead of their rows. */
export async function takeSeat(
  rows: Rows,
  caller: Caller,
  sessionId: string,
  held: SeatRow[],
): Promise<Entry> {
  const tokenIds = await validTokenIds(rows, [{ caller }]);
  if (tokenIds.size === 0) throw new ApiError('signed_out');
  const [numbered] = await rows.db.tables
    .update(liveSessions)
    .set({ connections: sql`${liveSessions.connections} + 1` })
    .where(eq(liveSessions.id, sessionId))
    .returning({ connection: liveSessions.connections });
  const { session, seat } = await findSeat(rows, caller, sessionId);

  const latest = (stored: SeatRow): SeatRow =>
    held.find(({ role, connection }) => role === stored.role && connection >= stored.connection) ?? stored;
  return {
    caller,
    session: { ...session, host: latest(session.host), guest: session.guest && latest(session.guest) },
    seat: { ...latest(seat), ...numbered },
  };
}
