import pg from 'pg';
import { withConnection } from '../apps/server/src/db/connection';

export const DEV_DATABASE_URL = 'postgres://localhost/coach_dev';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, that cannot run in the database it is about. */
export async function administer(databaseUrl: string, statement: (name: string) => string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await withConnection(siblingUrl(databaseUrl, 'postgres'), (client) => client.query(statement(name)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withConnection(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    await administer(databaseUrl, (name) => `create database ${name}`);
  }
}
