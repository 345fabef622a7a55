import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

const recordsSchema = z.array(z.record(z.string(), z.unknown()));

/** The records of a catalogue file just as they were written, with any fields that we do not know. */
export function readRecords(file: string): Record<string, unknown>[] {
  if (!existsSync(file)) return [];
  return recordsSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
}

function fieldText([name, value]: [string, unknown]): string {
  const start = `    ${JSON.stringify(name)}: `;
  if (name !== 'script' || !Array.isArray(value)) return start + JSON.stringify(value);
  return `${start}[\n${value.map((block) => `      ${JSON.stringify(block)}`).join(',\n')}\n    ]`;
}

function recordText(record: object): string {
  const fields = Object.entries(record).filter(([, value]) => value !== undefined);
  return `  {\n${fields.map(fieldText).join(',\n')}\n  }`;
}

/** Writes a line for each field and each block, for editing by hand. A running server never sees half a file. */
export function writeRecords(file: string, records: readonly object[]): void {
  writeFileSync(`${file}.part`, `[\n${records.map(recordText).join(',\n')}\n]\n`);
  renameSync(`${file}.part`, file);
}
