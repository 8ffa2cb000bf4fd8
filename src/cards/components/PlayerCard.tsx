import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextStyle, type ViewStyle } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { Schemas } from "@/api/types";
import { StripedGradient } from "@/components/StripedGradient";
import { Avatar, NetcordMark, Text } from "@/components/ui";
import { useLocale } from "@/i18n/language";
import { getFirstName } from "@/lib/text";
import { formatWallClock } from "@/lib/wallClock";
import {
  ON_PALETTE_COLOR,
  ON_PALETTE_MUTED_COLOR,
  RARITY_PALETTES,
  type Palette,
} from "@/theme/collectibleColors";
import { useTheme } from "@/theme/ThemeProvider";

type Card = Schemas["Card"];

export const CARD_HEIGHT_RATIO = 1.36;

/** Sizes in this file are for a card of this width, and scale with the card. */
const DESIGN_WIDTH = 170;
/** A narrower card shows only its player's first name, with relatively larger text. */
const MIN_DETAILED_WIDTH = 130;
const MIN_FONT_SIZE = 11;

const SPARKLES_PATH =
  "M22 66l2.5 6.5 6.5 2.5-6.5 2.5-2.5 6.5-2.5-6.5-6.5-2.5 6.5-2.5zM148 112l3 8 8 3-8 3-3 8-3-8-8-3 8-3zM146 56l1.5 4 4 1.5-4 1.5-1.5 4-1.5-4-4-1.5 4-1.5z";

export function getCardLabel(t: TFunction, card: Card): string {
  return t(`cards.cardLabel.${card.rarity}`, { name: card.subject.name });
}

export function getCardRadius(width: number): number {
  return width * 0.11;
}

function getFrameStyle(width: number, borderColor: string): ViewStyle {
  return {
    width,
    height: width * CARD_HEIGHT_RATIO,
    borderRadius: getCardRadius(width),
    borderWidth: 2,
    borderColor,
    overflow: "hidden",
  };
}

function getTextStyle(designSize: number, scale: number, color: string): TextStyle {
  const fontSize = Math.max(MIN_FONT_SIZE, designSize * scale);
  return { color, fontSize, lineHeight: fontSize * 1.2 };
}

/** Rings around the portrait of a rare or epic card, and sparkles on an epic one. */
function Ornament({ rarity, palette }: { rarity: Card["rarity"]; palette: Palette }): ReactNode {
  if (rarity === "common") {
    return null;
  }
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 170 231">
        <Circle cx={85} cy={102} r={59} fill={palette.highlight} opacity={0.14} />
        <Circle cx={85} cy={102} r={73} fill={palette.highlight} opacity={0.07} />
        {rarity === "epic" && <Path d={SPARKLES_PATH} fill={palette.highlight} />}
      </Svg>
    </View>
  );
}

/** The card is a picture with a label, so its text does not follow the system's text size. */
export function PlayerCard({ card, width }: { card: Card; width: number }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { rarity, subject } = card;
  const palette = RARITY_PALETTES[rarity];
  const scale = width / DESIGN_WIDTH;
  const isDetailed = width >= MIN_DETAILED_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={getCardLabel(t, card)}
      style={getFrameStyle(width, palette.highlight)}
    >
      <StripedGradient colors={palette.gradient} />
      <Ornament rarity={rarity} palette={palette} />
      <View
        className="flex-row items-center justify-between gap-1"
        style={{ height: 50 * scale, paddingHorizontal: 11 * scale }}
      >
        <Text
          weight="bold"
          allowFontScaling={false}
          style={getTextStyle(21, scale, ON_PALETTE_COLOR)}
        >
          {card.rating}
        </Text>
        {isDetailed && (
          <View
            className="shrink rounded-chip"
            style={{
              backgroundColor: palette.highlight,
              paddingHorizontal: 9 * scale,
              paddingVertical: 5 * scale,
            }}
          >
            <Text
              weight="semibold"
              numberOfLines={1}
              allowFontScaling={false}
              style={getTextStyle(12, scale, palette.onHighlight)}
            >
              {t(`cards.rarities.${rarity}`)}
            </Text>
          </View>
        )}
      </View>
      <View
        className="self-center rounded-full"
        style={{ backgroundColor: palette.highlight, padding: 3 * scale }}
      >
        <Avatar player={subject} size={94 * scale} />
      </View>
      <View className="flex-1 justify-center" style={{ gap: 3 * scale, padding: 7 * scale }}>
        <Text
          weight="semibold"
          align="center"
          numberOfLines={isDetailed ? 2 : 1}
          allowFontScaling={false}
          style={getTextStyle(isDetailed ? 16 : 21, scale, ON_PALETTE_COLOR)}
        >
          {isDetailed ? subject.name : getFirstName(subject.name)}
        </Text>
        {width > DESIGN_WIDTH / 2 && (
          <Text
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
            style={getTextStyle(12, scale, ON_PALETTE_MUTED_COLOR)}
          >
            {isDetailed
              ? formatWallClock(card.issuedMonth, locale, { month: "long", year: "numeric" })
              : t(`cards.rarities.${rarity}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

export function CardBack({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={getFrameStyle(width, colors.accent)}>
      <StripedGradient colors={[colors.primary, colors.headerEnd]} />
      <View
        className="flex-1 items-center justify-center border border-headerOverlay"
        style={{ margin: width * 0.06, borderRadius: width * 0.06 }}
      >
        <NetcordMark size={width * 0.5} />
      </View>
    </View>
  );
}

const FAN_ANGLES = [-12, 12, 0];

/** An unopened pack: three card backs in a fan. */
export function PackFan({ cardWidth }: { cardWidth: number }): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{ width: cardWidth * 1.75, height: cardWidth * 1.55 }}
    >
      {FAN_ANGLES.map((angle) => (
        <View
          key={angle}
          className="absolute"
          style={{
            transform: [{ translateX: (angle * cardWidth) / 50 }, { rotate: `${angle}deg` }],
          }}
        >
          <CardBack width={cardWidth} />
        </View>
      ))}
    </View>
  );
}
