import { EMPTY_CHECKSUM, toggled } from '@coach/core/records/checksum';
import type { Entries } from '@coach/core/records/entries';
import { nameAt } from '@coach/core/records/kinds';
import { RECORDS_VERSION } from '@coach/core/records/records';
import { schemaAt } from '@coach/core/records/schemas';
import type { KeyValueStorage } from '@/services/data';
import { newId } from './new-id';
import { writeAll, type Write } from './write-all';

const VERSION = 'version';
/** Written last by every change, so that another tab sees a change whole. */
const REVISION = 'revision';
/** Of records that all passed their schemas. While it holds, a launch need not check years of them again. */
const CHECKSUM = 'checksum';
const ASIDE = 'aside/';

/** Her records as text in storage: parses what it reads and checks what it writes. */
export class StoredEntries {
  /** The text of each record as this copy of the app last saw it. */
  private readonly seen = new Map<string, string>();
  private seenChecksum = EMPTY_CHECKSUM;
  private seenRevision: string | undefined | null = null;
  private readonly unreadable = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  isFromNewerApp(): boolean {
    return Number(this.storage.read(VERSION)) > RECORDS_VERSION;
  }

  hasNews(): boolean {
    return this.storage.read(REVISION) !== this.seenRevision;
  }

  /** The records that could not be read and still lie under their own keys. */
  unreadableKeys(): string[] {
    return [...this.unreadable];
  }

  /** The entries that have changed since the last read or write: at first, all of them. */
  readNews(): Entries {
    const news: Write[] = [];
    this.seenRevision = this.storage.read(REVISION);
    for (const key of new Set([...this.seen.keys(), ...this.storage.keys()])) {
      const text = nameAt(key) && this.storage.read(key);
      if (text !== this.seen.get(key)) news.push([key, text]);
    }
    return this.see(news, this.checksumAfter(news));
  }

  /** Writes all of the entries or throws. Gives those that made a difference, as they will be read back. */
  write(entries: Entries): Entries {
    const writes = Array.from(entries, ([key, record]): Write => {
      return [key, record === null ? undefined : JSON.stringify(schemaAt(key)?.parse(record))];
    }).filter(([key, text]) => text !== this.seen.get(key));
    if (writes.length === 0) return new Map();

    const copiesAside = writes
      .filter(([key]) => this.unreadable.has(key))
      .map(([key]): Write => [`${ASIDE}${key}/${newId()}`, this.seen.get(key)]);
    const checksum = this.checksumAfter(writes);
    const leavesUnreadable = copiesAside.length < this.unreadable.size;
    // Removals come last: if the app dies halfway, she has a record too many and never one too few.
    writeAll(this.storage, [
      [VERSION, String(RECORDS_VERSION)],
      ...copiesAside,
      ...writes.filter(([, text]) => text !== undefined),
      ...writes.filter(([, text]) => text === undefined),
      [CHECKSUM, leavesUnreadable ? undefined : String(checksum)],
      [REVISION, newId()],
    ]);

    this.seenRevision = this.storage.read(REVISION);
    return this.see(writes, checksum);
  }

  /** The revision goes last, or another tab would keep what went after it, and could write it back. */
  erase(): void {
    for (const key of this.storage.keys()) if (key !== REVISION) this.storage.remove(key);
    this.storage.clear();
  }

  private checksumAfter(changes: Write[]): number {
    const replaced = changes.map(([key]): Write => [key, this.seen.get(key)]);
    return toggled(toggled(this.seenChecksum, replaced), changes);
  }

  private see(changes: Write[], checksum: number): Entries {
    this.seenChecksum = checksum;
    for (const [key, text] of changes) {
      if (text === undefined) this.seen.delete(key);
      else this.seen.set(key, text);
    }
    const isChecked = this.storage.read(CHECKSUM) === String(checksum);
    return new Map(changes.map(([key, text]) => [key, this.parse(key, text, isChecked)]));
  }

  private parse(key: string, text: string | undefined, isChecked: boolean): unknown {
    this.unreadable.delete(key);
    if (text === undefined) return null;
    try {
      const record: unknown = JSON.parse(text);
      return isChecked ? record : schemaAt(key)?.parse(record);
    } catch {
      this.unreadable.add(key);
      return null;
    }
  }
}
