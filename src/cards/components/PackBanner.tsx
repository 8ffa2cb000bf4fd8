import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StripedGradient } from "@/components/StripedGradient";
import { Icon, Text, Touchable } from "@/components/ui";
import { useClub } from "@/session";
import { ON_PALETTE_COLOR, RARITY_PALETTES } from "@/theme/collectibleColors";
import { PackFan } from "./PlayerCard";

const { gradient, highlight } = RARITY_PALETTES.epic;

export function PackBanner({ packCount }: { packCount: number }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  if (packCount === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => router.push(`/${club.id}/open-pack`)}
      className="flex-row items-center gap-3 overflow-hidden rounded-card px-3 py-2.5"
    >
      <StripedGradient colors={gradient} />
      <PackFan cardWidth={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" style={{ color: ON_PALETTE_COLOR }}>
          {t("cards.packsWaiting", { count: packCount })}
        </Text>
        <Text variant="caption" weight="medium" style={{ color: highlight }}>
          {t("cards.packTeaser")}
        </Text>
      </View>
      <Icon name="chevron-forward" customColor={ON_PALETTE_COLOR} />
    </Touchable>
  );
}
