import type { Playback, RoomMessage, Snapshot } from '../messages';

/** What a phone knows of its live session. */
export type Room = Pick<Snapshot, 'session' | 'playback' | 'partner'>;

/** Where the host's video is at a time on the server's clock. */
export function hostPosition({ playing, positionSec, sentAt }: Playback, serverTime: number): number {
  return playing ? Math.max(0, positionSec + (serverTime - sentAt) / 1000) : positionSec;
}

function withPlayback(room: Room, playback: Room['playback']): Room {
  if (!playback || (room.playback && playback.seq <= room.playback.seq)) return room;
  const starts = playback.playing && room.session.state === 'waiting';
  return { ...room, playback, session: starts ? { ...room.session, state: 'active' } : room.session };
}

/** The room after a message. One that changes nothing gives the same object back. */
export function hear(room: Room, message: RoomMessage): Room {
  const { partner } = room;
  switch (message.type) {
    case 'state':
      // The stored position may be older than a heartbeat that she has already heard.
      return withPlayback({ ...room, session: message.session, partner: message.partner }, message.playback);
    case 'cmd':
    case 'sync': {
      const { positionSec, sentAt, seq } = message;
      const wasPlaying = room.playback?.playing ?? false;
      const playing =
        message.type === 'sync'
          ? message.playing
          : { play: true, pause: false, seek: wasPlaying }[message.action];
      return withPlayback(room, { playing, positionSec, sentAt, seq });
    }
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
