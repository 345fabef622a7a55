import { z } from 'zod';
import { displayNameSchema } from '../account/display-name';
import { videoSchema } from '../catalogue/schemas';

export const ROLES = ['host', 'guest'] as const;
export type Role = (typeof ROLES)[number];

export const liveSessionSchema = z.object({
  id: z.string(),
  code: z.string(),
  hostId: z.string(),
  guestId: z.string().optional(),
  videoId: z.string(),
  /** `active` from the host's first play. `expired` when nobody joined in time. */
  state: z.enum(['waiting', 'active', 'ended', 'expired']),
  positionSec: z.number(),
  /** When the invite stops admitting a new guest. */
  expiresAt: z.iso.datetime(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

/** The body of `POST /v1/live`. */
export const hostRequestSchema = z.object({ videoId: z.string().max(200), displayName: displayNameSchema });
export type HostRequest = z.infer<typeof hostRequestSchema>;

/** The body of `POST /v1/live/join`. The code may be anything that `parseInviteCode` reads. */
export const joinRequestSchema = z.object({ code: z.string().max(500), displayName: displayNameSchema });
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** The answer to hosting, joining and rejoining. */
export const admissionSchema = z.object({
  session: liveSessionSchema,
  /** Opens this session's room, and no other, for `LIVE_TIMING.ticketMs`. */
  ticket: z.string(),
  role: z.enum(ROLES),
  /** The record as it was when the session began. Both phones cut this one, so their timelines agree. */
  video: videoSchema,
});
export type Admission = z.infer<typeof admissionSchema>;
