import { roomName } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { jwtVerify, SignJWT } from 'jose';
import { keyedHash } from '../accounts/keyed-hash';
import type { Caller } from '../accounts/tokens';
import { dateAt } from '../clock';
import { ApiError } from '../errors';
import type { Parts } from '../parts';
import type { Config } from '../settings';

const keyOf = (config: Config): Buffer => Buffer.from(keyedHash(config, 'ticket'), 'base64url');

export function issueTicket({ clock, config }: Parts, caller: Caller, sessionId: string): Promise<string> {
  return new SignJWT({ ...caller })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(roomName(sessionId))
    .setExpirationTime(dateAt(clock, LIVE_TIMING.ticketMs))
    .sign(keyOf(config));
}

export async function bearerOfTicket(
  { clock, config }: Parts,
  ticket: string,
  sessionId: string,
): Promise<Caller> {
  try {
    const { payload } = await jwtVerify<Caller>(ticket, keyOf(config), {
      algorithms: ['HS256'],
      audience: roomName(sessionId),
      currentDate: dateAt(clock),
    });
    return { accountId: payload.accountId, tokenId: payload.tokenId };
  } catch {
    throw new ApiError('signed_out', 'The ticket has expired or is for another session');
  }
}
