import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { loadMove, selectIds } from './load';
import { readMoveTable } from './table';

const LONGEST_CUE = 28;
const table = readMoveTable();

describe('every move', () => {
  it.each(table)('$id has short cues and instructions that suit either side', async ({ id }) => {
    const { cues, instructions } = await loadMove(id);
    expect([2, 3]).toContain(cues.length);
    expect([3, 4, 5]).toContain(instructions.length);
    expect(cues.filter((cue) => cue.length > LONGEST_CUE || cue.endsWith('.'))).toEqual([]);
    expect(instructions.filter((step) => !step.endsWith('.'))).toEqual([]);
    expect([...cues, ...instructions].join(' ')).not.toMatch(/\b(left|right)\b|!/i);
  });

  it('that has a file has a row in the table', () => {
    const categories = new Set(table.map(({ category }) => category));
    const files = [...categories].flatMap((category) => readdirSync(join(import.meta.dirname, category)));
    expect(files.sort()).toEqual(table.map(({ id }) => `${id.replaceAll('_', '-')}.ts`).sort());
  });
});

describe('naming moves', () => {
  it('takes a file name or any letter case for an id', () => {
    expect(selectIds(['Step-Touch', 'step_touch', 'v-step'])).toEqual(['step_touch', 'v_step']);
  });

  it('says which names it does not know', () => {
    expect(() => selectIds(['step_touch', 'moonwalk'])).toThrow('moves.csv has no move called moonwalk.');
  });
});
