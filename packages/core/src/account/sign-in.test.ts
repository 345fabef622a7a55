import { expect, test } from 'vitest';
import { signInCodeSchema } from './sign-in';

test.each([' 204 719\n', '204-719', '２０４７１９', '٢٠٤٧١٩', '۲۰۴۷۱۹', '२०४७१९'])(
  '%j is the code 204719',
  (typed) => {
    expect(signInCodeSchema.parse(typed)).toBe('204719');
  },
);
