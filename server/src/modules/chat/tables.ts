import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";
import { media } from "../media/tables.ts";

export const CONVERSATION_KINDS = ["club", "game", "private"] as const;

export const MESSAGE_TYPES = ["text", "photo", "video", "voice", "proposal"] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/** A row is created on first use. Club and game members derive from memberships and signups. */
export const conversations = pgTable(
  "conversations",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    kind: text({ enum: CONVERSATION_KINDS }).notNull(),
    gameId: uuid()
      .unique("conversations_game_unique")
      .references(() => games.id, { onDelete: "cascade" }),
    /** The sorted members of a private conversation. */
    participantIds: uuid().array(),
    /** The `sequence` of the newest message. */
    lastSequence: integer().notNull().default(0),
    /** Increases with every change to a message. The row lock makes it follow commit order. */
    revision: integer().notNull().default(0),
    lastActivityAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("conversations_club_unique")
      .on(table.clubId)
      .where(sql`${table.kind} = 'club'`),
    unique("conversations_participants_unique").on(table.participantIds, table.clubId),
    index().using("gin", table.participantIds),
    check("conversations_game_kind", sql`(${table.kind} = 'game') = (${table.gameId} is not null)`),
    check(
      "conversations_private_kind",
      sql`(${table.kind} = 'private') = (${table.participantIds} is not null)`,
    ),
  ],
);

/** A deleted message keeps its row, without content, so that clients learn of the deletion. */
export const messages = pgTable(
  "messages",
  {
    id: idColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    /** Counts from 1 within the conversation, without gaps. */
    sequence: integer().notNull(),
    /** The conversation's revision at this message's last change. */
    revision: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: MESSAGE_TYPES }).notNull(),
    body: text().notNull(),
    mediaId: uuid().references(() => media.id, { onDelete: "set null" }),
    /** Loudness samples of a voice message, from 0 to 100. */
    waveform: smallint().array(),
    replyToId: uuid(),
    createdAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    unique("messages_sequence_unique").on(table.conversationId, table.sequence),
    index().on(table.conversationId, table.revision),
    index().on(table.senderId),
    index()
      .on(table.mediaId)
      .where(sql`${table.mediaId} is not null`),
    index()
      .on(table.replyToId)
      .where(sql`${table.replyToId} is not null`),
  ],
);

export const readMarks = pgTable(
  "read_marks",
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastReadSequence: integer().notNull().default(0),
    lastReadAt: timestampColumn(),
    /** Until this time the user has the conversation on screen and gets no notification of it. */
    openUntil: timestampColumn(),
    isMuted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId, table.lastReadAt),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
