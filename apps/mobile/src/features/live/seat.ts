import type { Admission } from '@coach/core/live/session';
import type { RoomClient } from './connection/room-client';

/** Her place in one live session. */
export interface Seat extends Pick<Admission, 'role' | 'video'> {
  sessionId: string;
  client: RoomClient;
}
