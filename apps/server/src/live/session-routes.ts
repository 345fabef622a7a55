import { parseInviteCode } from '@coach/core/live/invite-code';
import { admissionSchema, hostRequestSchema, joinRequestSchema } from '@coach/core/live/session';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { clientOf, refund, spend } from '../accounts/budgets';
import { callerOf, NEEDS_TOKEN } from '../accounts/tokens';
import { ApiError, FAILURES, NO_CONTENT } from '../errors';
import type { WithCatalogues } from '../media/catalogue-store';
import type { Parts } from '../parts';
import { asHost, endSession, hostSession, removeGuest } from './hosting';
import type { WithHub } from './hub';
import { admit, seatGuest } from './seating';

const params = z.object({ id: z.uuid() });
const admits = { security: NEEDS_TOKEN, response: { 200: admissionSchema, ...FAILURES } };
export const ACTS_ON_ID = { security: NEEDS_TOKEN, params, response: NO_CONTENT };

export const sessionRoutes: FastifyPluginCallbackZod<Parts & WithHub & WithCatalogues> = (
  app,
  { hub, catalogues, ...parts },
  done,
) => {
  app.post(
    '/v1/live',
    { schema: { summary: 'Host a session', body: hostRequestSchema, ...admits } },
    async (request) => {
      const caller = await callerOf(parts, request);
      const { videoId, displayName } = request.body;
      const video = (await catalogues.current()).catalogue.videoById.get(videoId);
      if (!video) throw new ApiError('unknown_video');

      await spend(parts, 'sessionsByAccount', caller.accountId);
      const sessionId = await hostSession(parts, { accountId: caller.accountId, displayName }, video);
      return admit(parts, caller, sessionId);
    },
  );

  app.post(
    '/v1/live/join',
    { schema: { summary: 'Join a session by its code', body: joinRequestSchema, ...admits } },
    async (request) => {
      const caller = await callerOf(parts, request);
      const guest = { accountId: caller.accountId, displayName: request.body.displayName };
      const code = parseInviteCode(request.body.code);
      if (!code) throw new ApiError('invite_not_valid');

      await spend(parts, 'wrongInvitesByAccount', caller.accountId);
      await spend(parts, 'wrongInvitesByClient', clientOf(request));
      const { sessionId, change } = await seatGuest(parts, guest, code);
      hub.announce(change);
      await refund(parts, 'wrongInvitesByAccount', caller.accountId);
      await refund(parts, 'wrongInvitesByClient', clientOf(request));
      return admit(parts, caller, sessionId);
    },
  );

  app.post(
    '/v1/live/:id/rejoin',
    { schema: { summary: 'Get a fresh ticket, as a member', params, ...admits } },
    async (request) => admit(parts, await callerOf(parts, request), request.params.id),
  );

  app.delete(
    '/v1/live/:id',
    { schema: { summary: 'End a session', ...ACTS_ON_ID } },
    async (request, reply) => {
      const { accountId } = await callerOf(parts, request);
      const change = await asHost(parts, accountId, request.params.id, endSession);
      if (change) hub.announce(change);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/live/:id/guest',
    { schema: { summary: 'Remove the guest and get a new code', ...ACTS_ON_ID } },
    async (request, reply) => {
      const { accountId } = await callerOf(parts, request);
      const change = await asHost(parts, accountId, request.params.id, removeGuest);
      if (!change) throw new ApiError('session_over');
      hub.announce(change);
      return reply.code(204).send();
    },
  );
  done();
};
