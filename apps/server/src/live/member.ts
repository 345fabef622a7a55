import { phoneMessageSchema, type Playback, type RoomMessage } from '@coach/core/live/messages';
import { playbackAfter, positionAt, type Steering } from '@coach/core/live/playback';
import { FINAL_CLOSE_CODES, type FinalClose } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import type { WebSocket } from '@fastify/websocket';
import type { Caller } from '../accounts/tokens';
import type { Clock } from '../clock';
import type { RoomEvent, Speaker } from './events';
import { Line, type Spoken } from './line';
import { PartnerView } from './partner-view';
import { liveSessionOf, otherRole, type SeatRow, type SessionRow } from './session-rows';

const TERMS = { schema: phoneMessageSchema, beatMs: LIVE_TIMING.pingMs };
/** More than the rate limit lets one socket send in a session's life. */
const SEQ_PER_CONNECTION = 1_000_000;
/** The exact count is stored when she leaves, and a phone that outlives this process tells it again. */
const TAPS_PER_WRITE = 10;
/** Enough for a first position: the next heartbeat is at most a second away. */
const NEAR_ENOUGH_SEC = 0.5;

/** Most heartbeats only confirm what is stored, and so cost no write. */
function foretells(stored: Playback | null, next: Playback): boolean {
  if (stored?.playing !== next.playing) return false;
  return Math.abs(positionAt(stored, next.sentAt) - next.positionSec) < NEAR_ENOUGH_SEC;
}

export interface Surroundings {
  clock: Clock;
  emit(event: RoomEvent): void;
  save(seat: SeatRow): void;
  forget(member: Member): void;
}

/** The host or the guest, for as long as one socket of hers lasts. */
export class Member {
  readonly speaker: Speaker;
  readonly line: Line;
  private readonly view = new PartnerView();
  private readonly lastIds: Partial<Record<Spoken['type'], number>> = {};
  private seq: number;
  private storedPlayback: Playback | null = null;
  private shownSeating = '';
  private replaced = false;

  constructor(
    socket: WebSocket,
    readonly caller: Caller,
    readonly seat: SeatRow,
    private readonly room: Surroundings,
  ) {
    this.speaker = { sessionId: seat.sessionId, role: seat.role, connection: seat.connection };
    this.seq = seat.connection * SEQ_PER_CONNECTION;
    this.line = new Line(socket, TERMS, room.clock, this);
  }

  arrive(session: SessionRow): void {
    this.seat.status = 'active';
    this.room.save(this.seat);
    this.show(session);
    this.present('arrival');
  }

  /** Sends a snapshot, unless the seating is as she last saw it. */
  show(session: SessionRow): void {
    const seating = `${session.code} ${session.guest?.accountId}`;
    if (seating === this.shownSeating) return;
    this.shownSeating = seating;

    this.view.readSeat(session[otherRole(this.seat.role)], session.connections);
    const serverTime = this.room.clock.now();
    this.line.send({
      type: 'state',
      session: liveSessionOf(session, serverTime),
      playback: this.seat.playback ?? session.host.playback,
      count: this.seat.count,
      partner: this.view.partner,
      serverTime,
    });
  }

  hear(event: RoomEvent): void {
    if (event.from.role === this.seat.role) {
      if (event.from.connection > this.seat.connection) this.dismiss('replaced');
      return;
    }
    this.tell(this.view.hear(event));
    if (event.kind !== 'arrival') return;
    // Her snapshot came from rows, which may be a moment behind.
    this.present('presence');
    if (this.seat.playback) this.say({ type: 'sync', ...this.seat.playback });
  }

  dismiss(reason: FinalClose): void {
    this.replaced = reason === 'replaced';
    this.line.close(FINAL_CLOSE_CODES[reason], reason);
  }

  onMessage(message: Spoken): void {
    if ((message.type === 'cmd' || message.type === 'sync') && this.seat.role !== 'host') return;
    if (message.type === 'sync' || message.id === undefined) return this.act(message);

    const { id, ...plain } = message;
    if (id > (this.lastIds[message.type] ?? -1)) {
      this.lastIds[message.type] = id;
      this.act(plain);
    }
    this.line.send({ type: 'ack', id });
  }

  onBeat(): void {
    this.present('presence');
    this.tell(this.view.wait(TERMS.beatMs));
  }

  onClose(): void {
    this.room.forget(this);
    if (this.replaced) return;
    this.seat.status = 'disconnected';
    this.room.save(this.seat);
    this.present('presence');
  }

  private act(message: Spoken): void {
    if (message.type === 'cmd' || message.type === 'sync') return this.steer(message);
    this.say(message);
    if (message.type === 'react') return;
    if (message.type === 'rep') this.seat.count = message.count;
    else this.seat.status = message.status;
    if (message.type === 'status' || message.count % TAPS_PER_WRITE === 0) this.room.save(this.seat);
  }

  private steer(message: Steering): void {
    const seq = ++this.seq;
    // Node 20 takes a slow path for a field that follows a spread, and this runs for every heartbeat.
    this.say({ seq, ...message });
    const playback = { seq, ...playbackAfter(this.seat.playback, message) };
    this.seat.playback = playback;
    this.seat.hasPlayed ||= playback.playing;
    if (message.type === 'sync' && foretells(this.storedPlayback, playback)) return;
    this.storedPlayback = playback;
    this.room.save(this.seat);
  }

  private present(kind: 'presence' | 'arrival'): void {
    const { displayName, status, count } = this.seat;
    this.room.emit({ kind, from: this.speaker, partner: { displayName, status, count } });
  }

  private say(message: RoomMessage): void {
    this.room.emit({ kind: 'said', from: this.speaker, message });
  }

  private tell(message: RoomMessage | undefined): void {
    if (message) this.line.send(message);
  }
}
