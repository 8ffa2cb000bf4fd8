import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { getPageItems } from "@/api/hooks";
import { Button, ListCard, ListRow, SectionLabel } from "@/components/ui";
import { useClub } from "@/session";
import { SCREEN_PADDING } from "@/theme/constants";
import { useTournamentPages } from "../hooks";
import { CARD_GAP } from "./layout";
import { TournamentCard } from "./TournamentCard";

/** How much of the next card shows, as a hint that the row scrolls. */
const NEXT_CARD_WIDTH = 24;

/** The club's current tournaments on the Games tab, and the way to all the others. */
export function TournamentSection(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const tournaments = getPageItems(useTournamentPages("current").data);
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const cardWidth = tournaments.length > 1 ? contentWidth - NEXT_CARD_WIDTH : contentWidth;
  const openList = (): void => router.push(`/${club.id}/tournaments`);
  if (tournaments.length === 0) {
    return (
      <ListCard>
        <ListRow icon="trophy-outline" title={t("tournaments.title")} onPress={openList} />
      </ListCard>
    );
  }
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <SectionLabel label={t("tournaments.title")} className="flex-1" />
        <Button
          label={t("common.seeAll")}
          accessibilityLabel={t("tournaments.seeAll")}
          variant="ghost"
          size="small"
          className="-me-4"
          onPress={openList}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        style={{ marginHorizontal: -SCREEN_PADDING }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, gap: CARD_GAP }}
      >
        {tournaments.map((tournament) => (
          <View key={tournament.id} style={{ width: cardWidth }}>
            <TournamentCard tournament={tournament} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
