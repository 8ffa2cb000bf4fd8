import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, ListCard, Text } from "@/components/ui";
import { isolateName } from "@/lib/text";
import { listPlayers } from "../matches";
import type { Tournament } from "../types";
import { AvatarStack } from "./AvatarStack";

export function EntrantList({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const hasSeeds = tournament.isSeeded && tournament.matches.length > 0;
  return (
    <ListCard>
      {tournament.entrants.map((userIds, index) => {
        const players = listPlayers(tournament, userIds);
        return (
          <View key={userIds.join()} className="min-h-14 flex-row items-center gap-2 px-3 py-2.5">
            <AvatarStack players={players} size={32} />
            <View className="flex-1">
              {players.map(({ userId, name }) => (
                <Text key={userId} variant="small" weight="medium" numberOfLines={2}>
                  {isolateName(name)}
                </Text>
              ))}
            </View>
            {hasSeeds && <Badge label={t("tournaments.seed", { number: index + 1 })} />}
          </View>
        );
      })}
    </ListCard>
  );
}
