import { expect, test } from 'vitest';
import { z } from 'zod';
import { hashText } from '../random';
import { EMPTY_CHECKSUM } from './checksum';
import { SCHEMAS } from './schemas';

test('a change to any record’s schema voids the checksums on her device', () => {
  const described = Object.values(SCHEMAS).map((schema) => z.toJSONSchema(schema, { io: 'input' }));
  expect(EMPTY_CHECKSUM).toBe(hashText(JSON.stringify(described)));
});
