import type { RoomMessage, Snapshot } from '../messages';
import { playbackAfter, positionAt } from '../playback';

/** Less than this is no more than a move to do again. */
const SET_BACK_SEC = 30;

/** What a phone knows of its live session. */
export interface Room extends Pick<Snapshot, 'session' | 'playback' | 'partner'> {
  /** The guest had played on to here by herself, and then found the host far behind. */
  setBack?: { fromSec: number };
}

function withPlayback(room: Room, playback: Room['playback']): Room {
  if (!playback || (room.playback && playback.seq <= room.playback.seq)) return room;
  const starts = playback.playing && room.session.state === 'waiting';
  return { ...room, playback, session: starts ? { ...room.session, state: 'active' } : room.session };
}

/** A position that no command led up to. */
function withReport(room: Room, playback: Room['playback']): Room {
  const after = withPlayback(room, playback);
  if (after === room || !room.playback || !playback) return after;
  const fromSec = positionAt(room.playback, playback.sentAt);
  return fromSec - playback.positionSec > SET_BACK_SEC ? { ...after, setBack: { fromSec } } : after;
}

/** The room after a snapshot, which may be older than a heartbeat that she has already heard. */
export function withSnapshot(room: Room | undefined, { session, partner, playback }: Snapshot): Room {
  // A stored position runs on by the clock even when both have gone, and then it is nobody's.
  const isAbandoned = playback?.playing && partner?.status !== 'active';
  return withReport({ playback: null, ...room, session, partner }, isAbandoned ? null : playback);
}

/** The room after a message. One that changes nothing gives the same object back. */
export function hear(room: Room, message: RoomMessage): Room {
  const { partner } = room;
  switch (message.type) {
    case 'state':
      return withSnapshot(room, message);
    case 'cmd':
      return withPlayback(room, { ...playbackAfter(room.playback, message), seq: message.seq });
    case 'sync':
      return withReport(room, message);
    case 'join':
      return { ...room, partner: message.partner };
    case 'leave':
      return { ...room, partner: partner && { ...partner, status: 'disconnected' } };
    case 'status':
      return { ...room, partner: partner && { ...partner, status: message.status } };
    case 'rep':
      return { ...room, partner: partner && { ...partner, count: message.count } };
    default:
      return room;
  }
}

/** Where her player starts: with a partner who is there, and otherwise where she herself left off. */
export function entryPoint(
  room: Room | undefined,
  { serverTime, durationSec, ownSec }: { serverTime: number; durationSec: number; ownSec?: number },
): { positionSec: number; playing: boolean } {
  if (room?.playback) {
    const positionSec = positionAt(room.playback, serverTime);
    if (positionSec < durationSec) return { positionSec, playing: room.playback.playing };
  }
  return { positionSec: ownSec ?? room?.session.positionSec ?? 0, playing: true };
}
