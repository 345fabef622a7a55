import { clockOffset, withProbe, type Probe } from '@coach/core/live/sync/clock';

const BURST = { probes: 8, everyMs: 150 };

/** The server's time, told from this phone's steady clock. The phone's own date plays no part. */
export class ServerClock {
  private probes: Probe[] = [];
  private offset: number | null = null;
  private burst: ReturnType<typeof setInterval> | undefined;

  now(): number {
    return performance.now() + (this.offset ?? 0);
  }

  /** Serves until the first pong, though it is late by the time that it took to arrive. */
  guess(serverTime: number): void {
    this.offset ??= serverTime - performance.now();
  }

  hear(pong: { clientTime: number; serverTime: number }): void {
    this.probes = withProbe(this.probes, pong, performance.now());
    this.offset = clockOffset(this.probes);
  }

  /** Starts afresh: a steady clock stops while the phone sleeps, and a new socket may reach another server. */
  measure(ping: () => void): void {
    let left = BURST.probes;
    this.stop();
    this.probes = [];
    ping();
    this.burst = setInterval(() => (--left > 0 ? ping() : this.stop()), BURST.everyMs);
  }

  stop(): void {
    clearInterval(this.burst);
  }
}
