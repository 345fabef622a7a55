import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '@coach/core/account/sign-in';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { dateAt, MINUTE_MS } from '../clock';
import { signInCodes } from '../db/schema';
import { ApiError } from '../errors';
import type { Parts } from '../parts';
import { refund, spend } from './budgets';
import { keyedHash } from './keyed-hash';

const { digits, minutes, tries } = SIGN_IN_CODE;

/** Never looks at the accounts, so neither its answer nor its time tells whether she has one. */
export async function sendCode(parts: Parts, email: string, client: string): Promise<void> {
  const { db, mailer, clock, config } = parts;
  await spend(parts, 'sendsByClient', client);
  await spend(parts, 'sendsByAddress', email);

  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const fresh = {
    codeHash: keyedHash(config, 'code', email, code),
    tries: 0,
    expiresAt: dateAt(clock, minutes * MINUTE_MS),
  };
  await db.tables
    .insert(signInCodes)
    .values({ emailHash: keyedHash(config, 'email', email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });

  try {
    await mailer.sendCode(email, code);
  } catch (error) {
    // Our outage must not lock her out once it is over.
    await refund(parts, 'sendsByAddress', email);
    throw error;
  }
}

/** Uses the code up, or throws. */
export async function redeemCode(parts: Parts, email: string, code: string, client: string): Promise<void> {
  const { db, clock, config } = parts;
  const isHers = eq(signInCodes.emailHash, keyedHash(config, 'email', email));

  await spend(parts, 'wrongCodesByClient', client);
  const tried = await db.tables
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(isHers, lt(signInCodes.tries, tries), gt(signInCodes.expiresAt, dateAt(clock))));
  if (tried.rowCount === 0) throw new ApiError('wrong_code');

  await spend(parts, 'wrongCodesByAddress', email);
  // Keyed hashes are compared, so the time that this takes says nothing about the code.
  const redeemed = await db.tables
    .delete(signInCodes)
    .where(and(isHers, eq(signInCodes.codeHash, keyedHash(config, 'code', email, code))));
  if (redeemed.rowCount === 0) throw new ApiError('wrong_code');

  await refund(parts, 'wrongCodesByAddress', email);
  await refund(parts, 'wrongCodesByClient', client);
}
