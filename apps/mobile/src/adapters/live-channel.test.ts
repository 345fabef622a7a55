import { FINAL_CLOSE_CODES } from '@coach/core/live/socket';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import PhoneWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { socketLiveChannel } from './live-channel';

// React Native's own class, which a phone has as its global, over the preset's native module.
globalThis.WebSocket = PhoneWebSocket;
const native = NativeModules.WebSocketModule;

const PING = { type: 'ping', clientTime: 1 } as const;
const PONG = { type: 'pong', clientTime: 1, serverTime: 2 };

function openRoom() {
  jest.clearAllMocks();
  const listener = { onMessage: jest.fn(), onClose: jest.fn() };
  const connection = socketLiveChannel('https://coach.test').openRoom('session-1', 'her-ticket', listener);
  const [url, protocols, , id] = native.connect.mock.calls[0];
  const happen = (event: string, details = {}) =>
    DeviceEventEmitter.emit(`websocket${event}`, { id, ...details });
  const receive = (message: object) => happen('Message', { type: 'text', data: JSON.stringify(message) });
  return { ...listener, connection, url, protocols, happen, receive };
}

test('the ticket travels as a subprotocol and never in the address', () => {
  expect(openRoom()).toMatchObject({
    url: 'wss://coach.test/v1/rooms/live.session-1',
    protocols: ['coach.v1', 'her-ticket'],
  });
});

test('a message sent too early is dropped, where the socket would throw', () => {
  const { connection, happen } = openRoom();
  connection.send({ ...PING, clientTime: 0 });
  happen('Open');
  connection.send(PING);
  expect(native.send.mock.calls).toEqual([[JSON.stringify(PING), expect.any(Number)]]);
});

test('she hears the messages that this version knows', () => {
  const { happen, receive, onMessage } = openRoom();
  happen('Open');
  receive({ type: 'confetti' });
  happen('Message', { type: 'text', data: '<html>' });
  receive(PONG);
  expect(onMessage.mock.calls).toEqual([[PONG]]);
});

test('a close by the server has its reason, and a failure has none', () => {
  const removed = openRoom();
  removed.happen('Closed', { code: FINAL_CLOSE_CODES.removed });
  expect(removed.onClose.mock.calls).toEqual([['removed']]);

  const failed = openRoom();
  failed.happen('Failed', { message: 'Software caused connection abort' });
  expect(failed.onClose.mock.calls).toEqual([[undefined]]);
});

test('a socket that opens after it was given up is closed again, unheard', () => {
  const { connection, happen, receive, onMessage, onClose } = openRoom();
  connection.close();
  native.close.mockClear();

  happen('Open');
  receive(PONG);
  happen('Closed', { code: 1000 });
  expect(native.close).toHaveBeenCalledTimes(1);
  expect(onMessage).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
