import { videoSchema } from '../catalogue/schemas';
import { plainWords } from '../catalogue/words';
import { isRecord, lettersOf } from './json';

type Tidy = (value: unknown) => unknown;

const FIELDS = new Map(Object.keys(videoSchema.shape).map((field) => [lettersOf(field), field]));

/** Plans go by these names, so "Dumbbell" must not pass for something that she need not own. */
const EQUIPMENT_NAMES: [RegExp, string][] = [
  [/\bmats?\b/, 'mat'],
  [/\b(dumb ?b?ells?|hand weights?)\b/, 'dumbbells'],
  [/\bbands?\b/, 'band'],
  [/\bchairs?\b/, 'chair'],
];

function equipmentIn(typed: string): string[] {
  const words = plainWords(typed);
  if (words === 'none' || words === 'no equipment') return [];
  const known = EQUIPMENT_NAMES.filter(([pattern]) => pattern.test(words)).map(([, name]) => name);
  return known.length > 0 ? known : [typed.toLowerCase()];
}

const text =
  (tidy: (text: string) => unknown = String): Tidy =>
  (value) =>
    typeof value === 'string' ? tidy(value.normalize('NFC').trim()) : value;

/** "morning, high impact" is two items. */
const itemsIn = (item: unknown): unknown[] => (typeof item === 'string' ? item.split(/[,;]/) : [item]);

const list =
  (tidy: (item: string) => string | string[]): Tidy =>
  (value) =>
    Array.isArray(value)
      ? [...new Set(value.flatMap(itemsIn).flatMap(text(tidy)))].filter((item) => item !== '')
      : value;

/** Pasted text brings line breaks and no-break spaces with it. */
const oneLine = (typed: string): string => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const TIDY: Record<string, Tidy> = {
  title: text(oneLine),
  description: text(oneLine),
  category: text(plainWords),
  level: text(plainWords),
  durationSec: text((typed) => (/^\d+$/.test(typed) ? Number(typed) : typed)),
  equipment: list(equipmentIn),
  tags: list((tag) => tag.toLowerCase()),
  suits: list((limit) => plainWords(limit).replaceAll(' ', '_')),
};

/** A record as it would be if typed with care. Whatever is truly wrong is left for the schema to name. */
export function tidyRecord(record: unknown): unknown {
  if (!isRecord(record)) return record;
  const entries = Object.entries(record).map(([name, value]): [string, unknown] => {
    const field = FIELDS.get(lettersOf(name));
    return field ? [field, (TIDY[field] ?? text())(value)] : [name, value];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}
