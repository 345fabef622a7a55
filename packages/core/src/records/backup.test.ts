import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRecords } from '../../test/any-records';
import { readBackup, writeBackup } from './backup';
import { NO_RECORDS } from './records';
import { restore } from './restore';

const VERSION_1 = readFileSync(new URL('../../test/fixtures/backup-v1.json', import.meta.url), 'utf8');

const read = (text: string) => readBackup({ bytes: text.length, text: () => Promise.resolve(text) });

async function problemOf(text: string) {
  const result = await read(text);
  return 'problem' in result ? result.problem : undefined;
}

test('back up, delete all and restore gives equal records', async () => {
  await fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const result = await read(writeBackup(records, new Date(0)));
      expect('backup' in result && restore(NO_RECORDS, result.backup.records).records).toEqual(records);
    }),
  );
});

test('a version 1 backup opens with nothing lost', async () => {
  expect(await read(VERSION_1)).toMatchObject({ backup: JSON.parse(VERSION_1) as object });
});

test('a backup saved again on Windows reads the same', async () => {
  expect(await read(`\ufeff${VERSION_1.replaceAll('\n', '\r\n')}`)).toEqual(await read(VERSION_1));
});

test.each([
  ['an empty file', '', 'empty'],
  ['her CSV', '"Date","Workout"\r\n', 'isn’t a backup'],
  ['other JSON', '{"version":1}', 'isn’t a backup'],
  ['null', 'null', 'isn’t a backup'],
  ['a file cut short', VERSION_1.slice(0, 900), 'incomplete'],
  ['a newer version', '{"format":"coach-backup","version":2}', 'newer version'],
  ['a bad field', VERSION_1.replace(/"effort": \d+/, '"effort": 11'), 'damaged at records.logs.0.effort'],
])('%s is refused with its cause', async (_, text, cause) => {
  expect(await problemOf(text)).toContain(cause);
});

test('an oversized file is refused unread', async () => {
  const film = { bytes: 900e6, text: () => Promise.reject(new Error('read')) };
  expect(await readBackup(film)).toEqual({
    problem: 'That file is too large to be a backup: the limit is 20 MB.',
  });
});
