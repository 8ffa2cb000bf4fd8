import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar, ClubLogo, Icon } from "@/components/ui";
import { useClub } from "@/session";
import { findDirectRecipient } from "../hooks";
import type { Conversation } from "../types";

type Props = { conversation: Conversation; size: number };

export function ConversationAvatar({ conversation, size }: Props): ReactNode {
  const club = useClub();
  const recipient = findDirectRecipient(conversation);
  if (conversation.kind === "club") {
    return <ClubLogo club={club} size={size} />;
  }
  if (recipient) {
    return <Avatar player={recipient} size={size} />;
  }
  return (
    <View
      className="items-center justify-center rounded-full bg-tint"
      style={{ width: size, height: size }}
    >
      <Icon name={conversation.game ? "tennisball" : "people"} size={size / 2} color="link" />
    </View>
  );
}
