import { z } from 'zod';
import { withLatinDigits } from '../typed-number';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

const NOT_AN_ADDRESS = 'Enter an e-mail address, like name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

/** A code copied from a mail often brings spaces with it. */
export const signInCodeSchema = z
  .string()
  .overwrite((typed) => withLatinDigits(typed.normalize('NFKC')).replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^[0-9]{${SIGN_IN_CODE.digits}}$`),
    `Enter the ${SIGN_IN_CODE.digits} digits from the e-mail`,
  );

/** The body of `POST /v1/auth/code`. */
export const codeRequestSchema = z.object({ email: emailSchema });

/** The body of `POST /v1/auth/verify`. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const credentialsSchema = z.object({ token: z.string().min(1), accountId: z.string().min(1) });
export type Credentials = z.infer<typeof credentialsSchema>;
