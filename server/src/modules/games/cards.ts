import { sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { getClubMonth, shiftMonth } from "../monthly-work/months.ts";
import { isInSuggestionWindow } from "./rules.ts";
import type { GameCard } from "./schemas.ts";
import { gameViewColumns, toGame, type GameViewRow } from "./views.ts";

/** Selects a `GameCardRow` from `games`. The query takes the values of `getCardParameters`. */
export const gameCardColumns = {
  ...gameViewColumns,
  weather: sql<GameCard["weather"]>`(
    select json_build_object(
      'condition', condition, 'temperatureCelsius', round(temperature_celsius),
      'rainProbabilityPercent', round(rain_probability_percent), 'windSpeedKph', round(wind_speed_kph))
    from weather_forecasts as forecast join clubs using (latitude, longitude)
    where clubs.id = games.club_id and forecast.starts_at <= games.starts_at
      and forecast.starts_at > games.starts_at - interval '1 hour'
    limit 1)`,
  awards: sql<GameCard["awards"]>`(
    select coalesce(json_agg(
      json_build_object('userId', user_id, 'category', category) order by category), '[]')
    from awards join signups using (user_id)
    where game_id = games.id and awards.club_id = games.club_id
      and month = ${sql.placeholder("awardMonth")})`,
};

export type GameCardRow = GameViewRow & Pick<GameCard, "weather" | "awards">;

type CardParameters = { clubId: string; viewerId: string; now: Date; awardMonth: string };

export function getCardParameters(context: Context, viewer: Member): CardParameters {
  const now = context.clock.getNow();
  const awardMonth = shiftMonth(getClubMonth(now, viewer.timeZone), -1);
  return { clubId: viewer.clubId, viewerId: viewer.userId, now, awardMonth };
}

export function toGameCard(context: Context, viewer: Member, row: GameCardRow): GameCard {
  const game = toGame(context, viewer, row);
  const isUpcoming = game.status === "open" || game.status === "full";
  return {
    isSuggested: game.isFitForViewer && isInSuggestionWindow(row, context.clock.getNow()),
    weather: isUpcoming ? row.weather : null,
    awards: row.awards,
    ...game,
  };
}
