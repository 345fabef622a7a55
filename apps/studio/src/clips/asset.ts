import { createHash } from 'node:crypto';
import type { Still } from '@coach/core/catalogue/move';

/** Files are named by their MD5, which a phone can check natively. */
export const assetOf = (file: Buffer): Still => ({
  md5: createHash('md5').update(file).digest('hex'),
  bytes: file.length,
});
