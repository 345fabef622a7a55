import type { PhoneMessage } from '../messages';
import { LIVE_TIMING, SEND_RETRIES } from '../timing';

/** The messages that the server acknowledges. */
export type Letter = Exclude<PhoneMessage, { type: 'sync' | 'ping' }>;

interface Unconfirmed {
  letter: Letter;
  sentAt: number;
  retries: number;
}

/** What has been sent and not yet acknowledged. */
export type Outbox = readonly Unconfirmed[];

/**
 * A letter replaces an unconfirmed one of its kind, since only the latest command or total matters. It takes over that
 * one's wait, or steady tapping would hide a dead connection.
 */
export function posted(outbox: Outbox, letter: Letter, now: number): Outbox {
  const replaced = outbox.find((item) => item.letter.type === letter.type);
  return [...outbox.filter((item) => item !== replaced), { sentAt: now, retries: 0, ...replaced, letter }];
}

/** Any acknowledgement shows that letters get through, so the others start their retries afresh. */
export function acknowledged(outbox: Outbox, id: number): Outbox {
  return outbox.filter((item) => item.letter.id !== id).map((item) => ({ ...item, retries: 0 }));
}

/** The letters to send again now, and whether one has had all its retries. */
export function overdue(outbox: Outbox, now: number): { outbox: Outbox; resend: Letter[]; lost: boolean } {
  const late = outbox.filter((item) => now - item.sentAt >= LIVE_TIMING.ackMs);
  if (late.some((item) => item.retries === SEND_RETRIES)) return { outbox: [], resend: [], lost: true };
  return {
    outbox: outbox.map((item) =>
      late.includes(item) ? { ...item, sentAt: now, retries: item.retries + 1 } : item,
    ),
    resend: late.map((item) => item.letter),
    lost: false,
  };
}
