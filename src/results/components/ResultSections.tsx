import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Avatar, Icon, ListCard, ListRow, Section, Text, type IconName } from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";
import { useDates } from "@/session";
import { formatResultLine } from "../text";
import type { Game, ResultDetail } from "../types";
import { RatingDelta } from "./RatingDelta";

export function RatingChangeSection({
  detail: { game, ratingChanges },
}: {
  detail: ResultDetail;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t("results.ratingChanges")}>
      <ListCard>
        {game.signups.map((player) => {
          const change = ratingChanges.find(({ userId }) => userId === player.userId);
          return (
            <ListRow
              key={player.userId}
              title={player.name}
              subtitle={
                change
                  ? isolateLeftToRight(`${change.before} → ${change.after}`)
                  : t("results.notRated")
              }
              start={<Avatar player={player} />}
              end={change && <RatingDelta value={change.after - change.before} size="heading" />}
              onPress={() => router.push(`/${game.clubId}/player/${player.userId}`)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

type Revision = Schemas["ResultRevision"];
type RevisionKind = "entered" | "corrected" | "voided";

const REVISION_ICONS: Record<RevisionKind, IconName> = {
  entered: "checkmark-circle-outline",
  corrected: "create-outline",
  voided: "close-circle-outline",
};

function getRevisionKind({ before, after }: Revision): RevisionKind {
  if (!before) {
    return "entered";
  }
  return after ? "corrected" : "voided";
}

function RevisionRow({ game, revision }: { game: Game; revision: Revision }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  const kind = getRevisionKind(revision);
  const { before, after, author, createdAt } = revision;
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <Icon name={REVISION_ICONS[kind]} size={22} color={kind === "voided" ? "loss" : "link"} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{t(`results.revisions.${kind}`, { name: author.name })}</Text>
        {after && <Text variant="small">{formatResultLine(t, game, after)}</Text>}
        {before && (
          <Text variant="small" color="muted">
            {t("results.previousResult", { result: formatResultLine(t, game, before) })}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {formatDayAndTime(createdAt)}
        </Text>
      </View>
    </View>
  );
}

export function HistorySection({
  detail: { game, revisions },
}: {
  detail: ResultDetail;
}): ReactNode {
  const { t } = useTranslation();
  if (revisions.length === 0) {
    return null;
  }
  return (
    <Section label={t("results.history")}>
      <ListCard>
        {revisions.map((revision) => (
          <RevisionRow key={revision.id} game={game} revision={revision} />
        ))}
      </ListCard>
    </Section>
  );
}
