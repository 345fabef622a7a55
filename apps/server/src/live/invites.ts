import type { Invite } from '@coach/core/live/partners';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { dateAt, type Clock } from '../clock';
import type { Tables } from '../db/database';
import { invites, liveSessions, partners } from '../db/schema';
import { ApiError } from '../errors';
import type { Rows } from '../parts';
import type { Change } from './events';
import { isPair } from './partners';
import { inviteHasExpired, type SessionRow } from './session-rows';

/** An invite is a row, so it also reaches a partner who opens the app a few minutes later. */
export async function invitePartner(
  tables: Tables,
  session: SessionRow,
  clock: Clock,
  partnerId: string,
): Promise<Change> {
  if (!(await tables.$count(partners, isPair(session.hostId, partnerId))))
    throw new ApiError('unknown_partner');
  if (inviteHasExpired(session, clock.now())) throw new ApiError('invite_not_valid');
  if (session.guest) throw new ApiError('session_full');
  await tables.insert(invites).values({ sessionId: session.id, accountId: partnerId }).onConflictDoNothing();
  return { invitees: [partnerId] };
}

/** Returns the accounts that had one. */
export async function withdrawInvites(tables: Tables, sessionId: string): Promise<string[]> {
  const withdrawn = await tables.delete(invites).where(eq(invites.sessionId, sessionId)).returning();
  return withdrawn.map(({ accountId }) => accountId);
}

export async function declineInvite(tables: Tables, accountId: string, sessionId: string): Promise<void> {
  await tables.delete(invites).where(and(eq(invites.accountId, accountId), eq(invites.sessionId, sessionId)));
}

/** Newest first. One from a partner whom she has since removed is no longer open. */
export async function openInvites(
  { db, clock }: Rows,
  accountIds: string[],
): Promise<{ to: string; invite: Invite }[]> {
  const open = await db.tables
    .select({
      to: invites.accountId,
      sessionId: liveSessions.id,
      code: liveSessions.code,
      hostId: liveSessions.hostId,
      hostName: partners.displayName,
      videoId: liveSessions.videoId,
      videoTitle: sql<string>`${liveSessions.video} ->> 'title'`,
      expiresAt: liveSessions.inviteExpiresAt,
    })
    .from(invites)
    .innerJoin(liveSessions, eq(liveSessions.id, invites.sessionId))
    .innerJoin(
      partners,
      and(eq(partners.accountId, invites.accountId), eq(partners.partnerId, liveSessions.hostId)),
    )
    .where(and(inArray(invites.accountId, accountIds), gt(liveSessions.inviteExpiresAt, dateAt(clock))))
    .orderBy(desc(liveSessions.inviteExpiresAt), liveSessions.id);
  return open.map(({ to, expiresAt, ...invite }) => ({
    to,
    invite: { ...invite, expiresAt: expiresAt.toISOString() },
  }));
}
