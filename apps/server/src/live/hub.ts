import type { FastifyBaseLogger } from 'fastify';
import type { Rows } from '../parts';
import { openBus } from './bus';
import type { Change, LiveEvent } from './events';
import { openInvitees, type Invitees } from './invitees';
import { openRooms, type Rooms } from './rooms';

/** Catches what nobody announces (an expiry) and announcements that were lost. */
const REVIEW_ALL_MS = 30_000;

/** This process's open sockets, and its line to the other processes. */
interface Hub {
  rooms: Rooms;
  invitees: Invitees;
  /** Call after the change is committed. */
  announce(change: Change): void;
  close(): Promise<void>;
}

export interface WithHub {
  hub: Hub;
}

export function openHub(rows: Rows, log: FastifyBaseLogger): Hub {
  const bus = openBus(rows.db, { onEvent, onConnect: reviewAll }, log);
  const rooms = openRooms(rows, (event) => bus.publish(event), log);
  const invitees = openInvitees(rows, log);
  const timer = setInterval(reviewAll, REVIEW_ALL_MS);

  function review(change: Change): void {
    if (change.sessions) void rooms.review(change.sessions);
    if (change.invitees) void invitees.review(change.invitees);
    if (change.signedOut)
      review({ sessions: rooms.sessionIds(change.signedOut), invitees: [change.signedOut] });
  }

  function reviewAll(): void {
    review({ sessions: rooms.sessionIds(), invitees: invitees.accountIds() });
  }

  function onEvent(event: LiveEvent): void {
    if (event.kind === 'change') review(event.change);
    else rooms.deliver(event);
  }

  return {
    rooms,
    invitees,
    announce(change) {
      bus.publish({ kind: 'change', change });
      review(change);
    },
    async close() {
      clearInterval(timer);
      invitees.close();
      await Promise.all([rooms.close(), bus.close()]);
    },
  };
}
