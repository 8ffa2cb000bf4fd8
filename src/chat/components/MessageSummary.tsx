import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, type IconName } from "@/components/ui";
import { getWritingDirection } from "@/lib/writingDirection";
import type { ColorName } from "@/theme/createTheme";
import type { MessagePreview } from "../types";

const ICON_NAMES: Record<MessagePreview["type"] | "deleted", IconName | null> = {
  text: null,
  photo: "image",
  video: "videocam",
  voice: "mic",
  proposal: "tennisball",
  deleted: "ban-outline",
};

type Props = {
  message: Pick<MessagePreview, "type" | "body" | "isDeleted">;
  color?: ColorName;
};

/** One line that stands for a message: its text, or what kind it is. */
export function MessageSummary({ message, color = "muted" }: Props): ReactNode {
  const { t } = useTranslation();
  const kind = message.isDeleted ? "deleted" : message.type;
  const text = message.body.replace(/\s+/g, " ") || t(`chat.kinds.${kind}`);
  const iconName = ICON_NAMES[kind];
  return (
    <View className="shrink flex-row items-center gap-1">
      {iconName && <Icon name={iconName} size={14} color={color} />}
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        className="shrink"
        style={{ writingDirection: getWritingDirection(text) }}
      >
        {text}
      </Text>
    </View>
  );
}
