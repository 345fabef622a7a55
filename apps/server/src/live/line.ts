import type { AccountMessage, PhoneMessage, RoomMessage } from '@coach/core/live/messages';
import { SOCKET_LIMITS } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import type { WebSocket } from '@fastify/websocket';
import type { z } from 'zod';
import type { Clock } from '../clock';

const AGAINST_THE_RULES = 1008;
export const RESTARTING = 1012;

const SILENT_BEATS = LIVE_TIMING.silenceMs / LIVE_TIMING.pingMs;
const MOST_UNREAD_BYTES = 64 * 1024;
const GOODBYE_MS = 2000;

export type Spoken = Exclude<PhoneMessage, { type: 'ping' }>;

interface Terms {
  schema: z.ZodType<PhoneMessage>;
  /** How often the phone is expected to speak. */
  beatMs: number;
}

interface Owner {
  onMessage?(message: Spoken): void;
  onBeat?(): void;
  /** Called once, however the socket ends. */
  onClose(): void;
}

/** A phone's socket, held to the limits of the protocol. It answers clock probes and notices silence. */
export class Line {
  private open = true;
  // Counted in beats and not read from a clock, so that a stall of our own is not taken for her silence.
  private quietBeats = 0;
  private allowance: number = SOCKET_LIMITS.burst;
  private lastHeardAt = performance.now();
  private readonly beats: NodeJS.Timeout;

  constructor(
    private readonly socket: WebSocket,
    private readonly terms: Terms,
    private readonly clock: Clock,
    private readonly owner: Owner,
  ) {
    this.beats = setInterval(() => this.beat(), terms.beatMs);
    socket.on('message', (data: Buffer) => this.receive(data));
    socket.on('ping', () => this.noteHeard());
    socket.on('pong', () => this.noteHeard());
    socket.on('close', () => this.end());
  }

  send(message: RoomMessage | AccountMessage): void {
    if (!this.open) return;
    if (this.socket.bufferedAmount > MOST_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  close(code: number, reason?: string): void {
    if (!this.open) return;
    this.socket.close(code, reason);
    setTimeout(() => this.socket.terminate(), GOODBYE_MS).unref();
    this.end();
  }

  private end(): void {
    if (!this.open) return;
    this.open = false;
    clearInterval(this.beats);
    this.owner.onClose();
  }

  private receive(data: Buffer): void {
    this.noteHeard();
    if (!this.open) return;
    const message = this.parse(data);
    if (!message) this.close(AGAINST_THE_RULES, 'Malformed message');
    else if (message.type !== 'ping') this.owner.onMessage?.(message);
    else this.send({ type: 'pong', clientTime: message.clientTime, serverTime: this.clock.now() });
  }

  private parse(data: Buffer): PhoneMessage | undefined {
    try {
      return this.terms.schema.parse(JSON.parse(data.toString()));
    } catch {
      return undefined;
    }
  }

  private noteHeard(): void {
    const now = performance.now();
    const earned = ((now - this.lastHeardAt) / 1000) * SOCKET_LIMITS.messagesPerSecond;
    this.allowance = Math.min(this.allowance + earned, SOCKET_LIMITS.burst) - 1;
    this.lastHeardAt = now;
    this.quietBeats = 0;
    if (this.allowance < 0) this.close(AGAINST_THE_RULES, 'Too many messages');
  }

  private beat(): void {
    this.quietBeats += 1;
    if (this.quietBeats > SILENT_BEATS) return this.socket.terminate();
    // A browser answers these even when it has stopped a hidden tab's timers.
    if (this.quietBeats > 1) this.socket.ping();
    this.owner.onBeat?.();
  }
}
