import { MAX_COUNT, type Reaction, type RoomMessage, type Snapshot } from '@coach/core/live/messages';
import type { Admission } from '@coach/core/live/session';
import type { FinalClose } from '@coach/core/live/socket';
import { acknowledged, overdue, posted, type Letter, type Outbox } from '@coach/core/live/sync/outbox';
import { hear, withSnapshot, type Room } from '@coach/core/live/sync/room';
import { LIVE_TIMING, SEND_RETRIES } from '@coach/core/live/timing';
import { createStore } from 'zustand';
import type { LiveChannel } from '@/services/live';
import { openLine, type Line } from './line';
import { ServerClock } from './server-clock';

const RETRY_CHECK_MS = 250;

interface RoomState {
  /** Who she is here and what is played. Both stay the same for the whole session. */
  seat?: Pick<Admission, 'role' | 'video'>;
  room?: Room;
  /** From the host's first play on. */
  started: boolean;
  link: 'connecting' | 'open' | 'lost';
  over?: FinalClose;
  /** Her own taps. */
  count: number;
  /** The latest from either of them. Each is a new object, so the same one twice shows twice. */
  reaction?: { emoji: Reaction; isOwn?: boolean };
}

/** One phone's end of a live session. */
export class RoomClient {
  readonly state = createStore<RoomState>(() => ({ started: false, link: 'connecting', count: 0 }));
  readonly clock = new ServerClock();
  private line: Line | undefined;
  private outbox: Outbox = [];
  private lastId = 0;
  private status: 'active' | 'paused' = 'active';

  constructor(
    private readonly channel: LiveChannel,
    private readonly rejoin: () => Promise<Admission>,
  ) {}

  /** Stays in the room until the returned function is called. */
  enter(): () => void {
    const line = openLine<RoomMessage>({
      admit: async () => {
        const { session, ticket, role, video } = await this.rejoin();
        this.state.setState(({ seat }) => ({ seat: seat ?? { role, video } }));
        return (listener) => this.channel.openRoom(session.id, ticket, listener);
      },
      pingMs: LIVE_TIMING.pingMs,
      onMessage: (message) => this.receive(message),
      isReady: () => this.isOpen(),
      onDrop: (failures) =>
        this.state.setState(({ link }) => ({
          link: link === 'lost' || failures > SEND_RETRIES ? 'lost' : 'connecting',
        })),
      onEnd: (over) => this.state.setState({ over }),
    });
    this.line = line;
    const retrier = setInterval(() => this.retry(), RETRY_CHECK_MS);
    return () => {
      clearInterval(retrier);
      this.clock.stop();
      line.close();
    };
  }

  wake(): void {
    if (!this.line) return;
    this.line.wake();
    this.clock.measure(this.line.ping);
  }

  command(action: 'play' | 'pause' | 'seek', positionSec: number): void {
    this.post({ type: 'cmd', action, positionSec, sentAt: this.clock.now() });
    if (action === 'play') this.state.setState({ started: true });
  }

  heartbeat(playing: boolean, positionSec: number): void {
    if (this.isOpen()) this.line?.send({ type: 'sync', playing, positionSec, sentAt: this.clock.now() });
  }

  tap(): void {
    const count = Math.min(this.state.getState().count + 1, MAX_COUNT);
    this.state.setState({ count });
    this.post({ type: 'rep', count });
  }

  react(emoji: Reaction): void {
    this.post({ type: 'react', emoji });
    this.state.setState({ reaction: { emoji, isOwn: true } });
  }

  setStatus(status: 'active' | 'paused'): void {
    if (status === this.status) return;
    this.status = status;
    this.post({ type: 'status', status });
  }

  private isOpen(): boolean {
    const { link, over } = this.state.getState();
    return link === 'open' && !over;
  }

  /** Nothing is queued while she is away: heartbeats and `arrive` say all that still matters. */
  private post(unnumbered: Letter): void {
    if (!this.isOpen()) return;
    const letter = { ...unnumbered, id: ++this.lastId };
    this.outbox = posted(this.outbox, letter, performance.now());
    this.line?.send(letter);
  }

  private retry(): void {
    if (!this.isOpen()) return;
    const { outbox, resend, lost } = overdue(this.outbox, performance.now());
    this.outbox = outbox;
    for (const letter of resend) this.line?.send(letter);
    if (!lost) return;
    this.state.setState({ link: 'lost' });
    this.line?.drop();
  }

  private receive(message: RoomMessage): void {
    const { room } = this.state.getState();
    if (message.type === 'pong') this.clock.hear(message);
    else if (message.type === 'ack') this.outbox = acknowledged(this.outbox, message.id);
    else if (message.type === 'react') this.state.setState({ reaction: message });
    else if (message.type === 'state' && !this.isOpen()) this.arrive(message);
    else if (room) this.show(hear(room, message));
  }

  private show(room: Room): void {
    this.state.setState(({ started }) => ({ room, started: started || room.session.state === 'active' }));
  }

  private arrive(snapshot: Snapshot): void {
    const before = this.state.getState();
    const count = Math.max(before.count, snapshot.count);
    this.outbox = [];
    this.clock.guess(snapshot.serverTime);
    this.show(withSnapshot(before.room, snapshot));
    this.state.setState({ link: 'open', count });
    this.wake();
    if (count > snapshot.count) this.post({ type: 'rep', count });
    if (this.status === 'paused') this.post({ type: 'status', status: 'paused' });
  }
}
