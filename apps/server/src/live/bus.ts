import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { ignoreErrorEvents } from '../db/connection';
import type { Database } from '../db/database';
import { oneAtATime } from '../one-at-a-time';
import type { LiveEvent } from './events';

const CHANNEL = 'coach_live_v1';
/** PostgreSQL takes under 8,000 bytes, and the envelope needs some. */
const PAYLOAD_BYTES = 7900;
const MOST_QUEUED = 20_000;
const RECONNECT_MS = 500;
/** A connection that only listens would never learn that it had been cut without a word. */
const PROBE_MS = 3000;

/** Carries events to the other processes in order, and drops them while the database is away. */
interface Bus {
  publish(event: LiveEvent): void;
  close(): Promise<void>;
}

interface Listener {
  onEvent(event: LiveEvent): void;
  onConnect(): void;
}

function inPayloads(events: string[]): string[][] {
  const payloads: string[][] = [];
  let room = 0;
  for (const event of events) {
    const bytes = Buffer.byteLength(event) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = PAYLOAD_BYTES;
    }
    payloads[payloads.length - 1].push(event);
    room -= bytes;
  }
  return payloads;
}

export function openBus(db: Database, listener: Listener, log: Pick<FastifyBaseLogger, 'warn'>): Bus {
  const ownEnvelope = `{"process":"${randomUUID()}"`;
  const closed = new AbortController();
  const queue: string[] = [];
  let connected: pg.Client | undefined;
  // PostgreSQL folds equal payloads into one, and two high fives in a row are equal.
  let serial = 0;
  let failing = false;

  // One connection keeps the order, which a pool would not.
  const send = oneAtATime(async () => {
    const client = connected;
    const payloads = inPayloads(queue.splice(0)).map(
      (events) => `${ownEnvelope},"serial":${serial++},"events":[${events.join()}]}`,
    );
    const text = `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) as payload`;
    await client?.query({ name: 'publish', text, values: [payloads] }).catch(() => client.end());
  });

  function receive({ payload }: pg.Notification): void {
    if (!payload || payload.startsWith(ownEnvelope)) return;
    for (const event of (JSON.parse(payload) as { events: LiveEvent[] }).events) listener.onEvent(event);
  }

  async function listenUntilLost(client: pg.Client): Promise<void> {
    const lost = new AbortController();
    const giveUp = (): void => lost.abort();
    closed.signal.addEventListener('abort', giveUp);
    ignoreErrorEvents(client);
    client.on('end', giveUp).on('notification', receive);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      connected = client;
      failing = false;
      listener.onConnect();
      for (;;) {
        await sleep(PROBE_MS, undefined, { signal: lost.signal });
        await client.query('select 1');
      }
    } finally {
      closed.signal.removeEventListener('abort', giveUp);
      connected = undefined;
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!closed.signal.aborted) {
      await listenUntilLost(db.newClient()).catch(async () => {
        if (closed.signal.aborted) return;
        if (!failing) log.warn('No database connection: live messages stay within this process for now');
        failing = true;
        await sleep(RECONNECT_MS);
      });
    }
  }

  const listening = keepListening();
  return {
    publish(event) {
      if (!connected || queue.length >= MOST_QUEUED) return;
      const text = JSON.stringify(event);
      // It would fail its whole batch. Only a change to hundreds of rows is so long, and the next review finds that.
      if (Buffer.byteLength(text) > PAYLOAD_BYTES) return;
      queue.push(text);
      void send();
    },
    async close() {
      await send();
      closed.abort();
      await listening;
    },
  };
}
