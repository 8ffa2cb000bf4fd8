import { sql } from "drizzle-orm";
import { bigint, check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, levelColumn, timestampColumn } from "../../db/columns.ts";
import { clubs, courts } from "../clubs/tables.ts";
import { FORMATS } from "../games/tables.ts";

/** Dates and `time` are the club's wall-clock values, so instances follow daylight-saving changes. */
export const schedules = pgTable(
  "schedules",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    courtId: uuid()
      .notNull()
      .references(() => courts.id),
    /** 0 is Sunday. */
    weekday: integer().notNull(),
    time: text().notNull(),
    durationMin: integer().notNull(),
    levelMin: levelColumn().notNull(),
    levelMax: levelColumn().notNull(),
    format: text({ enum: FORMATS }).notNull(),
    feeAmount: bigint({ mode: "number" }),
    startDate: date().notNull(),
    until: date().notNull(),
    /** The first occurrence that has been neither created nor skipped. */
    nextDate: date().notNull(),
    createdAt: timestampColumn().notNull(),
    endedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.clubId),
    index()
      .on(table.nextDate)
      .where(sql`${table.endedAt} is null and ${table.nextDate} <= ${table.until}`),
    check("schedules_weekday_range", sql`${table.weekday} between 0 and 6`),
    check("schedules_level_order", sql`${table.levelMin} <= ${table.levelMax}`),
  ],
);

export type ScheduleRow = typeof schedules.$inferSelect;
