import { credentialsSchema } from '@coach/core/account/sign-in';
import { z } from 'zod';

/** What the vault holds. */
export const storedSchema = z.object({
  account: credentialsSchema.extend({ email: z.string() }).nullable(),
  /** A live session in which she has a seat, until her workout begins there or she leaves. */
  lobbyId: z.string().optional(),
});
export type Stored = z.infer<typeof storedSchema>;
