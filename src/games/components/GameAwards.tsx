import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { AwardBadge } from "@/awards";
import { getFirstName, joinWithDots } from "@/lib/text";

type Props = { game: Schemas["GameCard"]; isOnePerPlayer?: boolean };

/** The awards that the game's players won in the previous month. */
export function GameAwards({ game, isOnePerPlayer }: Props): ReactNode {
  const { t } = useTranslation();
  const awards = isOnePerPlayer
    ? game.signups.flatMap(
        ({ userId }) => game.awards.find((award) => award.userId === userId) ?? [],
      )
    : game.awards;
  if (awards.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {awards.map(({ userId, category }) => {
        const name = game.signups.find((signup) => signup.userId === userId)?.name ?? "";
        const label = joinWithDots(getFirstName(name), t(`awards.categories.${category}`));
        return <AwardBadge key={userId + category} category={category} label={label} />;
      })}
    </View>
  );
}
