import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../folders';
import { connectionOptions, ignoreErrorEvents, withConnection } from './connection';

/** Runs queries, inside a transaction or outside one. */
export type Tables = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  tables: Tables;
  transaction<T>(work: (tables: Tables) => Promise<T>): Promise<T>;
  /** Migrates on the first call that reaches the database, which may come up later than the server. */
  migrated(): Promise<void>;
  answers(): Promise<boolean>;
  /** A client outside the pool, not yet connected, as LISTEN needs. */
  newClient(): pg.Client;
  close(): Promise<void>;
}

const DRIZZLE = { casing: 'snake_case' } as const;

async function migrateAlone(client: pg.Client): Promise<void> {
  // Drizzle takes no lock, and processes start together. This one is let go with the connection.
  await client.query("select pg_advisory_lock(hashtext('coach migrations'))");
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
}

export function openDatabase(url: string): Database {
  const options = connectionOptions(url);
  const pool = new pg.Pool(options);
  ignoreErrorEvents(pool);
  pool.on('connect', ignoreErrorEvents);
  let migration: Promise<void> | undefined;

  function migrated(): Promise<void> {
    migration ??= withConnection(url, migrateAlone).catch((error: unknown) => {
      migration = undefined;
      throw error;
    });
    return migration;
  }

  // Given the pool, Drizzle would never return a client whose BEGIN failed, and would reuse one that timed out.
  async function transaction<T>(work: (tables: Tables) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    try {
      const result = await drizzle(client, DRIZZLE).transaction(work);
      client.release();
      return result;
    } catch (error) {
      client.release(error instanceof DrizzleQueryError);
      throw error;
    }
  }

  async function answers(): Promise<boolean> {
    try {
      await migrated();
      await pool.query('select 1');
      return true;
    } catch {
      return false;
    }
  }

  return {
    tables: drizzle(pool, DRIZZLE),
    transaction,
    migrated,
    answers,
    newClient: () => new pg.Client(options),
    close: () => pool.end(),
  };
}
