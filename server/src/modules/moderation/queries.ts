import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import {
  createPage,
  MAX_UUID,
  PAGE_SIZE,
  parseCursor,
  timeCursorSchema,
  type Page,
} from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { messages } from "../chat/tables.ts";
import { moments } from "../feed/tables.ts";
import { toMedia } from "../media/service.ts";
import { media } from "../media/tables.ts";
import type { Report } from "./schemas.ts";
import { reports } from "./tables.ts";

const reporters = alias(users, "reporters");

/** The join on the author drops the reports of content that has been deleted since. */
const selectOpenReports = definePreparedQuery((database) =>
  database
    .select({
      report: reports,
      author: playerColumns,
      reporter: {
        userId: reporters.id,
        name: reporters.name,
        photoMediaId: reporters.photoMediaId,
        level: reporters.level,
      },
      text: sql<string>`coalesce(${messages.body}, ${moments.caption})`,
      media,
    })
    .from(reports)
    .leftJoin(messages, and(eq(messages.id, reports.contentId), eq(reports.contentKind, "message")))
    .leftJoin(moments, and(eq(moments.id, reports.contentId), eq(reports.contentKind, "moment")))
    .leftJoin(media, eq(media.id, sql`coalesce(${messages.mediaId}, ${moments.mediaId})`))
    .innerJoin(users, eq(users.id, sql`coalesce(${messages.senderId}, ${moments.uploaderId})`))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(
      and(
        eq(reports.clubId, sql.placeholder("clubId")),
        eq(reports.status, "open"),
        isNull(messages.deletedAt),
        sql`(${reports.createdAt}, ${reports.id}) < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeId")})`,
      ),
    )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_SIZE + 1)
    .prepare("select_open_reports"),
);

/** A report shows the one reported message, and nothing else of its conversation. */
export async function listOpenReports(
  context: Context,
  manager: Member,
  cursor: string | undefined,
): Promise<Page<Report>> {
  const [beforeTime, beforeId] = parseCursor(timeCursorSchema, cursor) ?? ["infinity", MAX_UUID];
  const rows = await selectOpenReports(context.database).execute({
    clubId: manager.clubId,
    beforeTime,
    beforeId,
  });
  return createPage(rows, {
    toItem: ({ report, author, reporter, text, media }) => ({
      id: report.id,
      contentKind: report.contentKind,
      reason: report.reason,
      reporter: author.userId === manager.userId ? null : toPlayer(context, manager, reporter),
      author: toPlayer(context, manager, author),
      text,
      media: media && toMedia(context, media),
      createdAt: formatClubTime(report.createdAt, manager.timeZone),
    }),
    getCursor: ({ report }) => [report.createdAt, report.id],
  });
}
