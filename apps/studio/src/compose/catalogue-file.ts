import { readFileSync } from 'node:fs';
import { isRecord, parseRecords, placeOf } from '@coach/core/catalogue-file/json';
import { writeWhole } from '../write-whole';

/** The records of a catalogue file just as they were written, with any fields that we do not know. */
export function readRecords(file: string): Record<string, unknown>[] {
  const parsed = parseRecords(readFileSync(file, 'utf8'));
  if ('problems' in parsed) throw new Error(parsed.problems.join('\n'));
  return parsed.records.map((record, index) => {
    if (!isRecord(record)) throw new Error(`${placeOf(index, record)} is not a record in curly brackets`);
    return record;
  });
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

/** Writes a line for each field and each block, for editing by hand. */
export function writeRecords(file: string, records: readonly object[]): void {
  writeWhole(file, `[\n${records.map(recordText).join(',\n')}\n]\n`);
}
