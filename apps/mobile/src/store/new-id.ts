import { nanoid } from 'nanoid/non-secure';

/** An id for one of her records. It guards nothing, and Hermes has no secure random source of its own. */
export const newId = (): string => nanoid();
