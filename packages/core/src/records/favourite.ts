import { z } from 'zod';

export const favouriteSchema = z.object({ videoId: z.string().min(1), addedAt: z.iso.datetime() });
export type Favourite = z.infer<typeof favouriteSchema>;
