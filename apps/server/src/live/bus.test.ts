import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { PATIENTLY } from '../../test/suite';
import { openDatabase } from '../db/database';
import { openBus } from './bus';
import type { LiveEvent } from './events';

const database = await createTestDatabase();
const db = openDatabase(database.url);
afterAll(() => db.close().then(() => database.drop()));

async function connectedBus() {
  const heard: LiveEvent[] = [];
  const onConnect = vi.fn();
  const bus = openBus(db, { onEvent: (event) => heard.push(event), onConnect }, { warn: vi.fn() });
  onTestFinished(() => bus.close());
  await expect.poll(() => onConnect, PATIENTLY).toHaveBeenCalled();
  return { bus, heard };
}

function changeTo(accounts: number): LiveEvent {
  return { kind: 'change', change: { invitees: Array.from({ length: accounts }, () => randomUUID()) } };
}

test('an event that is too long to cross does not take the others with it', async () => {
  const [near, far] = [await connectedBus(), await connectedBus()];
  const [before, after] = [changeTo(150), changeTo(150)];
  for (const event of [before, changeTo(250), after]) near.bus.publish(event);
  await near.bus.close();
  await expect.poll(() => far.heard, PATIENTLY).toEqual([before, after]);
});
