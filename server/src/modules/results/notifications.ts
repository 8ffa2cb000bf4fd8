import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatGameTime, type Translator } from "../../i18n/translate.ts";
import type { Game, Score } from "../games/schemas.ts";
import { sendNotifications } from "../notifications/send.ts";
import { formatSets } from "./rules.ts";

export type RevisionKind = "entered" | "corrected" | "voided";

function describeScore(t: Translator, game: Game, score: Score): string {
  const winners = game.signups.filter(({ side }) => side === score.winnerSide);
  return t(`results.summary.${score.outcome}`, {
    names: winners.map(({ name }) => name).join(" / "),
    // The isolate keeps the order of the sets inside right-to-left text.
    score: `\u2066${formatSets(score)}\u2069`,
  });
}

/** Notifies the players of `game` other than `author`. */
export function notifyPlayers(
  context: Context,
  author: Member,
  game: Game,
  kind: RevisionKind,
): Promise<void> {
  return sendNotifications(context, {
    kind: "result",
    clubId: game.clubId,
    userIds: game.signups.map(({ userId }) => userId).filter((userId) => userId !== author.userId),
    link: `/${game.clubId}/result/${game.id}`,
    getText: (t, language) => ({
      title: t(`results.title.${kind}`, {
        time: formatGameTime(new Date(game.startsAt), author.timeZone, language),
      }),
      body: game.result ? describeScore(t, game, game.result) : t("results.voidedBody"),
    }),
  });
}
