import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';
import { oneAtATime } from '../one-at-a-time';
import type { SeatRow } from './session-rows';

const WRITE_EVERY_MS = 1000;
/** Preparing a larger statement would hold up the relay. */
const SEATS_A_STATEMENT = 200;

/** Stores seats behind the relay's back, so that no message waits for the database. */
export interface SeatWriter {
  save: (seat: SeatRow) => void;
  flush: () => Promise<void>;
  close(): Promise<void>;
}

async function writeSeats(db: Database, seats: SeatRow[]): Promise<void> {
  const latest = seats.map(({ sessionId, role, connection, status, count, playback, hasPlayed }) => {
    return { session_id: sessionId, role, connection, status, count, playback, has_played: hasPlayed };
  });
  await db.tables.execute(sql`
    update seats
    set connection = latest.connection, status = latest.status, count = latest.count,
      playback = latest.playback, has_played = seats.has_played or latest.has_played
    from jsonb_populate_recordset(null::seats, ${JSON.stringify(latest)}) as latest
    where seats.session_id = latest.session_id and seats.role = latest.role
      and seats.connection <= latest.connection`);
}

export function openSeatWriter(db: Database, log: FastifyBaseLogger): SeatWriter {
  const unsaved = new Map<string, SeatRow>();

  const flush = oneAtATime(async () => {
    const waiting = [...unsaved];
    unsaved.clear();
    try {
      while (waiting.length > 0) {
        const seats = waiting.slice(0, SEATS_A_STATEMENT).map(([, seat]) => seat);
        await writeSeats(db, seats);
        waiting.splice(0, seats.length);
      }
    } catch (err) {
      log.warn({ err }, 'Live positions and counts are not stored yet');
      for (const [key, seat] of waiting) if (!unsaved.has(key)) unsaved.set(key, seat);
    }
  });
  const timer = setInterval(() => void flush(), WRITE_EVERY_MS);

  return {
    save: (seat) => void unsaved.set(seat.role + seat.sessionId, seat),
    flush,
    close() {
      clearInterval(timer);
      return flush();
    },
  };
}
