import { accountMessageSchema, roomMessageSchema } from '@coach/core/live/messages';
import { ACCOUNT_SOCKET_PATH, finalCloseOf, roomPath, SOCKET_PROTOCOL } from '@coach/core/live/socket';
import type { ZodType } from 'zod';
import type { Connection, Listener, LiveChannel } from '@/services/live';

/** A newer server may say things that this app does not know, and on a phone an uncaught error ends the app. */
function read<Message>(data: unknown, schema: ZodType<Message>): Message | undefined {
  try {
    return schema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

function connect<Message>(
  url: string,
  secret: string,
  schema: ZodType<Message>,
  listener: Listener<Message>,
): Connection {
  const socket = new WebSocket(url, [SOCKET_PROTOCOL, secret]);
  socket.onclose = ({ code }) => listener.onClose(finalCloseOf(code));
  socket.onmessage = ({ data }) => {
    const message = read(data, schema);
    if (message) listener.onMessage(message);
  };
  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
    },
    close() {
      socket.onclose = null;
      socket.onmessage = null;
      // Android ignores this while the socket is connecting. It would open later, and unseat her next one.
      socket.close();
      socket.onopen = () => socket.close();
    },
  };
}

export function socketLiveChannel(serverUrl: string): LiveChannel {
  const origin = serverUrl.replace(/^http/, 'ws');
  return {
    openRoom: (sessionId, ticket, listener) =>
      connect(origin + roomPath(sessionId), ticket, roomMessageSchema, listener),
    openInbox: (token, listener) =>
      connect(origin + ACCOUNT_SOCKET_PATH, token, accountMessageSchema, listener),
  };
}
