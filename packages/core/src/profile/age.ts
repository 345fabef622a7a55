import { parseTypedNumber } from '../typed-number';
import { AGE } from './profile';

type TypedAge = { age: number; problem?: undefined } | { age?: undefined; problem: string };

export function parseAge(typed: string): TypedAge {
  const number = parseTypedNumber(typed);
  if ('problem' in number) {
    return { problem: number.problem === 'empty' ? 'Enter your age' : 'Enter your age in years, like 30' };
  }
  const age = Math.floor(number.value);
  if (age < AGE.min) return { problem: `You need to be ${AGE.min} or older to use this app` };
  if (age > AGE.max) return { problem: `Enter an age from ${AGE.min} to ${AGE.max}` };
  return { age };
}
