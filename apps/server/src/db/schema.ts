import type { Video } from '@coach/core/catalogue/video';
import type { Partner, Snapshot } from '@coach/core/live/messages';
import type { Role } from '@coach/core/live/session';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// After a change here: npm run migration --workspace @coach/server -- --name <what it does>

const moment = () => timestamp({ withTimezone: true }).notNull();
const account = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
const session = () =>
  uuid()
    .notNull()
    .references(() => liveSessions.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: moment(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment(),
});

export const tokens = pgTable(
  'tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    hash: text().notNull().unique(),
    accountId: account(),
    expiresAt: moment(),
  },
  (table) => [index('tokens_by_account').on(table.accountId)],
);

export const budgets = pgTable('budgets', {
  key: text().primaryKey(),
  spent: integer().notNull(),
  expiresAt: moment(),
});

export const liveSessions = pgTable(
  'live_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    hostId: account(),
    videoId: text().notNull(),
    durationSec: integer().notNull(),
    /** The record as it was when the session began, whatever the catalogue says since. */
    video: jsonb().$type<Video>().notNull(),
    /** Counts the sockets ever opened to the room, so that each has a number above all before it. */
    connections: integer().notNull().default(0),
    createdAt: moment(),
    inviteExpiresAt: moment(),
    expiresAt: moment(),
  },
  (table) => [index('live_sessions_by_host').on(table.hostId)],
);

export const seats = pgTable(
  'seats',
  {
    sessionId: session(),
    role: text().$type<Role>().notNull(),
    accountId: account(),
    displayName: text().notNull(),
    /** The socket that wrote the rest of this row. An older one may not overwrite it. */
    connection: integer().notNull().default(0),
    status: text().$type<Partner['status']>().notNull().default('disconnected'),
    count: integer().notNull().default(0),
    playback: jsonb().$type<Snapshot['playback']>(),
    hasPlayed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.role] }),
    index('seats_by_account').on(table.accountId),
  ],
);

/** Two rows for each pair: each holds the name by which one knows the other. */
export const partners = pgTable(
  'partners',
  {
    accountId: account(),
    partnerId: account(),
    displayName: text().notNull(),
    firstSessionId: uuid().notNull(),
    lastJoinedAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.partnerId] }),
    index('partners_by_partner').on(table.partnerId),
  ],
);

export const invites = pgTable('invites', { accountId: account(), sessionId: session() }, (table) => [
  primaryKey({ columns: [table.accountId, table.sessionId] }),
  index('invites_by_session').on(table.sessionId),
]);
