import type { LiveChannel } from '@/services/live';

const ARRIVES_AFTER_MS = 2000;

/** Gives every room a guest who keeps pace with the host's taps and returns her reactions. */
export function withTestPartner(channel: LiveChannel): LiveChannel {
  function arrive(sessionId: string): void {
    const connection = channel.openRoom(sessionId, 'Test partner', {
      onMessage(message) {
        if (message.type === 'rep' || message.type === 'react') connection.send(message);
        if (message.type === 'leave') connection.close();
      },
      onClose() {},
    });
  }

  return {
    ...channel,
    openRoom(sessionId, ticket, listener) {
      const arrival = setTimeout(() => arrive(sessionId), ARRIVES_AFTER_MS);
      const connection = channel.openRoom(sessionId, ticket, listener);
      return {
        ...connection,
        close() {
          clearTimeout(arrival);
          connection.close();
        },
      };
    },
  };
}
