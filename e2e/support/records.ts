import { EMPTY_CHECKSUM, toggled } from '@coach/core/records/checksum';
import { changedEntries, withEntries, type Entries } from '@coach/core/records/entries';
import { NO_RECORDS, RECORDS_VERSION, type Records } from '@coach/core/records/records';
import { schemaAt } from '@coach/core/records/schemas';
import type { Page } from '@playwright/test';

/** MMKV's prefix for the store's keys in localStorage. */
const PREFIX = 'records\\';

/** Puts raw text under store keys before the app next starts. Later reloads leave the store alone. */
export async function seedStorage(page: Page, texts: Record<string, string>): Promise<void> {
  await page.addInitScript(
    (seed) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(seed.marker)) return;
      localStorage.setItem(seed.marker, 'yes');
      for (const [key, text] of Object.entries(seed.texts)) localStorage.setItem(seed.prefix + key, text);
    },
    { texts, prefix: PREFIX, marker: `seeded-${crypto.randomUUID()}` },
  );
}

/** Adds these records to the store before the app next starts. */
export async function seedRecords(page: Page, records: Partial<Records>): Promise<void> {
  const texts: Record<string, string> = {};
  for (const [key, record] of changedEntries(NO_RECORDS, records)) {
    texts[key] = JSON.stringify(schemaAt(key)?.parse(record));
  }
  const checksum = toggled(EMPTY_CHECKSUM, Object.entries(texts));
  await seedStorage(page, { version: String(RECORDS_VERSION), ...texts, checksum: String(checksum) });
}

/** The raw text under every store key. */
export function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate((prefix) => {
    const ours = Object.entries<string>(localStorage).filter(([key]) => key.startsWith(prefix));
    return Object.fromEntries(ours.map(([key, text]) => [key.slice(prefix.length), text]));
  }, PREFIX);
}

export async function readRecords(page: Page): Promise<Records> {
  const entries: Entries = new Map();
  for (const [key, text] of Object.entries(await readStorage(page))) {
    const schema = schemaAt(key);
    if (schema) entries.set(key, schema.parse(JSON.parse(text)));
  }
  return withEntries(NO_RECORDS, entries);
}
