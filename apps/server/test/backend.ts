import { createTestDatabase, type TestDatabase } from './database';
import { openInbox, type Inbox } from './inbox';
import { startServerProcess, type GivenSettings, type ServerProcess } from './server-process';

export interface Backend {
  url: string;
  process: ServerProcess;
  database: TestDatabase;
  inbox: Inbox;
  stop(): Promise<void>;
}

/** A server process with a database and a mail server of its own. */
export async function startBackend(settings: GivenSettings = {}, nodeArgs?: string[]): Promise<Backend> {
  const database = await createTestDatabase();
  const inbox = await openInbox();
  const tidyUp = (): Promise<unknown> => Promise.all([inbox.close(), database.drop()]);
  try {
    const own = { DATABASE_URL: database.url, SMTP_URL: inbox.url };
    const server = await startServerProcess({ ...own, ...settings }, nodeArgs);
    return {
      url: server.url,
      process: server,
      database,
      inbox,
      async stop() {
        await server.stop('SIGKILL');
        await tidyUp();
      },
    };
  } catch (error) {
    await tidyUp();
    throw error;
  }
}
