import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui";
import type { Player } from "../types";

export function AvatarStack({
  players,
  size = 36,
}: {
  players: Player[];
  size?: number;
}): ReactNode {
  return (
    <View className="flex-row">
      {players.map((player, index) => (
        <View
          key={player.userId}
          className={clsx("rounded-full border-2 border-card", index > 0 && "-ms-1")}
        >
          <Avatar player={player} size={size} />
        </View>
      ))}
    </View>
  );
}
