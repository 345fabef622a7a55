import { z } from 'zod';
import { inviteSchema } from './partners';
import { liveSessionSchema } from './session';

/** High five, strong, love and phew. */
export const REACTIONS = ['clap', 'strong', 'love', 'phew'] as const;
export type Reaction = (typeof REACTIONS)[number];

export const MAX_COUNT = 99_999;

const positionSec = z.number().min(0).max(86_400);
/** Milliseconds since 1970 on the server's clock, which a phone estimates from its probes. */
const serverTime = z.number().min(0).max(Number.MAX_SAFE_INTEGER);
const count = z.int().min(0).max(MAX_COUNT);
/** A message with an id gets an `ack`. Ids rise, so a retry is acknowledged but not relayed twice. */
const acknowledged = { id: z.int().nonnegative().optional() };
/** Rises over the whole session, the host's reconnections included. A guest ignores a lower one. */
const ordered = { seq: z.int() };

/** The host was at `positionSec` at the time `sentAt`. */
const playbackSchema = z.object({ playing: z.boolean(), positionSec, sentAt: serverTime });
export type Playback = z.infer<typeof playbackSchema>;

const partnerSchema = z.object({
  displayName: z.string(),
  status: z.enum(['active', 'paused', 'disconnected']),
  count,
});
export type Partner = z.infer<typeof partnerSchema>;

const cmd = z.object({
  type: z.literal('cmd'),
  action: z.enum(['play', 'pause', 'seek']),
  positionSec,
  sentAt: serverTime,
});
const sync = playbackSchema.extend({ type: z.literal('sync') });
/** Her running total, so a lost tap is made good by the next. */
const rep = z.object({ type: z.literal('rep'), count });
const react = z.object({ type: z.literal('react'), emoji: z.enum(REACTIONS) });
const status = z.object({ type: z.literal('status'), status: z.enum(['active', 'paused']) });

export const pingSchema = z.object({ type: z.literal('ping'), clientTime: z.number() });
const pong = z.object({ type: z.literal('pong'), clientTime: z.number(), serverTime });

/** What a phone sends to a room. `cmd` and `sync` count only from the host. */
export const phoneMessageSchema = z.discriminatedUnion('type', [
  cmd.extend(acknowledged),
  sync,
  rep.extend(acknowledged),
  react.extend(acknowledged),
  status.extend(acknowledged),
  pingSchema,
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

const snapshotSchema = z.object({
  type: z.literal('state'),
  session: liveSessionSchema,
  /** Null until the host has sent a position. */
  playback: playbackSchema.extend(ordered).nullable(),
  /** Her own count, for after a reload. */
  count,
  /** Null while the guest's seat is empty. */
  partner: partnerSchema.nullable(),
  serverTime,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** What a room sends to a phone. Nobody gets her own messages back. */
export const roomMessageSchema = z.discriminatedUnion('type', [
  snapshotSchema,
  cmd.extend(ordered),
  sync.extend(ordered),
  rep,
  react,
  status,
  z.object({ type: z.literal('join'), partner: partnerSchema }),
  z.object({ type: z.literal('leave') }),
  z.object({ type: z.literal('ack'), id: z.int() }),
  pong,
]);
export type RoomMessage = z.infer<typeof roomMessageSchema>;

/** What an account's socket sends. `invites` is always the whole list that is open to her now. */
export const accountMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('invites'), invites: z.array(inviteSchema) }),
  pong,
]);
export type AccountMessage = z.infer<typeof accountMessageSchema>;
