import { codeRequestSchema, credentialsSchema, verifyRequestSchema } from '@coach/core/account/sign-in';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { FAILURES, NO_CONTENT } from '../errors';
import type { WithHub } from '../live/hub';
import type { Parts } from '../parts';
import { clientOf } from './budgets';
import { redeemCode, sendCode } from './codes';
import { deleteAccount } from './delete-account';
import { callerOf, issueToken, NEEDS_TOKEN, revokeToken } from './tokens';

export const accountRoutes: FastifyPluginCallbackZod<Parts & WithHub> = (app, { hub, ...parts }, done) => {
  app.post(
    '/v1/auth/code',
    { schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await sendCode(parts, request.body.email, clientOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/auth/verify',
    {
      schema: {
        summary: 'Trade a sign-in code for a token',
        body: verifyRequestSchema,
        response: { 200: credentialsSchema, ...FAILURES },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      await redeemCode(parts, email, code, clientOf(request));
      return issueToken(parts, email);
    },
  );

  app.post(
    '/v1/auth/logout',
    { schema: { summary: 'End this token and its sockets', security: NEEDS_TOKEN, response: NO_CONTENT } },
    async (request, reply) => {
      const caller = await callerOf(parts, request);
      await revokeToken(parts, caller);
      hub.announce({ signedOut: caller.accountId });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/account',
    { schema: { summary: 'Delete the account', security: NEEDS_TOKEN, response: NO_CONTENT } },
    async (request, reply) => {
      const { accountId } = await callerOf(parts, request);
      hub.announce(await deleteAccount(parts.db, accountId));
      return reply.code(204).send();
    },
  );
  done();
};
