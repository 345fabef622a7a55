import { userInfo } from 'node:os';
import pg from 'pg';

/** A database that has gone quiet must give "Sign-in unavailable" while she is still looking. */
const PATIENCE_MS = 5000;

export function connectionOptions(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  // pg falls back on $USER, which containers leave unset. Like psql, ask the system instead.
  if (!new pg.Client(databaseUrl).user) url.searchParams.set('user', userInfo().username);
  return {
    connectionString: url.href,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // A process that vanishes in mid-transaction must not keep a session's row locked.
    idle_in_transaction_session_timeout: 2 * PATIENCE_MS,
    keepAlive: true,
  };
}

/** A lost connection fails its queries too, and is dealt with there. Unheard, the event ends the process. */
export function ignoreErrorEvents(emitter: NodeJS.EventEmitter): void {
  emitter.on('error', () => undefined);
}

/** Runs slow work, such as a migration, on a connection of its own with no time limit. */
export async function withConnection<T>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({ ...connectionOptions(databaseUrl), query_timeout: undefined });
  ignoreErrorEvents(client);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
