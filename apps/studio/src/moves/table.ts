import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { moveFactsSchema, type MoveFacts } from '@coach/core/catalogue/move';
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

const listIn = (cell = ''): string[] => cell.split(';').filter((item) => item !== '' && item !== 'none');

function factsOf(row: Row): MoveFacts {
  const facts = moveFactsSchema.safeParse({
    ...row,
    equipment: listIn(row.equipment),
    roles: listIn(row.roles),
    balance: row.balance === '1',
    excludedBy: LIMITS.filter((limit) => row[EXCLUSION_COLUMNS[limit]] === '1'),
    ...(row.rep_sec ? { repSec: Number(row.rep_sec) } : {}),
    ...(row.easier_id ? { easierId: row.easier_id } : {}),
  });
  if (!facts.success) throw new Error(`moves.csv, move "${row.id ?? ''}":\n${z.prettifyError(facts.error)}`);
  return facts.data;
}

/** The facts of every move, in the order of `moves.csv`. */
export function readMoveTable(): MoveFacts[] {
  const text = readFileSync(TABLE_FILE, 'utf8');
  const table = Papa.parse<Row>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  });
  return table.data.map(factsOf);
}
