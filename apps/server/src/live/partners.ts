import type { RecentPartner } from '@coach/core/live/partners';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { dateAt, type Clock } from '../clock';
import type { Tables } from '../db/database';
import { partners } from '../db/schema';
import type { Person, SessionRow } from './session-rows';

const RECENT = 50;

/** Both rows of a pair. */
export const isPair = (...ids: [string, string]): SQL | undefined =>
  and(inArray(partners.accountId, ids), inArray(partners.partnerId, ids));

export async function rememberPartners(
  tables: Tables,
  clock: Clock,
  { id, host }: SessionRow,
  guest: Person,
): Promise<void> {
  const knows = (one: Person, other: Person): typeof partners.$inferInsert => ({
    accountId: one.accountId,
    partnerId: other.accountId,
    displayName: other.displayName,
    firstSessionId: id,
    lastJoinedAt: dateAt(clock),
  });
  // In a fixed order, or two friends who join each other's sessions at once would deadlock.
  const pair = [knows(host, guest), knows(guest, host)].sort((a, b) =>
    a.accountId.localeCompare(b.accountId),
  );
  await tables
    .insert(partners)
    .values(pair)
    .onConflictDoUpdate({
      target: [partners.accountId, partners.partnerId],
      set: { displayName: sql`excluded.display_name`, lastJoinedAt: dateAt(clock) },
    });
}

export async function recentPartners(tables: Tables, accountId: string): Promise<RecentPartner[]> {
  const recent = await tables
    .select()
    .from(partners)
    .where(eq(partners.accountId, accountId))
    .orderBy(desc(partners.lastJoinedAt))
    .limit(RECENT);
  return recent.map(({ partnerId, displayName, lastJoinedAt }) => ({
    id: partnerId,
    displayName,
    lastJoinedAt: lastJoinedAt.toISOString(),
  }));
}

/** Both forget each other, so neither can invite the other. */
export async function forgetPartner(tables: Tables, accountId: string, partnerId: string): Promise<void> {
  await tables.delete(partners).where(isPair(accountId, partnerId));
}
