import { randomBytes } from 'node:crypto';
import { administer, DEV_DATABASE_URL, siblingUrl } from '../../../dev/database';
import { withConnection } from '../src/db/connection';

export interface TestDatabase {
  url: string;
  query(text: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

/** An empty database of its own, on the PostgreSQL server that DATABASE_URL names (by default, localhost). */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || DEV_DATABASE_URL;
  const url = siblingUrl(serverUrl, `coach_test_${randomBytes(6).toString('hex')}`);
  await administer(url, (name) => `create database ${name}`).catch((cause: unknown) => {
    throw new Error('The tests need PostgreSQL: start it on localhost, or set DATABASE_URL', { cause });
  });
  return {
    url,
    query: (text, values) =>
      withConnection(url, async (client) => (await client.query<Record<string, unknown>>(text, values)).rows),
    drop: () => administer(url, (name) => `drop database ${name} with (force)`),
  };
}
