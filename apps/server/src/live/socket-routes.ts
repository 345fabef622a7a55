import { ACCOUNT_SOCKET_PATH, roomPath, SOCKET_LIMITS, SOCKET_PROTOCOL } from '@coach/core/live/socket';
import type { WebSocket, WebsocketPluginOptions } from '@fastify/websocket';
import type { FastifyPluginCallback, FastifyRequest } from 'fastify';
import { holderOf } from '../accounts/tokens';
import { ApiError } from '../errors';
import type { Parts } from '../parts';
import type { WithHub } from './hub';
import { bearerOfTicket } from './tickets';

type Request = FastifyRequest<{ Params: { id: string } }>;
type Enter = (socket: WebSocket) => void;

export const SOCKET_OPTIONS: WebsocketPluginOptions = {
  options: { maxPayload: SOCKET_LIMITS.messageBytes, clientTracking: false },
  // By then ws has begun to close the socket, with a code that says why.
  errorHandler: () => undefined,
  // Stops upgrades. The hub closes the open sockets, with the code that tells phones to come back.
  preClose(done) {
    this.websocketServer.close();
    done();
  },
};

function credentialOf(request: Request): string {
  const [protocol, credential] = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  if (protocol === SOCKET_PROTOCOL && credential) return credential;
  throw new ApiError('signed_out', `Offer two subprotocols: ${SOCKET_PROTOCOL}, then the ticket or token`);
}

export const socketRoutes: FastifyPluginCallback<Parts & WithHub> = (app, { hub, ...parts }, done) => {
  /** `check` runs before the upgrade, so a refusal is an ordinary HTTP answer. */
  function guardedSocket(path: string, check: (request: Request) => Promise<Enter>): void {
    const admitted = new WeakMap<Request, Enter>();
    const preValidation = async (request: Request): Promise<void> => {
      admitted.set(request, await check(request));
    };
    app.get(path, { websocket: true, preValidation }, (socket, request: Request) => {
      admitted.get(request)?.(socket);
      admitted.delete(request);
    });
  }

  guardedSocket(roomPath(':id'), async (request) => {
    const caller = await bearerOfTicket(parts, credentialOf(request), request.params.id);
    const entry = await hub.rooms.prepareEntry(caller, request.params.id);
    return (socket) => hub.rooms.enter(socket, entry);
  });

  guardedSocket(ACCOUNT_SOCKET_PATH, async (request) => {
    const caller = await holderOf(parts, credentialOf(request));
    return (socket) => hub.invitees.enter(socket, caller);
  });
  done();
};
