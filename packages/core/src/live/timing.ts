/** The times on which the phones and the server agree, in milliseconds. */
export const LIVE_TIMING = {
  /** Limits the first join only: after it the seat is hers until the session ends. */
  inviteMs: 15 * 60_000,
  ticketMs: 60_000,
  /** Between the host's `sync` messages. */
  heartbeatMs: 1_000,
  /** Between clock probes, which also show that a socket is alive. */
  pingMs: 2_000,
  /** Between pings on an account's socket, where nothing is urgent and every ping wakes a phone's radio. */
  accountPingMs: 30_000,
  /** Either end drops a room's socket on which it has heard nothing for this long. */
  silenceMs: 6_000,
  /** The wait for an `ack` before a message is sent again. */
  ackMs: 1_000,
  /** Without the host for this long, the guest is offered "Continue solo". */
  continueSoloMs: 30_000,
} as const;

export const SEND_RETRIES = 3;
