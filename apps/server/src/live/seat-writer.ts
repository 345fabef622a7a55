import { ROLES, type Role } from '@coach/core/live/session';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';
import { oneAtATime } from '../one-at-a-time';
import type { SeatRow } from './session-rows';

const WRITE_EVERY_MS = 1000;
/** Preparing a larger statement would hold up the relay. */
const SEATS_A_STATEMENT = 100;

/** Stores seats behind the relay's back, so that no message waits for the database. */
interface SeatWriter {
  save: (seat: SeatRow) => void;
  /** The seats of a session that wait to be written. */
  unsavedIn(sessionId: string): SeatRow[];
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

const keyOf = (sessionId: string, role: Role): string => role + sessionId;

export function openSeatWriter(db: Database, log: FastifyBaseLogger): SeatWriter {
  // Each save makes a new entry, which tells a write whether the seat changed while it was under way.
  const unsaved = new Map<string, { seat: SeatRow }>();

  const flush = oneAtATime(async () => {
    const waiting = [...unsaved];
    try {
      while (waiting.length > 0) {
        const batch = waiting.splice(0, SEATS_A_STATEMENT);
        const seats = batch.map(([, { seat }]) => seat);
        await writeSeats(db, seats);
        for (const [key, entry] of batch) if (unsaved.get(key) === entry) unsaved.delete(key);
      }
    } catch (err) {
      log.warn({ err }, 'Live positions and counts are not stored yet');
    }
  });
  const timer = setInterval(() => void flush(), WRITE_EVERY_MS);

  return {
    save(seat) {
      unsaved.set(keyOf(seat.sessionId, seat.role), { seat });
      // She may be back in a moment, on another process.
      if (seat.status === 'disconnected') void flush();
    },
    unsavedIn: (sessionId) => ROLES.flatMap((role) => unsaved.get(keyOf(sessionId, role))?.seat ?? []),
    close() {
      clearInterval(timer);
      return flush();
    },
  };
}
