import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { useAccount } from "@/session";
import type { MessagePreview } from "../types";
import { MessageSummary } from "./MessageSummary";

/** The message that a reply refers to. */
export function Quote({ message }: { message: MessagePreview }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <View className="flex-row gap-2 rounded-button bg-tint px-2.5 py-2">
      <View className="w-[3px] rounded-full bg-link" />
      <View className="shrink">
        <Text variant="caption" weight="semibold" color="link" numberOfLines={1}>
          {message.sender.userId === user.id ? t("common.you") : message.sender.name}
        </Text>
        <MessageSummary message={message} color="foreground" />
      </View>
    </View>
  );
}
