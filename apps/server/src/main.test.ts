import { planRequest } from '@coach/core/plan/request';
import { shippedCatalogue } from '@coach/core/test/media';
import { aProfile } from '@coach/core/test/records';
import { expect, onTestFinished, test } from 'vitest';
import { call, newEmail, signIn } from '../test/client';
import { createTestDatabase } from '../test/database';
import { openInbox } from '../test/inbox';
import { startServerProcess } from '../test/server-process';
import { proxyTo } from '../test/tcp-proxy';

test('the process serves before its database is up, logs nothing of hers, and stops cleanly', async () => {
  const [database, inbox] = [await createTestDatabase(), await openInbox()];
  const toDatabase = await proxyTo(database.url);
  onTestFinished(async () => void (await Promise.all([toDatabase.close(), inbox.close(), database.drop()])));
  toDatabase.cut();
  const server = await startServerProcess({ DATABASE_URL: toDatabase.url, SMTP_URL: inbox.url });
  onTestFinished(async () => void (await server.stop('SIGKILL')));

  const { url } = server;
  const email = newEmail();
  const catalogue = shippedCatalogue();
  const [video] = catalogue.videos;
  const body = planRequest(aProfile({ goal: 'weight_loss' }), '2027-03-01', catalogue);
  expect((await call(url, 'POST /v1/plans', { body })).status).toBe(200);
  expect((await fetch(url + video.streamUrl, { method: 'HEAD' })).status).toBe(200);
  expect((await call(url, 'POST /v1/auth/code', { body: { email } })).status).toBe(503);

  toDatabase.mend();
  const { token, accountId } = await signIn({ url, inbox }, email);
  await call(url, 'POST /v1/live', { token, body: { videoId: video.id, displayName: 'Hana' } });
  await fetch(`${url}/join/K7M25V`, { method: 'HEAD' });

  expect(await server.stop()).toBe(0);
  const log = server.log.join('\n');
  expect(log).toContain('/v1/live');
  for (const secret of [email, token, accountId, video.id, 'Hana', 'K7M25V', 'weight_loss', '/v1/plans']) {
    expect(log).not.toContain(secret);
  }
});
