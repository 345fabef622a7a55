import type { Role } from '@coach/core/live/session';
import type { WebSocket } from '@fastify/websocket';
import { inArray } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { validTokenIds, type Caller } from '../accounts/tokens';
import { liveSessions } from '../db/schema';
import type { Rows } from '../parts';
import type { RoomEvent } from './events';
import { RESTARTING } from './line';
import { Member, type Surroundings } from './member';
import { inTurn, type Review } from './reviews';
import { openSeatWriter } from './seat-writer';
import { takeSeat, type Entry } from './seating';
import { findSessions, otherRole, seatOf, stateOf } from './session-rows';

/** The room sockets of this process. */
export interface Rooms {
  /** Throws unless she may come in. Called before the upgrade. */
  prepareEntry(caller: Caller, sessionId: string): Promise<Entry>;
  enter(socket: WebSocket, entry: Entry): void;
  /** Hands on an event from another process. */
  deliver(event: RoomEvent): void;
  /** Brings the sockets of these sessions into line with their rows. */
  review: Review;
  sessionIds(accountId?: string): string[];
  close(): Promise<void>;
}

export function openRooms(rows: Rows, publish: (event: RoomEvent) => void, log: FastifyBaseLogger): Rooms {
  const { db, clock } = rows;
  const rooms = new Map<string, Partial<Record<Role, Member>>>();
  const writer = openSeatWriter(db, log);
  const membersOf = (sessionId: string): Member[] => Object.values(rooms.get(sessionId) ?? {});

  const surroundings: Surroundings = {
    clock,
    save: writer.save,
    emit(event) {
      const partner = rooms.get(event.from.sessionId)?.[otherRole(event.from.role)];
      // An arrival goes everywhere, as her last socket may linger on another process.
      if (!partner || event.kind === 'arrival') publish(event);
      partner?.hear(event);
    },
    forget(member) {
      const { sessionId, role } = member.speaker;
      const room = rooms.get(sessionId);
      if (room?.[role] === member) delete room[role];
      if (membersOf(sessionId).length === 0) rooms.delete(sessionId);
    },
  };

  function enter(socket: WebSocket, { caller, session, seat }: Entry): void {
    const member = new Member(socket, caller, seat, surroundings);
    const earlier = rooms.get(session.id)?.[seat.role];
    if (earlier && earlier.speaker.connection > seat.connection) return member.dismiss('replaced');
    earlier?.dismiss('replaced');
    rooms.set(session.id, { ...rooms.get(session.id), [seat.role]: member });
    member.arrive(session);
  }

  async function review(sessionIds: string[]): Promise<void> {
    // Taken first: rows must not judge somebody who came in after they were read.
    const members = sessionIds.flatMap(membersOf);
    if (members.length === 0) return;
    const sessions = await findSessions(db.tables, clock, inArray(liveSessions.id, sessionIds));
    const tokenIds = await validTokenIds(rows, members);

    for (const member of members) {
      const session = sessions.find(({ id }) => id === member.speaker.sessionId);
      if (!tokenIds.has(member.caller.tokenId)) member.dismiss('signed_out');
      else if (!session) member.dismiss('ended');
      else if (!seatOf(session, member.caller.accountId)) member.dismiss('removed');
      else if (stateOf(session, clock.now()) === 'expired') member.dismiss('expired');
      else member.show(session);
    }
  }

  function sessionIds(accountId?: string): string[] {
    const all = [...rooms.keys()];
    if (!accountId) return all;
    return all.filter((id) => membersOf(id).some(({ caller }) => caller.accountId === accountId));
  }

  return {
    prepareEntry(caller, sessionId) {
      const held = [...membersOf(sessionId).map(({ seat }) => seat), ...writer.unsavedIn(sessionId)];
      return takeSeat(rows, caller, sessionId, held);
    },
    enter,
    deliver(event) {
      for (const member of membersOf(event.from.sessionId)) member.hear(event);
    },
    review: inTurn(review, log),
    sessionIds,
    close() {
      for (const { line } of sessionIds().flatMap(membersOf)) line.close(RESTARTING);
      return writer.close();
    },
  };
}
