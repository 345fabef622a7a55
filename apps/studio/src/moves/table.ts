import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MoveFacts } from '@coach/core/catalogue/move';
import { moveFactsSchema } from '@coach/core/catalogue/schemas';
import { LIMITS, type Limit } from '@coach/core/profile/fit';
import Papa from 'papaparse';
import { z } from 'zod';

const TABLE_FILE = join(import.meta.dirname, '../../moves.csv');

const EXCLUSION_COLUMNS: Record<Limit, string> = {
  no_jumping: 'excl_no_jumping',
  knees: 'excl_knee',
  wrists: 'excl_wrist',
  lower_back: 'excl_lower_back',
  low_bone_density: 'excl_osteoporosis',
  pregnant: 'excl_pregnancy',
  postpartum: 'excl_early_postpartum',
};

type Row = Record<string, string | undefined>;

const listIn = (cell: string): string[] => cell.split(';').filter((item) => item !== '' && item !== 'none');

function factsOf(row: Row): MoveFacts {
  function refuse(reason: string): never {
    throw new Error(`moves.csv, move "${row.id ?? ''}":\n${reason}`);
  }
  const cell = (column: string): string => row[column] ?? refuse(`${column} is missing`);
  // Reading anything else as 0 would give the move to a woman who should avoid it.
  const flag = (column: string): boolean =>
    /^[01]$/.test(cell(column))
      ? cell(column) === '1'
      : refuse(`${column} is "${cell(column)}": write 0 or 1`);

  const facts = moveFactsSchema.safeParse({
    ...row,
    equipment: listIn(cell('equipment')),
    roles: listIn(cell('roles')),
    balance: flag('balance'),
    excludedBy: LIMITS.filter((limit) => flag(EXCLUSION_COLUMNS[limit])),
    ...(cell('rep_sec') ? { repSec: Number(row.rep_sec) } : {}),
    ...(cell('easier_id') ? { easierId: row.easier_id } : {}),
  });
  return facts.data ?? refuse(z.prettifyError(facts.error));
}

export function parseMoveTable(text: string): MoveFacts[] {
  const { data: rows } = Papa.parse<Row>(text.replace(/\r\n?/g, '\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  });
  // A render deletes the clips of every move that the table lacks.
  if (rows.length === 0) throw new Error('moves.csv has no moves.');
  return rows.map(factsOf);
}

/** The facts of every move, in the order of `moves.csv`. */
export const readMoveTable = (): MoveFacts[] => parseMoveTable(readFileSync(TABLE_FILE, 'utf8'));
