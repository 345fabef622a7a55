import type { Partner, RoomMessage } from '@coach/core/live/messages';
import { LIVE_TIMING } from '@coach/core/live/timing';
import type { RoomEvent } from './events';
import type { SeatRow } from './session-rows';

/** What one member has been told of the other. Each method returns what she must be told next. */
export class PartnerView {
  partner: Partner | null = null;
  /** Events from sockets older than this are echoes of the past. */
  private connection = 0;
  private quietMs = 0;

  /** A row is a moment behind a connected partner, so it counts only when nothing better is known. */
  readSeat(seat: SeatRow | null, socketsOpened: number): void {
    if (!seat) {
      this.partner = null;
      this.connection = socketsOpened + 1;
    } else if (!this.isConnected()) {
      this.partner = { displayName: seat.displayName, status: seat.status, count: seat.count };
      this.connection = Math.max(this.connection, seat.connection);
      this.quietMs = 0;
    }
  }

  hear(event: RoomEvent): RoomMessage | undefined {
    if (event.from.connection < this.connection) return undefined;
    this.connection = event.from.connection;
    this.quietMs = 0;
    if (event.kind === 'said') return this.pass(event.message);

    const { partner } = event;
    if (partner.status === 'disconnected') return this.lose();
    const known = partner.status === this.partner?.status && partner.count === this.partner.count;
    this.partner = partner;
    return known && event.kind === 'presence' ? undefined : { type: 'join', partner };
  }

  /** A process that is killed says no goodbyes. */
  wait(ms: number): RoomMessage | undefined {
    this.quietMs += ms;
    return this.quietMs > LIVE_TIMING.silenceMs ? this.lose() : undefined;
  }

  private pass(message: RoomMessage): RoomMessage {
    if (this.partner && message.type === 'rep') this.partner.count = message.count;
    if (this.partner && message.type === 'status') this.partner.status = message.status;
    return message;
  }

  private lose(): RoomMessage | undefined {
    if (!this.partner || !this.isConnected()) return undefined;
    this.partner.status = 'disconnected';
    return { type: 'leave' };
  }

  private isConnected(): boolean {
    return this.partner !== null && this.partner.status !== 'disconnected';
  }
}
