/** The first subprotocol of both sockets. The second is the ticket or token, which an address would leak to logs. */
export const SOCKET_PROTOCOL = 'coach.v1';

export const ACCOUNT_SOCKET_PATH = '/v1/account/socket';
export const roomName = (sessionId: string): string => `live.${sessionId}`;
export const roomPath = (sessionId: string): string => `/v1/rooms/${roomName(sessionId)}`;

/** A socket that goes past these is closed. */
export const SOCKET_LIMITS = { messageBytes: 1024, messagesPerSecond: 30, burst: 120 } as const;

/** The close codes after which a phone must not reconnect. After any other it should. */
export const FINAL_CLOSE_CODES = {
  signed_out: 4001,
  /** She opened the same session somewhere else. */
  replaced: 4002,
  removed: 4003,
  ended: 4004,
  expired: 4005,
} as const;
export type FinalClose = keyof typeof FINAL_CLOSE_CODES;

export function finalCloseOf(code: number): FinalClose | undefined {
  return (Object.keys(FINAL_CLOSE_CODES) as FinalClose[]).find(
    (reason) => FINAL_CLOSE_CODES[reason] === code,
  );
}
