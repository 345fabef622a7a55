import { createHash, randomBytes } from 'node:crypto';
import type { Credentials } from '@coach/core/account/sign-in';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { dateAt, DAY_MS } from '../clock';
import { accounts, tokens } from '../db/schema';
import { ApiError } from '../errors';
import type { Rows } from '../parts';

const TOKEN_LIFE_MS = 30 * DAY_MS;

/** An account, signed in on one phone. */
export interface Caller {
  accountId: string;
  tokenId: string;
}

/** For the schema of a route that calls `callerOf`. */
export const NEEDS_TOKEN = [{ token: [] }];

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** Her first sign-in makes the account. */
export async function issueToken({ db, clock }: Rows, email: string): Promise<Credentials> {
  const [{ accountId }] = await db.tables
    .insert(accounts)
    .values({ email, createdAt: dateAt(clock) })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ accountId: accounts.id });
  const token = randomBytes(32).toString('base64url');
  await db.tables
    .insert(tokens)
    .values({ hash: hashOf(token), accountId, expiresAt: dateAt(clock, TOKEN_LIFE_MS) });
  return { token, accountId };
}

export async function holderOf({ db, clock }: Rows, token: string): Promise<Caller> {
  const [caller] = await db.tables
    .select({ accountId: tokens.accountId, tokenId: tokens.id })
    .from(tokens)
    .where(and(eq(tokens.hash, hashOf(token)), gt(tokens.expiresAt, dateAt(clock))));
  if (!caller) throw new ApiError('signed_out');
  return caller;
}

export function callerOf(rows: Rows, request: Pick<FastifyRequest, 'headers'>): Promise<Caller> {
  return holderOf(rows, /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}

/** Those of their tokens that still hold. */
export async function validTokenIds(
  { db, clock }: Rows,
  holders: { caller: Caller }[],
): Promise<Set<string>> {
  const ids = holders.map(({ caller }) => caller.tokenId);
  const valid = await db.tables
    .select({ id: tokens.id })
    .from(tokens)
    .where(and(inArray(tokens.id, ids), gt(tokens.expiresAt, dateAt(clock))));
  return new Set(valid.map(({ id }) => id));
}

export async function revokeToken({ db }: Rows, { tokenId }: Caller): Promise<void> {
  await db.tables.delete(tokens).where(eq(tokens.id, tokenId));
}
