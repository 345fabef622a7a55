import { expect, test } from 'vitest';
import { parseMoveTable } from './table';

const JACK = {
  id: 'jumping_jack',
  name: 'Jumping jack',
  category: 'cardio',
  level: 'intermediate',
  position: 'standing',
  impact: 'high',
  equipment: 'none',
  pattern: 'jump',
  focus: 'full',
  sides: 'both',
  mode: 'time',
  rep_sec: '',
  roles: 'main',
  balance: '0',
  excl_pregnancy: '1',
  excl_early_postpartum: '0',
  excl_knee: '0',
  excl_wrist: '0',
  excl_lower_back: '0',
  excl_no_jumping: '1',
  excl_osteoporosis: '0',
  easier_id: 'step_jack',
};

const tableOf = (row: object) => `${Object.keys(row).join()}\n${Object.values(row).join()}\n`;
const TABLE = tableOf(JACK);

test.each([
  ['plain', TABLE],
  ['with a byte order mark and Windows line ends', `\ufeff${TABLE.replaceAll('\n', '\r\n')}`],
  ['with spaces after its commas', TABLE.replaceAll(',', ', ')],
  ['with capitals in its header', TABLE.replace(/.*/, (header) => header.toUpperCase())],
])('a table is read %s', (_, text) => {
  expect(parseMoveTable(text)).toMatchObject([
    { id: 'jumping_jack', equipment: [], excludedBy: ['no_jumping', 'pregnant'], easierId: 'step_jack' },
  ]);
});

test('a table with mixed line ends keeps every row', () => {
  const [header, row] = TABLE.split('\n');
  expect(parseMoveTable(`${header}\r\n${row}\n${row}\r\n${row}\r\n`)).toHaveLength(3);
});

test.each(['x', 'TRUE', '1.0', ''])('an exclusion written as "%s" is refused, not dropped', (cell) => {
  expect(() => parseMoveTable(tableOf({ ...JACK, excl_pregnancy: cell }))).toThrow(
    `move "jumping_jack":\nexcl_pregnancy is "${cell}": write 0 or 1`,
  );
});

test.each(['excl_pregnancy', 'equipment', 'rep_sec', 'easier_id'])(
  'a renamed %s column is refused',
  (column) => {
    expect(() => parseMoveTable(TABLE.replace(column, 'other'))).toThrow(`${column} is missing`);
  },
);

test('a table with no rows is refused', () => {
  expect(() => parseMoveTable(Object.keys(JACK).join())).toThrow('has no moves');
});
