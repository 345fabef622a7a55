import { aLog } from '@coach/core/test/records';
import { parse } from 'papaparse';
import { historyCsv } from './history-csv';

const firstRow = (csv: string) => parse<Record<string, string>>(csv, { header: true }).data[0];

const log = aLog({
  reps: 12,
  weight: { amount: 7.5, unit: 'lb' },
  weightKg: 3.402,
  notes: 'Très "dur", mais\nbien; ça va',
});

test('a log comes back from the file as she wrote it', () => {
  const csv = historyCsv([log], false);
  expect(csv.startsWith('\ufeff"Date","Workout"')).toBe(true);
  expect(firstRow(csv)).toMatchObject({
    Date: '2027-01-04',
    Minutes: '30',
    'Weight lifted': '7.5',
    Unit: 'lb',
    Notes: log.notes,
  });
});

test('where decimals take a comma, semicolons part the columns', () => {
  expect(historyCsv([log], true)).toContain('"7,5";"lb";"3,402"');
});

test.each(['=1+1', '+44 20', '-2 reps', '@home', ' =1+1', '=SUM(A1)\nand more'])('%j stays text', (notes) => {
  expect(firstRow(historyCsv([aLog({ notes })], false))?.Notes).toBe(`'${notes}`);
});
