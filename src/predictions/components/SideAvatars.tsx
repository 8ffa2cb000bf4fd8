import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Avatar, Icon } from "@/components/ui";

/** The overlapping avatars of one side, or a placeholder for a side without players. */
export function SideAvatars({ players }: { players: Schemas["Player"][] }): ReactNode {
  if (players.length === 0) {
    return (
      <View className="h-11 w-11 items-center justify-center rounded-full border border-dashed border-muted">
        <Icon name="person-outline" size={18} color="muted" />
      </View>
    );
  }
  return (
    <View className="flex-row">
      {players.map((player, index) => (
        <View
          key={player.userId}
          className={clsx("rounded-full border-2 border-card", index > 0 && "-ms-2")}
        >
          <Avatar player={player} size={40} />
        </View>
      ))}
    </View>
  );
}
