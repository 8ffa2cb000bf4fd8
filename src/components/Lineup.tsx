import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { formatLevel, getFirstName } from "@/lib/text";
import { Avatar, Icon, Text, Touchable } from "./ui";

type Side = Schemas["Side"];
type LineupPlayer = Pick<
  Schemas["Signup"],
  "userId" | "name" | "photoUrl" | "level" | "side" | "slotIndex"
>;

type SlotProps = { label: string; onPress?: () => void; children: ReactNode };

function Slot({ label, onPress, children }: SlotProps): ReactNode {
  const className = "flex-1 items-center gap-1";
  if (!onPress) {
    return <View className={className}>{children}</View>;
  }
  return (
    <Touchable aria-label={label} onPress={onPress} className={className}>
      {children}
    </Touchable>
  );
}

function PlayerSlot({
  player,
  onPress,
}: {
  player: LineupPlayer;
  onPress?: () => void;
}): ReactNode {
  return (
    <Slot label={player.name} onPress={onPress}>
      <View className="items-center">
        <Avatar player={player} size={48} />
        <View className="-mt-2.5 rounded-lg border-2 border-card bg-accent px-1.5">
          <Text variant="tiny" weight="bold" color="onAccent" isNumeric>
            {formatLevel(player.level)}
          </Text>
        </View>
      </View>
      <Text variant="caption" weight="medium" numberOfLines={1} className="max-w-full">
        {getFirstName(player.name)}
      </Text>
    </Slot>
  );
}

type OpenSlotProps = { side: Side; text?: string; onPress?: () => void };

function OpenSlot({ side, text, onPress }: OpenSlotProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Slot label={t("common.openSlotOnSide", { side })} onPress={onPress}>
      <View className="mb-2 h-12 w-12 items-center justify-center rounded-full border border-dashed border-link">
        <Icon name="add" size={22} color="link" />
      </View>
      <Text variant="caption" weight="medium" color="link" numberOfLines={1} className="max-w-full">
        {text ?? t("common.openSlot")}
      </Text>
    </Slot>
  );
}

type Props = {
  format: Schemas["Format"];
  signups: LineupPlayer[];
  openSlotText?: string;
  onPressPlayer?(player: LineupPlayer): void;
  onPressOpenSlot?(side: Side, slotIndex: number): void;
};

/** The player slots on either side of the net. */
export function Lineup(props: Props): ReactNode {
  const { format, signups, openSlotText, onPressPlayer, onPressOpenSlot } = props;
  const slotIndexes = format === "singles" ? [0] : [0, 1];

  function renderSlot(side: Side, slotIndex: number): ReactNode {
    const player = signups.find((signup) => signup.side === side && signup.slotIndex === slotIndex);
    if (player) {
      const onPress = onPressPlayer && (() => onPressPlayer(player));
      return <PlayerSlot key={slotIndex} player={player} onPress={onPress} />;
    }
    const onPress = onPressOpenSlot && (() => onPressOpenSlot(side, slotIndex));
    return <OpenSlot key={slotIndex} side={side} text={openSlotText} onPress={onPress} />;
  }

  return (
    <View className="flex-row gap-1">
      {slotIndexes.map((slotIndex) => renderSlot("A", slotIndex))}
      <View className="mx-2 w-0.5 rounded-full bg-border" />
      {slotIndexes.map((slotIndex) => renderSlot("B", slotIndex))}
    </View>
  );
}
