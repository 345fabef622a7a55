import { normalizeIP } from '@fastify/rate-limit';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { dateAt, DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import { budgets } from '../db/schema';
import { tooManyTries } from '../errors';
import type { Parts } from '../parts';
import { keyedHash } from './keyed-hash';

/** A client is a network address, which a whole gym may share. */
export const BUDGETS = {
  sendsByAddress: { limit: 5, periodMs: 30 * MINUTE_MS },
  sendsByClient: { limit: 200, periodMs: HOUR_MS },
  wrongCodesByAddress: { limit: 20, periodMs: DAY_MS },
  /** One client's part of the address's budget, so that it cannot lock her out for the day. */
  wrongCodesByShare: { limit: 8, periodMs: DAY_MS },
  wrongCodesByClient: { limit: 300, periodMs: HOUR_MS },
  wrongInvitesByAccount: { limit: 10, periodMs: 15 * MINUTE_MS },
  wrongInvitesByClient: { limit: 200, periodMs: 15 * MINUTE_MS },
  sessionsByAccount: { limit: 60, periodMs: HOUR_MS },
  invitesByAccount: { limit: 30, periodMs: HOUR_MS },
} as const;
type Budget = keyof typeof BUDGETS;

/** One home has a whole IPv6 /64, so that counts as one client. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/**
 * Takes one try from a budget, or throws when none is left. A budget of failures is spent before the
 * outcome is known, so that parallel tries cannot overdraw it, and refunded on success.
 */
export async function spend({ db, clock, config }: Parts, budget: Budget, owner: string): Promise<void> {
  const { limit, periodMs } = BUDGETS[budget];
  const key = keyedHash(config, budget, owner);
  const lapsed = sql`${budgets.expiresAt} <= ${dateAt(clock)}`;
  const { rowCount } = await db.tables
    .insert(budgets)
    .values({ key, spent: 1, expiresAt: dateAt(clock, periodMs) })
    .onConflictDoUpdate({
      target: budgets.key,
      set: {
        spent: sql`case when ${lapsed} then 1 else ${budgets.spent} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${budgets.expiresAt} end`,
      },
      setWhere: sql`${lapsed} or ${budgets.spent} < ${limit}`,
    });
  if (rowCount === 1) return;

  const spent = await db.tables.select().from(budgets).where(eq(budgets.key, key));
  throw tooManyTries(Math.max(1000, ...spent.map(({ expiresAt }) => expiresAt.getTime() - clock.now())));
}

export async function refund({ db, config }: Parts, budget: Budget, owner: string): Promise<void> {
  await db.tables
    .update(budgets)
    .set({ spent: sql`${budgets.spent} - 1` })
    .where(and(eq(budgets.key, keyedHash(config, budget, owner)), gt(budgets.spent, 0)));
}
