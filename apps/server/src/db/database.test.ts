import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { times } from '../../test/suite';
import { proxyTo } from '../../test/tcp-proxy';
import { loggedError } from '../errors';
import { MIGRATIONS_DIR } from '../folders';
import { openDatabase } from './database';

const database = await createTestDatabase();
const network = await proxyTo(database.url);
afterAll(() => network.close().then(() => database.drop()));

function open() {
  const db = openDatabase(network.url);
  onTestFinished(() => db.close());
  return db;
}

test('servers that start together run each migration once', async () => {
  await times(6, () => open().migrated());
  const files = (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith('.sql'));
  expect(await database.query('table drizzle.__drizzle_migrations')).toHaveLength(files.length);
});

test('a database that comes up after the server is taken into use', async () => {
  const db = open();
  network.cut();
  expect(await db.answers()).toBe(false);
  network.mend();
  expect(await db.answers()).toBe(true);
});

test('transactions that lose their connection do not use up the pool', async () => {
  const db = open();
  for (let lost = 0; lost < 12; lost++) {
    expect(await db.answers()).toBe(true);
    network.cut();
    await expect(db.transaction((tables) => tables.execute(sql`select 1`))).rejects.toThrow();
    network.mend();
  }
});

test("a failed query's values stay out of the log", async () => {
  const failure = await open()
    .tables.execute(sql`select from nowhere where email = ${'her@example.com'}`)
    .then(String, loggedError);
  expect(failure).toMatchObject({ message: 'relation "nowhere" does not exist' });
  expect(JSON.stringify(failure)).not.toContain('her@example.com');
});
