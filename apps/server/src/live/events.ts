import type { Partner, RoomMessage } from '@coach/core/live/messages';
import type { Role } from '@coach/core/live/session';

/** One socket of one member. */
export interface Speaker {
  sessionId: string;
  role: Role;
  connection: number;
}

export type RoomEvent =
  | { kind: 'said'; from: Speaker; message: RoomMessage }
  /** Repeated every few seconds, which mends whatever was lost and shows that her process is alive. */
  | { kind: 'presence' | 'arrival'; from: Speaker; partner: Partner };

/** Says only whose rows changed. Each process reads them again, so none acts on hearsay. */
export interface Change {
  sessions?: string[];
  invitees?: string[];
  /** An account that has lost a token. */
  signedOut?: string;
}

export type LiveEvent = RoomEvent | { kind: 'change'; change: Change };
