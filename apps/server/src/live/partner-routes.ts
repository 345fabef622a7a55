import { inviteRequestSchema, recentPartnersSchema } from '@coach/core/live/partners';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { spend } from '../accounts/budgets';
import { callerOf, NEEDS_TOKEN } from '../accounts/tokens';
import { ApiError, FAILURES } from '../errors';
import type { Parts } from '../parts';
import { asHost } from './hosting';
import type { WithHub } from './hub';
import { declineInvite, invitePartner } from './invites';
import { forgetPartner, recentPartners } from './partners';
import { ACTS_ON_ID } from './session-routes';

export const partnerRoutes: FastifyPluginCallbackZod<Parts & WithHub> = (app, { hub, ...parts }, done) => {
  app.get(
    '/v1/partners',
    {
      schema: {
        summary: 'Her recent partners',
        security: NEEDS_TOKEN,
        response: { 200: recentPartnersSchema, ...FAILURES },
      },
    },
    async (request) => {
      const { accountId } = await callerOf(parts, request);
      return { partners: await recentPartners(parts.db.tables, accountId) };
    },
  );

  app.delete(
    '/v1/partners/:id',
    { schema: { summary: 'Remove a partner, which stops her invites', ...ACTS_ON_ID } },
    async (request, reply) => {
      const { accountId } = await callerOf(parts, request);
      await forgetPartner(parts.db.tables, accountId, request.params.id);
      hub.announce({ invitees: [accountId, request.params.id] });
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/live/:id/invites',
    { schema: { summary: 'Invite a recent partner', body: inviteRequestSchema, ...ACTS_ON_ID } },
    async (request, reply) => {
      const { accountId } = await callerOf(parts, request);
      await spend(parts, 'invitesByAccount', accountId);
      const change = await asHost(parts, accountId, request.params.id, (tables, session, clock) =>
        invitePartner(tables, session, clock, request.body.partnerId),
      );
      if (!change) throw new ApiError('session_over');
      hub.announce(change);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/invites/:id',
    { schema: { summary: 'Turn down the invite to a session', ...ACTS_ON_ID } },
    async (request, reply) => {
      const { accountId } = await callerOf(parts, request);
      await declineInvite(parts.db.tables, accountId, request.params.id);
      hub.announce({ invitees: [accountId] });
      return reply.code(204).send();
    },
  );
  done();
};
