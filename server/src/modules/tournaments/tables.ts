import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { clubs } from "../clubs/tables.ts";
import { FORMATS, games } from "../games/tables.ts";
import { STAGES, type MatchPlan, type Points, type Sides } from "./rules/matches.ts";
import { TOURNAMENT_TYPES } from "./rules/settings.ts";

export const TOURNAMENT_STATUSES = ["draft", "drawn", "running", "finished", "cancelled"] as const;
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];

export const tournaments = pgTable(
  "tournaments",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    name: text().notNull(),
    type: text({ enum: TOURNAMENT_TYPES }).notNull(),
    format: text({ enum: FORMATS }).notNull(),
    /** The user ids of each entrant. The draw stores them in draw order. */
    entrants: jsonb().$type<string[][]>().notNull(),
    groupCount: integer(),
    roundCount: integer(),
    pointsPerMatch: integer(),
    isSeeded: boolean().notNull(),
    courtIds: uuid().array().notNull(),
    startsAt: timestampColumn().notNull(),
    /** The end of the last match; an estimate until the draw. */
    endsAt: timestampColumn().notNull(),
    matchDurationMinutes: integer().notNull(),
    /** Excludes byes. */
    matchCount: integer().notNull(),
    status: text({ enum: TOURNAMENT_STATUSES }).notNull().default("draft"),
    /** Counts the draws, so that a repeated redraw request is recognized. */
    drawNumber: integer().notNull().default(0),
    championEntrantIndex: integer(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.clubId, table.status, table.endsAt),
    index().on(table.clubId, table.startsAt, table.id),
    check(
      "tournaments_finished_has_champion",
      sql`(${table.status} = 'finished') = (${table.championEntrantIndex} is not null)`,
    ),
  ],
);

/** The court, time, lineup and result of a match belong to its game. A bye has no game. */
export const tournamentMatches = pgTable(
  "tournament_matches",
  {
    id: idColumn(),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    /** Counts from 0. A match depends only on matches with a lower index. */
    matchIndex: integer().notNull(),
    stage: text({ enum: STAGES }).notNull(),
    round: integer().notNull(),
    groupIndex: integer(),
    sources: jsonb().$type<MatchPlan["sources"]>().notNull(),
    sides: jsonb().$type<Sides>().notNull(),
    points: jsonb().$type<Points>(),
    gameId: uuid()
      .unique("tournament_matches_game_unique")
      .references(() => games.id, { onDelete: "cascade" }),
  },
  (table) => [unique("tournament_matches_index_unique").on(table.tournamentId, table.matchIndex)],
);

export type TournamentRow = typeof tournaments.$inferSelect;
export type MatchRow = typeof tournamentMatches.$inferSelect;
