import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { accounts, partners, seats } from '../db/schema';
import type { Change } from '../live/events';

/** Her tokens, seats, partners, invites and the sessions that she hosts all go with the account's row. */
export function deleteAccount(db: Database, accountId: string): Promise<Change> {
  return db.transaction(async (tables) => {
    const seated = await tables.select().from(seats).where(eq(seats.accountId, accountId));
    const known = await tables.select().from(partners).where(eq(partners.accountId, accountId));
    await tables.delete(accounts).where(eq(accounts.id, accountId));
    return {
      signedOut: accountId,
      sessions: seated.map(({ sessionId }) => sessionId),
      invitees: known.map(({ partnerId }) => partnerId),
    };
  });
}
