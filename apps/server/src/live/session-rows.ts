import { positionAt } from '@coach/core/live/playback';
import type { LiveSession, Role } from '@coach/core/live/session';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { dateAt, type Clock } from '../clock';
import type { Tables } from '../db/database';
import { liveSessions, seats } from '../db/schema';

export type SeatRow = typeof seats.$inferSelect;
export type Person = Pick<SeatRow, 'accountId' | 'displayName'>;

/** Without the pinned record, which is large and which only an admission needs. */
export interface SessionRow extends Omit<typeof liveSessions.$inferSelect, 'video'> {
  host: SeatRow;
  guest: SeatRow | null;
}

export const otherRole = (role: Role): Role => (role === 'host' ? 'guest' : 'host');

const host = alias(seats, 'host');
const guest = alias(seats, 'guest');
const { video: _video, ...sessionColumns } = getTableColumns(liveSessions);

/** An ended session has no row. */
export function findSessions(tables: Tables, clock: Clock, where: SQL): Promise<SessionRow[]> {
  return tables
    .select({ ...sessionColumns, host, guest })
    .from(liveSessions)
    .innerJoin(host, and(eq(host.sessionId, liveSessions.id), eq(host.role, 'host')))
    .leftJoin(guest, and(eq(guest.sessionId, liveSessions.id), eq(guest.role, 'guest')))
    .where(and(where, gt(liveSessions.expiresAt, dateAt(clock))));
}

/** Makes every other change to the seating wait until the transaction ends. */
export async function lockSession(tables: Tables, clock: Clock, where: SQL): Promise<SessionRow | undefined> {
  // Two statements: one that had waited for the lock would still see the seats as they were before.
  await tables.select({ id: liveSessions.id }).from(liveSessions).where(where).for('no key update');
  return (await findSessions(tables, clock, where)).at(0);
}

export function seatOf(session: SessionRow, accountId: string): SeatRow | undefined {
  return [session.host, session.guest].find((seat) => seat?.accountId === accountId) ?? undefined;
}

export const inviteHasExpired = (session: SessionRow, now: number): boolean =>
  now >= session.inviteExpiresAt.getTime();

export function stateOf(session: SessionRow, now: number): LiveSession['state'] {
  if (session.host.hasPlayed) return 'active';
  return !session.guest && inviteHasExpired(session, now) ? 'expired' : 'waiting';
}

/** Where the host is, or where she was when she left. */
function positionOf({ host: { playback, status }, durationSec }: SessionRow, now: number): number {
  if (!playback) return 0;
  return Math.min(positionAt(playback, status === 'disconnected' ? playback.sentAt : now), durationSec);
}

export function liveSessionOf(session: SessionRow, now: number): LiveSession {
  return {
    id: session.id,
    code: session.code,
    hostId: session.hostId,
    guestId: session.guest?.accountId,
    videoId: session.videoId,
    state: stateOf(session, now),
    positionSec: positionOf(session, now),
    expiresAt: session.inviteExpiresAt.toISOString(),
  };
}
