import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, readDraft } from './log-draft';
import { UNITS } from './weight';

const blank = draftOf({ effort: 7 }, 'kg');

test('an effort is all that she has to give', () => {
  expect(readDraft(blank, 'kg').answer).toEqual({ completed: true, effort: 7 });
  expect(readDraft({ ...blank, effort: undefined }, 'kg').answer).toBeUndefined();
});

test.each([
  ['7,5', 'kg', { amount: 7.5, unit: 'kg' }, 7.5],
  [' 7.5 KG ', 'kg', { amount: 7.5, unit: 'kg' }, 7.5],
  ['15', 'lb', { amount: 15, unit: 'lb' }, 6.804],
  ['15lbs', 'kg', { amount: 15, unit: 'lb' }, 6.804],
] as const)('%j in a %s field', (text, unit, weight, weightKg) => {
  expect(readDraft({ ...blank, weight: text }, unit).answer).toMatchObject({ weight, weightKg });
});

test.each([
  ['weight', 'heavy', 'Enter a number'],
  ['weight', '1,250', 'two decimals'],
  ['weight', '451', 'up to 450 kg'],
  ['reps', '2.5', 'whole number'],
  ['reps', '10000', 'up to 9999'],
  ['notes', 'a'.repeat(1001), 'these have 1001'],
] as const)('a bad %s blocks the answer and says why (%#)', (field, text, why) => {
  const { answer, problems } = readDraft({ ...blank, [field]: text }, 'kg');
  expect(answer).toBeUndefined();
  expect(problems[field]).toContain(why);
});

test('a weight never drifts, however often she saves it again in either unit', () => {
  const unit = fc.constantFrom(...UNITS);
  fc.assert(
    fc.property(fc.nat(45_000), unit, fc.array(unit), (hundredths, typedIn, reopenedIn) => {
      const typed = String(hundredths / 100);
      let answer = readDraft({ ...blank, weight: typed }, typedIn).answer!;
      for (const shownIn of reopenedIn)
        answer = readDraft(draftOf(answer, shownIn), shownIn, answer.weight).answer!;
      expect(draftOf(answer, typedIn).weight).toBe(typed);
    }),
  );
});
