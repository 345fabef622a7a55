import type { PhoneMessage, RoomMessage } from '@coach/core/live/messages';
import type { LiveSession } from '@coach/core/live/session';
import type { Listener, LiveChannel } from '@/services/live';

interface Member {
  sessionId: string;
  listener: Listener<RoomMessage>;
}

interface LocalLiveChannel extends LiveChannel {
  removeGuest(sessionId: string): void;
}

/** An in-memory bus: what one member of a room sends, the others hear. A ticket is just its holder's name. */
export function localLiveChannel(sessionOf: (id: string) => LiveSession): LocalLiveChannel {
  const members = new Set<Member>();
  const membersOf = (id: string): Member[] => [...members].filter(({ sessionId }) => sessionId === id);
  let seq = 0;

  function deliver(to: Member, message: RoomMessage): void {
    queueMicrotask(() => members.has(to) && to.listener.onMessage(message));
  }

  function publish(from: Member, message: RoomMessage): void {
    for (const other of membersOf(from.sessionId)) if (other !== from) deliver(other, message);
  }

  function showEmptyRoom(to: Member): void {
    const session = sessionOf(to.sessionId);
    deliver(to, { type: 'state', session, playback: null, partner: null, count: 0, serverTime: Date.now() });
  }

  function send(from: Member, message: PhoneMessage): void {
    if (message.type === 'ping') return deliver(from, { ...message, type: 'pong', serverTime: Date.now() });
    if ('id' in message && message.id !== undefined) deliver(from, { type: 'ack', id: message.id });
    publish(from, message.type === 'cmd' || message.type === 'sync' ? { ...message, seq: ++seq } : message);
  }

  return {
    openRoom(sessionId, displayName, listener) {
      const member = { sessionId, listener };
      members.add(member);
      showEmptyRoom(member);
      publish(member, { type: 'join', partner: { displayName, status: 'active', count: 0 } });
      return {
        send: (message) => send(member, message),
        close() {
          members.delete(member);
          publish(member, { type: 'leave' });
        },
      };
    },

    openInbox(_token, listener) {
      const sayEmpty = (): void => queueMicrotask(() => listener.onMessage({ type: 'invites', invites: [] }));
      sayEmpty();
      return { send: sayEmpty, close() {} };
    },

    removeGuest(sessionId) {
      const [host, guest] = membersOf(sessionId);
      if (!host || !guest) return;
      members.delete(guest);
      guest.listener.onClose('removed');
      showEmptyRoom(host);
    },
  };
}
