import { expect, test } from 'vitest';
import { parseTypedNumber } from './typed-number';

test.each(['7.5', '7,5', ' 7,50 ', '07.5', '\u00a07.5\n', '٧٫٥', '۷٫۵', '७.५', '７．５'])(
  '%j is seven and a half',
  (text) => {
    expect(parseTypedNumber(text)).toEqual({ value: 7.5 });
  },
);

test.each([
  [',5', 0.5],
  ['7.', 7],
  ['0.125', 0.125],
])('%j is %d', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ value });
});

test.each([
  ['  ', 'empty'],
  ['1,250', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ...['.', '-3', '1e3', '0x10', '7 5', '1.2.3', 'Infinity', 'ten'].map((text) => [text, 'not_a_number']),
])('%j is refused as %s', (text, problem) => {
  expect(parseTypedNumber(text)).toEqual({ problem });
});
