import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import {
  calculateRatingDelta,
  compareChanges,
  INITIAL_RATING,
  replayResults,
  type PlayerState,
  type RatedResult,
  type RatingChange,
} from "./rules.ts";
import { playerRatings, ratingChanges } from "./tables.ts";

type ReplayStart = { id: string; clubId: string; startsAt: Date };

async function listChangesFrom(context: Context, start: ReplayStart): Promise<RatingChange[]> {
  const { rows } = await context.database.execute<RatingChange>(sql`
    select game_id as "gameId", user_id as "userId", is_win as "isWin", before, after, streak
    from ${ratingChanges}
    where club_id = ${start.clubId} and (starts_at, game_id) >= (${start.startsAt}, ${start.id})`);
  return rows;
}

async function listRatedResultsFrom(context: Context, start: ReplayStart): Promise<RatedResult[]> {
  const { rows } = await context.database.execute<RatedResult>(sql`
    select games.id as "gameId", lineup.*
    from games
    join results on results.game_id = games.id and results.outcome <> 'walkover'
    cross join lateral (
      select json_agg(user_id) filter (where side = results.winner_side) as "winnerIds",
        json_agg(user_id) filter (where side <> results.winner_side) as "loserIds"
      from signups where signups.game_id = games.id) as lineup
    where games.club_id = ${start.clubId}
      and (games.starts_at, games.id) >= (${start.startsAt}, ${start.id})
    order by games.starts_at, games.id`);
  return rows;
}

async function getStatesBefore(
  context: Context,
  start: ReplayStart,
  userIds: string[],
): Promise<Map<string, PlayerState>> {
  const { rows } = await context.database.execute<PlayerState & { userId: string }>(sql`
    select player.id as "userId", latest.after as rating, latest.streak
    from unnest(${sql.param(userIds)}::uuid[]) as player(id)
    cross join lateral (
      select after, streak from ${ratingChanges}
      where user_id = player.id and club_id = ${start.clubId}
        and (starts_at, game_id) < (${start.startsAt}, ${start.id})
      order by starts_at desc, game_id desc limit 1) as latest`);
  return new Map(rows.map(({ userId, ...state }) => [userId, state]));
}

async function deleteChanges(context: Context, changes: RatingChange[]): Promise<void> {
  await context.database.execute(sql`
    delete from ${ratingChanges}
    using json_to_recordset(${JSON.stringify(changes)}) as change("gameId" uuid, "userId" uuid)
    where game_id = change."gameId" and user_id = change."userId"`);
}

async function upsertChanges(context: Context, changes: RatingChange[]): Promise<void> {
  await context.database.execute(sql`
    insert into ${ratingChanges} (game_id, user_id, club_id, starts_at, is_win, before, after, streak)
    select games.id, change."userId", games.club_id, games.starts_at, change."isWin",
      change.before, change.after, change.streak
    from json_to_recordset(${JSON.stringify(changes)})
      as change("gameId" uuid, "userId" uuid, "isWin" boolean, before int, after int, streak int)
    join games on games.id = change."gameId"
    on conflict (game_id, user_id) do update set is_win = excluded.is_win,
      before = excluded.before, after = excluded.after, streak = excluded.streak`);
}

async function rebuildPlayerRatings(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<void> {
  await context.database
    .delete(playerRatings)
    .where(
      and(
        eq(playerRatings.clubId, clubId),
        sql`${playerRatings.userId} = any(${sql.param(userIds)})`,
      ),
    );
  await context.database.execute(sql`
    insert into ${playerRatings}
      (club_id, user_id, rating, last_change, win_count, loss_count, streak, longest_win_streak,
        form)
    select ${clubId}, user_id,
      min(after) filter (where recency = 1), min(after - before) filter (where recency = 1),
      count(*) filter (where is_win), count(*) filter (where not is_win),
      min(streak) filter (where recency = 1), greatest(max(streak), 0),
      array_agg(is_win order by recency desc) filter (where recency <= 5)
    from (
      select *, row_number() over (
        partition by user_id order by starts_at desc, game_id desc) as recency
      from ${ratingChanges}
      where club_id = ${clubId} and user_id = any(${sql.param(userIds)})) as changes
    group by user_id`);
}

/**
 * Replays the club's results from `game` onward and writes the rows that differ, so that stored
 * ratings equal a replay from 1500. The caller holds the club lock and has stored or deleted the game's result.
 */
export async function applyRatingChanges(context: Context, game: ReplayStart): Promise<void> {
  const storedChanges = await listChangesFrom(context, game);
  const results = await listRatedResultsFrom(context, game);
  const playerIds = results.flatMap(({ winnerIds, loserIds }) => [...winnerIds, ...loserIds]);
  const startStates = await getStatesBefore(context, game, [...new Set(playerIds)]);
  const { obsolete, updated } = compareChanges(storedChanges, replayResults(startStates, results));
  await deleteChanges(context, obsolete);
  await upsertChanges(context, updated);
  const affectedIds = new Set([...obsolete, ...updated].map(({ userId }) => userId));
  await rebuildPlayerRatings(context, game.clubId, [...affectedIds]);
}

/** Returns what each winner would gain, from the ratings at the start of `game`. */
export async function previewRatingDelta(
  context: Context,
  game: ReplayStart,
  { winnerIds, loserIds }: Omit<RatedResult, "gameId">,
): Promise<number> {
  const states = await getStatesBefore(context, game, [...winnerIds, ...loserIds]);
  const getRating = (userId: string): number => states.get(userId)?.rating ?? INITIAL_RATING;
  return calculateRatingDelta(winnerIds.map(getRating), loserIds.map(getRating));
}
