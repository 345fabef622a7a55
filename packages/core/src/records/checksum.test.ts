import { expect, test } from 'vitest';
import { z } from 'zod';
import { hashText } from '../random';
import { EMPTY_CHECKSUM } from './checksum';
import { LISTS, SINGLES } from './kinds';

test('a change to any record’s schema voids the checksums on her device', () => {
  const schemas = [...Object.values(SINGLES), ...Object.values(LISTS).map(({ schema }) => schema)];
  const described = schemas.map((schema) => z.toJSONSchema(schema, { io: 'input' }));
  expect(EMPTY_CHECKSUM).toBe(hashText(JSON.stringify(described)));
});
