import { roomName } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { jwtVerify, SignJWT } from 'jose';
import { keyedHash, type WithSecret } from '../accounts/keyed-hash';
import type { Caller } from '../accounts/tokens';
import { dateAt, type Clock } from '../clock';
import { ApiError } from '../errors';

interface Signer {
  clock: Clock;
  config: WithSecret;
}

const keyOf = (config: WithSecret): Buffer => Buffer.from(keyedHash(config, 'ticket'), 'base64url');

export function issueTicket({ clock, config }: Signer, caller: Caller, sessionId: string): Promise<string> {
  return new SignJWT({ ...caller })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(roomName(sessionId))
    .setExpirationTime(dateAt(clock, LIVE_TIMING.ticketMs))
    .sign(keyOf(config));
}

export async function bearerOfTicket(
  { clock, config }: Signer,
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
