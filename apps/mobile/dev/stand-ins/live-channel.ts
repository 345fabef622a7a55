import type { PhoneMessage, RoomMessage } from '@coach/core/live/messages';
import type { LiveSession } from '@coach/core/live/session';
import type { Listener, LiveChannel } from '@/services/live';

/** An in-memory bus: what one member of a room sends, the others hear. A ticket is just its holder's name. */
export function localLiveChannel(sessionOf: (id: string) => LiveSession): LiveChannel {
  const members = new Set<{ sessionId: string; listener: Listener<RoomMessage> }>();
  let seq = 0;

  return {
    openRoom(sessionId, displayName, listener) {
      const member = { sessionId, listener };
      const deliver = (to: typeof member, message: RoomMessage): void =>
        queueMicrotask(() => members.has(to) && to.listener.onMessage(message));

      function publish(message: RoomMessage): void {
        for (const other of members)
          if (other !== member && other.sessionId === sessionId) deliver(other, message);
      }

      function send(message: PhoneMessage): void {
        if (message.type === 'ping')
          return deliver(member, { ...message, type: 'pong', serverTime: Date.now() });
        if ('id' in message && message.id !== undefined) deliver(member, { type: 'ack', id: message.id });
        publish(message.type === 'cmd' || message.type === 'sync' ? { ...message, seq: ++seq } : message);
      }

      members.add(member);
      deliver(member, {
        type: 'state',
        session: sessionOf(sessionId),
        playback: null,
        partner: null,
        count: 0,
        serverTime: Date.now(),
      });
      publish({ type: 'join', partner: { displayName, status: 'active', count: 0 } });
      return {
        send,
        close() {
          members.delete(member);
          publish({ type: 'leave' });
        },
      };
    },

    openInbox(_token, listener) {
      const sayEmpty = (): void => queueMicrotask(() => listener.onMessage({ type: 'invites', invites: [] }));
      sayEmpty();
      return { send: sayEmpty, close() {} };
    },
  };
}
