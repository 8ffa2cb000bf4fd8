import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Text } from "@/components/ui";
import { formatSignedNumber } from "@/lib/text";
import { COIN_COLORS } from "@/theme/collectibleColors";
import type { ColorName } from "@/theme/createTheme";
import { useCoinFormats } from "../format";

/** A coin with the seams of a ball. */
export function Coin({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={COIN_COLORS.rim} />
      <Circle cx={20} cy={20} r={16} fill={COIN_COLORS.face} />
      <Path
        d="M10 10Q20 20 10 30M30 10Q20 20 30 30"
        transform="rotate(-25 20 20)"
        fill="none"
        stroke={COIN_COLORS.seam}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const COIN_SIZES = { body: 16, title: 22, hero: 34 };

type CoinAmountProps = { coins: number; variant?: keyof typeof COIN_SIZES; color?: ColorName };

export function CoinAmount({ coins, variant = "body", color }: CoinAmountProps): ReactNode {
  const { t } = useTranslation();
  const amount = useCoinFormats().formatCoins(coins);
  return (
    <View
      accessible
      role="img"
      aria-label={t("predictions.coinCount", { count: coins, amount })}
      className="flex-row items-center gap-1.5"
    >
      <Coin size={COIN_SIZES[variant]} />
      <Text variant={variant} weight="bold" color={color} isNumeric>
        {amount}
      </Text>
    </View>
  );
}

export function Winnings({ coins }: { coins: number }): ReactNode {
  if (coins === 0) {
    return null;
  }
  return (
    <Text variant="caption" weight="medium" color={coins > 0 ? "win" : "loss"} isNumeric>
      {formatSignedNumber(coins)}
    </Text>
  );
}

export function CoinDisclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" align="center">
      {t("predictions.disclaimer")}
    </Text>
  );
}
