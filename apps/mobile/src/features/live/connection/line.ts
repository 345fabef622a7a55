import type { PhoneMessage } from '@coach/core/live/messages';
import type { FinalClose } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import type { Connection, Listener } from '@/services/live';
import { ServerError } from '@/services/server-error';

const BACK_OFF_MS = { first: 250, most: 4000 };
const ANSWER_WITHIN_MS = LIVE_TIMING.silenceMs - LIVE_TIMING.pingMs;

/** The refusals that trying again cannot cure. */
const FINAL_REFUSALS: Partial<Record<ServerError['code'], FinalClose>> = {
  signed_out: 'signed_out',
  session_over: 'ended',
  bad_request: 'ended',
};

interface Options<Message> {
  /** Asks the server to let her in, and resolves with the way to open a socket. */
  admit: () => Promise<(listener: Listener<Message>) => Connection>;
  pingMs: number;
  onMessage: (message: Message) => void;
  /** Until it holds, the socket counts as silent however much it says. */
  isReady?: () => boolean;
  /** `failures` counts the attempts since she last heard anything. */
  onDrop: (failures: number) => void;
  onEnd: (reason: FinalClose) => void;
}

export interface Line {
  send(message: PhoneMessage): void;
  ping: () => void;
  /** Gives up on the present socket and opens another. */
  drop(): void;
  /** Skips the back-off, or tests the socket: for when the app or the network has just come back. */
  wake(): void;
  close(): void;
}

/** A socket that stays open: it notices silence, which a dead socket never reports, and reconnects. */
export function openLine<Message>({
  admit,
  pingMs,
  onMessage,
  isReady,
  onDrop,
  onEnd,
}: Options<Message>): Line {
  let connection: Connection | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  const listener: Listener<Message> = {
    onMessage(message) {
      onMessage(message);
      if (isReady?.() === false) return;
      failures = 0;
      stopWaiting();
    },
    onClose: drop,
  };

  function stopWaiting(): void {
    clearTimeout(silence);
    silence = undefined;
  }

  function ping(): void {
    if (!connection) return;
    silence ??= setTimeout(() => drop(), ANSWER_WITHIN_MS);
    connection.send({ type: 'ping', clientTime: performance.now() });
  }

  async function connect(): Promise<void> {
    clearTimeout(retry);
    retry = undefined;
    try {
      const open = await admit();
      if (closed) return;
      silence = setTimeout(() => drop(), LIVE_TIMING.silenceMs);
      connection = open(listener);
    } catch (error) {
      drop(error instanceof ServerError ? FINAL_REFUSALS[error.code] : undefined);
    }
  }

  function hangUp(): void {
    stopWaiting();
    clearTimeout(retry);
    connection?.close();
    connection = undefined;
  }

  function close(): void {
    closed = true;
    clearInterval(pinger);
    hangUp();
  }

  function drop(reason?: FinalClose): void {
    if (closed) return;
    if (reason) {
      close();
      return onEnd(reason);
    }
    hangUp();
    // Jittered, so that everyone on a server that restarts does not come back at once.
    const wait = Math.min(BACK_OFF_MS.first * 2 ** failures, Math.max(BACK_OFF_MS.most, pingMs));
    retry = setTimeout(() => void connect(), wait * (0.5 + Math.random() / 2));
    failures += 1;
    onDrop(failures);
  }

  const pinger = setInterval(ping, pingMs);
  void connect();

  return {
    send: (message) => connection?.send(message),
    ping,
    drop: () => drop(),
    wake: () => (retry && !closed ? void connect() : ping()),
    close,
  };
}
