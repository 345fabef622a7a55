import { z } from 'zod';

export const DISPLAY_NAME_LENGTH = 30;

/** Control characters, and the marks that would turn the text around her name backwards. */
const UNPRINTABLE = /[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069]/gu;

/** The name that a partner sees. */
export const displayNameSchema = z
  .string()
  .overwrite((typed) => typed.replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim())
  .min(1, 'Enter the name your friend will see')
  .max(DISPLAY_NAME_LENGTH, `Keep it to ${DISPLAY_NAME_LENGTH} characters`);
