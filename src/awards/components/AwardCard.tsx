import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { Schemas } from "@/api/types";
import { StripedGradient } from "@/components/StripedGradient";
import { Avatar, Icon, ListRow, Text, type IconName } from "@/components/ui";
import { formatSignedNumber } from "@/lib/text";
import { useClub } from "@/session";
import {
  AWARD_PALETTES,
  ON_PALETTE_COLOR,
  ON_PALETTE_MUTED_COLOR,
  type Palette,
} from "@/theme/collectibleColors";
import { AWARD_ICONS } from "../categories";

function Medal({ icon, palette }: { icon: IconName; palette: Palette }): ReactNode {
  return (
    <View aria-hidden className="-mt-4 h-[92px] w-16">
      <Svg width={64} height={92}>
        <Path d="M8 0H26L40 36H22Z" fill={ON_PALETTE_COLOR} opacity={0.3} />
        <Path d="M56 0H38L24 36H42Z" fill={ON_PALETTE_COLOR} opacity={0.55} />
        <Circle cx={32} cy={60} r={31} fill={palette.highlight} />
        <Circle cx={32} cy={60} r={25} fill="none" stroke={palette.onHighlight} opacity={0.35} />
      </Svg>
      <View className="absolute bottom-0 h-16 w-16 items-center justify-center">
        <Icon name={icon} size={28} customColor={palette.onHighlight} />
      </View>
    </View>
  );
}

type Props = { standing: Schemas["AwardStanding"]; isFinal: boolean };

export function AwardCard({ standing: { category, value, winners }, isFinal }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const palette = AWARD_PALETTES[category];
  const winnerCaption = t(winners.length > 1 ? "awards.sharedWinner" : "awards.winner");
  return (
    <View className="overflow-hidden rounded-card border border-border bg-card">
      <View className="flex-row items-center gap-3.5 overflow-hidden p-4">
        <StripedGradient colors={palette.gradient} />
        <View className="self-start">
          <Medal icon={AWARD_ICONS[category]} palette={palette} />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="grow basis-[124px] gap-0.5">
            <Text role="heading" variant="heading" style={{ color: ON_PALETTE_COLOR }}>
              {t(`awards.categories.${category}`)}
            </Text>
            <Text variant="caption" style={{ color: ON_PALETTE_MUTED_COLOR }}>
              {t(`awards.measures.${category}`)}
            </Text>
          </View>
          {value !== null && (
            <Text variant="hero" isNumeric style={{ color: palette.highlight }}>
              {category === "most_wins" ? value : formatSignedNumber(value)}
            </Text>
          )}
        </View>
      </View>
      {winners.map((winner) => (
        <ListRow
          key={winner.userId}
          title={winner.name}
          subtitle={isFinal ? winnerCaption : t("awards.leader")}
          start={<Avatar player={winner} />}
          onPress={() => router.push(`/${club.id}/player/${winner.userId}`)}
        />
      ))}
      {winners.length === 0 && (
        <Text variant="small" color="muted" className="p-4">
          {isFinal ? t("awards.noWinner") : t(`awards.noLeader.${category}`)}
        </Text>
      )}
    </View>
  );
}
