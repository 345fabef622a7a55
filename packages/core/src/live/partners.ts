import { z } from 'zod';

const recentPartnerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  lastJoinedAt: z.iso.datetime(),
});
export type RecentPartner = z.infer<typeof recentPartnerSchema>;

/** The answer to `GET /v1/partners`, latest first. */
export const recentPartnersSchema = z.object({ partners: z.array(recentPartnerSchema) });

/** The body of `POST /v1/live/:id/invites`. */
export const inviteRequestSchema = z.object({ partnerId: z.uuid() });

export const inviteSchema = z.object({
  sessionId: z.string(),
  code: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  videoId: z.string(),
  videoTitle: z.string(),
  expiresAt: z.iso.datetime(),
});
export type Invite = z.infer<typeof inviteSchema>;
