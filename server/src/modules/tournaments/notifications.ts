import type { Context } from "../../context.ts";
import type { Language } from "../../i18n/languages.ts";
import { formatGameTime } from "../../i18n/translate.ts";
import { groupByKey } from "../../lib/collections.ts";
import { toPlayer } from "../accounts/players.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { sendNotifications, type NotificationInput } from "../notifications/send.ts";
import {
  findNextMatch,
  listEntrantPlayers,
  listMatchUserIds,
  type BookedMatch,
  type TournamentState,
} from "./state.ts";

function sendTournamentNotifications(
  context: Context,
  { id, clubId, name }: TournamentState,
  input: Pick<NotificationInput, "userIds" | "deduplicationKey"> & {
    getBody: (...parameters: Parameters<NotificationInput["getText"]>) => string;
  },
): Promise<void> {
  return sendNotifications(context, {
    kind: "tournament",
    clubId,
    link: `/${clubId}/tournament/${id}`,
    userIds: input.userIds,
    deduplicationKey: input.deduplicationKey,
    getText: (t, language) => ({ title: name, body: input.getBody(t, language) }),
  });
}

function describeSlot(
  tournament: TournamentState,
  { game }: BookedMatch,
  language: Language,
): { time: string; court: string } {
  return {
    time: formatGameTime(game.startsAt, tournament.timeZone, language),
    court: tournament.courts.find(({ id }) => id === game.courtId)?.name ?? "",
  };
}

/** Tells each of `userIds` where and when they play next, once for each match. */
export async function notifyNextMatches(
  context: Context,
  tournament: TournamentState,
  userIds: string[],
  textKey: "firstMatch" | "nextMatch",
): Promise<void> {
  const userIdsByMatch = groupByKey([...new Set(userIds)], (id) => findNextMatch(tournament, id));
  for (const [match, userIds] of userIdsByMatch) {
    if (match) {
      await sendTournamentNotifications(context, tournament, {
        userIds,
        deduplicationKey: `tournament_match:${match.id}`,
        getBody: (t, language) =>
          t(`tournaments.${textKey}`, describeSlot(tournament, match, language)),
      });
    }
  }
}

export function notifyMatchMoved(
  context: Context,
  tournament: TournamentState,
  match: BookedMatch,
): Promise<void> {
  return sendTournamentNotifications(context, tournament, {
    userIds: listMatchUserIds(tournament, match),
    getBody: (t, language) =>
      t("tournaments.matchMoved", describeSlot(tournament, match, language)),
  });
}

export async function notifyPlayerConflict(
  context: Context,
  tournament: TournamentState,
  match: BookedMatch,
  player: { userId: string; name: string },
): Promise<void> {
  await sendTournamentNotifications(context, tournament, {
    userIds: await listActiveMemberIds(context, tournament.clubId, "manager"),
    deduplicationKey: `tournament_conflict:${match.id}:${player.userId}:${match.game.startsAt.toISOString()}`,
    getBody: (t, language) =>
      t("tournaments.playerConflict", {
        name: player.name,
        ...describeSlot(tournament, match, language),
      }),
  });
}

export function notifyChampion(
  context: Context,
  tournament: TournamentState,
  entrantIndex: number,
): Promise<void> {
  const players = listEntrantPlayers(tournament, entrantIndex);
  return sendTournamentNotifications(context, tournament, {
    userIds: tournament.entrants.flat(),
    getBody: (t, language) => {
      const names = players.map((player) => toPlayer(context, { language }, player).name);
      return t("tournaments.champion", { names: new Intl.ListFormat(language).format(names) });
    },
  });
}

export function notifyEntrants(
  context: Context,
  tournament: TournamentState,
  textKey: "cancelled" | "drawDiscarded",
): Promise<void> {
  return sendTournamentNotifications(context, tournament, {
    userIds: tournament.entrants.flat(),
    getBody: (t) => t(`tournaments.${textKey}`),
  });
}
