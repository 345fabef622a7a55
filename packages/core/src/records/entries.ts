import { LIST_NAMES, LISTS, SINGLE_NAMES, type ListKind, type ListName } from './kinds';
import { NO_RECORDS, type Records } from './records';

/**
 * Records by storage key: `profile`, `logs/<id>`. A record that is gone is null.
 * With a key each, a save costs the same however long her history is, and damage stays in one record.
 */
export type Entries = Map<string, unknown>;

const kindOf = (name: ListName): ListKind<unknown> => LISTS[name];

/** The entries that `changes` touches. Records are immutable, so identity says what is new. */
export function changedEntries(records: Records, changes: Partial<Records>): Entries {
  const entries: Entries = new Map();
  for (const name of LIST_NAMES) {
    const next = changes[name];
    if (!next || next === records[name]) continue;
    const keyOf = (record: unknown): string => `${name}/${kindOf(name).idOf(record)}`;
    const dropped = new Set<unknown>(records[name]);
    for (const record of next) if (!dropped.delete(record)) entries.set(keyOf(record), record);
    for (const key of Array.from(dropped, keyOf)) if (!entries.has(key)) entries.set(key, null);
  }
  for (const name of SINGLE_NAMES) {
    const next = changes[name];
    if (next !== undefined && next !== records[name]) entries.set(name, next);
  }
  return entries;
}

/** Applies entries that have passed their schemas. What they leave alone keeps its identity. */
export function withEntries(records: Records, entries: Entries): Records {
  const next: Record<keyof Records, unknown> = { ...records };
  for (const name of LIST_NAMES) next[name] = listWithEntries(name, records[name], entries);
  for (const name of SINGLE_NAMES) if (entries.has(name)) next[name] = entries.get(name) ?? NO_RECORDS[name];
  return next as Records;
}

function listWithEntries(name: ListName, list: unknown[], entries: Entries): unknown[] {
  const kind = kindOf(name);
  const prefix = `${name}/`;
  const changed: Entries = new Map();
  for (const [key, record] of entries)
    if (key.startsWith(prefix)) changed.set(key.slice(prefix.length), record);
  if (changed.size === 0) return list;

  const kept = list.filter((record) => !changed.has(kind.idOf(record)));
  const added = [...changed.values()].filter((record) => record !== null);
  return merged(kept, added, (a, b) => kind.order(a, b));
}

/** Hermes gains nothing from a list that is already in order, so only the newcomers are sorted. */
function merged(ordered: unknown[], added: unknown[], order: (a: unknown, b: unknown) => number): unknown[] {
  const result: unknown[] = [];
  let next = 0;
  for (const record of added.sort(order)) {
    while (next < ordered.length && order(ordered[next], record) < 0) result.push(ordered[next++]);
    result.push(record);
  }
  return result.concat(ordered.slice(next));
}
