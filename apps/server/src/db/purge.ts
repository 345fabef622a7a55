import { lte } from 'drizzle-orm';
import { dateAt } from '../clock';
import type { Rows } from '../parts';
import { budgets, liveSessions, signInCodes, tokens } from './schema';

/** No rule waits for this: every query checks the time itself. */
export async function purgeExpired({ db, clock }: Rows): Promise<void> {
  for (const table of [signInCodes, tokens, budgets, liveSessions]) {
    await db.tables.delete(table).where(lte(table.expiresAt, dateAt(clock)));
  }
}
