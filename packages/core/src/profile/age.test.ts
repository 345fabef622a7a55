import { expect, test } from 'vitest';
import { parseAge } from './age';

test.each([
  ['13', 13],
  [' 30 ', 30],
  ['30,5', 30],
  ['٤٥', 45],
  ['100', 100],
])('reads %j as %i', (typed, age) => {
  expect(parseAge(typed)).toEqual({ age });
});

test.each([
  ['', 'Enter your age'],
  ['thirty', 'Enter your age in years, like 30'],
  ['-20', 'Enter your age in years, like 30'],
  ['12.9', 'You need to be 13 or older to use this app'],
  ['101', 'Enter an age from 13 to 100'],
])('refuses %j', (typed, problem) => {
  expect(parseAge(typed)).toEqual({ problem });
});
