import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Button, ChipGroup, Icon, Text, TextField, Touchable } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";
import { SIDES, formatSideNames } from "@/lib/score";
import { joinWithDots } from "@/lib/text";
import { useCoinFormats } from "../format";
import { usePredictionForm } from "../usePredictionForm";
import { Coin, CoinAmount, CoinDisclaimer } from "./Coins";
import { SideAvatars } from "./SideAvatars";

type Side = Schemas["Side"];
export type PredictedGame = Pick<Schemas["GameDetail"], "id" | "signups" | "odds">;

const SUGGESTED_STAKES = [50, 100, 250, 500];
const DEFAULT_STAKE = 50;

type SideOptionProps = { game: PredictedGame; side: Side; isSelected: boolean; onPress(): void };

function SideOption({ game, side, isSelected, onPress }: SideOptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMultiplier } = useCoinFormats();
  const { multiplier } = game.odds.sides[side];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={clsx(
        "flex-1 items-center gap-1 rounded-card border-2 px-2 py-3",
        isSelected ? "border-link bg-tint" : "border-border bg-card",
      )}
    >
      <SideAvatars players={game.signups.filter((signup) => signup.side === side)} />
      <Text variant="small" weight="semibold" align="center" numberOfLines={2}>
        {formatSideNames(game.signups, side) || t("predictions.noPlayers")}
      </Text>
      <Text variant="caption" weight="medium" color={isSelected ? "link" : "muted"}>
        {joinWithDots(
          t("common.side", { side }),
          multiplier !== null && formatMultiplier(multiplier),
        )}
      </Text>
      {isSelected && (
        <View className="absolute end-2 top-2">
          <Icon name="checkmark-circle" size={20} color="link" />
        </View>
      )}
    </Touchable>
  );
}

type SummaryValueProps = { label: string; coins: number | undefined; color?: "win" };

function SummaryValue({ label, coins, color }: SummaryValueProps): ReactNode {
  return (
    <View className="flex-1 items-center justify-between gap-0.5 px-2">
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
      {coins === undefined ? (
        <View className="h-[30px] justify-center">
          <Icon name="remove" color="muted" />
        </View>
      ) : (
        <CoinAmount coins={coins} variant="title" color={color} />
      )}
    </View>
  );
}

type Props = {
  game: PredictedGame;
  side: Side;
  onChangeSide(side: Side): void;
  onPlaced(): void;
};

export function PredictionForm({ game, side, onChangeSide, onPlaced }: Props): ReactNode {
  const { t } = useTranslation();
  const { minStake, maxStake, viewerCoins } = game.odds;
  const initialStake = Math.max(minStake, Math.min(DEFAULT_STAKE, viewerCoins));
  const form = usePredictionForm({ gameId: game.id, side, initialStake, onPlaced });
  return (
    <>
      <View role="radiogroup" className="flex-row gap-2">
        {SIDES.map((option) => (
          <SideOption
            key={option}
            game={game}
            side={option}
            isSelected={option === side}
            onPress={() => onChangeSide(option)}
          />
        ))}
      </View>
      <TextField
        label={t("predictions.stake")}
        value={form.stakeText}
        onChangeText={form.changeStakeText}
        keyboardType="number-pad"
        maxLength={9}
        selectTextOnFocus
        end={<Coin size={22} />}
        hint={t("predictions.stakeHint", { min: minStake, max: maxStake })}
        error={form.error}
      />
      <ChipGroup
        options={SUGGESTED_STAKES.map((stake) => ({
          value: stake,
          label: String(stake),
          isDisabled: stake > viewerCoins,
        }))}
        value={form.stake}
        onChange={(stake) => form.changeStakeText(String(stake))}
      />
      <View aria-live="polite" className="flex-row rounded-card border border-border bg-card py-3">
        <SummaryValue
          label={t("predictions.possiblePayout")}
          coins={form.preview?.payout}
          color="win"
        />
        <View className="w-px bg-border" />
        <SummaryValue label={t("predictions.coinsLeft")} coins={form.preview?.coinsAfterStake} />
      </View>
      <Button
        label={t("predictions.submit")}
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <CoinDisclaimer />
    </>
  );
}
