import { createHmac } from 'node:crypto';
import type { Config } from '../settings';

export type WithSecret = Pick<Config, 'AUTH_SECRET'>;

/** Codes and addresses are few enough to try one by one, so a plain hash would hide nothing. */
export function keyedHash(config: WithSecret, purpose: string, ...values: string[]): string {
  return createHmac('sha256', config.AUTH_SECRET)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}
