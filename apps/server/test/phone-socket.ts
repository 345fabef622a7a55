import { once } from 'node:events';
import {
  accountMessageSchema,
  roomMessageSchema,
  type AccountMessage,
  type PhoneMessage,
  type RoomMessage,
} from '@coach/core/live/messages';
import { SOCKET_PROTOCOL } from '@coach/core/live/socket';
import { WebSocket } from 'ws';

type Message = RoomMessage | AccountMessage;
const messageSchema = roomMessageSchema.or(accountMessageSchema);

export interface PhoneSocket {
  raw: WebSocket;
  unread: Message[];
  send(message: PhoneMessage): void;
  /** The oldest unread message of a type, once there is one. */
  next<Type extends Message['type']>(type: Type): Promise<Extract<Message, { type: Type }>>;
  /** Gives the close code. */
  closed: Promise<number>;
}

export const dial = (url: string, path: string, credential: string): WebSocket =>
  new WebSocket(url.replace(/^http/, 'ws') + path, [SOCKET_PROTOCOL, credential]);

/** Rejects with "Unexpected server response: 401" and the like when the upgrade is refused. */
export async function openSocket(url: string, path: string, credential: string): Promise<PhoneSocket> {
  const raw = dial(url, path, credential);
  const unread: Message[] = [];
  raw.on('message', (data: Buffer) => unread.push(messageSchema.parse(JSON.parse(data.toString()))));
  const closed = new Promise<number>((resolve) => raw.once('close', resolve));
  await once(raw, 'open');

  async function next(type: Message['type']): Promise<Message> {
    for (;;) {
      const index = unread.findIndex((message) => message.type === type);
      if (index >= 0) return unread.splice(index, 1)[0];
      if (raw.readyState === WebSocket.CLOSED)
        throw new Error(`Closed with ${await closed} before "${type}"`);
      await Promise.race([once(raw, 'message'), closed]);
    }
  }

  return {
    raw,
    unread,
    closed,
    next: next as PhoneSocket['next'],
    send: (message) => raw.send(JSON.stringify(message)),
  };
}
