import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { conversations, messages } from "../chat/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";

export const proposals = pgTable(
  "proposals",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    messageId: uuid()
      .notNull()
      .unique("proposals_message_id_unique")
      .references(() => messages.id, { onDelete: "cascade" }),
    /** The proposer, then their partner in doubles. */
    fromIds: uuid().array().notNull(),
    toIds: uuid().array().notNull(),
    /** Start times in ascending order. */
    options: timestampColumn().array().notNull(),
    /** The option whose passing clients have yet to be told of. Null once answered or expired. */
    nextOption: timestampColumn(),
    durationMin: integer().notNull(),
    /** The status expired follows from `options` and the clock. */
    state: text({ enum: ["pending", "accepted", "declined"] })
      .notNull()
      .default("pending"),
    chosenTime: timestampColumn(),
    gameId: uuid().references(() => games.id, { onDelete: "set null" }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.gameId),
    index().on(table.conversationId),
    index().on(table.nextOption),
  ],
);

export type ProposalRow = typeof proposals.$inferSelect;
