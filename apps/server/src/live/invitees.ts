import { pingSchema } from '@coach/core/live/messages';
import { FINAL_CLOSE_CODES } from '@coach/core/live/socket';
import { LIVE_TIMING } from '@coach/core/live/timing';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import { validTokenIds, type Caller } from '../accounts/tokens';
import type { Rows } from '../parts';
import { openInvites } from './invites';
import { Line, RESTARTING } from './line';
import { inTurn, type Review } from './reviews';

const SOCKETS_AN_ACCOUNT = 10;
const TERMS = { schema: pingSchema, beatMs: LIVE_TIMING.accountPingMs };

interface Invitee {
  caller: Caller;
  line: Line;
  shown?: string;
}

/** The account sockets of this process. */
export interface Invitees {
  enter(socket: WebSocket, caller: Caller): void;
  /** Brings the sockets of these accounts into line with their rows. */
  review: Review;
  accountIds(): string[];
  close(): void;
}

export function openInvitees(rows: Rows, log: FastifyBaseLogger): Invitees {
  const byAccount = new Map<string, Invitee[]>();
  const socketsOf = (accountId: string): Invitee[] => byAccount.get(accountId) ?? [];

  const review = inTurn(async (accountIds) => {
    const invitees = accountIds.flatMap(socketsOf);
    if (invitees.length === 0) return;
    const open = await openInvites(rows, accountIds);
    const tokenIds = await validTokenIds(rows, invitees);

    for (const invitee of invitees) {
      const { caller, line } = invitee;
      const invites = open.filter(({ to }) => to === caller.accountId).map(({ invite }) => invite);
      const shown = JSON.stringify(invites);
      if (!tokenIds.has(caller.tokenId)) line.close(FINAL_CLOSE_CODES.signed_out);
      else if (shown !== invitee.shown) line.send({ type: 'invites', invites });
      invitee.shown = shown;
    }
  }, log);

  function enter(socket: WebSocket, caller: Caller): void {
    const { accountId } = caller;
    const line: Line = new Line(socket, TERMS, rows.clock, {
      onClose() {
        const others = socketsOf(accountId).filter((invitee) => invitee.line !== line);
        if (others.length > 0) byAccount.set(accountId, others);
        else byAccount.delete(accountId);
      },
    });
    const sockets = [...socketsOf(accountId), { caller, line }];
    byAccount.set(accountId, sockets);
    if (sockets.length > SOCKETS_AN_ACCOUNT) sockets[0].line.close(FINAL_CLOSE_CODES.replaced);
    void review([accountId]);
  }

  return {
    enter,
    review,
    accountIds: () => [...byAccount.keys()],
    close() {
      for (const { line } of [...byAccount.values()].flat()) line.close(RESTARTING);
    },
  };
}
