import { subDays } from "date-fns";
import { and, between, desc, eq, ne, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import {
  createPage,
  MAX_UUID,
  parseCursor,
  timeCursorSchema,
  type Page,
} from "../../http/pagination.ts";
import { users } from "../accounts/tables.ts";
import { games } from "../games/tables.ts";
import { media } from "../media/tables.ts";
import { memberships } from "../members/tables.ts";
import type { LinkedGame, Moment } from "./schemas.ts";
import { moments } from "./tables.ts";
import { linkedGameColumn, momentViewColumns, toLinkedGame, toMoment } from "./views.ts";

/** A moment fills most of a phone screen, so a page holds fewer items than other lists. */
export const MOMENT_PAGE_SIZE = 12;
const LINKABLE_DAY_COUNT = 14;
const MAX_LINKABLE_GAME_COUNT = 20;

const selectMomentPage = definePreparedQuery((database) =>
  database
    .select(momentViewColumns)
    .from(moments)
    .innerJoin(users, eq(users.id, moments.uploaderId))
    .innerJoin(media, eq(media.id, moments.mediaId))
    .innerJoin(
      memberships,
      and(eq(memberships.clubId, moments.clubId), eq(memberships.userId, moments.uploaderId)),
    )
    .where(
      and(
        eq(moments.clubId, sql.placeholder("clubId")),
        eq(memberships.status, "active"),
        sql`(${moments.createdAt}, ${moments.id}) < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeId")})`,
        sql`${moments.uploaderId} not in (
          select blocked_id from blocks where blocker_id = ${sql.placeholder("viewerId")})`,
      ),
    )
    .orderBy(desc(moments.createdAt), desc(moments.id))
    .limit(MOMENT_PAGE_SIZE + 1)
    .prepare("select_moment_page"),
);

const selectLinkableGames = definePreparedQuery((database) =>
  database
    .select({ game: linkedGameColumn })
    .from(games)
    .where(
      and(
        eq(games.clubId, sql.placeholder("clubId")),
        ne(games.state, "cancelled"),
        between(games.startsAt, sql.placeholder("since"), sql.placeholder("now")),
      ),
    )
    .orderBy(
      sql`exists (
        select from signups where game_id = games.id and user_id = ${sql.placeholder("viewerId")}) desc`,
      desc(games.startsAt),
    )
    .limit(MAX_LINKABLE_GAME_COUNT)
    .prepare("select_linkable_games"),
);

/** Leaves out the moments of removed members and of members whom `viewer` has blocked. */
export async function listMoments(
  context: Context,
  viewer: Member,
  cursor: string | undefined,
): Promise<Page<Moment>> {
  const [beforeTime, beforeId] = parseCursor(timeCursorSchema, cursor) ?? ["infinity", MAX_UUID];
  const rows = await selectMomentPage(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    beforeTime,
    beforeId,
  });
  return createPage(rows, {
    toItem: (row) => toMoment(context, viewer, row),
    getCursor: (row) => [row.createdAt, row.id],
    pageSize: MOMENT_PAGE_SIZE,
  });
}

export async function getMoment(context: Context, viewer: Member, id: string): Promise<Moment> {
  const [row] = await context.database
    .select(momentViewColumns)
    .from(moments)
    .innerJoin(users, eq(users.id, moments.uploaderId))
    .innerJoin(media, eq(media.id, moments.mediaId))
    .where(and(eq(moments.id, id), eq(moments.clubId, viewer.clubId)));
  if (!row) {
    throw createNotFoundError("Moment", id);
  }
  return toMoment(context, viewer, row);
}

/** Lists games that started recently, with the viewer's own games first. */
export async function listLinkableGames(context: Context, viewer: Member): Promise<LinkedGame[]> {
  const now = context.clock.getNow();
  const rows = await selectLinkableGames(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    since: subDays(now, LINKABLE_DAY_COUNT),
    now,
  });
  return rows.map(({ game }) => toLinkedGame(context, viewer, game));
}
