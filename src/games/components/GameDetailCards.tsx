import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Lineup } from "@/components/Lineup";
import { Avatar, Card, ListCard, ListRow, Section, SectionLabel, Text } from "@/components/ui";
import { formatScore, formatSideNames } from "@/lib/score";
import { formatLevel } from "@/lib/text";
import type { GameActions } from "../hooks";
import { GameAwards } from "./GameAwards";
import { StatusBadge } from "./GameBadge";

type Props = { game: Schemas["GameDetail"] };

export function LineupCard({ game, actions }: Props & { actions: GameActions }): ReactNode {
  const { t } = useTranslation();
  const canSignUp = useIsOnline() && game.allowedActions.includes("sign_up") && !actions.isPending;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <SectionLabel label={t("common.side", { side: "A" })} />
        <View className="shrink">
          <StatusBadge game={game} />
        </View>
        <SectionLabel label={t("common.side", { side: "B" })} />
      </View>
      <Lineup
        format={game.format}
        signups={game.signups}
        onPressPlayer={({ userId }) => router.push(`/${game.clubId}/player/${userId}`)}
        onPressOpenSlot={canSignUp ? (side) => actions.signUp(side) : undefined}
      />
      <GameAwards game={game} />
    </Card>
  );
}

export function ResultCard({ game, score }: Props & { score: Schemas["Score"] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="trophy"
        title={formatScore(t, score)}
        subtitle={t("games.wonBy", { names: formatSideNames(game.signups, score.winnerSide) })}
        onPress={() => router.push(`/${game.clubId}/result/${game.id}`)}
      />
    </ListCard>
  );
}

export function WaitlistSection({ game }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t("games.waitlist")}>
      <ListCard>
        {game.waitlist.map((player, index) => (
          <ListRow
            key={player.userId}
            title={player.name}
            subtitle={t("common.level", { level: formatLevel(player.level) })}
            start={
              <View className="flex-row items-center gap-3">
                <Text weight="semibold" color="muted" isNumeric>
                  {index + 1}
                </Text>
                <Avatar player={player} />
              </View>
            }
            onPress={() => router.push(`/${game.clubId}/player/${player.userId}`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted">
        {t("games.waitlistHint")}
      </Text>
    </Section>
  );
}

export function ManagerSection({ game, actions }: Props & { actions: GameActions }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Section label={t("common.manager")}>
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t("games.editGame")}
          subtitle={t("games.editGameHint")}
          onPress={() => router.push(`/${game.clubId}/edit-game/${game.id}`)}
        />
        {game.scheduleId && (
          <ListRow
            icon="repeat"
            title={t("games.weeklySchedules")}
            onPress={() => router.push(`/${game.clubId}/schedules`)}
          />
        )}
        <ListRow
          icon="close-circle-outline"
          title={t("games.cancellation.confirm")}
          subtitle={isOnline ? undefined : t("common.needsConnection")}
          isDestructive
          isDisabled={!isOnline || actions.isPending}
          onPress={actions.cancelGame}
        />
      </ListCard>
    </Section>
  );
}
