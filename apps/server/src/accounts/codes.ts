import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '@coach/core/account/sign-in';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { dateAt, MINUTE_MS } from '../clock';
import { signInCodes } from '../db/schema';
import { ApiError } from '../errors';
import type { Parts } from '../parts';
import { refund, spend } from './budgets';
import { keyedHash } from './keyed-hash';

const { digits, minutes, tries } = SIGN_IN_CODE;

const isFor = ({ config }: Parts, email: string): SQL =>
  eq(signInCodes.emailHash, keyedHash(config, 'email', email));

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

/** A share outlives the hour for which we may keep a client, so it names only one of 64 groups of clients. */
function shareOf({ config }: Parts, email: string, client: string): string {
  return `${email} ${keyedHash(config, 'group', client).charAt(0)}`;
}

/** Throws unless the address has a code that may be tried once more. */
async function takeTry(parts: Parts, email: string): Promise<void> {
  const hasTries = and(lt(signInCodes.tries, tries), gt(signInCodes.expiresAt, dateAt(parts.clock)));
  const tried = await parts.db.tables
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(isFor(parts, email), hasTries));
  if (tried.rowCount === 0) throw new ApiError('wrong_code');
  await spend(parts, 'wrongCodesByAddress', email);
}

/** Uses the code up, or throws. */
export async function redeemCode(parts: Parts, email: string, code: string, client: string): Promise<void> {
  const { db, config } = parts;
  const share = shareOf(parts, email, client);

  await spend(parts, 'wrongCodesByClient', client);
  // Before the try, so that a client with no share left cannot wear her code out either.
  await spend(parts, 'wrongCodesByShare', share);
  try {
    await takeTry(parts, email);
  } catch (error) {
    await refund(parts, 'wrongCodesByShare', share);
    throw error;
  }

  // Keyed hashes are compared, so the time that this takes says nothing about the code.
  const redeemed = await db.tables
    .delete(signInCodes)
    .where(and(isFor(parts, email), eq(signInCodes.codeHash, keyedHash(config, 'code', email, code))));
  if (redeemed.rowCount === 0) throw new ApiError('wrong_code');

  await refund(parts, 'wrongCodesByAddress', email);
  await refund(parts, 'wrongCodesByShare', share);
  await refund(parts, 'wrongCodesByClient', client);
}
