import { eq } from "drizzle-orm";
import ical, { ICalEventStatus } from "ical-generator";
import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/errors.ts";
import type { Language } from "../../i18n/languages.ts";
import { getTranslator } from "../../i18n/translate.ts";
import { calculateSignature, isSignatureValid } from "../../lib/signing.ts";
import { clubs, courts } from "../clubs/tables.ts";
import { getGameLink } from "./notifications.ts";
import { games } from "./tables.ts";

function getSignedValue(gameId: string): string {
  return `calendar:${gameId}`;
}

/** The phone's calendar sends no bearer token, so the address carries a signature. */
export function createCalendarUrl(context: Context, gameId: string, language: Language): string {
  const { PUBLIC_URL, SIGNING_SECRET } = context.config;
  const signature = calculateSignature(SIGNING_SECRET, getSignedValue(gameId));
  const query = new URLSearchParams({ language, signature });
  return `${PUBLIC_URL}/games/${gameId}/calendar.ics?${query}`;
}

/** The event names the club and the court, and no player. */
export async function createCalendarFile(
  context: Context,
  gameId: string,
  { language, signature }: { language: Language; signature: string },
): Promise<string> {
  const [row] = await context.database
    .select({ game: games, clubName: clubs.name, courtName: courts.name })
    .from(games)
    .innerJoin(clubs, eq(clubs.id, games.clubId))
    .innerJoin(courts, eq(courts.id, games.courtId))
    .where(eq(games.id, gameId));
  if (!row || !isSignatureValid(context.config.SIGNING_SECRET, getSignedValue(gameId), signature)) {
    throw createNotFoundError("Game", gameId);
  }
  const { game, clubName, courtName } = row;
  const t = getTranslator(language);
  const calendar = ical({ prodId: { company: "Netcord", product: "Netcord" } });
  calendar.createEvent({
    id: game.id,
    stamp: context.clock.getNow(),
    start: game.startsAt,
    end: game.endsAt,
    summary: t(`games.calendarTitle.${game.format}`, { clubName }),
    location: t("games.calendarLocation", { clubName, courtName }),
    url: context.config.PUBLIC_URL + getGameLink(game),
    status: game.state === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
