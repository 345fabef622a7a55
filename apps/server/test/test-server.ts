import { smtpMailer } from '../src/accounts/mailer';
import type { Clock } from '../src/clock';
import { openDatabase } from '../src/db/database';
import type { Parts } from '../src/parts';
import { buildServer } from '../src/server';
import { readSettings } from '../src/settings';
import { createTestDatabase, type TestDatabase } from './database';
import { openInbox, type Inbox } from './inbox';
import { TEST_SETTINGS, type GivenSettings } from './server-process';
import { proxyTo, type TcpProxy } from './tcp-proxy';

export interface TestServer extends Parts {
  url: string;
  /** Stands still until a test moves it. */
  clock: Clock & { advance(ms: number): void };
  database: TestDatabase;
  inbox: Inbox;
  toDatabase: TcpProxy;
  toMail: TcpProxy;
  stop(): Promise<void>;
}

/** The real server inside the test's process. Given another's database, it is a second server beside that one. */
export async function startTestServer(
  settings: GivenSettings = {},
  shared?: TestDatabase,
): Promise<TestServer> {
  const database = shared ?? (await createTestDatabase());
  const inbox = await openInbox();
  const toDatabase = await proxyTo(database.url);
  const toMail = await proxyTo(inbox.url);
  const config = readSettings(
    { ...TEST_SETTINGS, DATABASE_URL: toDatabase.url, SMTP_URL: toMail.url },
    settings,
  );

  let now = Date.parse('2027-03-01T09:00:00Z');
  const parts = {
    db: openDatabase(config.DATABASE_URL),
    mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: { now: () => now, advance: (ms: number) => void (now += ms) },
    config: { ...config, LOG_LEVEL: 'silent' as const },
  };
  const app = await buildServer(parts);
  await parts.db.migrated();

  return {
    ...parts,
    url: await app.listen({ host: config.HOST, port: config.PORT }),
    database,
    inbox,
    toDatabase,
    toMail,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await parts.db.close();
      await Promise.all([toDatabase.close(), toMail.close(), inbox.close()]);
      if (!shared) await database.drop();
    },
  };
}
